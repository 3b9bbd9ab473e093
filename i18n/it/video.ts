import type { video as english } from "@/i18n/en/video";

export const video = {
  problem: {
    none: "Ancora nessun video",
    missing: "Video non disponibile – allegalo di nuovo",
    broken: "Impossibile riprodurre questo video",
  },
  lackHint: {
    none: "Allega la partita dalla galleria per saltare a ogni evento o per taggare durante la riproduzione.",
    missing:
      "La copia dell’app non c’è più. Scegli lo stesso video: i calci d’inizio e i tuoi eventi restano.",
    broken:
      "Il file è danneggiato o il telefono non ne legge il formato. Allegalo di nuovo in MP4 per conservare i calci d’inizio.",
  },
  attach: "Allega video",
  reattach: "Allega di nuovo",
  replace: "Cambia",
  replaceTitle: "Cambiare il video?",
  replaceMessage: "Dovrai segnare i calci d’inizio in quello nuovo. I tuoi eventi restano.",
  choose: "Scegli video",
  busy: "Sto allegando il video…",
  busyHint: "L’app ne fa una copia. Per una partita intera può servire qualche minuto.",
  denied:
    "Per allegare un video, l’app deve accedere alla galleria. Consentilo nelle Impostazioni e riprova. Il video resta su questo telefono.",
  openSettings: "Apri Impostazioni",
  notCopied:
    "Impossibile allegare quel file. Controlla che sia un video, che sia su questo telefono e non solo nel cloud, e che ci sia spazio per una copia.",
  notPlayable:
    "Quel file non si può riprodurre, quindi non è cambiato nulla. Scegli un video, per esempio un MP4.",
  tooShort:
    "Quel video finisce a {{end}}, prima del calcio d’inizio a {{time}}. Scegli lo stesso video di prima, o usa Cambia per metterne un altro.",
  picture: "Video della partita",
  position: "Posizione nel video",
  play: "Riproduci",
  pause: "Pausa",
  paused: "In pausa",
  skip: { back: "Indietro di {{seconds}} secondi", forward: "Avanti di {{seconds}} secondi" },
  markers: "Eventi",
  kickoffs: "Inizi",
  scout: "Tagga",
  scoutSpoken: "Tagga accanto al video",
  noMarkers:
    "Ancora nessun evento. Tocca Tagga per registrarli accanto al video: li ritroverai qui.",
  markerPastEnd: "Sarebbe a {{time}}, ma il video finisce a {{end}}. Controlla il calcio d’inizio.",
  needsKickoff: "{{period}}: segna prima il calcio d’inizio nel video.",
  kickoffHint: "Porta il video al calcio d’inizio, poi segnalo.",
  kickoffHere: "L’inizio è qui",
  offsetField: "{{period}}: tempo del video all’inizio",
  offsetExample: "1:00, o 60 in secondi",
  notSet: "non segnato",
  clear: "Cancella",
  kickoffSaved: "{{period}}: il calcio d’inizio è a {{time}} del video.",
  kickoffPastEnd: "Il video finisce a {{end}}, quindi il calcio d’inizio deve venire prima.",
  kickoffTooEarly: "Questo calcio d’inizio deve seguire il precedente, a {{time}}.",
  kickoffTooLate: "Questo calcio d’inizio deve precedere il successivo, a {{time}}.",
  question: "{{period}}: dov’è l’inizio?",
  overrunHint: "Il video è ben oltre la fine di questo tempo. Portalo al prossimo calcio d’inizio.",
  stillAddedTime: "È ancora recupero",
  liveTitle: "Il cronometro della partita è in funzione",
  liveMessage:
    "Accanto al video, gli eventi prendono il tempo del video. Il cronometro continua a correre.",
  follow: "Usa il video",
} satisfies typeof english;
