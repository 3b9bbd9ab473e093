import { z } from "zod";
import { schemas, type MatchEvent } from "@/rules/core/model";

const { id, period, x, y } = schemas.events.shape;
const step = z.int();
const ref = z.int().min(0);
const optionalRef = ref.nullable();
const others = schemas.events
  .omit({
    kind: true,
    id: true,
    matchId: true,
    period: true,
    clockMs: true,
    actionTypeId: true,
    adjective: true,
    teamId: true,
    playerId: true,
    x: true,
    y: true,
    createdAt: true,
  })
  .optional();

/**
 * Every tap writes all events, so rows are kept short: each is a tuple, its ids and keys are
 * positions in `names`, and its long numbers are steps from the row before.
 */
const storedEvents = z.object({
  names: z.array(z.string().min(1)),
  rows: z.array(
    z.tuple([
      id,
      ref,
      period,
      step,
      ref,
      optionalRef,
      optionalRef,
      optionalRef,
      x,
      y,
      step,
      others,
    ]),
  ),
});

type Numbers = Pick<MatchEvent, "id" | "clockMs" | "createdAt">;

const BEFORE_FIRST: Numbers = { id: 0, clockMs: 0, createdAt: 0 };
const BLOCK = 128;

export type EventCodec = {
  encode(events: readonly MatchEvent[]): string;
  decode(members: unknown): MatchEvent[];
};

/** Keeps the text of each block of rows, so that a tap serialises only the block that it changed. */
export function createEventCodec(): EventCodec {
  let names = new Map<string, number>();
  let blocks: string[] = [];
  let previous: readonly MatchEvent[] = [];

  function refTo(name: string | null): number | null {
    if (name === null) return null;
    if (!names.has(name)) names.set(name, names.size);
    return names.get(name) ?? null;
  }

  function tupleOf(event: MatchEvent, before: Numbers = BEFORE_FIRST): unknown[] {
    const {
      kind,
      id,
      matchId,
      period,
      clockMs,
      actionTypeId,
      adjective,
      teamId,
      playerId,
      x,
      y,
      createdAt,
      ...rest
    } = event;
    const elapsed = event.clockMs - before.clockMs;
    return [
      event.id - before.id,
      refTo(event.matchId),
      event.period,
      elapsed,
      refTo(event.actionTypeId),
      refTo(event.adjective),
      refTo(event.teamId),
      refTo(event.playerId),
      event.x,
      event.y,
      event.createdAt - before.createdAt - elapsed,
      ...(Object.keys(rest).length > 0 ? [rest] : []),
    ];
  }

  const blockText = (tuples: unknown[]): string => JSON.stringify(tuples).slice(1, -1);

  return {
    encode(events) {
      let same = 0;
      while (same < events.length && events[same] === previous[same]) same += 1;
      if (same === 0) names = new Map();
      blocks.length = Math.floor(same / BLOCK);
      for (let start = blocks.length * BLOCK; start < events.length; start += BLOCK) {
        const block = events.slice(start, start + BLOCK);
        blocks.push(blockText(block.map((event, at) => tupleOf(event, events[start + at - 1]))));
      }
      previous = events;
      return `"names":${JSON.stringify([...names.keys()])},"rows":[${blocks.join(",")}]`;
    },

    decode(members) {
      const stored = storedEvents.parse(members);
      const name = (at: number): string => {
        const found = stored.names[at];
        if (found === undefined) throw new RangeError(`No name at ${at}`);
        return found;
      };
      const optionalName = (at: number | null): string | null => (at === null ? null : name(at));
      let before = BEFORE_FIRST;
      const events = stored.rows.map((row) => {
        const event: MatchEvent = {
          kind: "event",
          id: before.id + row[0],
          matchId: name(row[1]),
          period: row[2],
          clockMs: before.clockMs + row[3],
          actionTypeId: name(row[4]),
          adjective: optionalName(row[5]),
          teamId: optionalName(row[6]),
          playerId: optionalName(row[7]),
          x: row[8],
          y: row[9],
          createdAt: before.createdAt + row[3] + row[10],
          ...row[11],
        };
        if (event.clockMs < 0) throw new RangeError(`Event ${event.id} is before kickoff`);
        before = event;
        return event;
      });
      // The first tap after a restart should cost no more than any other.
      names = new Map(stored.names.map((text, at) => [text, at]));
      blocks = [];
      for (let start = 0; start < events.length; start += BLOCK) {
        blocks.push(blockText(stored.rows.slice(start, start + BLOCK)));
      }
      previous = events;
      return events;
    },
  };
}
