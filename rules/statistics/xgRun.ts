import { PERIODS, type Period, type Side, type Tables } from "@/rules/core/model";
import { compareMoments, compareTimes, isWithin, KICKOFF, type MatchTime } from "@/rules/core/time";
import { playedMs, rangeOf, type Span } from "@/rules/log/span";
import { endOf, reachedTime } from "@/rules/match/played";
import { selectScored } from "./goals";
import { selectShots, selectXg } from "./xg";

/** A shot or a goal: `at` is how far through the span, from 0 to 1, and `xg` the total with it. */
export type Step = { id: number; at: number; xg: number; goal: "scored" | "own" | null };
export type XgRun = {
  lines: { side: Side; steps: Step[]; total: number }[];
  /** Where each period begins. */
  periods: { period: Period; at: number }[];
};

/** How these teams' xG grew through a span, with the goals that count for them. */
export function xgRunOf(
  tables: Tables,
  sides: readonly Side[],
  span: Span | null,
  now: MatchTime,
): XgRun {
  const reached = reachedTime(tables, now);
  const range = span ? rangeOf(tables, span) : { from: KICKOFF, to: reached };
  const end = span?.kind === "period" ? endOf(tables, span.period) : range.to;
  const to = compareTimes(range.to, reached) < 0 ? end : reached;
  const from = playedMs(tables, range.from);
  const length = Math.max(1, playedMs(tables, to) - from);
  const along = (time: MatchTime): number => Math.max(0, (playedMs(tables, time) - from) / length);

  const chances = selectXg(tables);
  const lines = sides.map((side) => {
    const goals = selectScored(tables).filter((goal) => goal.side === side);
    const misses = selectShots(tables)
      .filter(({ owner, event }) => owner === side && chances.has(event.id))
      .flatMap(({ event }) => (goals.some(({ id }) => id === event.id) ? [] : event));
    let total = 0;
    const steps = [...misses, ...goals]
      .filter((event) => isWithin(event, range))
      .sort(compareMoments)
      .map((event): Step => {
        const goal = "isOwnGoal" in event ? (event.isOwnGoal ? "own" : "scored") : null;
        if (goal !== "own") total += chances.get(event.id) ?? 0;
        return { id: event.id, at: along(event), xg: total, goal };
      });
    return { side, steps, total };
  });
  const periods = PERIODS.filter((period) => range.from.period <= period && period <= to.period);
  return {
    lines,
    periods: periods.map((period) => ({ period, at: along({ period, clockMs: 0 }) })),
  };
}
