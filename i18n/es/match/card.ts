import type { card as english } from "@/i18n/en/match/card";
import { LIMITS } from "@/rules/core/model";
import { LONGEST_ROLE } from "@/rules/match/playerCard";

export const card = {
  title: "Ficha",
  role: "Rol en este partido",
  roleHint: "Escribe uno o elígelo abajo",
  roles: "Lista de roles",
  notes: "Notas del partido",
  record: "Su partido",
  atKickoff: "Al inicio",
  substitutions: "Cambios",
  bookings: "Tarjetas",
  none: { substitutions: "Ninguno", bookings: "Ninguna" },
  cameOn: "Entra por {{who}}",
  wentOff: "Sustituido por {{who}}",
  events: "Eventos",
  verdict: "Valoración",
  conclusion: "Conclusiones",
  rating: `Puntuación (de 1 a ${LIMITS.rating})`,
  judgment: "Opinión",
  error: {
    roleLong: `Un rol tiene como máximo ${LONGEST_ROLE} caracteres.`,
    textLong: `Usa como máximo ${LIMITS.noteLength} caracteres.`,
    rating: `La puntuación es un número entero de 1 a ${LIMITS.rating}.`,
  },
  namedNotes: "Anotado en el partido",
} satisfies typeof english;
