import { z } from "zod";
import { color, fraction, id, LIMITS, POSITIONS } from "./fields";

const lineupChoice = {
  /** At kickoff. Later statuses come from replaying the substitutions. */
  status: z.enum(["starter", "reserve", "out"]),
  role: z.string(),
  /** Where his shirt stands: x from his own goal forwards, y from his team's left. Else by role. */
  place: z.object({ x: fraction, y: fraction }).optional(),
};

export const teamRows = {
  teams: z.object({
    id,
    name: z.string().min(1).max(LIMITS.teamName),
    code: z.string().length(3),
    color,
    source: z.enum(["user", "bundled"]),
    /** The bundled record that this is a copy of, so that importing it again reuses the copy. */
    bundledId: id.nullable(),
    createdAt: z.int(),
    formation: z.string(),
    savedLineup: z.array(z.object({ playerId: id, ...lineupChoice })),
  }),
  players: z.object({
    id,
    teamId: id,
    number: z.int().min(1).max(LIMITS.shirtNumber),
    name: z.string().min(1).max(LIMITS.playerName),
    /** Left out while it is the one suggested from his name. */
    shirtName: z.string().min(1).optional(),
    position: z.enum(POSITIONS),
    notes: z.string(),
    bundledId: id.nullable(),
  }),
  /** `id` is the player's id. A squad member with no row is out. */
  matchPlayers: z.object({
    id,
    matchId: id,
    teamId: id,
    ...lineupChoice,
    notes: z.string(),
    conclusion: z.string(),
    rating: z.int().min(1).max(LIMITS.rating).nullable(),
    judgment: z.string(),
  }),
};
