import type { Position, Side } from "@/rules/core/model";
import { isOnPitch, type Lineup, type Slot } from "@/rules/match/lineup";
import { stationOf } from "@/rules/match/roles";
import { otherSide, type Member, type Squads } from "@/rules/match/squads";

/** A place in the picker: a shirt, the More button, or the gap that a red card left. */
export type Place = Member | "more" | null;
/** `large` rows hold the chosen team, with names; the others hold the other side's numbers. */
export type PickerRow = { places: Place[]; large: boolean };

/** Seven shirts of 44 points fit across the narrowest phone, and five rows fit the sheet. */
const ACROSS = 7;
const ROWS = 5;
const TEAM_ROWS = 3;

function inRows<T>(items: readonly T[], count: number): T[][] {
  const across = Math.ceil(items.length / count);
  return Array.from({ length: count }, (_, row) => items.slice(row * across, (row + 1) * across));
}

/** A side's formation or, when it has no starters, its whole squad. */
function slotsOf(squads: Squads, lineup: Lineup, side: Side): Slot[] {
  const slots = lineup.slots.filter((slot) => slot.side === side);
  if (slots.length > 0) return slots;
  return squads[side].members.map((member) => ({
    ...stationOf(member),
    side,
    member: lineup.sentOff.has(member.id) ? null : member,
  }));
}

function line(slots: readonly Slot[], position: Position): Place[] {
  return slots
    .filter((slot) => slot.line === position)
    .sort((a, b) => a.flank - b.flank)
    .map((slot) => slot.member);
}

/** Forwards at the top, and the keeper in the middle of the defence. */
function byLine(slots: readonly Slot[]): Place[][] {
  const back = line(slots, "DF");
  back.splice(Math.floor(back.length / 2), 0, ...line(slots, "GK"));
  const lines = [line(slots, "FW"), line(slots, "MF"), back];
  if (lines.every((places) => places.length <= ACROSS)) return lines;
  return inRows(membersOf(slots), TEAM_ROWS);
}

function membersOf(slots: readonly Slot[]): Place[] {
  return slots.map((slot) => slot.member);
}

/** The last place goes to More, through which whoever did not fit is reached. */
function withMore(places: readonly Place[], rows: number): Place[][] {
  return inRows([...places.slice(0, rows * ACROSS - 1), "more"], rows);
}

/** The picker for one team tab: that team by line, then the other side, with no scrolling. */
export function pickerRows(squads: Squads, lineup: Lineup, side: Side): PickerRow[] {
  const own = slotsOf(squads, lineup, side);
  if (own.length > TEAM_ROWS * ACROSS) {
    return withMore(membersOf(own), ROWS).map((places) => ({ places, large: true }));
  }
  const others = slotsOf(squads, lineup, otherSide(side));
  const backToFront = (["GK", "DF", "MF", "FW"] as const).flatMap((at) => line(others, at));
  return [
    ...byLine(own).map((places) => ({ places, large: true })),
    ...withMore(backToFront, ROWS - TEAM_ROWS).map((places) => ({ places, large: false })),
  ];
}

/** The same places, left empty wherever they hold someone who cannot be substituted. */
export function onPitchOnly(rows: readonly PickerRow[], lineup: Lineup): PickerRow[] {
  return rows.map(({ places, large }) => ({
    large,
    places: places.map((place) =>
      place && place !== "more" && isOnPitch(lineup, place.id) ? place : null,
    ),
  }));
}
