import type { refusal as english } from "@/i18n/en/refusal";

export const refusal = {
  gone: "Non è più nella partita, quindi non è cambiato nulla.",
  changedSince:
    "Non si può annullare, perché nel frattempo è cambiato. Vedi: $t(safety.part.{{part}}).",
  shirtTakenSince: "Non si può annullare, perché ora {{name}} porta il numero {{number}}.",
  importedSince: "Non si può ripristinare, perché il club è stato importato di nuovo.",
  usedSince:
    "Impossibile annullare, perché nel frattempo è stato usato. Vedi: $t(safety.part.{{part}}).",
  deletedSince:
    "Impossibile ripristinare, perché qualcosa che serve è stato eliminato. Vedi: $t(safety.part.{{part}}).",
  sameTeam: "La squadra di casa e quella ospite devono essere diverse.",
  eventLimit:
    "Una partita contiene fino a {{limit, number}} eventi. Eliminane uno per aggiungerne un altro.",
  tooLarge: "È più di quanto il telefono possa salvare e rileggere. Non è cambiato nulla.",
  writeFailed: "Salvataggio non riuscito: l’ultima modifica è stata annullata. La memoria è piena?",
  noteEmpty: "La nota è vuota.",
  noteTooLong: "La nota ha {{length, number}} caratteri; il limite è {{limit, number}}.",
  notOnPitch:
    "Renderebbe impossibile il cambio del {{minute}} ({{entering}} per {{leaving}}): {{leaving}} non è in campo.",
  notReserve:
    "Renderebbe impossibile il cambio del {{minute}} ({{entering}} per {{leaving}}): {{entering}} non è una riserva.",
  alreadySentOff: "{{player}} non può ricevere un cartellino al {{minute}}, dopo l’espulsione.",
  timeFormat: "Scrivi il tempo in minuti e secondi, come 7:05.",
  timeBare: "{{number}} sono minuti o secondi? Scrivi minuti e secondi, come {{number}}:00.",
  timeDigits: "Scrivi i secondi con due cifre, come 7:05 o 7:50.",
  timeSeconds: "{{part}} è troppo: i secondi arrivano a 59.",
  timeTooLate: "Il tempo non può superare {{limit}}.",
} satisfies typeof english;
