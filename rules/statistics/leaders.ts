import { extent, sum } from "d3-array";
import type { Member } from "@/rules/match/squads";
import { isMost } from "./coverage";
import type { PlayerFigure, PlayerLine, Readings } from "./players";
import { sizeOf, type Reading } from "./tally";

const MOST_SHOWN = 3;
/** One loss or one ball won singles nobody out. A goal does. */
const FEWEST = 2;

const BEST = [
  "chancesCreated",
  "ballsWon",
  "passRate",
  "ballKept",
  "scored",
  "duelRate",
  "saves",
] as const;
const WEAKEST = ["losses", "passRate", "ballKept", "duelRate"] as const;

type Leader = { member: Member; reading: Reading };
/** All who are level at the top, or at the foot, of a figure. */
export type Lead<Figure = PlayerFigure> = { figure: Figure; leaders: Leader[] };
export type Leads = {
  best: Lead<(typeof BEST)[number]>[];
  weakest: Lead<(typeof WEAKEST)[number]>[];
};

function leadersOf(
  lines: readonly PlayerLine[],
  team: Readings,
  figure: PlayerFigure,
  isBest: boolean,
): Leader[] {
  const all = lines.flatMap(({ member, readings }) => {
    const reading = readings[figure];
    return reading ? { member, reading, size: sizeOf(reading) } : [];
  });
  const total = team[figure];
  const named = sum(all, ({ reading }) => reading.count);
  if (!total || !isMost(named, total.count)) return [];
  const [lowest = 0, highest = 0] = extent(all, ({ size }) => size);
  const isRate = total.successes !== undefined;
  if (isRate ? lowest === highest : highest < (figure === "scored" ? 1 : FEWEST)) return [];
  return all.filter(({ size }) => size === (isRate && !isBest ? lowest : highest));
}

/** Who played well, and who is struggling. Three in four of a figure's events must name a player. */
export function leadsOf(lines: readonly PlayerLine[], team: Readings): Leads {
  const leads = <Figure extends PlayerFigure>(
    figures: readonly Figure[],
    isBest: boolean,
  ): Lead<Figure>[] =>
    figures
      .map((figure) => ({ figure, leaders: leadersOf(lines, team, figure, isBest) }))
      .filter(({ leaders }) => leaders.length > 0)
      .slice(0, MOST_SHOWN);
  return { best: leads(BEST, true), weakest: leads(WEAKEST, false) };
}
