import * as fc from "fast-check";
import { formatClock } from "@/rules/clock/time";
import type { Entry } from "@/rules/core/model";
import { lineupMetBy, playersOnBench, playersOnPitch } from "@/rules/match/candidates";
import { selectSquads } from "@/rules/match/squads";
import { selectEntries } from "@/rules/stats/log";
import { member, sampleMatch } from "@/tests/support/matches";
import { entryDraftOf, draftSchema, readTime, withAction, withPlayer } from "./entryDraft";

const tables = sampleMatch();
const squads = selectSquads(tables)!;
const originOf = (entry: Entry) => ({ createdAt: 0, ...entry });
const goal = tables.events.find(({ adjective, playerId }) => adjective === "goal" && playerId)!;
const draft = entryDraftOf(originOf(goal), goal, squads);

test("every entry comes back from its draft unchanged", () => {
  for (const entry of selectEntries(tables)) {
    const schema = draftSchema(originOf(entry), ({ key }) => key);
    expect(schema.parse(entryDraftOf(originOf(entry), entry, squads))).toEqual(entry);
  }
});

test("a time left as it was keeps its milliseconds, however long the clock ran", () => {
  const kept = fc.property(fc.nat(100_000_000), (ms) => readTime(formatClock(ms), ms) === ms);
  fc.assert(kept, { seed: 4 });
  expect(readTime(" 7.05", 425_678)).toBe(425_678);
  expect(readTime("7:06", 425_678)).toBe(426_000);
});

test("each field that is wrong gets its own error", () => {
  const schema = draftSchema(originOf(goal), ({ key }) => key);
  const { error } = schema.safeParse({ ...draft, time: "12:75", actionTypeId: null });
  expect(error?.issues).toMatchObject([
    { path: ["time"], message: "refusal.timeSeconds" },
    { path: ["actionTypeId"], message: "log.needsAction" },
  ]);
});

test("an adjective follows the event only to an action that offers it", () => {
  const action = (id: string) => tables.actionTypes.find((row) => row.id === id)!;
  expect(withAction(draft, action("penalty")).adjective).toBe("goal");
  expect(withAction(draft, action("pass")).adjective).toBeNull();
});

test("a substitution given to the other team forgets who entered", () => {
  const substitution = tables.substitutions[0]!;
  const edited = entryDraftOf(originOf(substitution), substitution, squads);
  const modric = member(tables, "away", 10);
  expect(withPlayer(edited, member(tables, "home", 10))).not.toHaveProperty("inPlayerId");
  expect(withPlayer(edited, modric)).toEqual({
    teamId: modric.teamId,
    playerId: modric.id,
    inPlayerId: null,
  });
});

test("a substitution moved later is still offered its own two players", () => {
  const { id, period, clockMs, outPlayerId, inPlayerId } = tables.substitutions[0]!;
  const lineup = lineupMetBy(tables, { id, period, clockMs: clockMs + 60_000 });
  expect(playersOnPitch(squads.home, lineup).map((player) => player.id)).toContain(outPlayerId);
  expect(playersOnBench(squads.home, lineup).map((player) => player.id)).toContain(inPlayerId);
});
