import { greatest, least } from "d3-array";
import type { Change } from "@/rules/core/change";
import type { Booking, Side, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import type { MatchTime } from "@/rules/core/time";
import { rangeOf, type Span } from "@/rules/log/span";
import { matchPlayerOf } from "@/rules/match/lineupEdits";
import { minutesPlayed } from "@/rules/match/minutes";
import { selectSquads, type Member } from "@/rules/match/squads";
import { playerTally, selectStatistics } from "./statistics";
import { countOf, percentOf, rateOrCount, type Reading, type Tally } from "./tally";

export const PLAYER_FIGURES = ["passes", "duels", "losses", "shots"] as const;
export type PlayerFigure = (typeof PLAYER_FIGURES)[number];
export type Readings = Record<PlayerFigure, Reading>;

/** Cards and the rating are the whole match's: a caution still stands in any later span. */
export type PlayerLine = Readings & {
  member: Member;
  minutes: number | undefined;
  cards: Booking["card"][];
  rating: number | null;
};
export type Column = PlayerFigure | "number" | "minutes" | "cards" | "rating";
export type Order = { by: Column; descending: boolean };

export type SquadFigures = {
  /** The figures that were tagged for the team at some time in the match. */
  figures: PlayerFigure[];
  players: PlayerLine[];
  noPlayer: Readings | null;
  team: Readings;
};

export function readingsOf(tally: Tally): Readings {
  return {
    passes: rateOrCount(tally, { figure: "passes" }),
    duels: rateOrCount(tally, { figure: "duels" }),
    losses: countOf(tally, { figure: "losses" }),
    shots: countOf(tally, { figure: "shots" }),
  };
}

export function taggedFigures(tables: Tables, side: Side): PlayerFigure[] {
  const { team } = selectStatistics(tables, null)[side];
  return PLAYER_FIGURES.filter((figure) => countOf(team, { figure }).count > 0);
}

/** All who played in the span, and anyone else who has an event in it, a card or a rating. */
export function squadFigures(
  tables: Tables,
  side: Side,
  span: Span | null,
  now: MatchTime,
): SquadFigures {
  const statistics = selectStatistics(tables, span);
  const minutes = minutesPlayed(tables, span && rangeOf(tables, span), now);
  const players = required(selectSquads(tables))[side].members.flatMap((member): PlayerLine[] => {
    const tally = playerTally(statistics, member.id);
    const cards = tables.bookings.filter(({ playerId }) => playerId === member.id);
    const { rating } = matchPlayerOf(tables, member.id);
    const isNoted = !span && (cards.length > 0 || rating !== null);
    if (!minutes.has(member.id) && tally.actions.size === 0 && !isNoted) return [];
    const own = { minutes: minutes.get(member.id), cards: cards.map(({ card }) => card), rating };
    return [{ member, ...own, ...readingsOf(tally) }];
  });
  const { team, noPlayer } = statistics[side];
  return {
    figures: taggedFigures(tables, side),
    players,
    noPlayer: noPlayer.actions.size > 0 ? readingsOf(noPlayer) : null,
    team: readingsOf(team),
  };
}

const RED_WEIGHT = 3;

/** `null` where there is nothing to compare. */
function valueOf(line: PlayerLine, by: Column): number | null {
  switch (by) {
    case "number":
      return line.member.number;
    case "minutes":
    case "rating":
      return line[by] ?? null;
    case "cards":
      return line.cards.reduce((sum, card) => sum + (card === "red" ? RED_WEIGHT : 1), 0);
    case "passes":
    case "duels":
      return percentOf(line[by]);
    default:
      return line[by].count;
  }
}

/** Rates sort by their per cent, then by how many there were. Players with no value come last. */
export function sortPlayers(lines: readonly PlayerLine[], { by, descending }: Order): PlayerLine[] {
  const sign = descending ? -1 : 1;
  const volume = (line: PlayerLine): number =>
    by === "passes" || by === "duels" ? line[by].count : 0;
  return [...lines].sort((a, b) => {
    const [first, second] = [valueOf(a, by), valueOf(b, by)];
    if (first === null && second === null) return sign * (volume(a) - volume(b));
    if (first === null || second === null) return first === null ? 1 : -1;
    return sign * (first - second) || volume(b) - volume(a);
  });
}

/** Fewer attempts say nothing about a player. */
const FEWEST_ATTEMPTS = 5;

export type Weakest = { figure: "losses" | "passes" | "duels"; line: PlayerLine };

/** Who is struggling: the most losses, and the lowest rates among those with enough attempts. */
export function weakestOf(lines: readonly PlayerLine[]): Weakest[] {
  const lowest = (figure: "passes" | "duels"): PlayerLine | undefined => {
    const rated = lines.filter(
      (line) => line[figure].count >= FEWEST_ATTEMPTS && percentOf(line[figure]) !== null,
    );
    const line = least(rated, (each) => percentOf(each[figure]));
    return line && rated.length > 1 && percentOf(line[figure]) !== 100 ? line : undefined;
  };
  const losing = lines.filter(({ losses }) => losses.count > 1);
  const found = [
    ["losses", greatest(losing, ({ losses }) => losses.count)],
    ["passes", lowest("passes")],
    ["duels", lowest("duels")],
  ] as const;
  return found.flatMap(([figure, line]) => (line ? [{ figure, line }] : []));
}

export function ratePlayer(tables: Tables, playerId: string, rating: number | null): Change {
  return { matchPlayers: { put: [{ ...matchPlayerOf(tables, playerId), rating }] } };
}
