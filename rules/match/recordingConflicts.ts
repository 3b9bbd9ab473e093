import { findRow, type Change } from "@/rules/core/change";
import type { Entry, Substitution, Tables } from "@/rules/core/model";
import { compareMoments, type MatchTime } from "@/rules/core/time";
import { faultsOf } from "./lineup";
import { removing, writing } from "./recording";

/** The substitutions that `change` makes impossible; none if removing those would not mend it. */
function brokenBy(tables: Tables, change: Change): Substitution[] {
  const written = new Set(change.substitutions?.put?.map(({ id }) => id));
  const faults = faultsOf(tables, change);
  const broken = faults.flatMap(([id]) =>
    written.has(id) ? [] : (findRow(tables.substitutions, id) ?? []),
  );
  return broken.length === faults.length ? broken : [];
}

/** Whether two substitutions are the same two players changing over, and changing back. */
export function isPair(one: Entry, other: Substitution): boolean {
  return (
    one.kind === "substitution" &&
    one.outPlayerId === other.inPlayerId &&
    one.inPlayerId === other.outPlayerId
  );
}

/** The substitution that takes `off` back at `time`. */
export function returnOf(off: Substitution, id: number, time: MatchTime): Substitution {
  const { kind, matchId, teamId, createdAt } = off;
  const reversed = { outPlayerId: off.inPlayerId, inPlayerId: off.outPlayerId };
  return { kind, id, matchId, ...time, createdAt, timedBy: "hand", teamId, ...reversed };
}

/** The other substitutions that must go if these entries are to be saved. */
export function displacedBy(tables: Tables, entries: readonly Entry[]): Substitution[] {
  return brokenBy(tables, writing(tables, entries));
}

/**
 * The other substitutions that must go with an entry. Where the other half of its pair is enough,
 * that goes, and the player's later changes stay.
 */
export function goingWith(tables: Tables, entry: Entry): Substitution[] {
  if (entry.kind !== "substitution") return [];
  const broken = brokenBy(tables, removing([entry]));
  if (broken.length === 0) return [];
  const earlier = tables.substitutions.filter((other) => compareMoments(other, entry) < 0);
  const partner = [...broken, ...earlier.sort(compareMoments).reverse()].find(
    (other) => isPair(entry, other) && faultsOf(tables, removing([entry, other])).length === 0,
  );
  return partner ? [partner] : broken;
}
