import type { Change } from "@/rules/core/change";
import type { Booking, Side, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import type { MatchTime } from "@/rules/core/time";
import { rangeOf, type Span } from "@/rules/log/span";
import { matchPlayerOf } from "@/rules/match/lineupEdits";
import { minutesOf, minutesPlayed } from "@/rules/match/minutes";
import { selectSquads, type Member } from "@/rules/match/squads";
import { selectCoverage } from "./coverage";
import { measure, type Measure, type Whose } from "./measures";
import { playerTally, selectStatistics } from "./statistics";
import { countOf, sizeOf, type Reading } from "./tally";

export const PLAYER_FIGURES = [
  "scored",
  "shots",
  "xg",
  "chancesCreated",
  "passes",
  "passRate",
  "ballKept",
  "passesReceived",
  "losses",
  "ballsWon",
  "duels",
  "duelRate",
  "saves",
] as const satisfies Measure[];
export type PlayerFigure = (typeof PLAYER_FIGURES)[number];
/** A figure that the record does not support is left out. */
export type Readings = Partial<Record<PlayerFigure, Reading>>;

/** Cards and the rating are the whole match's: a caution still stands in any later span. */
export type PlayerLine = {
  member: Member;
  /** Unknown with no lineup. */
  minutes: number | null;
  cards: Booking["card"][];
  rating: number | null;
  readings: Readings;
};
export type Column = PlayerFigure | "number" | "minutes" | "cards" | "rating";
export type Order = { by: Column; descending: boolean };

const COLUMN_GROUPS = [
  { name: "attack", figures: ["scored", "shots", "xg", "chancesCreated"] },
  { name: "passing", figures: ["passes", "passRate", "ballKept", "passesReceived", "losses"] },
  { name: "defence", figures: ["ballsWon", "duels", "duelRate", "saves"] },
] as const;
export type ColumnGroup = (typeof COLUMN_GROUPS)[number]["name"];

/** The columns that a narrow table shows together; none if it has room for all. */
export function columnGroups(
  all: readonly PlayerFigure[],
  room: number,
): { name: ColumnGroup; figures: PlayerFigure[] }[] {
  if (all.length <= room) return [];
  return COLUMN_GROUPS.map(({ name, figures }) => ({
    name,
    figures: figures.filter((figure) => all.includes(figure)),
  })).filter(({ figures }) => figures.length > 0);
}

export function readingsOf(
  tables: Tables,
  figures: readonly PlayerFigure[],
  whose: Whose,
): Readings {
  const readings: Readings = {};
  for (const figure of figures) readings[figure] = measure(tables, figure, whose) ?? undefined;
  return readings;
}

/** The figures that the record supports for a team, and that it has events of. */
function taggedFigures(tables: Tables, side: Side): PlayerFigure[] {
  const playerId = selectCoverage(tables)[side].alone?.id;
  return PLAYER_FIGURES.filter(
    (figure) => measure(tables, figure, { side, span: null, playerId })?.count,
  );
}

/** The table has room for one rate of passing: accuracy or, where that is unknown, Ball kept. */
export function tableFigures(tables: Tables, side: Side): PlayerFigure[] {
  const figures = taggedFigures(tables, side);
  return figures.filter((figure) => figure !== "ballKept" || !figures.includes("passRate"));
}

export type CardFigure = { key: PlayerFigure | "events"; reading: Reading };

/** What a player's card shows: nothing if he has no events. His goals are told apart from these. */
export function cardFigures(tables: Tables, { id, side }: Member, span: Span | null): CardFigure[] {
  const events = countOf(playerTally(selectStatistics(tables, span), id), { figure: "events" });
  if (events.count === 0) return [];
  const figures = taggedFigures(tables, side).flatMap((key) => {
    const reading = key !== "scored" && measure(tables, key, { side, span, playerId: id });
    const isIdle = reading && reading.count === 0 && (key === "saves" || key === "xg");
    return reading && !isIdle ? { key, reading } : [];
  });
  return [{ key: "events", reading: events }, ...figures];
}

function lineOf(tables: Tables, member: Member, minutes: number | null): PlayerLine {
  const cards = tables.bookings.filter(({ playerId }) => playerId === member.id);
  const { rating } = matchPlayerOf(tables, member.id);
  return { member, minutes, cards: cards.map(({ card }) => card), rating, readings: {} };
}

/** All who played in the span, and anyone else who has an event in it, a card or a rating. */
export function playerLines(
  tables: Tables,
  { side, span }: Whose,
  now: MatchTime,
  figures: readonly PlayerFigure[],
): PlayerLine[] {
  const statistics = selectStatistics(tables, span);
  const minutes = minutesPlayed(tables, span && rangeOf(tables, span), now);
  return required(selectSquads(tables))[side].members.flatMap((member) => {
    const line = lineOf(tables, member, minutesOf(tables, minutes, member));
    const isNoted = !span && (line.cards.length > 0 || line.rating !== null);
    const hasEvents = playerTally(statistics, member.id).actions.size > 0;
    if (!minutes.has(member.id) && !hasEvents && !isNoted) return [];
    return { ...line, readings: readingsOf(tables, figures, { side, span, playerId: member.id }) };
  });
}

/** All who played at any time or, if no lineup says who did, the whole squad. */
export function playersToRate(tables: Tables, side: Side, now: MatchTime): PlayerLine[] {
  const { members } = required(selectSquads(tables))[side];
  return members.some(({ status }) => status === "starter")
    ? playerLines(tables, { side, span: null }, now, [])
    : members.map((member) => lineOf(tables, member, null));
}

const RED_WEIGHT = 3;

function isFigure(by: Column): by is PlayerFigure {
  return PLAYER_FIGURES.some((figure) => figure === by);
}

/** `null` where there is nothing to compare. */
function valueOf(line: PlayerLine, by: Column): number | null {
  if (isFigure(by)) {
    const reading = line.readings[by];
    return reading ? sizeOf(reading) : null;
  }
  if (by === "number") return line.member.number;
  if (by !== "cards") return line[by];
  return line.cards.reduce((sum, card) => sum + (card === "red" ? RED_WEIGHT : 1), 0);
}

/** Rates sort by their per cent, then by how many there were. Players with no value come last. */
export function sortPlayers(lines: readonly PlayerLine[], { by, descending }: Order): PlayerLine[] {
  const sign = descending ? -1 : 1;
  const volume = ({ readings }: PlayerLine): number => (isFigure(by) && readings[by]?.count) || 0;
  return [...lines].sort((a, b) => {
    const [first, second] = [valueOf(a, by), valueOf(b, by)];
    if (first === null && second === null) return volume(b) - volume(a);
    if (first === null || second === null) return first === null ? 1 : -1;
    return sign * (first - second) || volume(b) - volume(a);
  });
}

export function ratePlayer(tables: Tables, playerId: string, rating: number | null): Change {
  return { matchPlayers: { put: [{ ...matchPlayerOf(tables, playerId), rating }] } };
}
