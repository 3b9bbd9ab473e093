import type { consequences as english } from "@/i18n/en/match/consequences";

export const consequences = {
  score: "El marcador pasará de {{from}} a {{to}}.",
  deletes: "Esto elimina {{list}}.",
  recounted_one: "{{count, number}} evento ya etiquetado contará de otra forma.",
  recounted_other: "{{count, number}} eventos ya etiquetados contarán de otra forma.",
  orphanedButtons_one:
    "{{count, number}} botón está vinculado a un jugador o equipo que se elimina. Pasará a preguntar el jugador.",
  orphanedButtons_other:
    "{{count, number}} botones están vinculados a un jugador o equipo que se elimina. Pasarán a preguntar el jugador.",
  loosenedButtons_one:
    "{{count, number}} botón dejará de registrar su adjetivo hasta que lo añadas de nuevo.",
  loosenedButtons_other:
    "{{count, number}} botones dejarán de registrar su adjetivo hasta que lo añadas de nuevo.",
  lost: {
    events_one: "{{count, number}} evento",
    events_other: "{{count, number}} eventos",
    substitutions_one: "{{count, number}} cambio",
    substitutions_other: "{{count, number}} cambios",
    bookings_one: "{{count, number}} tarjeta",
    bookings_other: "{{count, number}} tarjetas",
    notes_one: "{{count, number}} nota",
    notes_other: "{{count, number}} notas",
    kicks_one: "{{count, number}} penalti de la tanda",
    kicks_other: "{{count, number}} penaltis de la tanda",
    ratings_one: "{{count, number}} puntuación",
    ratings_other: "{{count, number}} puntuaciones",
    judgments_one: "{{count, number}} opinión",
    judgments_other: "{{count, number}} opiniones",
    conclusions_one: "{{count, number}} conclusión",
    conclusions_other: "{{count, number}} conclusiones",
    playerNotes_one: "{{count, number}} nota en la ficha de un jugador",
    playerNotes_other: "{{count, number}} notas en fichas de jugadores",
    videos_one: "{{count, number}} vídeo vinculado",
    videos_other: "{{count, number}} vídeos vinculados",
    places_one: "{{count, number}} puesto de titular",
    places_other: "{{count, number}} puestos de titular",
    savedPlaces_one: "{{count, number}} puesto en la formación guardada",
    savedPlaces_other: "{{count, number}} puestos en la formación guardada",
    teams_one: "{{count, number}} equipo",
    teams_other: "{{count, number}} equipos",
    players_one: "{{count, number}} jugador",
    players_other: "{{count, number}} jugadores",
    formations_one: "{{count, number}} formación guardada",
    formations_other: "{{count, number}} formaciones guardadas",
  },
} satisfies typeof english;
