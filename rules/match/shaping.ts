import type { Change } from "@/rules/core/change";
import { changeMatch } from "@/rules/core/currentMatch";
import {
  POSITIONS,
  type MatchPlayer,
  type Side,
  type Status,
  type Tables,
} from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { Refusal, required } from "@/rules/core/refusal";
import { isUnnamed } from "@/rules/teams/names";
import { roleCodeOf, ROLES, stationOf } from "@/rules/teams/roles";
import { linesOf, type Spot } from "@/rules/teams/shapes";
import { checkHistory } from "./lineup";
import { matchPlayerOf, withStatus } from "./lineupEdits";
import { placesOf, type Placeable } from "./places";
import { selectSquads, type Member, type Squad } from "./squads";

/** Shirts that are less than this apart, from goal to goal, stand in one line. */
const LINE_BAND = 0.11;
const FIRST_CALLED: readonly Status[] = ["starter", "reserve", "out"];

/** These teammates as they stand: from the keeper's line forwards, each from left to right. */
export function standingLines<P extends Placeable>(starters: readonly P[]): P[][] {
  const places = placesOf(starters);
  const at = (player: P): Point => required(places.get(player.id));
  const lines: { x: number; players: P[] }[] = [];
  for (const player of [...starters].sort((a, b) => at(a).x - at(b).x)) {
    const line = lines.at(-1);
    if (line && at(player).x - line.x < LINE_BAND) line.players.push(player);
    else lines.push({ x: at(player).x, players: [player] });
  }
  return lines.map(({ players }) => players.sort((a, b) => at(a).y - at(b).y));
}

/** The starters counted by line, such as `4-2-3-1`; empty unless just one of them is in goal. */
export function shapeOf(starters: readonly Placeable[]): string {
  const [[keeper, second] = [], ...outfield] = standingLines(starters);
  const inGoal = keeper && !second && placesOf(starters).get(keeper.id)?.x === 0;
  return inGoal ? outfield.map((line) => line.length).join("-") : "";
}

/** How far from the rest of his line a player stands, if his role is all that is known. */
const LEAN: Partial<Record<string, number>> = { DM: -0.1, AM: 0.1, LW: -0.1, RW: -0.1 };

/** Players change lines less readily than flanks. */
function moveBetween(from: Point, to: Point): number {
  return 4 * (from.x - to.x) ** 2 + (from.y - to.y) ** 2;
}

/** Gives each starter a spot of `shape`, so that together they move as little as they can. */
export function spotsFor(starters: readonly Placeable[], shape: string): Map<string, Spot> {
  const places = placesOf(starters);
  const spots = linesOf(shape).flat();
  const moves = starters
    .map(({ id, role, place }) => {
      const { x, y } = required(places.get(id));
      return { id, from: place ?? { x: x + (LEAN[roleCodeOf(role) ?? ""] ?? 0), y } };
    })
    .sort((a, b) => a.from.x - b.from.x || a.from.y - b.from.y)
    .map((move, at) => ({ ...move, to: required(spots[at]) }));
  type Move = (typeof moves)[number];
  const cost = (mover: Move, { to }: Move): number => moveBetween(mover.from, to.place);
  const gain = ([a, b]: [Move, Move]): number => cost(a, a) + cost(b, b) - cost(a, b) - cost(b, a);
  // The keeper stays in goal. The others trade spots for as long as that shortens their moves.
  const outfield = moves.slice(1);
  const pairs = outfield.flatMap((a, at) =>
    outfield.slice(at + 1).map((b): [Move, Move] => [a, b]),
  );
  const nextTrade = (): [Move, Move] | undefined => pairs.find((pair) => gain(pair) > 1e-9);
  for (let trade = nextTrade(); trade; trade = nextTrade()) {
    const [a, b] = trade;
    [a.to, b.to] = [b.to, a.to];
  }
  return new Map(moves.map(({ id, to }) => [id, to]));
}

/** As many players as there are spots. Whoever is called up or dropped suits the lines best. */
function selectionFor(squad: Squad, spots: readonly Spot[]): Member[] {
  const starters = withStatus(squad, "starter");
  const short = starters.length < spots.length;
  const chosen = short ? [...starters] : [];
  const pool = short ? FIRST_CALLED.flatMap((status) => withStatus(squad, status)) : starters;
  const inLine = (line: string) => (member: Member) => stationOf(member).line === line;
  const call = (members: readonly Member[], count: number): void => {
    const room = Math.max(0, Math.min(count, spots.length - chosen.length));
    chosen.push(...members.filter((member) => !chosen.includes(member)).slice(0, room));
  };
  // Shirts with no names have only the positions that tradition suggests, so their numbers decide.
  const byNumber = pool.filter(isUnnamed).length * 2 > pool.length;
  for (const line of byNumber ? ["GK"] : POSITIONS) {
    const wanted = spots.filter(({ role }) => ROLES[role].line === line).length;
    call(pool.filter(inLine(line)), wanted - chosen.filter(inLine(line)).length);
  }
  const outfield = pool.filter((member) => stationOf(member).line !== "GK");
  if (byNumber) call(outfield, spots.length);
  for (const line of ["MF", "FW", "DF", "GK"]) call(pool.filter(inLine(line)), spots.length);
  return chosen;
}

export type Standing = Pick<MatchPlayer, "role" | "place">;

/** A role that the analyst wrote himself goes wherever the player does. */
export function inSpot<Row extends Standing>(row: Row, { role, place }: Standing): Row {
  const isOwn = (text: string): boolean => text !== "" && !roleCodeOf(text);
  const moved = { ...row, role: isOwn(row.role) ? row.role : isOwn(role) ? "" : role, place };
  if (!place) delete moved.place;
  return moved;
}

/** Lines a side up in `shape`, calling players up or benching them if it takes more or fewer. */
export function chooseShape(tables: Tables, side: Side, shape: string): Change {
  const squad = required(selectSquads(tables))[side];
  const needed = linesOf(shape).flat();
  if (squad.members.length < needed.length) {
    throw new Refusal("match.error.tooFew", { shape, needed: needed.length });
  }
  const spots = spotsFor(selectionFor(squad, needed), shape);
  const put = squad.members.flatMap(({ id, status, place }): MatchPlayer[] => {
    const [row, spot] = [matchPlayerOf(tables, id), spots.get(id)];
    if (spot) return [{ ...inSpot(row, spot), status: "starter" }];
    if (status === "starter") return [{ ...inSpot(row, { role: "" }), status: "reserve" }];
    return place ? [inSpot(row, { role: "" })] : [];
  });
  const size = changeMatch(tables, { playersASide: needed.length });
  return checkHistory(tables, { ...size, matchPlayers: { put } });
}

/** Two teammates exchange their kickoff status, place and listed role. The other shirts stay put. */
export function swapShirts(tables: Tables, side: Side, oneId: string, otherId: string): Change {
  const starters = withStatus(required(selectSquads(tables))[side], "starter");
  const places = placesOf(starters);
  const moved = (id: string, to: string): MatchPlayer => {
    const { status, role } = matchPlayerOf(tables, to);
    return { ...inSpot(matchPlayerOf(tables, id), { role, place: places.get(to) }), status };
  };
  const others = starters
    .filter(({ id, place }) => !place && id !== oneId && id !== otherId)
    .map(({ id }) => ({ ...matchPlayerOf(tables, id), place: places.get(id) }));
  const put = [moved(oneId, otherId), moved(otherId, oneId), ...others];
  return checkHistory(tables, { matchPlayers: { put } });
}
