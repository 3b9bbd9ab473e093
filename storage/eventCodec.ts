import { z } from "zod";
import type { MatchEvent } from "@/rules/core/model";

/** A `name` is stored as its position in `names`, and a `time` as its distance from `since`. */
type Packing = "plain" | "name" | "time";

/**
 * Every tap writes all events, so each is a short tuple of these fields, in this order. Any other
 * field of the schema follows in an object. No row depends on another, so a bad one harms no other.
 */
const COLUMNS = {
  id: "plain",
  matchId: "name",
  period: "plain",
  clockMs: "plain",
  actionTypeId: "name",
  adjective: "name",
  teamId: "name",
  playerId: "name",
  x: "plain",
  y: "plain",
  createdAt: "time",
} satisfies Partial<Record<keyof MatchEvent, Packing>>;

const FIELDS = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
const BLOCK = 32;

const storedEvents = z.object({
  since: z.int(),
  names: z.array(z.unknown()),
  rows: z.array(z.unknown()),
});

/** The events of a stored value, not yet checked. What makes no sense is left for that check. */
export function unpackEvents(members: unknown): unknown[] {
  const { since, names, rows } = storedEvents.parse(members);
  function unpack(packing: Packing, value: unknown): unknown {
    if (packing === "plain" || value === null) return value;
    if (typeof value !== "number") return { stored: value };
    return packing === "time" ? since + value : (names[value] ?? { stored: value });
  }
  return rows.map((row) => {
    if (!Array.isArray(row)) return row;
    const event: Record<string, unknown> = { kind: "event", ...row[FIELDS.length] };
    FIELDS.forEach((field, at) => (event[field] = unpack(COLUMNS[field], row[at])));
    return event;
  });
}

/** Gives the JSON text of the members that hold these events. */
export type EventPacker = (events: readonly MatchEvent[]) => string;

/** Keeps the text of each block of rows, so that a tap serialises only the block that it changed. */
export function createEventPacker(): EventPacker {
  const names = new Map<string, number>();
  const blocks: string[] = [];
  let since = 0;
  let previous: readonly MatchEvent[] = [];

  function pack(packing: Packing, value: string | number | null): unknown {
    if (packing === "time") return Number(value) - since;
    if (packing === "plain" || typeof value !== "string") return value;
    if (!names.has(value)) names.set(value, names.size);
    return names.get(value);
  }

  function tupleOf(event: MatchEvent): unknown[] {
    const tuple = FIELDS.map((field) => pack(COLUMNS[field], event[field]));
    let others: Record<string, unknown> | undefined;
    for (const field in event) {
      if (field === "kind" || field in COLUMNS) continue;
      (others ??= {})[field] = event[field as keyof MatchEvent];
    }
    return others ? [...tuple, others] : tuple;
  }

  return (events) => {
    let same = 0;
    while (same < events.length && events[same] === previous[same]) same += 1;
    if (same === 0) {
      names.clear();
      since = events[0]?.createdAt ?? 0;
    }
    blocks.length = Math.floor(same / BLOCK);
    for (let start = blocks.length * BLOCK; start < events.length; start += BLOCK) {
      blocks.push(JSON.stringify(events.slice(start, start + BLOCK).map(tupleOf)).slice(1, -1));
    }
    previous = events;
    return `"since":${since},"names":${JSON.stringify([...names.keys()])},"rows":[${blocks.join(",")}]`;
  };
}
