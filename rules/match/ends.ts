import { findRow, type Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import type { Match, MatchEvent, Period, Tables } from "@/rules/core/model";
import { locationOf, orient } from "@/rules/core/pitch";
import { PERIODS } from "@/rules/core/rows/fields";
import type { MatchFormat } from "@/rules/core/time";
import { isShot } from "@/rules/library/kinds";

/** `homeAttacksLeft` as it stands up to the period `kept`, and from there on as the format has it. */
export function endsAfter(
  kept: number,
  homeAttacksLeft: readonly Period[],
  { playedIn }: MatchFormat,
): Period[] {
  let left = false;
  return PERIODS.filter((period) => {
    const changesEnds = playedIn === "halves" || period === 3;
    left = period <= kept ? homeAttacksLeft.includes(period) : left !== changesEnds;
    return left;
  });
}

/** A new match's `homeAttacksLeft`. In quarters the teams change ends at half time only. */
export function firstEnds(format: MatchFormat): Period[] {
  return endsAfter(1, [], format);
}

/** `homeAttacksLeft`, turned for this period and the later ones. */
export function turnedFrom(homeAttacksLeft: readonly Period[], from: Period): Period[] {
  return PERIODS.filter((period) => homeAttacksLeft.includes(period) !== period >= from);
}

/** Turns the view from this period on. `turned`: the places entered so far are turned with it. */
export function swapEnds(tables: Tables, from: Period, turned = false): Change {
  const { homeAttacksLeft, swaps = [], timeline } = requireMatch(tables);
  const { id = 0, x } = tables.events.at(-1) ?? {};
  // The last event may be the one whose place is being asked for.
  const afterId = x === null ? id - 1 : id;
  const afterRetimings = timeline?.retimings?.length;
  return changeMatch(tables, {
    homeAttacksLeft: turnedFrom(homeAttacksLeft, from),
    swaps: [...swaps, { period: from, afterId, afterRetimings, turned }],
  });
}

/** The events with a place that swapping ends in this period concerns: its own, and later ones. */
export function locatedFrom(tables: Tables, from: Period): MatchEvent[] {
  return tables.events.filter((event) => event.period >= from && event.x !== null);
}

/** Turns places that were entered the wrong way round. */
export function turnLocations(events: readonly MatchEvent[]): Change {
  const put = events.map((event) => {
    const location = locationOf(event);
    return { ...event, ...(location && orient(location, true)) };
  });
  return { events: { put } };
}

type Swap = NonNullable<Match["swaps"]>[number];
type PeriodOf = (event: MatchEvent) => Period;

/** The shots among `events` that have a place, and whether each lies in the half that its team attacks. */
export function shotsAmong(
  tables: Tables,
  events: readonly MatchEvent[],
): { id: number; isRight: boolean }[] {
  const { homeTeamId } = requireMatch(tables);
  return events.flatMap(({ id, actionTypeId, teamId, x }) => {
    if (x === null || !teamId || !isShot(findRow(tables.actionTypes, actionTypeId)?.kind))
      return [];
    return { id, isRight: teamId === homeTeamId ? x > 0.5 : x < 0.5 };
  });
}

/**
 * The swaps of ends. Formats 1 and 2 recorded none, but shots that lie right in a period whose ends
 * are not those of `periodOf` them show that one came before.
 */
export function swapsOf(tables: Tables, periodOf: PeriodOf): Swap[] {
  const { homeAttacksLeft: left, swaps = [], fromFormat } = requireMatch(tables);
  if (!fromFormat) return swaps;
  const areMostlyWrong = (shots: { isRight: boolean }[]): boolean =>
    shots.filter(({ isRight }) => !isRight).length > shots.length / 2;
  const shown = PERIODS.flatMap((period) => {
    if (swaps.some((swap) => swap.period === period)) return [];
    const placed = tables.events.filter((event) => event.period === period && event.x !== null);
    const turns = (event: MatchEvent): boolean =>
      left.includes(periodOf(event)) !== left.includes(period);
    const [leaving, staying] = [placed.filter(turns), placed.filter((event) => !turns(event))];
    const shots = shotsAmong(tables, leaving);
    const first = shots.findIndex(({ isRight }) => isRight);
    if (!leaving[0] || first < 0 || areMostlyWrong(shots.slice(first))) return [];
    const afterId = shots[first - 1]?.id ?? leaving[0].id - 1;
    return { period, afterId, turned: areMostlyWrong(shotsAmong(tables, staying)) };
  });
  return [...shown, ...swaps];
}

/**
 * The ends once events have moved to `periodOf` each: a swap belongs to the period of the first place
 * tapped after it. `sawLeft` is the view in which an event's place was tapped.
 */
export function endsOnceMoved(
  tables: Tables,
  periodOf: PeriodOf,
): { change: Change; sawLeft: (event: Pick<MatchEvent, "id" | "period">) => boolean } {
  const { homeAttacksLeft: seen, swaps } = requireMatch(tables);
  const moved = swapsOf(tables, periodOf).flatMap((swap) => {
    const { events } = tables;
    const next = events.find(({ id, x }) => id > swap.afterId && x !== null) ?? events.at(-1);
    const to = next?.period === swap.period ? periodOf(next) : swap.period;
    return to === swap.period ? [] : { swap, to };
  });
  const sawLeft = ({ id, period }: Pick<MatchEvent, "id" | "period">): boolean =>
    moved
      .filter(({ swap }) => !swap.turned && id <= swap.afterId && swap.period <= period)
      .reduce((left) => !left, seen.includes(period));
  let homeAttacksLeft = moved.reduce((ends, { swap }) => turnedFrom(ends, swap.period), seen);
  for (const { swap, to } of moved) {
    const left = sawLeft({ id: swap.afterId + 1, period: swap.period });
    if (homeAttacksLeft.includes(to) !== left) homeAttacksLeft = turnedFrom(homeAttacksLeft, to);
  }
  const stay = swaps?.filter((swap) => !moved.some((each) => each.swap === swap));
  const ends = { homeAttacksLeft, ...(stay && { swaps: stay }) };
  return { change: moved.length > 0 ? changeMatch(tables, ends) : {}, sawLeft };
}
