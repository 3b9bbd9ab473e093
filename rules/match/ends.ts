import type { Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import { PERIODS } from "@/rules/core/fields";
import type { MatchEvent, Period, Tables } from "@/rules/core/model";
import { locationOf, orient } from "@/rules/core/pitch";
import type { MatchFormat } from "@/rules/core/time";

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

/** Turns the view for this period and the later ones. */
export function swapEnds(tables: Tables, from: Period): Change {
  const { homeAttacksLeft } = requireMatch(tables);
  return changeMatch(tables, {
    homeAttacksLeft: PERIODS.filter(
      (period) => homeAttacksLeft.includes(period) !== period >= from,
    ),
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
