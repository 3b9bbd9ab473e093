import { flatRollup, greatest, mean, rollup, rollups, sum } from "d3-array";
import type { MatchEvent, Side, Tables } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { required } from "@/rules/core/refusal";
import type { MatchTime } from "@/rules/core/time";
import { subjectTest } from "@/rules/log/subject";
import { attackingPlace } from "@/rules/log/zones";
import { lineupAt } from "@/rules/match/lineup";
import { selectPlayersASide } from "@/rules/match/lineupEdits";
import { placesOf } from "@/rules/match/places";
import { findMember, selectSquads, type Member } from "@/rules/match/squads";
import { selectPlay } from "@/rules/tagging/play";
import { isMost } from "./coverage";
import type { EventMap } from "./map";
import { supportOf } from "./support";
import type { Reading } from "./tally";

export type Link = Reading & { from: Member; to: Member };
export type Station = Point & { member: Member };
/** Players who were on the pitch together, `since` the first link between them. */
export type Eleven = { since: MatchTime; stations: Station[]; linked: number };

export type Network = {
  /** The most frequent first. */
  links: Link[];
  /** In match order. */
  elevens: Eleven[];
  /** Whether players stand at the average of their places. If not, they stand in formation. */
  isPlaced: boolean;
  /** The accurate passes, linked or not. */
  passes: number;
  linked: number;
};

type Pair = { pass: MatchEvent; taken: MatchEvent };

function linksOf(tables: Tables, { selection }: EventMap, pairs: readonly Pair[]): Link[] {
  const squads = required(selectSquads(tables));
  const links = flatRollup(
    pairs,
    (group) => group.length,
    ({ pass }) => findMember(squads, pass.playerId),
    ({ taken }) => findMember(squads, taken.playerId),
  ).flatMap(([from, to, count]): Link[] => {
    const listed = { ...selection, side: null, playerId: from?.id, receiverId: to?.id };
    return from && to ? [{ from, to, count, selection: listed }] : [];
  });
  return links.sort(
    (a, b) => b.count - a.count || a.from.number - b.from.number || a.to.number - b.to.number,
  );
}

/** Who was on the pitch at a pass, each at his place in the formation. */
function formationAt(tables: Tables, side: Side, pass: MatchEvent): Station[] {
  return lineupAt(tables, pass).slots.flatMap(({ member, place }) =>
    member?.side === side ? { member, ...place } : [],
  );
}

/** For a team with no lineup: those who have most links, by their roles. */
function busiest(tables: Tables, links: readonly Link[]): Station[] {
  const ends = links.flatMap(({ from, to, count }) =>
    [from, to].map((member) => ({ member, count })),
  );
  const members = rollups(
    ends,
    (own) => sum(own, ({ count }) => count),
    ({ member }) => member,
  )
    .sort((a, b) => b[1] - a[1])
    .slice(0, selectPlayersASide(tables))
    .map(([member]) => member);
  const places = placesOf(members);
  return members.map((member) => ({ member, ...required(places.get(member.id)) }));
}

/** The pass links of one team's map, over the periods in which the record supports them. */
export function networkOf(tables: Tables, map: EventMap, side: Side): Network {
  const { links: takers } = selectPlay(tables);
  const isAccurate = subjectTest({ figure: "passes", outcome: "success" }, tables.actionTypes);
  const isSupported = supportOf(tables, "passesReceived");
  const passes = map.events.filter((event) => isAccurate(event) && isSupported(side, event.period));
  const pairs = passes.flatMap((pass) => {
    const taken = takers.get(pass.id);
    return taken ? { pass, taken } : [];
  });
  const links = linksOf(tables, map, pairs);

  const touches = pairs.flatMap(({ pass, taken }) => [pass, taken]);
  const isPlaced = isMost(touches.filter(({ x }) => x !== null).length, touches.length);
  const placesBy = rollup(
    touches,
    (own) => own.flatMap((touch) => attackingPlace(touch, side) ?? []),
    ({ playerId }) => playerId,
  );
  function stand({ member, x, y }: Station): Station | [] {
    // A formation runs from the goal line, where a shirt would be cut off.
    if (!isPlaced) return { member, x: 0.06 + 0.88 * x, y };
    const places = placesBy.get(member.id) ?? [];
    const average = { x: mean(places, (at) => at.x) ?? 0, y: mean(places, (at) => at.y) ?? 0 };
    return places.length > 0 ? { member, ...average } : [];
  }

  const elevens = rollups(
    pairs,
    (together): Eleven => {
      const since = required(together[0]).pass;
      const lineup = formationAt(tables, side, since);
      const stations = (lineup.length > 0 ? lineup : busiest(tables, links)).flatMap(stand);
      return { since, stations, linked: together.length };
    },
    ({ pass }) =>
      formationAt(tables, side, pass)
        .map(({ member }) => member.id)
        .join(),
  ).map(([, eleven]) => eleven);

  return { links, elevens, isPlaced, passes: passes.length, linked: pairs.length };
}

/** The eleven to draw first: the one that played most of the links. */
export function mainEleven({ elevens }: Network): Eleven | undefined {
  return greatest(elevens, ({ linked }) => linked);
}
