import type { teams as english } from "@/i18n/en/teams";
import { LIMITS } from "@/rules/model";

export const teams = {
  title: "Equipos",
  add: "Añadir equipo",
  import: "Importar plantilla",
  search: "Buscar por nombre",
  empty: "Aún no hay equipos",
  emptyHint: "Añade tu equipo o importa una plantilla de la Premier League o la Championship.",
  noneFound: "Ningún equipo coincide",
  noneFoundHint: "Prueba con menos letras, o añade o importa el equipo.",
  playerCount_one: "{{count}} jugador",
  playerCount_other: "{{count}} jugadores",
  inMatch: "En el partido",
  deleteNamed: "Eliminar {{name}}",
  deleted: "Has eliminado {{names}}",
  division: "División, {{season}}",
  importNamed: "Importar {{name}}",
  imported: "En tus equipos",
  noSquads: "No hay plantillas que importar",
  squadsUnreadable:
    "No se pudieron leer las plantillas de la liga. Aún puedes añadir tus propios equipos.",
  newTeam: "Nuevo equipo",
  editTeam: "Editar equipo",
  name: "Nombre",
  code: "Código (3 letras)",
  color: "Color",
  addPlayer: "Añadir jugador",
  addShirts: "Añadir dorsales del 1 al {{last}}",
  noPlayersHint:
    "Añade los jugadores uno a uno. Si no sabes sus nombres, añade dorsales y ponles nombre más tarde.",
  unnamedPlayer: "Jugador {{number}}",
  newPlayer: "Nuevo jugador",
  editPlayer: "Editar jugador",
  shirt: "Dorsal",
  position: "Posición",
  notes: "Notas",
  hasNotes: "Con notas",
  saveAndAdd: "Guardar y añadir otro",
  added: "Añadido: {{number}} {{name}}",
  done: "Listo",
  error: {
    nameBlank: "Escribe un nombre.",
    teamNameLong: `El nombre de un equipo tiene como máximo ${LIMITS.teamName} caracteres.`,
    playerNameLong: `El nombre de un jugador tiene como máximo ${LIMITS.playerName} caracteres.`,
    code: "Escribe exactamente 3 letras, como ARS.",
    shirt: `Escribe un número entero del 1 al ${LIMITS.shirtNumber}.`,
    shirtTaken: "El dorsal {{number}} ya es de {{name}}.",
    teamInMatch:
      "{{name}} juega el partido actual y no se puede eliminar hasta que lo sustituyas por otro.",
    playerInMatch_one:
      "{{name}} tiene {{count}} entrada en el partido. Elimínala o reasígnala antes en el registro.",
    playerInMatch_other:
      "{{name}} tiene {{count, number}} entradas en el partido. Elimínalas o reasígnalas antes en el registro.",
  },
} satisfies typeof english;
