import {
  applyChange,
  fieldsChanged,
  findRow,
  mergeChanges,
  type Change,
} from "@/rules/core/change";
import { requireMatch, selectMatch } from "@/rules/core/currentMatch";
import { playersIn } from "@/rules/core/entries";
import {
  POSITIONS,
  SIDES,
  type Entry,
  type MatchPlayer,
  type Side,
  type Status,
  type Tables,
} from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { compareMoments, type MatchTime } from "@/rules/core/time";
import { roleCodeOf, stationOf } from "@/rules/teams/roles";
import { checkHistory, lineupAt, statusIn } from "./lineup";
import { blankMatchPlayer } from "./match";
import { placesOf } from "./places";
import { findMember, selectSquads, type Member, type Squad } from "./squads";

export const FULL_SIDE = 11;

export function selectPlayersASide(tables: Tables): number {
  return selectMatch(tables)?.playersASide ?? FULL_SIDE;
}

/** Whether the clock has been started or anything has been tagged. */
export function hasBegun(tables: Tables): boolean {
  const { events, substitutions, bookings } = tables;
  const status = selectMatch(tables)?.status ?? "setup";
  return status !== "setup" || events.length + substitutions.length + bookings.length > 0;
}

export const NEXT_STATUS: Record<Status, Status> = {
  out: "starter",
  starter: "reserve",
  reserve: "out",
};

/** A player's lineup row, whether or not it has been stored yet. */
export function matchPlayerOf(tables: Tables, playerId: string): MatchPlayer {
  return (
    findRow(tables.matchPlayers, playerId) ??
    blankMatchPlayer(requireMatch(tables).id, required(findRow(tables.players, playerId)))
  );
}

export function withStatus({ members }: Squad, status: Status): Member[] {
  return members.filter((member) => member.status === status);
}

/**
 * A starter who was never given a place stands by his role, position and number. Once the match has
 * begun, whoever `change` would move in that way is given the place where he stands.
 */
export function keepingShirts(tables: Tables, change: Change): Change {
  const changed = applyChange(tables, change);
  const [before, after] = [selectSquads(tables), selectSquads(changed)];
  if (!before || !after || !hasBegun(tables)) return change;
  const put = SIDES.flatMap((side) => {
    const starters = withStatus(after[side], "starter");
    const [stood, stands] = [placesOf(withStatus(before[side], "starter")), placesOf(starters)];
    return starters.flatMap(({ id, place: given }) => {
      const place = stood.get(id);
      const moves = place && fieldsChanged(place, stands.get(id)).length > 0;
      return moves && !given ? { ...matchPlayerOf(changed, id), place } : [];
    });
  });
  return mergeChanges(change, { matchPlayers: { put } });
}

/** A starter with no place takes one that an earlier starter left, so the formation keeps its shape. */
function handOverPlace(tables: Tables, moved: Member): Change {
  const { members } = required(selectSquads(tables))[moved.side];
  const squad = members.map((member) => (member.id === moved.id ? moved : member));
  const starts = moved.status === "starter";
  if (starts === (moved.place !== undefined)) return {};
  const distance = (member: Member): number =>
    Math.abs(POSITIONS.indexOf(stationOf(member).line) - POSITIONS.indexOf(stationOf(moved).line));
  const [other] = squad
    .filter(({ status, place }) => (status === "starter") !== starts && !!place === starts)
    .filter((member) => (stationOf(member).line === "GK") === (stationOf(moved).line === "GK"))
    .sort((a, b) => distance(a) - distance(b));
  if (!other) return {};
  const [taker, giver] = starts ? [moved, other] : [other, moved];
  const { place, ...left } = matchPlayerOf(tables, giver.id);
  const role = taker.role || (roleCodeOf(giver.role) ?? "");
  const taken = { ...matchPlayerOf(tables, taker.id), status: taker.status, role, place };
  return { matchPlayers: { put: [{ ...left, status: giver.status }, taken] } };
}

/** Moves a player's kickoff status on by one, unless a substitution depends on it. */
export function cycleStatus(tables: Tables, playerId: string): Change {
  const member = required(findMember(required(selectSquads(tables)), playerId));
  const status = NEXT_STATUS[member.status];
  const stepped = { matchPlayers: { put: [{ ...matchPlayerOf(tables, playerId), status }] } };
  const change = mergeChanges(stepped, handOverPlace(tables, { ...member, status }));
  return checkHistory(tables, keepingShirts(tables, change));
}

/** Makes reserves of all who are out. */
export function benchRest(tables: Tables, side: Side): Change {
  const put = withStatus(required(selectSquads(tables))[side], "out").map(
    ({ id }): MatchPlayer => ({ ...matchPlayerOf(tables, id), status: "reserve" }),
  );
  return { matchPlayers: { put } };
}

/** The entries that are about a player, in match order. */
export function involving<E extends Entry>(entries: readonly E[], playerId: string): E[] {
  return entries.filter((entry) => playersIn(entry).includes(playerId)).sort(compareMoments);
}

type LaterChange = { became: Status; at: MatchTime };

/** A player's status after his last substitution or his red card; `null` if he had neither. */
export function laterChange(tables: Tables, member: Member): LaterChange | null {
  const reds = tables.bookings.filter(({ card }) => card === "red");
  const at = involving([...tables.substitutions, ...reds], member.id).at(-1);
  return at ? { became: statusIn(lineupAt(tables), member), at } : null;
}

/** Two teammates change places: two starters, or any two of a team that has no starters. */
export function swapPlaces(tables: Tables, oneId: string, otherId: string): Change {
  const squads = required(selectSquads(tables));
  const squad = squads[required(findMember(squads, oneId)).side];
  const starters = withStatus(squad, "starter");
  const places = placesOf(starters.length > 0 ? starters : squad.members);
  const moved = (id: string, to: string): MatchPlayer => ({
    ...matchPlayerOf(tables, id),
    place: required(places.get(to)),
  });
  return { matchPlayers: { put: [moved(oneId, otherId), moved(otherId, oneId)] } };
}
