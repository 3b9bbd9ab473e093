import { mean, rollups, sum } from "d3-array";
import { isEvent } from "@/rules/core/entries";
import type { MatchEvent, Outcome, Tables } from "@/rules/core/model";
import { locationOf, type Point } from "@/rules/core/pitch";
import { required } from "@/rules/core/refusal";
import { findAdjective } from "@/rules/library/library";
import { select, selectionOf, type Selection } from "@/rules/log/selection";
import { subjectTest } from "@/rules/log/subject";
import { attackingPlace, thirdOf, THIRDS, type Third } from "@/rules/log/zones";
import { ownerOf, type Owner } from "@/rules/match/owner";
import { goalOf } from "@/rules/match/score";
import { findMember, selectSquads, type Member } from "@/rules/match/squads";
import { selectPlay } from "@/rules/tagging/play";
import type { Reading } from "./tally";

export type MarkKind = "goal" | Outcome | "plain";
export type Mark = Point & { id: number; owner: Owner; kind: MarkKind };
export type EventMap = { selection: Partial<Selection>; events: MatchEvent[]; marks: Mark[] };

/** A map of one team or player shows them attacking to the right. Of both teams, home does. */
export function mapOf(tables: Tables, selection: Partial<Selection>): EventMap {
  const squads = required(selectSquads(tables));
  const actions = new Map(tables.actionTypes.map((action) => [action.id, action]));
  const isOneTeam = Boolean(selection.side ?? selection.playerId);
  const events = select(tables, selectionOf(selection)).filter(isEvent);
  const marks: Mark[] = [];
  for (const event of events) {
    const owner = ownerOf(event, squads);
    const place = isOneTeam ? attackingPlace(event, owner) : locationOf(event);
    const action = actions.get(event.actionTypeId);
    if (!place || !action) continue;
    const outcome = findAdjective(action, event.adjective)?.outcome;
    const kind = goalOf(event, action) ? "goal" : (outcome ?? "plain");
    marks.push({ x: place.x, y: place.y, id: event.id, owner, kind });
  }
  return { selection, events, marks };
}

export type ZoneReading = Reading & { third: Third; lane: Third };

/** The nine zones of one team's map: own third first, left lane first. */
export function zonesOf({ selection, marks }: EventMap): ZoneReading[] {
  const zones = THIRDS.flatMap((third) =>
    THIRDS.map((lane) => ({
      third,
      lane,
      count: 0,
      selection: { ...selection, zone: { third, lane } },
    })),
  );
  for (const { x, y } of marks) {
    const zone = zones[(thirdOf(x) - 1) * THIRDS.length + thirdOf(y) - 1];
    if (zone) zone.count += 1;
  }
  return zones;
}

export type Link = Reading & { from: Member; to: Member };
/** A player at the average of the places where he passed and received. */
export type Station = Point & { member: Member };
/** `links` starts with the most frequent. `passes` counts the successful ones, linked or not. */
export type Network = { links: Link[]; stations: Station[]; passes: number; linked: number };

export function networkOf(tables: Tables, { selection, events }: EventMap): Network {
  const squads = required(selectSquads(tables));
  const receptions = selectPlay(tables).links;
  const passes = events.filter(
    subjectTest({ figure: "passes", outcome: "success" }, tables.actionTypes),
  );
  const pairs = passes.flatMap((pass) => {
    const reception = receptions.get(pass.id);
    return reception ? [{ pass, reception }] : [];
  });

  const links = rollups(
    pairs,
    (group) => group.length,
    ({ pass }) => pass.playerId,
    ({ reception }) => reception.playerId,
  )
    .flatMap(([playerId, receivers]) =>
      receivers.flatMap(([receiverId, count]): Link[] => {
        const [from, to] = [findMember(squads, playerId), findMember(squads, receiverId)];
        const listed = { ...selection, side: null, playerId, receiverId };
        return from && to ? [{ from, to, count, selection: listed }] : [];
      }),
    )
    .sort(
      (a, b) => b.count - a.count || a.from.number - b.from.number || a.to.number - b.to.number,
    );

  const stations = rollups(
    pairs.flatMap(({ pass, reception }) => [pass, reception]),
    (touches) => touches.flatMap((touch) => attackingPlace(touch, ownerOf(touch, squads)) ?? []),
    ({ playerId }) => playerId,
  ).flatMap(([playerId, places]): Station[] => {
    const member = findMember(squads, playerId);
    const [x, y] = [mean(places, (place) => place.x), mean(places, (place) => place.y)];
    return member && x !== undefined && y !== undefined ? [{ member, x, y }] : [];
  });

  return { links, stations, passes: passes.length, linked: sum(links, ({ count }) => count) };
}
