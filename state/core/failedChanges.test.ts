import { mergeChanges, type Rule } from "@/rules/core/change";
import type { MatchEvent } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { changeSettings } from "@/rules/core/settings";
import { removeEntry } from "@/rules/match/recording";
import { openApp } from "@/state/startup";
import { createRepository } from "@/storage/repository";
import { Disk } from "@/tests/support/disk";
import { after, fromStored, member, toStored } from "@/tests/support/matches";
import { adding, wholePhone } from "@/tests/support/wholePhone";
import { perform, submit, useTables, whenWritten } from "./tables";
import { dismissToast, takeToastAction, useToast } from "./toast";

const phone = { ...wholePhone(), noteDrafts: [] };
const matchId = phone.matches[0]!.id;
const shown = useTables.getState;
const toast = () => useToast.getState().toast;
let disk: Disk;

const failWrites = () => (disk.beforeWrite = () => Promise.reject(new Error("I/O error")));
const heal = () => (disk.beforeWrite = () => null);

async function run(...rules: Rule[]) {
  for (const rule of rules) perform(rule);
  await whenWritten();
  expect(await fromStored(disk.values())).toEqual(shown());
}

async function retry() {
  expect(toast()?.action?.label).toBe("Retry");
  heal();
  takeToastAction();
  await run();
}

const tag = adding({ ...phone.events[2]!, id: 50, actionTypeId: "shot", adjective: null });
const amend =
  (fields: Partial<MatchEvent>): Rule =>
  (tables) =>
    adding({ ...required(tables.events.find(({ id }) => id === 50)), ...fields })(tables);
const halfEntry = { ...phone.halfEntries[0]!, kind: "substitution" as const, id: 60 };
const beginSubstitution: Rule = () => ({ halfEntries: { put: [halfEntry] } });
const finishSubstitution: Rule = (tables) => {
  const { id, clockMs } = required(tables.halfEntries.find((row) => row.id === halfEntry.id));
  const [outPlayerId, inPlayerId] = [10, 18].map((number) => member(tables, "home", number).id);
  const swap = { ...phone.substitutions[0]!, id, clockMs, outPlayerId, inPlayerId };
  return mergeChanges(adding(swap)(tables), { halfEntries: { remove: [id] } });
};
const openNote: Rule = () => ({
  noteDrafts: { put: [{ id: matchId, period: 2, clockMs: 5000, text: "" }] },
});
const type =
  (text: string): Rule =>
  ({ noteDrafts }) => ({ noteDrafts: { put: [{ ...required(noteDrafts[0]), text }] } });
const drawToken =
  (label: string): Rule =>
  ({ patternDrafts: [draft] }) => ({
    patternDrafts: {
      put: [{ ...draft!, tokens: [...draft!.tokens, { ...draft!.tokens[0]!, label }] }],
    },
  });
const deleteNote: Rule = (tables) => removeEntry(tables, phone.notes[0]!);

beforeEach(async () => {
  disk = new Disk("android", await toStored(phone));
  await openApp(createRepository(disk.run()));
  dismissToast();
});

test.each<[string, Rule[], Rule[]]>([
  ["an adjective", [tag], [amend({ adjective: "goal" })]],
  ["a tag with its answers", [], [tag, amend({ adjective: "goal" }), amend({ x: 0.9 })]],
  ["a substitution", [beginSubstitution], [finishSubstitution]],
  ["both halves of a substitution", [], [beginSubstitution, finishSubstitution]],
  ["a deletion", [], [deleteNote]],
  ["a Restore", [deleteNote], [adding(phone.notes[0]!)]],
  ["opening a note and typing", [], [openNote, type("H"), type("Hi")]],
  ["a setting", [], [(tables) => changeSettings(tables, { activeGridId: "full" })]],
])("Retry brings back %s, also after it has failed once itself", async (_, saved, failing) => {
  await run(...saved);
  failWrites();
  await run(...failing);
  expect(shown()).toEqual(after(phone, ...saved));
  takeToastAction();
  await run();
  await retry();
  expect(shown()).toEqual(after(phone, ...saved, ...failing));
  expect(toast()).toBeNull();
});

test("Retry gives a goal its adjective, and keeps the answers that were saved since", async () => {
  await run(tag);
  failWrites();
  await run(amend({ adjective: "goal" }));
  expect(toast()?.text).toBe(
    "Could not save, so the last change was taken back. Is the storage full?",
  );
  heal();
  await run(amend({ x: 0.9 }));
  await retry();
  expect(shown().events.at(-1)).toMatchObject({ adjective: "goal", x: 0.9 });
});

test("a tag that was discarded before its write failed does not come back", async () => {
  failWrites();
  await run(tag, (tables) => removeEntry(tables, tables.events.at(-1)!));
  await retry();
  expect(shown()).toEqual(phone);
});

test("what has been typed over since is no longer offered", async () => {
  await run(openNote);
  failWrites();
  await run(type("H"), type("Hi"));
  heal();
  await run(type("High"));
  expect(toast()).toBeNull();
});

test("a step of a drawing is added to those drawn since", async () => {
  failWrites();
  await run(drawToken("lost"));
  heal();
  await run(drawToken("later"));
  await retry();
  expect(shown().patternDrafts[0]!.tokens.map(({ label }) => label)).toEqual([
    "10",
    "later",
    "lost",
  ]);
});

test("a note whose opening failed can be saved, and brings back no unrelated change", async () => {
  failWrites();
  await run(tag, openNote);
  heal();
  expect(await submit(type("High press"))).toBeNull();
  await run();
  expect(shown().noteDrafts).toMatchObject([{ clockMs: 5000, text: "High press" }]);
  expect(shown().events).toEqual(phone.events);
  await retry();
  expect(shown().events.at(-1)?.id).toBe(50);
});

test("a form gets its refusal, and no toast", async () => {
  failWrites();
  expect(await submit(tag)).toMatchObject({ key: "refusal.writeFailed" });
  expect([shown(), toast()]).toEqual([phone, null]);
});

test("keystrokes behind a slow write go out as one", async () => {
  const write = (disk.beforeWrite = jest.fn());
  await run(openNote, ...["H", "Hi", "Hig", "High"].map(type));
  expect(write.mock.calls).toEqual([["noteDrafts"], ["noteDrafts"]]);
});

test("a change that cannot be written takes none of those that piled up with it", async () => {
  const huge = { ...phone.players[0]!, notes: "x".repeat(2_000_000) };
  await run(openNote, tag, () => ({ players: { put: [huge] } }), deleteNote);
  expect(shown()).toEqual(after(phone, openNote, tag, deleteNote));
  expect(toast()).toEqual({ isError: true, text: expect.stringContaining("more than the phone") });
});

test("on a full disk, a deletion among taps that fail is still made", async () => {
  disk.fill();
  await run(openNote, type("x".repeat(2000)), deleteNote);
  expect(shown().notes).toEqual([]);
});
