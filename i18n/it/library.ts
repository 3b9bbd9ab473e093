import type { library as english } from "@/i18n/en/library";
import { NAME_LENGTH } from "@/rules/core/naming";

export const library = {
  title: "Azioni",
  add: "Aggiungi",
  all: "Tutte",
  name: "Nome",
  color: "Colore",
  category: "Categoria",
  newAction: "Nuova azione",
  editAction: "Modifica azione",
  editCategoryNamed: "Cambia nome o colore di {{name}}",
  addTo: "Aggiungi un’azione a {{name}}",
  noActions: "Ancora nessuna azione. Tocca + per aggiungerne una.",
  moveUp: "Sposta su {{name}}",
  moveDown: "Sposta giù {{name}}",
  hide: "Nascondi",
  show: "Mostra",
  hideNamed: "Nascondi {{name}}",
  showNamed: "Mostra {{name}}",
  removeNamed: "Rimuovi {{name}}",
  hidden: "Nascosta nelle griglie",
  hiddenHint: "Questa azione è nascosta in griglie e menu. I suoi eventi contano ancora.",
  asksLocation: "Chiede la posizione",
  isShot: "È un tiro e compare nella mappa dei tiri",
  everyTag: "Con qualsiasi aggettivo, conta come",
  goal: { never: "Nessun gol", for: "Gol", against: "Autogol" },
  adjectives: "Aggettivi",
  adjectivesHint:
    "Varianti da scegliere dopo il tocco, come «in porta». Segna quelle che cambiano il punteggio.",
  adjectiveNumber: "Aggettivo {{number}}",
  addAdjective: "Aggiungi aggettivo",
  hiddenAdjectives: "Nascosti e non rimossi, perché usati da eventi. Toccane uno per recuperarlo.",
  deleteTitle: "Eliminare «{{name}}»?",
  deleteMessage_one: "Anche il suo pulsante esce dalla griglia.",
  deleteMessage_other: "Anche i suoi {{count}} pulsanti escono dalle griglie.",
  inUseTitle: "Impossibile eliminare «{{name}}»",
  inUseMessage_one:
    "La usa {{count}} evento. Vuoi nasconderla? Esce dalle griglie e resta nel registro e nelle statistiche.",
  inUseMessage_other:
    "La usano {{count, number}} eventi. Vuoi nasconderla? Esce dalle griglie e resta nel registro e nelle statistiche.",
  restore: "Ripristina i predefiniti",
  restoreTitle: "Ripristinare i predefiniti?",
  restoreMessage:
    "Le quattro categorie e le azioni, gli aggettivi e le griglie predefiniti tornano allo stato iniziale, compresi i contrassegni di gol. Restano quelli che hai aggiunto e tutti gli eventi.",
  restored: "Predefiniti ripristinati.",
  refusal: {
    nameEmpty: "Il nome è vuoto.",
    nameTooLong: `Il nome è troppo lungo: il limite è di ${NAME_LENGTH} caratteri.`,
    categoryTaken: "Un’altra categoria si chiama già «{{name}}».",
    actionTaken: "Un’altra azione si chiama già «{{name}}».",
    actionHidden: "Un’azione nascosta si chiama già «{{name}}». Mostrala di nuovo nella libreria.",
    adjectiveTaken: "Questa azione ha già l’aggettivo «{{name}}».",
    adjectiveHidden:
      "Alcuni eventi usano ancora un aggettivo rimosso chiamato «{{name}}». Scegli un altro nome o aggiungilo di nuovo.",
    actionInUse:
      "Ci sono eventi con questa azione ({{events, number}}), quindi non si può eliminare.",
  },
} satisfies typeof english;
