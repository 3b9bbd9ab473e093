import { readFileSync } from "node:fs";
import { presets } from "@/i18n/en/library/presets";
import type { Side, Tables } from "@/rules/core/model";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import { emptyMatch, member } from "./matches";
import { tagged } from "./tagged";

/** The sample's teams with a whole feed in storage, as if it had been tagged. */
export function matchOfFeed(path: string): Tables {
  const feed = JSON.parse(readFileSync(path, "utf8"));
  const tags = feed.events.map((values) => {
    const { action, adjective, ...row } = Object.fromEntries(
      feed.columns.map((column, at) => [column, values[at]]),
    );
    const { id, adjectives } = PRESET_ACTIONS.find((each) => presets.action[each.id] === action)!;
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
