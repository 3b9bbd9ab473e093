import { LIMITS } from "@/rules/core/model";
import { LONGEST_ROLE } from "@/rules/match/playerCard";

export const card = {
  title: "Player card",
  role: "Role in this match",
  roleHint: "Type one, or pick below",
  roles: "Listed roles",
  notes: "Match notes",
  record: "Match record",
  atKickoff: "At kickoff",
  substitutions: "Substitutions",
  bookings: "Bookings",
  none: { substitutions: "None", bookings: "None" },
  cameOn: "Came on for {{who}}",
  wentOff: "Replaced by {{who}}",
  events: "Events",
  verdict: "Assessment",
  conclusion: "Conclusions",
  rating: `Rating (1 to ${LIMITS.rating})`,
  judgment: "Judgment",
  error: {
    roleLong: `A role has at most ${LONGEST_ROLE} characters.`,
    textLong: `Use at most ${LIMITS.noteLength} characters.`,
    rating: `A rating is a whole number from 1 to ${LIMITS.rating}.`,
  },
  namedNotes: "Noted during the match",
};
