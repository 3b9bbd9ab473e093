import type { safety as english } from "@/i18n/en/safety";

export const safety = {
  title: "Dati illeggibili",
  intro: "L’app non è riuscita a leggere una parte dei dati salvati. Non li ha modificati.",
  reason: {
    failed: "Il telefono non ha fornito questi dati. Riprova, oppure riavvia il telefono.",
    dropped:
      "Il telefono non ha fornito questi dati e non riproverà finché l’app non viene riavviata. Chiudila del tutto, poi riaprila.",
    damaged: "Questi dati sono danneggiati.",
    newer:
      "Questi dati sono stati salvati da una versione più recente dell’app. Aggiornala per aprirli.",
  },
  tryAgain: "Riprova",
  stillUnreadable: "Alcuni dati sono ancora illeggibili.",
  continue: "Continua con il resto",
  continueHint:
    "I dati illeggibili restano come sono e le modifiche che li toccherebbero vengono rifiutate. L’avviso rosso nella Home riporta qui.",
  continueReadOnly:
    "Puoi consultare tutto ma non modificare nulla, perché l’ultima modifica potrebbe essere salvata a metà. L’avviso rosso nella Home riporta qui.",
  banner: "Impossibile leggere: {{parts}}",
  locked:
    "Nessuna modifica: servono dati che non si possono leggere ($t(safety.part.{{part}})). Vedi l’avviso rosso nella Home.",
  restartFirst:
    "Impossibile salvare finché l’app non viene riavviata. Chiudila del tutto, poi riaprila.",
  startOver: "Azzera questi dati",
  startOverTitle: "Eliminare i dati illeggibili?",
  startOverMessage: "Non si può annullare.",
  startOverFailed: "Impossibile azzerare i dati, nulla è cambiato. La memoria è piena?",
  part: {
    halfEntries: "Cambi e cartellini incompleti",
    kicks: "Calci di rigore",
    journal: "Ultima modifica",
    teams: "Squadre",
    players: "Giocatori",
    matches: "Dettagli della partita",
    matchPlayers: "Formazioni",
    categories: "Categorie",
    actionTypes: "Azioni",
    grids: "Griglie",
    gridCells: "Pulsanti delle griglie",
    events: "Eventi",
    substitutions: "Cambi",
    bookings: "Cartellini",
    notes: "Note",
    noteDrafts: "Nota in sospeso",
    videos: "Collegamento al video",
    patterns: "Schemi",
    patternDrafts: "Disegni in sospeso",
    settings: "Impostazioni",
  },
  loss: {
    halfEntries: "vengono eliminati tutti.",
    kicks: "i tiri vengono eliminati.",
    journal: "la parte non ancora salvata viene scartata.",
    teams: "le rose e la partita restano, con nomi di squadra da correggere.",
    players:
      "la partita mantiene i suoi giocatori, con nomi e numeri da correggere. Le altre rose vengono svuotate.",
    matches:
      "se possibile, la partita viene ricostruita dalle sue voci. Controlla i dettagli e quale squadra gioca in casa.",
    matchPlayers: "titolari, ruoli, note e voti dei giocatori vengono cancellati.",
    categories: "tornano i nomi e i colori iniziali.",
    actionTypes:
      "tornano quelle predefinite. Le tue restano se usate da eventi o pulsanti, con nomi da correggere.",
    grids: "le griglie vengono ricostruite dai loro pulsanti, con nomi da correggere.",
    gridCells: "le griglie predefinite vengono riempite di nuovo e le tue svuotate.",
    events: "tutti gli eventi della partita vengono eliminati.",
    substitutions: "vengono eliminate tutte.",
    bookings: "vengono eliminati tutti.",
    notes: "vengono eliminate tutte.",
    noteDrafts: "viene eliminata.",
    videos: "allega di nuovo il video e imposta il calcio d’inizio.",
    patterns: "vengono eliminati tutti.",
    patternDrafts: "vengono eliminati tutti.",
    settings: "la lingua e il giocatore o la squadra predefiniti vengono reimpostati.",
  },
  placeholder: {
    teams: "Squadra recuperata {{number}}",
    players: "Giocatore recuperato {{number}}",
    actionTypes: "Azione recuperata {{number}}",
    adjectives: "recuperato {{number}}",
    grids: "Griglia recuperata {{number}}",
  },
  setAside: {
    title: "Dati danneggiati",
    banner_one: "{{count, number}} elemento danneggiato è stato messo da parte",
    banner_other: "{{count, number}} elementi danneggiati sono stati messi da parte",
    hint: "Restano sul telefono, ma non contano in nessun elenco o statistica. Se altri dati avevano bisogno di una squadra, un giocatore, un’azione, una griglia o una partita danneggiati, sono stati ricostruiti da ciò che era leggibile: controllane i dettagli.",
    keep: "Conservali e continua",
    delete: "Elimina gli elementi danneggiati",
    deleteTitle_one: "Eliminare l’elemento danneggiato?",
    deleteTitle_other: "Eliminare i {{count, number}} elementi danneggiati?",
  },
  failed: {
    tags_one: "Evento non salvato. La memoria è piena?",
    tags_other: "{{count, number}} eventi non salvati. La memoria è piena?",
    changes_one: "Ultima modifica non salvata. La memoria è piena?",
    changes_other: "{{count, number}} modifiche non salvate. La memoria è piena?",
  },
  missing: {
    tags_one: "Il salvataggio funziona di nuovo. Manca ancora {{count, number}} evento precedente.",
    tags_other:
      "Il salvataggio funziona di nuovo. Mancano ancora {{count, number}} eventi precedenti.",
    changes_one:
      "Il salvataggio funziona di nuovo. Manca ancora {{count, number}} modifica precedente.",
    changes_other:
      "Il salvataggio funziona di nuovo. Mancano ancora {{count, number}} modifiche precedenti.",
  },
  retry: "Riprova",
  faultTitle: "Impossibile mostrare questa schermata",
  faultHint:
    "Tutto ciò che hai salvato è al sicuro e il cronometro, se avviato, continua a correre.",
  backToMatch: "Torna alla partita",
} satisfies typeof english;
