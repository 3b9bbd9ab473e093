import type { card as english } from "@/i18n/en/match/card";
import { LIMITS } from "@/rules/core/model";
import { LONGEST_ROLE } from "@/rules/match/playerCard";

export const card = {
  title: "Scheda",
  role: "Ruolo in questa partita",
  roleHint: "Scrivilo o sceglilo qui sotto",
  roles: "Elenco dei ruoli",
  notes: "Note sulla partita",
  record: "La sua partita",
  atKickoff: "Al calcio d’inizio",
  substitutions: "Cambi",
  bookings: "Cartellini",
  none: { substitutions: "Nessuno", bookings: "Nessuno" },
  cameOn: "Entra per {{who}}",
  wentOff: "Sostituito da {{who}}",
  events: "Eventi",
  verdict: "Valutazione",
  conclusion: "Conclusioni",
  rating: `Voto (da 1 a ${LIMITS.rating})`,
  judgment: "Giudizio",
  error: {
    roleLong: `Un ruolo ha al massimo ${LONGEST_ROLE} caratteri.`,
    textLong: `Usa al massimo ${LIMITS.noteLength} caratteri.`,
    rating: `Il voto è un numero intero da 1 a ${LIMITS.rating}.`,
  },
  namedNotes: "Annotato in partita",
} satisfies typeof english;
