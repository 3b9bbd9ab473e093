import { linesOf } from "@/rules/teams/shapes";
import type { Row, RowDoubt } from "./rows";

/** Who starts, if the sheet's word is taken. */
export type Side = {
  statuses: Map<Row, "starter" | "reserve">;
  /** By its headings, or else by its order. */
  byHeadings: boolean;
  /** How many start, with any line among them that could not be read. */
  size: number;
  /** Whether that is a whole side, so that nobody else starts. */
  isWhole: boolean;
  /** The sheet's formation, if it has as many players as start. */
  shape?: string;
};

const OF_PLAYERS: readonly (RowDoubt | undefined)[] = [
  "noNumber",
  "manyNumbers",
  "badNumber",
  "usedTwice",
  "namesakes",
  "noRoom",
  "numberLast",
];

/** A line that could not be read may still be one of the side, and must not let a substitute start. */
function peopleIn(rows: readonly Row[]): Row[] {
  const first = rows.findIndex(({ ticked }) => ticked);
  return rows.filter(({ ticked, decided, doubt, line }, at) => {
    const isTitle = at < first && (doubt === "noNumber" || doubt === "numberLast");
    const unread = !decided && !isTitle && OF_PLAYERS.includes(doubt);
    return line.group !== "others" && (ticked || unread);
  });
}

/** What the rows say of a side of `usualSize`; `null` if they have no headings and are too few. */
export function sideOf(rows: readonly Row[], usualSize: number, shape?: string): Side | null {
  const people = peopleIn(rows);
  const whole = shape ? linesOf(shape).flat().length : usualSize;
  const under = (group: string): boolean =>
    people.some(({ ticked, line }) => ticked && line.group === group);
  const byHeadings = under("reserve") || (under("starter") && people.length <= whole);
  if (!byHeadings && people.length < whole) return null;
  const starting = byHeadings
    ? people.filter(({ line }) => line.group !== "reserve")
    : people.slice(0, whole);
  const starters = starting.filter(({ ticked }) => ticked);
  return {
    statuses: new Map(
      people
        .filter(({ ticked }) => ticked)
        .map((row) => [row, starters.includes(row) ? "starter" : "reserve"]),
    ),
    byHeadings,
    size: starting.length,
    isWhole: starting.length >= Math.min(whole, usualSize),
    shape: starters.length === whole ? shape : undefined,
  };
}
