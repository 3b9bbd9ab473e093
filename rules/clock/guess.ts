import { requireMatch } from "@/rules/core/currentMatch";
import { PERIODS, type Match, type MatchEvent, type Period, type Tables } from "@/rules/core/model";
import { isWellPastEnd, lengthOf, MINUTE, SECOND } from "@/rules/core/time";
import type { Mend } from "./startTimes";
import { eventsIn, liveEvents, readingIn, spansOf, withStarts } from "./timeline";
import type { Span, Starts, Stop } from "./timeline";
import { timelineOf } from "./witnessed";

export type Slip = "wrongPeriod" | "missedKickoff" | "lateStart" | "playInPause";
/** A mend that the entries suggest, and the latest slip that it is for. */
export type Guess = Mend & { slip: Slip };

type Evidence = { match: Match; events: MatchEvent[]; now: number; span?: Span; before?: Span };

/** Tags further apart than this are not one spell of play: the earlier was a trial, say. */
const LONGEST_LULL_MS = 15 * MINUTE;
/** Tagging the kickoff and then starting the clock is no slip. */
const WORTH_MENDING_MS = 3 * SECOND;

/** Whether a match often ends with this period. */
export function mayEndMatch(period: Period, { playedIn }: Match): boolean {
  return period === 4 || (period === 2 && playedIn === "halves");
}

/** What is tagged soon after a stop is the play before it. */
function isNewPlay({ createdAt }: MatchEvent, { from, to = Infinity }: Stop): boolean {
  const settledAt = from + Math.max(MINUTE / 2, Math.min((to - from) / 2, 5 * MINUTE));
  return createdAt > settledAt && createdAt <= to - WORTH_MENDING_MS;
}

/** The first event that a later period took while this one was being played. */
function firstStray(period: Period, evidence: Evidence): MatchEvent | undefined {
  const { match, events, now, span, before } = evidence;
  const isSkipped = !span && before?.period === period - 1;
  const own = events.findLast((event) => event.period === period);
  const backAt = isSkipped || match.currentPeriod === period ? now : (own?.createdAt ?? 0);
  const from = span?.from ?? (isSkipped ? before.from + lengthOf(before.period, match) : now);
  const until = Math.min(backAt, from + lengthOf(period, match));
  return events.find((event) => event.period > period && event.createdAt <= until);
}

/** If the period before ran far too long, play began again after its longest lull in added time. */
function afterLull({ match, events, now, before }: Evidence): number | undefined {
  if (!before) return undefined;
  const { period, to } = before;
  const length = lengthOf(period, match);
  const late = events
    .map(({ createdAt }) => createdAt)
    .filter((at) => at < to && readingIn(before, at) > length);
  const runsOn = to === Infinity && match.runningSince !== null && !mayEndMatch(period, match);
  const lastAt = runsOn ? now : (late.at(-1) ?? before.from);
  if (!isWellPastEnd({ period, clockMs: readingIn(before, lastAt) }, match)) return undefined;
  let [longest, previous] = [{ at: lastAt, ms: 0 }, length];
  for (const at of [...late, lastAt]) {
    const ms = readingIn(before, at) - previous;
    if (ms > longest.ms && previous < 1.5 * length) longest = { at, ms };
    previous += ms;
  }
  return longest.at;
}

/** For events that a stopped clock timed: the start that setting it gave, or the first of them. */
function beforeStalled({ events, span, before }: Evidence): number | undefined {
  if (!span) return undefined;
  const stalled = events.filter((event, at) =>
    event.period === span.period
      ? event.clockMs === 0 || event.clockMs === events[at - 1]?.clockMs
      : event.period === before?.period && before.lastStop && isNewPlay(event, before.lastStop),
  );
  const early = stalled.filter(({ createdAt }) => createdAt <= span.from - WORTH_MENDING_MS);
  const lull = early.findLastIndex(
    ({ createdAt }, at) => (early[at + 1]?.createdAt ?? span.from) - createdAt > LONGEST_LULL_MS,
  );
  const [first, second] = early.slice(lull + 1);
  const wasSet = stalled.some(({ period, clockMs, createdAt }) => {
    const timedMs = period === span.period ? clockMs : 0;
    return createdAt < span.to && readingIn(span, createdAt) - timedMs >= WORTH_MENDING_MS;
  });
  return wasSet && !second ? span.from : first?.createdAt;
}

export function guessMend(tables: Tables, now: number): Guess | null {
  const [match, timeline] = [requireMatch(tables), timelineOf(tables)];
  const events = liveEvents(tables).filter(({ createdAt }) => createdAt > (timeline.mendedAt ?? 0));
  const starts: Starts = {};
  let slip: Slip | undefined;
  for (const period of PERIODS) {
    const spans = spansOf(tables, withStarts(timeline, starts));
    const [before, span] = [period - 1, period].map((one) => spans.find((s) => s.period === one));
    const evidence = { match, events, now, span, before };
    const stray = firstStray(period, evidence);
    const guesses: [Slip, number | undefined][] = [
      ["wrongPeriod", stray && Math.min(span?.from ?? now, stray.createdAt - stray.clockMs)],
      ["missedKickoff", afterLull(evidence)],
      ["lateStart", beforeStalled(evidence)],
    ];
    const found = guesses.find(([, at]) => at !== undefined);
    if (found) [slip, starts[period]] = found;
    if (!stray) continue;
    if (span && span.from <= stray.createdAt) starts[period] = span.from;
    const taker = spans.find((each) => each.period === stray.period);
    if (taker && taker.from <= stray.createdAt) starts[stray.period] = null;
  }
  if (slip) return { slip, starts };

  const pause = timeline.stops.at(-1);
  if (!pause?.to || pause.switched || !events.some((event) => isNewPlay(event, pause))) return null;
  const resumedAt = eventsIn(tables, pause)[0]?.createdAt ?? pause.from;
  return { slip: "playInPause", starts, resumed: { [pause.from]: resumedAt } };
}
