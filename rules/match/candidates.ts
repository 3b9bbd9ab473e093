import { applyChange } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import type { Moment } from "@/rules/core/time";
import { lineupAt, statusIn, type Lineup } from "./lineup";
import type { Member, Squad } from "./squads";

/** The lineup that an entry meets at `moment`, leaving out what it does where it stands now. */
export function lineupMetBy(tables: Tables, moment: Required<Moment>): Lineup {
  const itself = { remove: [moment.id] };
  return lineupAt(applyChange(tables, { substitutions: itself, bookings: itself }), moment);
}

export function playersOnPitch({ members }: Squad, lineup: Lineup): Member[] {
  return members.filter((member) => statusIn(lineup, member) === "starter");
}

/** Who can be brought on: the reserves, then those who are `out`. Nobody who was sent off. */
export function playersOnBench({ members }: Squad, lineup: Lineup): Member[] {
  const free = members.filter(({ id }) => !lineup.sentOff.has(id));
  return (["reserve", "out"] as const).flatMap((status) =>
    free.filter((member) => statusIn(lineup, member) === status),
  );
}

/** Who is offered first: those on the pitch or, for a team with no starters, its whole squad. */
export function likelyPlayers(squad: Squad, lineup: Lineup): readonly Member[] {
  const playing = playersOnPitch(squad, lineup);
  return playing.length > 0 ? playing : squad.members;
}
