import { selectFormat, selectMatch } from "@/rules/core/currentMatch";
import { selectEntries } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import {
  compareMoments,
  compareTimes,
  KICKOFF,
  lengthOf,
  MINUTE,
  type MatchTime,
  type Range,
} from "@/rules/core/time";
import { lineupAt } from "./lineup";
import { timesPlayed } from "./played";
import type { Member } from "./squads";

const later = (a: MatchTime, b: MatchTime): MatchTime => (compareTimes(a, b) >= 0 ? a : b);
const sooner = (a: MatchTime, b: MatchTime): MatchTime => (compareTimes(a, b) <= 0 ? a : b);

/**
 * The minutes of each player who was on the pitch in the span, up to the clock's reading `now`: the
 * time played, up to each period's regular length, to the nearest minute and at least 1.
 */
export function minutesPlayed(
  tables: Tables,
  within: Range | null,
  now: MatchTime,
): Map<string, number> {
  const format = selectFormat(tables);
  const ends = timesPlayed(tables, now);
  const end = ends.at(-1) ?? KICKOFF;
  if (selectEntries(tables).length === 0 && compareTimes(end, KICKOFF) === 0) return new Map();
  const range = within ?? { from: KICKOFF, to: end };
  const regular = ends.map((at) => sooner(at, { ...at, clockMs: lengthOf(at.period, format) }));
  const playedBy = (time: MatchTime, limits: MatchTime[]): number =>
    limits
      .filter(({ period }) => period <= time.period)
      .reduce((ms, limit) => ms + sooner(limit, time).clockMs, 0);
  const atBreak =
    selectMatch(tables)?.status === "paused" &&
    (now.period > end.period || end.clockMs >= lengthOf(end.period, format));

  const changes = [...tables.substitutions, ...tables.bookings].sort(compareMoments);
  const played = new Map<string, number>();
  for (const [at, next] of [...changes, undefined].entries()) {
    const since = changes[at - 1] ?? KICKOFF;
    const [from, to] = [later(since, range.from), sooner(next ?? end, range.to)];
    // A spell with no play in it counts only for the players who are in the game now.
    const isNow = !next && !atBreak && [from, to].every((time) => compareTimes(time, end) === 0);
    if (playedBy(to, ends) <= playedBy(from, ends) && !isNow) continue;
    const ms = playedBy(to, regular) - playedBy(from, regular);
    for (const { member } of lineupAt(tables, next).slots) {
      if (member) played.set(member.id, (played.get(member.id) ?? 0) + ms);
    }
  }
  return new Map([...played].map(([id, ms]) => [id, Math.max(1, Math.round(ms / MINUTE))]));
}

/** One player's minutes out of `minutesPlayed`. They are unknown, `null`, if his team has no lineup. */
export function minutesOf(
  tables: Tables,
  minutes: ReadonlyMap<string, number>,
  { id, side }: Pick<Member, "id" | "side">,
): number | null {
  return lineupAt(tables).slots.some((slot) => slot.side === side) ? (minutes.get(id) ?? 0) : null;
}
