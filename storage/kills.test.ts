import { isDeepStrictEqual } from "node:util";
import sample from "@/assets/data/sample.json";
import { applyChange, type Rule } from "@/rules/core/change";
import { lastEntryId } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import { restartMatch } from "@/rules/match/match";
import { removeEntry } from "@/rules/match/recording";
import { loadSample, sampleSchema } from "@/rules/match/sample";
import { startupChange } from "@/rules/safety/startup";
import { wipe } from "@/rules/settings/reset";
import { Disk, PLATFORMS } from "@/tests/support/disk";
import { creation, freshInstall, member, toStored } from "@/tests/support/matches";
import { adding, wholePhone } from "@/tests/support/wholePhone";
import { createRepository } from "./repository";

const next = (tables: Tables) => ({ id: lastEntryId(tables) + 1, clockMs: 2_700_000 });

// Mbappé is the default player and on a yellow, so his leaving also changes the settings.
const CHANGES: Record<string, Rule> = {
  tag: (tables) => adding({ ...tables.events[0]!, ...next(tables) })(tables),
  amend: (tables) => adding({ ...tables.events.at(-1)!, x: 0.999 })(tables),
  undo: (tables) => removeEntry(tables, tables.events.at(-1)!),
  substitution: (tables) =>
    adding({
      ...tables.substitutions[0]!,
      ...next(tables),
      outPlayerId: member(tables, "home", 10).id,
      inPlayerId: member(tables, "home", 18).id,
    })(tables),
  "second yellow": (tables) => adding({ ...tables.bookings[0]!, ...next(tables) })(tables),
  "adjective rename": ({ actionTypes: [shot] }) => {
    const adjectives = shot!.adjectives.map((one, at) => (at ? one : { ...one, name: "gol" }));
    return { actionTypes: { put: [{ ...shot!, adjectives }] } };
  },
  "replace match": (tables) => restartMatch(tables, creation()),
  "load sample": (tables) => loadSample(tables, sampleSchema.parse(sample), creation()),
};

/** Kills `act` before each of its steps in turn, then lets it finish, and hands over each disk. */
async function* kills(from: Disk, act: (disk: Disk, killAt: number) => Promise<unknown>) {
  for (let killAt = 0, killed = true; killed; killAt += 1) {
    const disk = from.copy();
    const saved = await act(disk, killAt).then(
      () => true,
      () => false,
    );
    killed = disk.killed;
    yield { disk, killed, saved };
  }
}

/** Checks every kill of a change, and of the recovery from each. Returns how many there were. */
async function survives(from: Disk, rule: Rule): Promise<number> {
  const { tables: before } = await createRepository(from.run()).open();
  const change = rule(before);
  // A field that a rule sets to `undefined` is stored as left out.
  const after = JSON.parse(JSON.stringify(applyChange(before, change)));
  expect(after).not.toEqual(before);
  let points = 0;
  const commit = (disk: Disk, at: number) => createRepository(disk.run(at)).commit(change);
  const recover = (disk: Disk, at: number) => createRepository(disk.run(at)).open();
  for await (const first of kills(from, commit)) {
    expect(first.saved || first.killed).toBe(true);
    for await (const second of kills(first.disk, recover)) {
      const found = await createRepository(second.disk.run()).open();
      expect(found.unreadable).toEqual({});
      // Stricter than either: a change is there exactly if the app was told that it is saved.
      const expected = first.saved ? after : before;
      // Jest compares slowly, so it is asked only to show a difference.
      if (!isDeepStrictEqual(found.tables, expected)) expect(found.tables).toEqual(expected);
      if (first.killed) points += 1;
    }
  }
  return points;
}

test("over 1,000 kills each reopen as wholly before or wholly after", async () => {
  let points = 0;
  for (const platform of PLATFORMS) {
    const disk = new Disk(platform, await toStored(wholePhone()));
    for (const rule of Object.values(CHANGES)) points += await survives(disk, rule);
    const installed = new Disk(platform, await toStored(freshInstall()));
    points += await survives(installed, CHANGES["load sample"]!);
    points += await survives(new Disk(platform), startupChange);
  }
  expect(points).toBeGreaterThanOrEqual(1000);
});

test.each(PLATFORMS)(
  "deleting on a full disk on %s works, and is all or nothing",
  async (platform) => {
    const disk = new Disk(platform, await toStored(wholePhone()));
    disk.fill();
    const reset: Rule = (tables) => wipe(tables, true);
    for (const rule of [CHANGES.undo!, CHANGES["replace match"]!, reset])
      await survives(disk, rule);
  },
);

test("the model of iOS loses a key that is killed while it shrinks, as the phone does", async () => {
  const disk = new Disk("ios", { events: "x".repeat(2000) });
  await expect(disk.run(1).setItem("events", "[]")).rejects.toThrow("Killed");
  expect(await disk.run().getItem("events")).toBeNull();
});
