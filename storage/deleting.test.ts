import { applyChange, type Rule } from "@/rules/core/change";
import { LIMITS, type Tables } from "@/rules/core/model";
import { restartMatch } from "@/rules/match/match";
import { wipe } from "@/rules/settings/reset";
import { Disk, PLATFORMS } from "@/tests/support/disk";
import { creation, toStored } from "@/tests/support/matches";
import { wholePhone } from "@/tests/support/wholePhone";
import { FORMAT_VERSION } from "./envelope";
import { createRepository } from "./repository";
import { RESERVE } from "./reserve";

const phone = wholePhone();

/** Makes each change in turn, and checks that a restart after each would find it. */
async function expectSaved(disk: Disk, rules: Rule[], between = () => {}) {
  const repository = createRepository(disk.run());
  let { tables } = await repository.open();
  for (const rule of rules) {
    between();
    const change = rule(tables);
    await repository.commit(change);
    tables = applyChange(tables, change);
    expect((await createRepository(disk.copy().run()).open()).tables).toEqual(tables);
  }
}

const deletePattern: Rule = ({ patterns: [first] }) => ({
  patterns: { remove: [first!.id] },
  patternDrafts: { remove: [first!.id, "new"] },
});
const deleteEvent: Rule = ({ events }) => ({ events: { remove: [events[0]!.id] } });
const replaceMatch: Rule = (tables) => restartMatch(tables, creation());
const reset: Rule = (tables) => wipe(tables, true);

test("a pattern is deleted from a full key, with its draft", async () => {
  const large = { ...phone.patterns[0]!, id: "large", title: '"'.repeat(949_700) };
  const disk = new Disk(
    "android",
    await toStored({ ...phone, patterns: [...phone.patterns, large] }),
  );
  const another = { ...large, id: "another", title: "x".repeat(500) };
  await expect(createRepository(disk.run()).put("patterns", another)).rejects.toThrow("tooLarge");
  await expectSaved(disk, [deletePattern]);
});

test("a row is deleted from a full key of format 1 that grows as it is migrated", async () => {
  const { kind, ...note } = phone.notes[0]!;
  const rows = Array.from({ length: 3000 }, (_, at) => ({
    ...note,
    id: 1000 + at,
    text: "x".repeat(530),
  }));
  const notes = JSON.stringify({ version: 1, rows });
  expect(notes.length).toBeLessThan(1_900_000);
  expect(notes.length).toBeGreaterThan(1_870_000);
  await expectSaved(new Disk("android", { notes }), [() => ({ notes: { remove: [1000] } })]);
});

describe.each(PLATFORMS)("on a full disk on %s", (platform) => {
  const diskOf = async (tables: Tables) => new Disk(platform, await toStored(tables));

  test("one deletion after another works, though others take the room each time", async () => {
    const disk = await diskOf(phone);
    const rules = [deleteEvent, deletePattern, deleteEvent, replaceMatch, reset];
    await expectSaved(disk, rules, () => disk.fill());
  });

  test("a tag is refused, and leaves the room that deleting needs", async () => {
    const disk = await diskOf(wholePhone(60));
    disk.fill();
    const values = disk.values();
    const tag = { ...phone.events[2]!, id: 99 };
    await expect(createRepository(disk.run()).put("events", tag)).rejects.toThrow("full");
    expect(disk.values()).toEqual(values);
  });

  test("a match with no events is replaced by a larger one", async () => {
    const disk = await diskOf({ ...phone, events: [], substitutions: [], matchPlayers: [] });
    disk.fill();
    await expectSaved(disk, [() => replaceMatch(phone)]);
  });
});

test("on a full iPhone an event is deleted from a key too large to be written twice", async () => {
  const disk = new Disk("ios", await toStored(wholePhone(LIMITS.events / 2)));
  disk.fill();
  await expectSaved(disk, [deleteEvent, deleteEvent, replaceMatch]);
  expect(JSON.parse(disk.get("journal")!)).toEqual({
    version: FORMAT_VERSION,
    values: {},
    patches: {},
  });
  expect(disk.get(RESERVE)).toHaveLength(512 * 1024);
});
