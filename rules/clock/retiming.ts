import {
  applyChange,
  fieldsChanged,
  findRow,
  mergeChanges,
  type Change,
} from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import { ENTRY_COLLECTIONS } from "@/rules/core/entries";
import type { Entry, HalfEntry, Match, MatchEvent, Period, Row, Tables } from "@/rules/core/model";
import { orient } from "@/rules/core/pitch";
import { Refusal } from "@/rules/core/refusal";
import { formatClock, SECOND, type MatchTime } from "@/rules/core/time";
import { endsOnceMoved } from "@/rules/match/ends";
import { checkHistory } from "@/rules/match/lineup";
import { fit, putEntries } from "@/rules/match/recording";

/** Anything that has a time in the match. */
export type Timed = Entry | HalfEntry | Row<"noteDrafts">;
/** Where something goes, or `null` if it stays. A time before kickoff is negative. */
export type Move = (timed: Timed) => MatchTime | null;

/** One moment may fall this far before kickoff and become 00:00, as the kickoff itself often does. */
export const LEEWAY_MS = 10 * SECOND;

/** `row` in another period. If it has a place, that stays where the analyst saw it. */
export function inPeriod<R extends { period: Period; x?: number | null; y?: number | null }>(
  row: R,
  period: Period,
  { homeAttacksLeft }: Match,
  sawLeft = homeAttacksLeft.includes(row.period),
): R {
  const { x, y } = row;
  const turns = sawLeft !== homeAttacksLeft.includes(period);
  if (turns && typeof x === "number" && typeof y === "number") {
    return { ...row, period, ...orient({ x, y }, true) };
  }
  return period === row.period ? row : { ...row, period };
}

type Early = { from: MatchTime; byMs: number };

function refusePileUp(early: readonly Early[]): void {
  const moments = new Set(early.map(({ from }) => `${from.period} ${from.clockMs}`));
  const furthest = early.reduce((most, { byMs }) => Math.max(most, byMs), 0);
  if (moments.size > 1 || furthest > LEEWAY_MS) {
    const time = formatClock(Math.max(SECOND, furthest));
    throw new Refusal("clock.pileUp", { count: early.length, time });
  }
}

/**
 * The one way to move what is recorded in time: period, time and place together. It refuses a move
 * that piles entries up at 00:00, or that makes a substitution or a card impossible. `sawLeft` is
 * the view in which a place was tapped, if the ends have changed since.
 */
export function retime(
  tables: Tables,
  move: Move,
  sawLeft?: (event: MatchEvent) => boolean,
): Change {
  const match = requireMatch(tables);
  const early: Early[] = [];

  function moved<R extends Timed>(rows: readonly R[]): R[] {
    return rows.flatMap((row) => {
      const to = move(row) ?? row;
      const clockMs = Math.max(0, Math.round(to.clockMs));
      const earlyMs = row.timedBy === "video" && to.clockMs < 0 ? -to.clockMs : undefined;
      const placed = inPeriod(row, to.period, match, "x" in row ? sawLeft?.(row) : undefined);
      if (to === row || (clockMs === row.clockMs && earlyMs === row.earlyMs)) {
        return placed === row ? [] : [placed];
      }
      if (to.clockMs < 0 && row.clockMs > 0) early.push({ from: row, byMs: -to.clockMs });
      return [{ ...placed, clockMs, ...(earlyMs !== row.earlyMs && { earlyMs }) }];
    });
  }

  const change: Change = {
    events: { put: moved(tables.events) },
    notes: { put: moved(tables.notes) },
    noteDrafts: { put: moved(tables.noteDrafts) },
    halfEntries: { put: moved(tables.halfEntries) },
  };
  // An automatic red follows its second yellow by itself.
  const cards = tables.bookings.filter(({ automatic }) => !automatic);
  const lineupChanges = moved([...tables.substitutions, ...cards]);
  refusePileUp(early);
  return checkHistory(tables, mergeChanges(change, putEntries(tables, lineupChanges)));
}

/** As `retime`, for play that was tagged in the wrong period: a swap of ends made for it goes along. */
export function retimeWithEnds(tables: Tables, move: Move): Change {
  const { change, sawLeft } = endsOnceMoved(tables, (event) => (move(event) ?? event).period);
  return mergeChanges(change, retime(applyChange(tables, change), move, sawLeft));
}

/** The entries that a change writes, each as it `was`. A note being typed is not one yet. */
export function entriesPutBy(tables: Tables, change: Change): { row: Timed; was?: Timed }[] {
  return [...ENTRY_COLLECTIONS, "halfEntries" as const].flatMap((name) =>
    (change[name]?.put ?? []).map((row) => ({ row, was: findRow<Timed>(tables[name], row.id) })),
  );
}

/** How many entries a change gives another time or place. */
export function entriesMovedBy(tables: Tables, change: Change): number {
  return entriesPutBy(tables, change).filter(({ row, was = row }) =>
    fieldsChanged(was, row).some((field) => ["period", "clockMs", "x"].includes(field)),
  ).length;
}

/**
 * `entry`, whose time was typed in whole seconds, behind the others that show that second: a red at
 * `20:00` follows the yellow at 20:00.6. It goes first instead if only that order is possible.
 */
export function behindItsSecond<E extends Entry>(tables: Tables, entry: E): E {
  const start = entry.clockMs - (entry.clockMs % SECOND);
  let clockMs = start;
  for (const rows of [tables.events, tables.substitutions, tables.bookings, tables.notes]) {
    for (const other of rows) {
      if (other.id === entry.id || other.period !== entry.period) continue;
      if (other.clockMs >= start + SECOND) continue;
      clockMs = Math.max(clockMs, other.clockMs + (other.id > entry.id ? 1 : 0));
    }
  }
  const last = { ...entry, clockMs: Math.min(clockMs, start + SECOND - 1) };
  const first = { ...entry, clockMs: start };

  return !fit(tables, last) && fit(tables, first) ? first : last;
}
