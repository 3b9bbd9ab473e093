import { SIDES, type Side, type Tables } from "@/rules/core/model";
import { compareMoments, MINUTE, type MatchTime } from "@/rules/core/time";
import { lengthAround, spanBefore, type Span } from "@/rules/log/span";
import { selectCoverage } from "./coverage";
import { selectIncidents } from "./incidents";
import { FEWEST_FOR_SHARE, measure, type Whose } from "./measures";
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

/** All the shots or losses of the periods that a reading covers. */
function totalBehind(
  tables: Tables,
  { side, span }: Whose,
  part: Reading,
  figure: "shots" | "losses",
): number {
  const { team } = selectStatistics(tables, span, part.selection.periods)[side];
  return countOf(team, { figure }).count;
}

const setPieces: Finder = (tables, whose) => {
  const reading = measure(tables, "setPiece", whose);
  if (!reading) return null;
  const against = totalBehind(tables, whose, reading, "shots");
  return reading.count >= LARGE_PART * against ? { kind: "setPiece", reading, against } : null;
};

const costlyLosses: Finder = (tables, whose) => {
  const reading = figureOf(tables, { ...whose, figure: "lossesToShots" });
  if (!reading) return null;
  return { kind: "lossesToShots", reading, against: totalBehind(tables, whose, reading, "losses") };
};

const sinceGoal: Finder = (tables, { side, span }, now) => {
  const { home, away } = selectIncidents(tables);
  const goal = [...home.goals, ...away.goals].sort(compareMoments).at(-1);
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

const ownThird: Finder = (tables, whose) => {
  const reading = measure(tables, "ownLosses", whose);
  if (!reading) return null;
  const against = totalBehind(tables, whose, reading, "losses");
  return against >= FEWEST_FOR_SHARE && reading.count >= LARGE_PART * against
    ? { kind: "ownLosses", reading, against }
    : null;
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

/** The most telling first. */
const FINDERS = [setPieces, costlyLosses, sinceGoal, ownThird, flank];

/** What stands out in a span. A quiet or thin match has nothing. */
export function standoutsOf(tables: Tables, span: Span | null, now: MatchTime): Standout[] {
  const teams = SIDES.filter((side) => !selectCoverage(tables)[side].alone);
  const found: Standout[] = [];
  for (const find of FINDERS) {
    for (const side of teams) {
      const finding = found.length < MOST_STANDOUTS && find(tables, { side, span }, now);
      if (finding && finding.reading.count >= FEWEST_EVENTS) found.push({ ...finding, side });
    }
  }
  return found;
}
