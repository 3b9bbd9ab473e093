import { cross } from "d3-array";
import { SIDES, type Side, type Tables } from "@/rules/core/model";
import { MINUTE, type MatchTime } from "@/rules/core/time";
import { lengthAround, spanBefore, type Span } from "@/rules/log/span";
import { selectCoverage } from "./coverage";
import { selectScored } from "./goals";
import { FEWEST_FOR_SHARE, measure, MEASURES, type Whose } from "./measures";
import { spanAfter } from "./spans";
import { selectStatistics } from "./statistics";
import { figureOf } from "./support";
import { countOf, type Reading } from "./tally";

const MOST_STANDOUTS = 3;
const FEWEST_EVENTS = 4;
const LARGE_PART = 0.4;
/** How many times the other wing's passes a favoured wing has. */
const FAVOURED = 1.5;

type Wing = `${"passes" | "crosses"}${"Left" | "Right"}`;

/** A fact about a team. `reading` is its events, and `against` the number that it is set against. */
export type Standout = {
  kind: "setPiece" | "lossesToShots" | "sinceGoal" | "ownLosses" | Wing;
  side: Side;
  reading: Reading;
  against: number;
  minutes?: number;
};
type Finding = Omit<Standout, "side"> | null;
type Finder = (tables: Tables, whose: Whose, now: MatchTime) => Finding;

/** A part of a team's shots or losses, against all of them in the periods that it covers. */
function partOf(
  figure: "shots" | "losses",
  kind: "setPiece" | "lossesToShots" | "ownLosses",
  standsOut: (count: number, against: number) => boolean,
): Finder {
  const question = kind === "ownLosses" ? MEASURES.ownLosses : { figure: kind };
  return (tables, { side, span }) => {
    const reading = figureOf(tables, { side, span, ...question });
    if (!reading) return null;
    const { team } = selectStatistics(tables, span, reading.selection.periods)[side];
    const against = countOf(team, { figure }).count;
    return standsOut(reading.count, against) ? { kind, reading, against } : null;
  };
}

const sinceGoal: Finder = (tables, { side, span }, now) => {
  const goal = selectScored(tables).at(-1);
  if (span || !goal) return null;
  const after = spanAfter(goal, now);
  const earlier = spanBefore(tables, after);
  const reading = earlier && measure(tables, "shots", { side, span: after });
  if (!reading || reading.count < FEWEST_EVENTS) return null;
  const before = measure(tables, "shots", { side, span: earlier });
  if (!before || reading.count < 2 * before.count) return null;
  const minutes = Math.max(1, Math.round(lengthAround(tables, goal, now) / MINUTE));
  return { kind: "sinceGoal", reading, against: before.count, minutes };
};

/** By its passes in the final third or, if it was not followed, by its crosses from there. */
const flank: Finder = (tables, whose) => {
  const figure = measure(tables, "passes", whose) ? "passes" : "crosses";
  const inLane = (lane: 1 | 3 | null): Reading | null =>
    figureOf(tables, { ...whose, figure, zone: { third: 3, lane } });
  const against = inLane(null)?.count ?? 0;
  if (against < FEWEST_FOR_SHARE) return null;
  const [left, right] = [inLane(1), inLane(3)];
  const isLeft = (left?.count ?? 0) > (right?.count ?? 0);
  const [reading, other] = isLeft ? [left, right] : [right, left];
  if (!reading || 2 * reading.count < against || reading.count < FAVOURED * (other?.count ?? 0)) {
    return null;
  }
  return { kind: `${figure}${isLeft ? "Left" : "Right"}`, reading, against };
};

const isLarge = (count: number, all: number): boolean => count >= LARGE_PART * all;

/** The most telling first. */
const FINDERS = [
  partOf("shots", "setPiece", isLarge),
  partOf("losses", "lossesToShots", () => true),
  sinceGoal,
  partOf("losses", "ownLosses", (count, all) => all >= FEWEST_FOR_SHARE && isLarge(count, all)),
  flank,
];

/** What stands out in a span. A quiet or thin match has nothing. */
export function standoutsOf(tables: Tables, span: Span | null, now: MatchTime): Standout[] {
  const teams = SIDES.filter((side) => !selectCoverage(tables)[side].alone);
  const found: Standout[] = [];
  for (const [find, side] of cross(FINDERS, teams)) {
    const finding = found.length < MOST_STANDOUTS && find(tables, { side, span }, now);
    if (finding && finding.reading.count >= FEWEST_EVENTS) found.push({ ...finding, side });
  }
  return found;
}
