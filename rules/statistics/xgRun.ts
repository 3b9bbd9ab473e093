import { PERIODS, type Period, type Side, type Tables } from "@/rules/core/model";
import { compareMoments, compareTimes, isWithin, KICKOFF, type MatchTime } from "@/rules/core/time";
import { playedMs, rangeOf, type Span } from "@/rules/log/span";
import { endOf, reachedTime } from "@/rules/match/played";
import { selectIncidents } from "./incidents";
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
  const last = span?.kind === "period" && span.period < reached.period;
  const to = last
    ? endOf(tables, span.period)
    : compareTimes(range.to, reached) < 0
      ? range.to
      : reached;
  const periods = PERIODS.filter((period) => range.from.period <= period && period <= to.period);
  const starts = new Map(
    periods.map((period) => [period, playedMs(tables, { period, clockMs: 0 })]),
  );
  const from = playedMs(tables, range.from);
  const length = Math.max(1, playedMs(tables, to) - from);
  const along = ({ period, clockMs }: MatchTime): number =>
    Math.max(0, ((starts.get(period) ?? 0) + clockMs - from) / length);

  const chances = selectXg(tables);
  const shots = selectShots(tables).filter(({ event }) => chances.has(event.id));
  const lines = sides.map((side) => {
    const { goals } = selectIncidents(tables)[side];
    const own = shots.filter(({ owner }) => owner === side).map(({ event }) => event);
    const events = [...own, ...goals.filter(({ id }) => !own.some((shot) => shot.id === id))];
    let total = 0;
    const steps = events
      .filter((event) => isWithin(event, range))
      .sort(compareMoments)
      .map((event): Step => {
        const goal = goals.find(({ id }) => id === event.id);
        if (own.includes(event)) total += chances.get(event.id) ?? 0;
        const kind = goal?.isOwnGoal ? "own" : "scored";
        return { id: event.id, at: along(event), xg: total, goal: goal ? kind : null };
      });
    return { side, steps, total };
  });
  return {
    lines,
    periods: periods.map((period) => ({ period, at: along({ period, clockMs: 0 }) })),
  };
}
