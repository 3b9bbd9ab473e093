import type { follow as english } from "@/i18n/en/tagging/follow";

export const follow = {
  name: "Seguir",
  following: "Seguir: {{action}}",
  adjective: "Adjetivo",
  asks: "Preguntar cada vez",
  place: "Con su ubicación",
  start: "Cada dorsal registra: {{action}}",
  makeFailure: "Marcar el último registro como fallo",
  makeSuccess: "Marcar el último registro como acierto",
  noLongerGoal: "Ya no es gol: {{entry}}",
  showList: "Últimos cinco, botones rápidos y pestañas",
  showShirts: "Volver a los dorsales",
} satisfies typeof english;
