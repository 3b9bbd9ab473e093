import { compareMoments, type MatchTime } from "@/rules/clock/time";
import { findRow, type Change } from "@/rules/core/change";
import type { Booking, MatchPlayer, Side, Status, Substitution, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { playersIn } from "@/rules/tagging/entries";
import { checkHistory, lineupAt, statusIn } from "./lineup";
import { blankMatchPlayer, requireMatch } from "./match";
import { selectSquads, type Member, type Squad } from "./squads";

export const FULL_SIDE = 11;
const NEXT_STATUS: Record<Status, Status> = { out: "starter", starter: "reserve", reserve: "out" };

/** A player's lineup row, whether or not it has been stored yet. */
export function matchPlayerOf(tables: Tables, playerId: string): MatchPlayer {
  return (
    findRow(tables.matchPlayers, playerId) ??
    blankMatchPlayer(requireMatch(tables).id, required(findRow(tables.players, playerId)))
  );
}

export function withStatus({ members }: Squad, status: Status): Member[] {
  return members.filter((member) => member.status === status);
}

/** Moves a player's kickoff status on by one, unless a substitution depends on it. */
export function cycleStatus(tables: Tables, playerId: string): Change {
  const row = matchPlayerOf(tables, playerId);
  return checkHistory(tables, {
    matchPlayers: { put: [{ ...row, status: NEXT_STATUS[row.status] }] },
  });
}

/** Makes reserves of all who are out. */
export function benchRest(tables: Tables, side: Side): Change {
  const put = withStatus(required(selectSquads(tables))[side], "out").map(
    ({ id }): MatchPlayer => ({ ...matchPlayerOf(tables, id), status: "reserve" }),
  );
  return { matchPlayers: { put } };
}

/** The substitutions or bookings that are about a player, in match order. */
export function involving<E extends Substitution | Booking>(
  entries: readonly E[],
  playerId: string,
): E[] {
  return entries.filter((entry) => playersIn(entry).includes(playerId)).sort(compareMoments);
}

type LaterChange = { became: Status; at: MatchTime };

/** A player's status after his last substitution or his red card; `null` if he had neither. */
export function laterChange(tables: Tables, member: Member): LaterChange | null {
  const reds = tables.bookings.filter(({ card }) => card === "red");
  const at = involving([...tables.substitutions, ...reds], member.id).at(-1);
  return at ? { became: statusIn(lineupAt(tables), member), at } : null;
}
