import { readFileSync } from "node:fs";
import { presets } from "@/i18n/en/library/presets";
import type { Side, Tables } from "@/rules/core/model";
import type { MatchTime } from "@/rules/core/time";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import { emptyMatch, member } from "./matches";
import { tagged } from "./tagged";

export type Row = MatchTime & {
  side: Side;
  number: number;
  action: string;
  adjective: string | null;
  x: number | null;
  y: number | null;
};

export const presetNamed = (name: string) =>
  PRESET_ACTIONS.find(({ id }) => presets.action[id] === name)!;

export function readFeed(path: string) {
  const feed = JSON.parse(readFileSync(path, "utf8"));
  const events: Row[] = feed.events.map((values) =>
    Object.fromEntries(feed.columns.map((column, at) => [column, values[at]])),
  );
  return { ...feed, events };
}

/** The sample's teams with a whole feed in storage, as if it had been tagged. */
export function matchOfFeed(path: string): Tables {
  const feed = readFeed(path);
  const tags = feed.events.map(({ action, adjective, ...row }) => {
    const { id, adjectives } = presetNamed(action);
    const key = adjectives.find((each) => presets.adjective[each.key] === adjective)?.key;
    return { ...row, actionTypeId: id, adjective: key ?? null };
  });
  const tables = tagged(emptyMatch(), ...tags);
  const player = (side: Side, number: number) => member(tables, side, number);
  let lastId = tags.length;
  const entry = ({ period, clockMs }) => ({
    id: ++lastId,
    matchId: tables.matches[0]!.id,
    period,
    clockMs,
  });
  return {
    ...tables,
    substitutions: feed.substitutions.map((row) => ({
      kind: "substitution",
      ...entry(row),
      teamId: player(row.side, row.out).teamId,
      outPlayerId: player(row.side, row.out).id,
      inPlayerId: player(row.side, row.in).id,
    })),
    bookings: feed.bookings.map((row) => ({
      kind: "booking",
      ...entry(row),
      playerId: player(row.side, row.number).id,
      card: row.card,
      automatic: false,
    })),
  };
}
