import { sum } from "d3-array";
import { SIDES, type Period, type Side, type Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { select, type Selection } from "@/rules/log/selection";
import { rangeOf, type Span } from "@/rules/log/span";
import { NONE, type Figure, type Subject } from "@/rules/log/subject";
import type { Owner } from "@/rules/match/owner";
import { findMember, otherSide, selectSquads } from "@/rules/match/squads";
import { isMost, selectCoverage } from "./coverage";
import { playerTally, selectStatistics } from "./statistics";
import { countOf, type Reading, type Tally } from "./tally";

/** A figure of one team, or of one player: its subject and, if need be, a span and a zone. */
export type Question = Partial<Subject & Pick<Selection, "span" | "playerId" | "zone">> & {
  side?: Side | null;
};

const shared = (some: readonly Period[], others: readonly Period[]): Period[] =>
  some.filter((period) => others.includes(period));

/** The periods in which the record supports a team's figure: all, some or none. */
function periodsFor(tables: Tables, side: Side, question: Question): readonly Period[] | "all" {
  const coverage = selectCoverage(tables);
  const [own, other] = [coverage[side], coverage[otherSide(side)]];
  const { team } = selectStatistics(tables, null)[side];
  const count = (subject: Partial<Subject>): number => countOf(team, subject).count;
  const hasLosses = (): boolean =>
    count({ figure: "losses" }) > count({ figure: "crosses", outcome: "failure" });
  const together = own.alone ? [] : own.followed;
  switch (question.figure) {
    case "shots": {
      const shots = count({ figure: "shots" });
      const lacksOutcomes = shots > 0 && shots === count({ figure: "shots", adjective: NONE });
      if (question.outcome && lacksOutcomes) return [];
      const isOnly =
        shots > 0 && selectStatistics(tables, null)[otherSide(side)].team.actions.size === 0;
      return own.isTagged || isOnly ? "all" : [];
    }
    case "passes":
      return (question.rated || question.outcome === "failure") && !own.tagsPasses
        ? []
        : own.followed;
    case "losses":
      return hasLosses() ? "all" : [];
    case "duels": {
      // Failed dribbles alone were tagged as losses, and say nothing of duels.
      const failed = sum(team.actions.values(), ({ action }) =>
        action.kind === "dribble" ? count({ actionId: action.id, figure: "losses" }) : 0,
      );
      return failed > 0 && failed === count({ figure: "duels" }) ? [] : "all";
    }
    case "ballKept":
      return hasLosses() ? own.followed : [];
    case "chancesCreated":
    case "passesReceived":
      return together;
    case "intoFinalThird":
      return own.placesLinks ? together : [];
    case "possession":
      return shared(own.timed, other.timed);
    case "ballsWon":
      return other.alone ? [] : shared(own.timed, other.followed);
    case "setPiece":
    case "afterLoss":
    case "openPlay":
    case "lossesToShots":
      return coverage.hasSetPieces && !other.alone ? shared(together, other.followed) : [];
    default:
      return "all";
  }
}

/** A rate needs a success and a failure, and a zone needs places. */
function isComplete(tables: Tables, side: Side, { rated, zone, ...subject }: Question): boolean {
  if (!rated && !zone) return true;
  const { team, thirds } = selectStatistics(tables, null)[side];
  const count = (tally: Tally, parts?: Partial<Subject>): number =>
    countOf(tally, { ...subject, ...parts }).count;
  const isRated = (): boolean =>
    count(team, { outcome: "success" }) > 0 && count(team, { outcome: "failure" }) > 0;
  const placed = sum(Object.values(thirds), (third) => count(third));
  return (!rated || isRated()) && (!zone || isMost(placed, count(team)));
}

/** The periods of a span that have events. */
function periodsIn(tables: Tables, span: Span | null | undefined): readonly Period[] {
  const { played } = selectCoverage(tables);
  if (!span) return played;
  const { from, to } = rangeOf(tables, span);
  return played.filter((period) => from.period <= period && period <= to.period);
}

function sideOf(tables: Tables, { side, playerId = null }: Question): Side | undefined {
  return side ?? findMember(required(selectSquads(tables)), playerId)?.side;
}

/**
 * The part of a question that the record can answer, or `null` for "not tagged". It has `periods`
 * if it covers only some of the span, and a `playerId` if he alone was tagged of his team. With no
 * team, it is what holds for both.
 */
export function supportedPart(tables: Tables, question: Question): Partial<Selection> | null {
  const side = sideOf(tables, question);
  const sides = side ? [side] : SIDES;
  const inSpan = periodsIn(tables, question.span);
  let periods = inSpan;
  for (const each of sides) {
    const supported = periodsFor(tables, each, question);
    if (supported !== "all") periods = shared(periods, supported);
    if ((supported !== "all" && periods.length === 0) || !isComplete(tables, each, question)) {
      return null;
    }
  }
  const part = { ...question, ...(periods.length < inSpan.length && { periods }) };
  const alone = side && selectCoverage(tables)[side].alone;
  if (!alone || question.figure === "scored") return part;
  return (question.playerId ?? alone.id) === alone.id ? { ...part, playerId: alone.id } : null;
}

/** Whether the record supports a figure for a team in a period. */
export function supportOf(tables: Tables, figure: Figure): (owner: Owner, at: Period) => boolean {
  const [home, away] = SIDES.map((side) => supportedPart(tables, { side, figure }));
  const parts = { home, away, none: null };
  return (owner, period) => parts[owner]?.periods?.includes(period) ?? Boolean(parts[owner]);
}

function countIn(tables: Tables, side: Side, selection: Partial<Selection>): number {
  const { span = null, periods, playerId, zone } = selection;
  if (zone && (zone.lane || playerId)) return select(tables, selection).length;
  const statistics = selectStatistics(tables, span, periods);
  const { team, thirds, noPlayer } = statistics[side];
  const ofPlayer = playerId && (playerId === NONE ? noPlayer : playerTally(statistics, playerId));
  return countOf(ofPlayer || (zone ? thirds[zone.third] : team), selection).count;
}

/** Whether finding no such event means that there was none. */
function supportsZero(tables: Tables, side: Side, selection: Partial<Selection>): boolean {
  const { followed, alone } = selectCoverage(tables)[side];
  const { figure, span, playerId } = selection;
  if (playerId && (!alone || figure === "scored")) {
    const { team, noPlayer } = selectStatistics(tables, null)[side];
    const all = countOf(team, selection).count;
    const named = all - countOf(noPlayer, selection).count;
    if (named === 0 || !isMost(named, all)) return false;
  }
  const periods = selection.periods ?? periodsIn(tables, span);
  if (figure === "shots" || figure === "possession" || figure === "ballsWon") return true;
  return periods.length > 0 && periods.every((period) => followed.includes(period));
}

/** A team's or a player's figure, or `null` where the record does not support it. */
export function figureOf(tables: Tables, question: Question): Reading | null {
  const side = sideOf(tables, question);
  const selection = side && supportedPart(tables, question);
  if (!side || !selection) return null;
  const count = countIn(tables, side, selection);
  if (count === 0 && (question.rated || !supportsZero(tables, side, selection))) return null;
  if (!question.rated) return { count, selection };
  const successes = countIn(tables, side, { ...selection, outcome: "success" });
  return { count, successes, selection };
}
