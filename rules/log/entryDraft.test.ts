import * as fc from "fast-check";
import { typedTimeOf } from "@/rules/clock/typedTime";
import { selectEntries } from "@/rules/core/entries";
import type { Entry } from "@/rules/core/model";
import { USUAL_FORMAT } from "@/rules/core/time";
import { lineupMetBy, playersOnBench, playersOnPitch } from "@/rules/match/candidates";
import { selectSquads } from "@/rules/match/squads";
import { member, sampleMatch } from "@/tests/support/matches";
import { draftSchema } from "./draftSchema";
import { editsIn, entryDraftOf, readTime, withAction, withPlayer } from "./entryDraft";

const tables = sampleMatch();
const squads = selectSquads(tables)!;
const schemaOf = (entry: Entry) => draftSchema(entry, USUAL_FORMAT, ({ key }) => key);
const typed = (text: string) => ({ text, reading: null });
const goal = tables.events.find(({ adjective, playerId }) => adjective === "goal" && playerId)!;
const draft = entryDraftOf(goal, squads);

test("every entry comes back from its draft unchanged", () => {
  for (const stored of selectEntries(tables)) {
    const entry: Entry = { ...stored, createdAt: 12_345, timedBy: "video" };
    expect(schemaOf(entry).parse(entryDraftOf(entry, squads))).toEqual({ entry });
  }
});

test("only a change of time or period makes an entry timed by hand", () => {
  const timedBy = (edits: object) => schemaOf(goal).parse({ ...draft, ...edits }).entry.timedBy;
  expect(timedBy({ adjective: null })).toBeUndefined();
  expect(timedBy({ time: typed("0:01") })).toBe("hand");
  expect(timedBy({ period: 4 })).toBe("hand");
});

test("an edited adjective counts as an edit of its action too", () => {
  expect(editsIn({ ...draft, time: { ...draft.time } }, draft)).toEqual({});
  expect(editsIn({ ...draft, adjective: null }, draft)).toEqual({
    actionTypeId: goal.actionTypeId,
    adjective: null,
  });
});

test("a time left as it was keeps its milliseconds, however long the clock ran", () => {
  const read = (time: typeof draft.time, ms: number) =>
    readTime({ time, period: 2 }, ms, USUAL_FORMAT);
  const kept = fc.property(fc.nat(100_000_000), (ms) => read(typedTimeOf(ms), ms) === ms);
  fc.assert(kept, { seed: 4 });
  expect(read(typed(" 7.05"), 425_678)).toBe(425_678);
  expect(read(typed("7:06"), 425_678)).toBe(426_000);
});

test("each field that is wrong gets its own error", () => {
  const { error } = schemaOf(goal).safeParse({
    ...draft,
    time: typed("12:75"),
    actionTypeId: null,
  });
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
  const edited = entryDraftOf(substitution, squads);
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

test("only a starred note may have no text", () => {
  const note = { ...draft, kind: "note" as const, text: " " };
  expect(schemaOf(goal).safeParse(note).error?.issues).toMatchObject([{ path: ["text"] }]);
  expect(schemaOf(goal).parse({ ...note, starred: true }).entry).toMatchObject({ text: "" });
});

test("a shot waits for its place until it is given one", () => {
  const waiting = schemaOf({ ...goal, x: null, y: null, awaitsPlace: true });
  expect(waiting.parse({ ...draft, x: null, y: null }).entry).toMatchObject({ awaitsPlace: true });
  expect(waiting.parse({ ...draft, x: 1, y: 0.5 }).entry).toEqual({ ...goal, x: 1, y: 0.5 });
});
