import { findRow, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { SIDES, type Row, type Side, type Tables } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import { findMember, otherSide, selectSquads } from "@/rules/match/squads";

export type Kick = Row<"kicks">;
export type Taker = Pick<Kick, "side" | "playerId">;

/** Each side's kicks before sudden death. */
export const ROUNDS = 5;

/** Adds a kick, unless the shoot-out is decided, or replaces the one with its id. */
export function putKick(tables: Tables, kick: Kick): Change {
  if (!findRow(tables.kicks, kick.id) && shootoutWinner(tables.kicks)) {
    throw new Refusal("clock.shootout.decided");
  }
  if (kick.matchId !== selectMatch(tables)?.id) throw new Refusal("refusal.gone");
  if (kick.playerId) required(findMember(required(selectSquads(tables)), kick.playerId));
  return { kicks: { put: [kick] } };
}

export function kicksOf(kicks: readonly Kick[], side: Side): Kick[] {
  return kicks.filter((kick) => kick.side === side);
}

/** The side that the other can no longer catch. */
function outOfReach(kicks: readonly Kick[]): Side | undefined {
  const taken = (side: Side): number => kicksOf(kicks, side).length;
  const goals = (side: Side): number => kicksOf(kicks, side).filter(({ scored }) => scored).length;
  const rounds = Math.max(ROUNDS, ...SIDES.map(taken));
  return SIDES.find(
    (side) => goals(side) > goals(otherSide(side)) + rounds - taken(otherSide(side)),
  );
}

/** The side that was first out of reach. A correction can leave kicks after that. */
export function shootoutWinner(kicks: readonly Kick[]): Side | undefined {
  return kicks.map((_, at) => outOfReach(kicks.slice(0, at + 1))).find(Boolean);
}

/** Whose turn it is, if the teams alternate. Either may take the first kick. */
export function sideToKick(kicks: readonly Kick[]): Side | undefined {
  const first = kicks[0]?.side;
  if (!first) return undefined;
  const second = otherSide(first);
  return kicksOf(kicks, first).length > kicksOf(kicks, second).length ? second : first;
}
