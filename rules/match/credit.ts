import { group } from "d3-array";
import { findRow } from "@/rules/core/change";
import { ENTRY_COLLECTIONS, playersIn } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import type { MatchTime } from "@/rules/core/time";
import { areAlike, isUnnamed, wordsOf } from "@/rules/teams/names";
import { isOnPitch, lineupAt } from "./lineup";
import { minutesPlayed } from "./minutes";
import { selectSquads, type Member } from "./squads";

/** What a change does to the record of the match's players. Each is named by his shirt name. */
export type Credit = {
  /** Entries that were one person's and are another's, be it only by a new name. */
  recredited: { from: string; to: string; count: number }[];
  /** Events that stay with a player who is no longer on the pitch at their time. */
  offPitch: { name: string; count: number }[];
  /** The greatest loss first. */
  minutes: { name: string; from: number; to: number }[];
};

export const SAME_CREDIT: Credit = { recredited: [], offPitch: [], minutes: [] };

function membersOf(tables: Tables): Map<string, Member> {
  const squads = selectSquads(tables);
  const members = squads ? [...squads.home.members, ...squads.away.members] : [];
  return new Map(members.map((member) => [member.id, member]));
}

function tally<T>(items: readonly T[]): (T & { count: number })[] {
  const alike = group(items, (item) => JSON.stringify(item));
  return [...alike.values()].map((same) => ({ ...required(same[0]), count: same.length }));
}

function isSamePerson(was: Member, now: Member): boolean {
  if (was.id !== now.id) return false;
  return was.name === now.name || isUnnamed(was) || areAlike(wordsOf(was.name), wordsOf(now.name));
}

export function compareCredit(before: Tables, after: Tables, now: MatchTime): Credit {
  const [were, are] = [membersOf(before), membersOf(after)];
  const nameOf = (id: string): string => (are.get(id) ?? were.get(id))?.shirtName ?? "";
  const kept = ENTRY_COLLECTIONS.flatMap((collection) =>
    before[collection].flatMap((was: Entry) => {
      const entry = findRow<Entry>(after[collection], was.id);
      return entry ? { was, entry } : [];
    }),
  );

  const recredited = kept.flatMap(({ was, entry }) =>
    playersIn(was).flatMap((id, at) => {
      const [from, to] = [were.get(id), are.get(playersIn(entry)[at] ?? "")];
      if (!from || !to || isSamePerson(from, to)) return [];
      const field = from.shirtName === to.shirtName ? "name" : "shirtName";
      return { from: from[field], to: to[field] };
    }),
  );

  const offPitch = kept.flatMap(({ was, entry }) => {
    if (was.kind !== "event" || !was.playerId || entry.kind !== "event" || !entry.playerId)
      return [];
    const played = isOnPitch(lineupAt(before, was), was.playerId);
    const plays = isOnPitch(lineupAt(after, entry), entry.playerId);
    return played && !plays ? { name: nameOf(entry.playerId) } : [];
  });

  const [had, has] = [minutesPlayed(before, null, now), minutesPlayed(after, null, now)];
  const minutes = [...new Set([...had.keys(), ...has.keys()])]
    .map((id) => ({ name: nameOf(id), from: had.get(id) ?? 0, to: has.get(id) ?? 0 }))
    .filter(({ from, to }) => from !== to)
    .sort((a, b) => a.to - a.from - (b.to - b.from));

  return { recredited: tally(recredited), offPitch: tally(offPitch), minutes };
}
