import type { selection as english } from "@/i18n/en/log/selection";

export const selection = {
  filters: "Filtri",
  unfinished: "Incompleti",
  player: "Giocatore",
  allPlayers: "Tutti i giocatori",
  time: "Tempo",
  action: "Azione",
  allActions: "Tutte le azioni",
  outcome: "Esito",
  anyOutcome: "Qualsiasi esito",
  adjectivesOf: "Aggettivi di {{action}}",
  remove: "{{part}}. Toglie questo filtro",
} satisfies typeof english;
