import { max } from "d3-array";
import { applyChange, type Change } from "@/rules/core/change";
import { findEntry, isEvent, selectEntries } from "@/rules/core/entries";
import type { Entry, Period, Tables } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import { selectGoals } from "@/rules/match/score";
import { whenMade } from "./moves";
import { isLive, startOf } from "./timeline";
import { timelineOf } from "./witnessed";

/** The entries whose true time he may know, in the order made: a kickoff follows a lull. */
export function landmarksOf(tables: Tables): { entry: Entry; at: number }[] {
  const madeAt = whenMade(tables);
  const goals = new Set(selectGoals(tables).map(({ event }) => event.id));
  return selectEntries(tables)
    .flatMap((entry) => [madeAt(entry)].flatMap((at) => (at === null ? [] : { entry, at })))
    .sort((a, b) => a.at - b.at)
    .filter(({ entry, at }, index, all) => {
      const followsLull = at - (all[index - 1]?.at ?? -Infinity) >= MINUTE / 2;
      return followsLull || !isEvent(entry) || goals.has(entry.id);
    });
}

type Moves = { kind: "shifted" | "joined" | "early"; count: number; ms: number };

/** What a mend does to a period: entries that shift in it, join it, or are left before its kickoff. */
export function movesInto(tables: Tables, change: Change, period: Period): Moves[] {
  const after = applyChange(tables, change);
  const start = startOf(timelineOf(after), period) ?? -Infinity;
  const entries = selectEntries(after).filter((entry) => entry.period === period);
  const moves = entries.map((entry) => {
    const was = findEntry(tables, entry.id) ?? entry;
    const ms = Math.abs(entry.clockMs - was.clockMs);
    const isEarly = isEvent(entry) && isLive(tables, entry) && entry.createdAt < start;
    const kind = was.period !== period ? "joined" : ms > 0 ? "shifted" : isEarly && "early";
    return { kind, ms };
  });
  return (["shifted", "joined", "early"] as const).flatMap((kind) => {
    const own = moves.filter((move) => move.kind === kind);
    return own.length > 0 ? { kind, count: own.length, ms: max(own, ({ ms }) => ms) ?? 0 } : [];
  });
}
