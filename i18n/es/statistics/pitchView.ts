import type { pitchView as english } from "@/i18n/en/statistics/pitchView";

export const pitchView = {
  menu: { team: "Equipo", subject: "Mostrar", player: "Jugador" },
  bothTeams: "Ambos",
  allPlayers: "Todos",
  byAction: "Por acción",
  moves: "Jugadas",
  drawing: { zones: "Zonas", marks: "Puntos", links: "Red de pases" },
  attacks: "{{team}}\u00a0ataca\u00a0→",
  directions: "{{home}}\u00a0ataca\u00a0→, {{away}}\u00a0←",
  noEvents: "sin eventos",
  allPlaced_one: "{{count, number}} evento, con ubicación",
  allPlaced_other: "{{count, number}} eventos, todos con ubicación",
  someUnplaced_one: "{{count, number}} evento, sin ubicación",
  someUnplaced_other: "{{count, number}} eventos, {{unplaced, number}} sin ubicación",
  needsPlaces:
    "Las zonas necesitan ubicación en tres de cada cuatro eventos. Desliza desde la camiseta al etiquetar, o añádela en el registro.",
  goal: "Gol",
  ownGoal: "En propia puerta",
  unrated: "Sin resultado",
  otherShot: "Otros",
  dots: "Cuanto mayor es el punto, más eventos.",
  dotsOfPasses: "Cuanto mayor el punto, más eventos. Toca uno para ver adónde fueron sus pases.",
  arrows: "La flecha indica adónde fue un pase con receptor.",
  linked: "Pases precisos con receptor: {{linked, number}} de {{passes, number}}",
  linkHint:
    "Un pase tiene conexión si un compañero hace el siguiente evento del equipo en 6 segundos, o es el siguiente al que sigues.",
  allLinks: "Ver las {{links, number}} conexiones",
  atAverage: "Cada jugador está en la media de sus ubicaciones.",
  inFormation: "Los jugadores están en formación, porque pocos pases tienen ubicación.",
  eleven: "En el campo en el {{minute}} ({{number}} de {{total}})",
  earlier: "Los jugadores de antes",
  later: "Los jugadores de después",
  origin: { setPiece: "Balón parado", afterLoss: "Tras pérdida", openPlay: "En juego" },
  originsOf: "Totales por origen: {{periods}}",
  lostBy: "Tras pérdida de {{who}}",
  touches_one: "Solo el tiro",
  touches_other: "{{count}} toques",
  lastTouches: "Los últimos {{shown}} de {{touches}} toques",
  unplaced: "{{unplaced}} sin ubicación",
  noShots: "No hay tiros en esta parte del partido.",
  watchClip: "Ver el clip de {{shot}}, {{minute}}",
  needs: {
    shots: "Etiqueta los tiros de este equipo en Scouting, cada uno con su ubicación.",
    follow:
      "Activa Seguir en Scouting y toca las camisetas de este equipo cuando les llegue el balón.",
    followBoth:
      "Sigue las camisetas de los dos equipos en Scouting, y etiqueta córneres y faltas con los botones.",
    losses:
      "Etiqueta los balones perdidos o los pases fallados, o sigue el balón de un equipo a otro.",
    other: "Etiquétalo en Scouting, o elige otra cosa arriba.",
  },
} satisfies typeof english;
