import * as fc from "fast-check";
import { selectScore } from "@/rules/match/score";
import { selectUnfinished } from "@/rules/tagging/unfinished";
import { longMatch } from "@/tests/support/matches";
import { applyChange } from "./change";
import type { MatchEvent, Tables } from "./model";
import { sieve } from "./sieve";

const match = longMatch(20);
const isLate = ({ clockMs }: MatchEvent) => clockMs % 2 === 1;
const id = fc.integer({ min: 1, max: 30 });
const event = fc.record({ id, clockMs: fc.nat(9) }).map((own) => ({ ...match.events[0]!, ...own }));
const step = fc.record({
  put: fc.array(event, { maxLength: 3 }),
  remove: fc.array(id, { maxLength: 3 }),
  read: fc.boolean(),
  goesBack: fc.boolean(),
});

test("after any changes, read or not, kept or taken back, it holds what a filter would", () => {
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const late = sieve(isLate);
      let tables = match;
      for (const { read, goesBack, ...events } of steps) {
        const next = applyChange(tables, { events });
        if (read) expect(late(next.events)).toEqual(next.events.filter(isLate));
        if (!goesBack) tables = next;
        expect(late(tables.events)).toEqual(tables.events.filter(isLate));
      }
    }),
    { seed: 26 },
  );
});

test("the score and the unfinished look at no other event after a tag, an answer or an undo", () => {
  const looked = new Set<number>();
  const long = longMatch(500);
  const spied = long.events.map((row) =>
    Object.defineProperty({ ...row }, "actionTypeId", {
      get: () => looked.add(row.id) && row.actionTypeId,
    }),
  );
  const read = (tables: Tables) => [selectScore(tables).home, selectUnfinished(tables).length];
  let tables: Tables = { ...long, events: spied };
  const [goals, unfinished] = read(tables) as [number, number];
  looked.clear();

  const teamId = long.matches[0]!.homeTeamId;
  const shot = { ...long.events[0]!, id: 501, actionTypeId: "shot", adjective: null, teamId };
  tables = applyChange(tables, { events: { put: [shot] } });
  expect(read(tables)).toEqual([goals, unfinished + 1]);
  tables = applyChange(tables, { events: { put: [{ ...shot, adjective: "blocked" }] } });
  expect(read(tables)).toEqual([goals, unfinished]);
  expect(read(applyChange(tables, { events: { remove: [501] } }))).toEqual([goals, unfinished]);
  expect(looked.size).toBe(0);
});
