import type { home as english } from "@/i18n/en/home";

export const home = {
  wordmark: "Match Tagging",
  tagline: "Chi, cosa, quando, dove",
  emptyHint: "Prepara la tua partita o prova con la finale dei Mondiali 2018.",
  createMatch: "Crea partita",
  loadSample: "Carica esempio",
  sampleUnreadable: "Impossibile leggere l’esempio. Puoi comunque creare la tua partita.",
  retag: "Taggala tu",
  start: "Inizia a taggare",
  continue: "Continua a taggare",
  review: "Vedi le statistiche",
  lineup: "Formazione",
  details: "Dettagli",
  status: { setup: "Da iniziare", live: "In corso", paused: "In pausa", finished: "Finita" },
  tile: {
    teams: "Squadre",
    library: "Azioni",
    grids: "Griglie",
    video: "Video",
    patterns: "Schemi",
    settings: "Impostazioni",
  },
  replaceTitle: "Sostituire la partita attuale?",
  replaceMessage: "Questa versione conserva una partita alla volta. Squadre e schemi restano.",
  replace: "Sostituisci",
} satisfies typeof english;
