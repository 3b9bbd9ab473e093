import { AppState } from "react-native";
import type { Rule } from "@/rules/core/change";
import { LIMITS, type MatchEvent, type Tables } from "@/rules/core/model";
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
import { perform, retryUnsaved, submit, useTables, whenWritten } from "./tables";
import { dismissToast, useToast } from "./toast";

const appStateListeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, run]) => run);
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
  await retryUnsaved();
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
  expect(write).toHaveBeenCalledTimes(1);
});

test("what a failed write took back waits, holds up all else, and returns as it was", async () => {
  const disk = await start(emptyMatch());
  toggleClock();
  await whenWritten();
  const good = shown();
  failNext(disk, Infinity);
  tap(0);
  answerAdjective("goal");
  tap(1);
  const made = shown();
  expect(await whenWritten()).toBe(false);
  expect(toast()).toMatchObject({ isError: true, text: expect.stringContaining("Could not save") });
  dismissToast();
  tap(2);
  expect(await submit(restarting())).toMatchObject({ key: "safety.unsaved.first" });
  expect(await retryUnsaved()).toBe(false);
  expect(shown()).toEqual(good);
  await retry(disk);
  expect(shown()).toEqual(made);
});

test.each(PLATFORMS)(
  "on a full disk on %s the reserve holds a whole match, with a warning",
  async (platform) => {
    const disk = await start(longMatch(40), platform);
    disk.fill();
    tap();
    await expectSavedAsShown(disk);
    expect(toast()?.text).toContain("The storage is full");
    const { events } = longMatch(3000);
    const ofThisMatch = ({ id, clockMs }: MatchEvent) => ({
      ...shown().events[id % 40]!,
      id,
      clockMs,
      x: 0.123,
      y: 0.456,
    });
    perform(() => ({ events: { put: events.slice(41).map(ofThisMatch) } }));
    await whenWritten();
    tap();
    await expectSavedAsShown(disk);
    expect(shown().events).toHaveLength(3001);

    disk.fill();
    tap();
    expect(await whenWritten()).toBe(false);
    expect([shown().events.length, currentStep().kind]).toEqual([3001, "rest"]);
  },
);

test("whichever writes fail, every change that was shown is saved in the end", async () => {
  for (let seed = 1; seed <= 10; seed += 1) {
    const disk = await start(emptyMatch());
    const random = seeded(seed * 7919);
    disk.beforeWrite = () => {
      if (random() < 0.4) throw new Error("I/O error");
    };
    let made = shown();
    for (let count = 0; count < 30; count += 1) {
      const before = shown();
      tap(Math.floor(random() * 12));
      if (shown() !== before) made = shown();
      if (random() < 0.3) void retryUnsaved();
      for (let turns = random() * 60; turns > 0; turns -= 1) await Promise.resolve();
    }
    await expectSavedAsShown(disk);
    await retry(disk);
    expect(shown()).toEqual(made);
    expect(made.events.length).toBeGreaterThan(1);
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

test("a form gets its refusal, with no toast and nothing left waiting", async () => {
  const disk = await start(longMatch(5));
  const good = shown();
  failNext(disk, Infinity);
  expect(await submit(restarting())).toMatchObject({ key: "refusal.writeFailed" });
  expect([shown(), toast(), await whenWritten()]).toEqual([good, null, true]);
});

test("a change that is too large takes none of those that piled up with it", async () => {
  const disk = await start(emptyMatch());
  const { players } = shown();
  tap(0);
  perform(() => ({ players: { put: [{ ...players[0]!, notes: "x".repeat(2_000_000) }] } }));
  tap(1);
  await whenWritten();
  expect(toast()?.text).toContain("more than the phone");
  await retry(disk);
  expect([actions(), shown().players]).toEqual([["shot", "cross"], players]);
});

test("the write follows the paint, unless the app leaves the screen first", async () => {
  const disk = await start(emptyMatch());
  const onDisk = async () => (await fromStored(disk.values())).events.length;
  const { currentState } = AppState;
  AppState.currentState = "active";
  tap();
  await jest.advanceTimersByTimeAsync(50);
  expect(await onDisk()).toBe(1);
  tap();
  expect(await onDisk()).toBe(1);
  for (const listener of appStateListeners) listener("inactive");
  await whenWritten();
  expect(await onDisk()).toBe(2);
  AppState.currentState = currentState;
});

test("a first install on a full disk has its library, and saves it with the next change", async () => {
  const disk = await start(null, "android", 0);
  await openSample();
  await whenWritten();
  expect(shown()).toEqual(freshInstall());
  disk.capacity = Infinity;
  await retry(disk);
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
