import type { selection as english } from "@/i18n/en/log/selection";

export const selection = {
  filters: "Filtros",
  unfinished: "Sin terminar",
  player: "Jugador",
  allPlayers: "Todos los jugadores",
  time: "Tiempo",
  action: "Acción",
  allActions: "Todas las acciones",
  outcome: "Resultado",
  anyOutcome: "Cualquier resultado",
  adjectivesOf: "Adjetivos de {{action}}",
  remove: "{{part}}. Quita este filtro",
} satisfies typeof english;
