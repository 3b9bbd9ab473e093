import type { patterns as english } from "@/i18n/en/patterns";

export const patterns = {
  heading: "Schemi",
  add: "Nuovo",
  resume: "Riprendi",
  emptyTitle: "Ancora nessuno schema",
  emptyHint:
    "Disegna un calcio piazzato o un movimento. Gli schemi restano quando sostituisci la partita.",
  drawFirst: "Disegna uno schema",
  untitled: "Senza titolo",
  notSaved: "Non ancora salvato",
  unsavedChanges: "Ha modifiche non salvate",
  discardChanges: "Scarta le modifiche non salvate",
  rename: "Rinomina schema",
  renameNamed: "Rinomina {{title}}",
  deleteNamed: "Elimina {{title}}",
  deleted: "Eliminato: {{title}}",
  boardHeading: "Lavagna",
  board: "Campo su cui disegnare. Linee e frecce: {{strokes}}. Giocatori: {{players}}.",
  title: "Titolo",
  titleExample: "Angolo sul primo palo",
  titleEmpty: "Dai un titolo allo schema.",
  titleTooLong: "Il titolo può avere al massimo 60 caratteri.",
  color: "Colore",
  tool: {
    line: "Linea",
    arrow: "Freccia",
    player: "Pedine",
  },
  hint: {
    line: "Disegna a mano libera con un dito.",
    arrow: "Trascina dalla coda alla punta.",
    player: "Tocca per aggiungere, trascina per spostare o togliere.",
  },
} satisfies typeof english;
