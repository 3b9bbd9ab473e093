import { requireMatch } from "@/rules/core/currentMatch";
import { PERIODS, type Period, type Tables } from "@/rules/core/model";
import { lengthOf, SECOND } from "@/rules/core/time";
import { leftAt } from "./reading";
import { liveEvents, type Stop, type Timeline } from "./timeline";

/** The moments at which a period's clock is known to have read something, in order. */
function readingsOf(tables: Tables, period: Period): { createdAt: number; clockMs: number }[] {
  const match = requireMatch(tables);
  const events = liveEvents(tables).filter((event) => event.period === period && event.clockMs > 0);
  const { clockMs = 0, runningAt } = leftAt(match, period) ?? {};
  if (period === match.currentPeriod && match.runningSince !== null) {
    const createdAt = Math.max(match.runningSince, events.at(-1)?.createdAt ?? 0);
    return [...events, { createdAt, clockMs: match.clockMs + createdAt - match.runningSince }];
  }
  if (runningAt !== undefined) return [...events, { createdAt: runningAt, clockMs }];
  // Tags on a clock that still stands, as the sample's does, show nothing of when it ran.
  const stands = period === match.currentPeriod && events.every((e) => e.clockMs === match.clockMs);
  return stands ? [] : events;
}

/**
 * What the clock did. A match that has no record of it, as those of formats 1 and 2, shows it in its
 * entries: time that the clock lost and never made up was a pause.
 */
export function timelineOf(tables: Tables): Timeline {
  const match = requireMatch(tables);
  if (match.timeline) return match.timeline;
  const starts: Timeline["starts"] = [];
  const stops: Stop[] = [];
  for (const period of PERIODS) {
    const readings = readingsOf(tables, period);
    const lags = readings.map(({ createdAt, clockMs }) => createdAt - clockMs);
    lags.reduceRight((least, lag, at) => (lags[at] = Math.min(least, lag)), Infinity);
    let [lag] = lags;
    if (lag === undefined) continue;
    const open = stops.at(-1);
    if (open && open.to === undefined) {
      Object.assign(open, { from: Math.min(open.from, lag), to: lag, switched: true });
    }
    starts.push({ period, at: lag });
    const standAt = (from: number, to?: number): void => {
      const last = stops.at(-1);
      if (last?.period === period && last.to === from) last.to = to;
      else stops.push({ period, from, to });
    };
    for (const [at, { clockMs }] of readings.entries()) {
      const next: number = lags[at] ?? lag;
      if (next - lag > SECOND) standAt(lag + clockMs, (lag = next) + clockMs);
    }
    const isCurrent = period === match.currentPeriod;
    if (isCurrent && match.runningSince !== null) continue;
    const left = leftAt(match, period);
    const leftMs = isCurrent ? match.clockMs : (left?.clockMs ?? lengthOf(period, match));
    const from = lag + Math.max(leftMs, readings.at(-1)?.clockMs ?? 0);
    if (from === left?.runningAt) stops.push({ period, from, switched: true });
    else standAt(from);
  }
  return { starts, stops };
}
