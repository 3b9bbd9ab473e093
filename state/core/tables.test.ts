import type { Rule } from "@/rules/core/change";
import { LIMITS, type Tables } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { selectActiveButtons } from "@/rules/library/library";
import { restartMatch } from "@/rules/match/match";
import { toggleClock } from "@/state/clock/clock";
import { openSample } from "@/state/match/match";
import { openApp } from "@/state/startup";
import { deleteEntry } from "@/state/tagging/entries";
import { currentStep } from "@/state/tagging/sheet";
import { answerAdjective, tag } from "@/state/tagging/tagging";
import { createRepository } from "@/storage/repository";
import { Disk, PLATFORMS, type Platform } from "@/tests/support/disk";
import {
  creation,
  emptyMatch,
  freshInstall,
  fromStored,
  KICKOFF,
  longMatch,
  seeded,
  toStored,
} from "@/tests/support/matches";
import { perform, submit, useTables, whenWritten } from "./tables";
import { dismissToast, takeToastAction, useToast } from "./toast";

const shown = useTables.getState;
const toast = () => useToast.getState().toast;
const tap = (cell = 0) => tag(selectActiveButtons(shown())[cell]!);
const actions = () => shown().events.map(({ actionTypeId }) => actionTypeId);

async function start(tables: Tables | null, platform: Platform = "android", capacity?: number) {
  const disk = new Disk(platform, tables ? await toStored(tables) : {});
  disk.capacity = capacity ?? disk.capacity;
  await openApp(createRepository(disk.run()));
  dismissToast();
  return disk;
}

function failNext(disk: Disk, writes = 1) {
  disk.beforeWrite = () => {
    if (writes-- > 0) throw new Error("I/O error");
  };
}

async function expectSavedAsShown(disk: Disk) {
  await whenWritten();
  expect(await fromStored(disk.values())).toEqual(shown());
}

async function retry(disk: Disk) {
  failNext(disk, 0);
  takeToastAction();
  await expectSavedAsShown(disk);
}

function restarting(): Rule {
  const made = creation();
  return (tables) => restartMatch(tables, made);
}

beforeEach(() => jest.useFakeTimers({ now: KICKOFF }));
afterEach(() => jest.useRealTimers());

test("taps behind a slow write show at once, and go out together in order", async () => {
  const disk = await start(emptyMatch());
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  const write = (disk.beforeWrite = jest.fn(() => held));
  for (const cell of [0, 1, 2, 3]) tap(cell);
  deleteEntry(shown().events[1]!);
  expect(actions()).toEqual(["shot", "dribble", "corner"]);
  expect((await fromStored(disk.values())).events).toEqual([]);
  release();
  await expectSavedAsShown(disk);
  expect(write).toHaveBeenCalledTimes(2);
});

test("a failed write takes back its tag alone, and Retry brings it back as it was", async () => {
  const disk = await start(emptyMatch());
  toggleClock();
  await whenWritten();
  jest.advanceTimersByTime(7000);
  failNext(disk);
  tap(0);
  answerAdjective("goal");
  tap(1);
  tap(2);
  await expectSavedAsShown(disk);
  expect(actions()).toEqual(["cross", "dribble"]);
  expect(toast()).toMatchObject({ isError: true, text: expect.stringContaining("Could not save") });
  jest.advanceTimersByTime(5000);
  takeToastAction();
  await expectSavedAsShown(disk);
  expect(actions()).toEqual(["shot", "cross", "dribble"]);
  expect(shown().events[0]).toMatchObject({ adjective: "goal", clockMs: 7000 });
});

test.each(PLATFORMS)("a full disk on %s holds the tags until saving resumes", async (platform) => {
  const disk = await start(longMatch(40), platform);
  const good = shown();
  disk.fill();
  for (const cell of [0, 1, 2]) {
    tap(cell);
    await expectSavedAsShown(disk);
  }
  expect(shown()).toEqual(good);
  expect(currentStep().kind).toBe("rest");
  takeToastAction();
  await whenWritten();
  expect(toast()?.text).toContain("3 tags were taken back");
  dismissToast();
  disk.capacity = Infinity;
  tap(3);
  await whenWritten();
  expect(toast()?.text).toBe("Saving works again. 3 earlier tags are still missing.");
  takeToastAction();
  await expectSavedAsShown(disk);
  expect(actions().slice(40)).toEqual(["shot", "cross", "dribble", "corner"]);
});

test("whichever writes fail, the screen ends as the disk, and Retry recovers every tag", async () => {
  for (let seed = 1; seed <= 10; seed += 1) {
    const disk = await start(emptyMatch());
    const random = seeded(seed * 7919);
    disk.beforeWrite = () => {
      if (random() < 0.4) throw new Error("I/O error");
    };
    const tapped: string[] = [];
    for (let count = 0; count < 30; count += 1) {
      tap(Math.floor(random() * 12));
      tapped.push(actions().at(-1)!);
      for (let turns = random() * 30; turns > 0; turns -= 1) await Promise.resolve();
    }
    await expectSavedAsShown(disk);
    failNext(disk, 0);
    takeToastAction();
    await expectSavedAsShown(disk);
    expect(actions()).toEqual(tapped);
  }
});

test("a match that cannot be saved leaves the old one whole, and the error in view", async () => {
  const disk = await start(longMatch(5));
  const good = shown();
  failNext(disk, Infinity);
  perform(restarting());
  tap();
  await expectSavedAsShown(disk);
  expect(shown()).toEqual(good);
  expect(toast()).toMatchObject({ isError: true, text: expect.stringContaining("Could not save") });
  await retry(disk);
  expect(actions()).toEqual(["shot"]);
});

test.each([0, Infinity])("a match tagged on since is not replaced by Retry (%#)", async (fails) => {
  const disk = await start(longMatch(5));
  failNext(disk, Infinity);
  perform(restarting());
  await whenWritten();
  failNext(disk, fails);
  tap();
  await whenWritten();
  await retry(disk);
  expect(shown().events).toHaveLength(6);
});

test("the tags of a replaced match are not offered again", async () => {
  const disk = await start(emptyMatch());
  failNext(disk);
  tap();
  await whenWritten();
  await submit((tables) => restartMatch(tables, creation()));
  await whenWritten();
  expect(toast()).toBeNull();
});

test("changes made while the screen rolls back are each written once", async () => {
  const disk = await start(emptyMatch());
  failNext(disk);
  tap();
  const stop = useTables.subscribe(() => {
    stop();
    perform((tables) => changeSettings(tables, { locale: "en" }));
    perform((tables) => changeSettings(tables, { activeGridId: "full" }));
  });
  await expectSavedAsShown(disk);
  expect(shown().settings).toMatchObject([{ locale: "en", activeGridId: "full" }]);
});

test("a first install on a full disk has its library, and saves it with the next change", async () => {
  const disk = await start(null, "android", 0);
  await openSample();
  await whenWritten();
  expect(shown()).toEqual(freshInstall());
  disk.capacity = Infinity;
  await openSample();
  await expectSavedAsShown(disk);
  expect(shown().matches).toHaveLength(1);
  expect(shown().grids).toHaveLength(4);
});

test("event 10,001 is refused before any write, and the rest still opens", async () => {
  const disk = await start(longMatch(LIMITS.events - 1));
  tap();
  await whenWritten();
  const write = (disk.beforeWrite = jest.fn());
  tap();
  expect(toast()?.text).toBe("A match holds up to 10,000 events. Delete one to tag another.");
  await whenWritten();
  expect(write).not.toHaveBeenCalled();
  await openApp(createRepository(disk.run()));
  expect(shown().events).toHaveLength(LIMITS.events);
});

test("a value that Android could not read back is refused, and the rest still opens", async () => {
  const disk = await start(longMatch(5));
  const good = shown();
  const players = [{ ...good.players[0]!, notes: "ć".repeat(1_100_000) }];
  expect(await submit(() => ({ players: { put: players } }))).toMatchObject({
    key: "refusal.tooLarge",
  });
  expect(shown()).toEqual(good);
  expect(await createRepository(disk.run()).open()).toEqual({
    tables: good,
    unreadable: {},
    setAside: {},
  });
});
