import type { follow as english } from "@/i18n/en/tagging/follow";

export const follow = {
  name: "Segui",
  following: "Segui: {{action}}",
  adjective: "Aggettivo",
  asks: "Chiedi ogni volta",
  place: "Con la posizione",
  start: "Ogni maglia registra: {{action}}",
  makeFailure: "Segna l’ultima voce come fallita",
  makeSuccess: "Segna l’ultima voce come riuscita",
  noLongerGoal: "Non è più gol: {{entry}}",
  showList: "Ultime cinque, pulsanti rapidi e schede",
  showShirts: "Torna alle maglie",
} satisfies typeof english;
