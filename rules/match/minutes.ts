import { selectFormat, selectMatch } from "@/rules/core/currentMatch";
import { selectEntries } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import {
  compareMoments,
  compareTimes,
  KICKOFF,
  MINUTE,
  PERIOD_END,
  periodSpan,
  type MatchTime,
  type Range,
} from "@/rules/core/time";
import { lineupAt } from "./lineup";
import { reachedTime } from "./played";

const later = (a: MatchTime, b: MatchTime): MatchTime => (compareTimes(a, b) >= 0 ? a : b);
const sooner = (a: MatchTime, b: MatchTime): MatchTime => (compareTimes(a, b) <= 0 ? a : b);

/**
 * The minutes of each player who was on the pitch in the span, up to the clock's reading `now`.
 * Only the periods' regular lengths count, to the nearest minute and at least 1.
 */
export function minutesPlayed(
  tables: Tables,
  within: Range | null,
  now: MatchTime,
): Map<string, number> {
  const format = selectFormat(tables);
  const reached = reachedTime(tables, now);
  if (selectEntries(tables).length === 0 && compareTimes(reached, KICKOFF) === 0) return new Map();
  const isOver = selectMatch(tables)?.status === "finished";
  const end = isOver ? { ...reached, clockMs: PERIOD_END } : reached;
  const range = within ?? { from: KICKOFF, to: end };
  const regularMs = ({ period, clockMs }: MatchTime): number => {
    const { start, length } = periodSpan(period, format);
    return start * MINUTE + Math.min(clockMs, length * MINUTE);
  };

  const changes = [...tables.substitutions, ...tables.bookings].sort(compareMoments);
  const played = new Map<string, number>();
  for (const [at, next] of [...changes, undefined].entries()) {
    const since = changes[at - 1] ?? KICKOFF;
    const [from, to] = [later(since, range.from), sooner(next ?? end, range.to)];
    const order = compareTimes(from, to);
    // A spell of no length counts only for the players who are on the pitch now.
    if (order > 0 || (order === 0 && next)) continue;
    for (const { member } of lineupAt(tables, next).slots) {
      if (member)
        played.set(member.id, (played.get(member.id) ?? 0) + regularMs(to) - regularMs(from));
    }
  }
  return new Map([...played].map(([id, ms]) => [id, Math.max(1, Math.round(ms / MINUTE))]));
}
