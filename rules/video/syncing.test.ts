import * as fc from "fast-check";
import { entriesMovedBy } from "@/rules/clock/retiming";
import { applyChange, type Change } from "@/rules/core/change";
import { PERIODS, type Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { MINUTE, SECOND } from "@/rules/core/time";
import { swapEnds } from "@/rules/match/ends";
import { undoOf } from "@/rules/safety/undo";
import { after, emptyMatch, KICKOFF } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { chapters, framesOf, kickoff, timesOf, videoFile, withVideo } from "@/tests/support/video";
import { frameOf, selectFootage, timeAt, type Sync } from "./footage";
import { positionOf } from "./reel";
import { clearSync, fileMeant, parseOffset, resync, setSync, syncAt } from "./syncing";

const firstHalf = withVideo(emptyMatch(), { files: [videoFile(1), videoFile(2)] });
const bothHalves = after(firstHalf, (tables) => setSync(tables, kickoff(2, 64 * MINUTE)));
const timedBy = "video";

const synced = (tables: Tables, sync: Sync) => after(tables, (now) => resync(now, sync));
const movedByResync = (tables: Tables, sync: Sync) => entriesMovedBy(tables, resync(tables, sync));

test.each(["60", " 60 ", "60 s", "60S", "1:00", "01.00", "0:01:00"])("%j is a minute", (typed) => {
  expect(parseOffset(typed)).toBe(MINUTE);
});

test("a kickoff outside its file or out of order in it is refused, and another file is free", () => {
  expect(() => setSync(bothHalves, kickoff(3, 120 * MINUTE))).toThrow("video.kickoffPastEnd");
  expect(() => setSync(bothHalves, kickoff(2, MINUTE))).toThrow("video.kickoffTooEarly");
  expect(() => setSync(bothHalves, kickoff(1, 70 * MINUTE))).toThrow("video.kickoffTooLate");
  expect(synced(bothHalves, kickoff(2, 0, 2)).videos[0]?.syncs).toEqual([
    kickoff(1, MINUTE),
    kickoff(2, 0, 2),
  ]);
});

test("whatever is set, each period has the frame that it was synced by", () => {
  const sync = fc.record({
    period: fc.constantFrom(...PERIODS),
    fileId: fc.constantFrom(1, 2),
    atMs: fc.nat(8_000_000),
    clockMs: fc.oneof(fc.constant(0), fc.nat(3_000_000)),
  });
  fc.assert(
    fc.property(fc.array(sync), (syncs) => {
      const tables = syncs.reduce((now, next) => {
        const change = outcomeOf(() => resync(now, next));
        return change instanceof Refusal ? now : applyChange(now, change);
      }, firstHalf);
      const footage = selectFootage(tables);
      for (const { period, fileId, atMs, clockMs } of tables.videos[0]!.syncs) {
        expect(frameOf(footage, { period, clockMs })).toBe(positionOf(footage, { fileId, atMs }));
      }
    }),
    { seed: 9 },
  );
});

test("after a correction, tags from the video keep their frames and all others their times", () => {
  const tables = tagged(
    bothHalves,
    { clockMs: 30 * SECOND, timedBy },
    { clockMs: 30 * SECOND },
    { clockMs: 30 * SECOND, timedBy: "hand" },
    { period: 2, clockMs: 30 * SECOND, timedBy },
  );
  const correction = kickoff(1, 72 * SECOND);
  const corrected = synced(tables, correction);
  expect(timesOf(corrected)).toEqual([
    [1, 18_000],
    [1, 30_000],
    [1, 30_000],
    [2, 30_000],
  ]);
  expect(framesOf(corrected)[0]).toEqual(framesOf(tables)[0]);
  expect(movedByResync(tables, correction)).toBe(1);
});

test("tags that ran on past a break that was cut out move to the second half, as they were seen", () => {
  const tables = tagged(
    firstHalf,
    { clockMs: 46 * MINUTE, timedBy },
    { clockMs: 49 * MINUTE, timedBy, x: 0.9, y: 0.25 },
    { clockMs: 49 * MINUTE },
  );
  const moved = synced(tables, kickoff(2, 48 * MINUTE));
  expect(timesOf(moved)).toEqual([
    [1, 46 * MINUTE],
    [2, 2 * MINUTE],
    [1, 49 * MINUTE],
  ]);
  expect(moved.events[1]?.x).toBeCloseTo(0.1);
  expect(timesOf(synced(moved, kickoff(2, 51 * MINUTE)))).toEqual(timesOf(tables));
});

test("tags from a video that was replaced keep their times", () => {
  const tag = { clockMs: 30 * SECOND, timedBy } as const;
  const replaced = withVideo(emptyMatch(), {
    files: [videoFile(2, { attachedAt: KICKOFF + 1 })],
    syncs: [kickoff(1, MINUTE, 2)],
  });
  expect(movedByResync(tagged(replaced, tag), kickoff(1, 50 * SECOND, 2))).toBe(0);
});

test("a tag made before kickoff stays at 00:00, but play is not piled up there", () => {
  const later = kickoff(1, 3 * MINUTE);
  expect(movedByResync(tagged(firstHalf, { timedBy }), later)).toBe(0);
  const inPlay = tagged(firstHalf, { clockMs: SECOND, timedBy }, { clockMs: MINUTE, timedBy });
  expect(() => resync(inPlay, later)).toThrow("clock.pileUp");
});

test("a typed kickoff may be a later file's own time only if it would cut the half before short", () => {
  const footage = selectFootage(withVideo(emptyMatch(), { files: chapters() }));
  expect(fileMeant(footage, 2, 2 * MINUTE)?.id).toBe(5);
  expect(fileMeant(footage, 2, 49 * MINUTE)).toBeUndefined();
  expect(fileMeant(footage, 1, 2 * MINUTE)).toBeUndefined();
  expect(fileMeant(selectFootage(withVideo(emptyMatch())), 2, 2 * MINUTE)).toBeUndefined();
});

test("whatever is set, cleared and undone, a tag from the video keeps its frame", () => {
  const period = fc.constantFrom(1 as const, 2 as const);
  const step = fc.record({
    kind: fc.constantFrom("sync", "sync", "clear", "undo", "tag", "tag"),
    period,
    second: fc.nat(120),
    // Clear of the kickoffs, since what falls before one is saved as 00:00.
    minute: fc.oneof(fc.integer({ min: 4, max: 46 }), fc.integer({ min: 51, max: 95 })),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 30 }), (steps) => {
      let tables = withVideo(emptyMatch(), { files: chapters(), syncs: [] });
      const made: [Tables, Change][] = [];
      const taggedAt: number[] = [];
      for (const { kind, period, second, minute } of steps) {
        const footage = selectFootage(tables);
        const time = timeAt(footage, minute * MINUTE);
        if (kind === "tag" && time?.clockMs) {
          tables = tagged(tables, ...tables.events, { ...time, timedBy });
          taggedAt.push(minute * MINUTE);
        } else if (kind === "undo" && made.length > 0) {
          const [before, change] = made.pop()!;
          const back = outcomeOf(() => undoOf(before, change)(tables));
          if (!(back instanceof Refusal)) tables = applyChange(tables, back);
        } else if (kind === "sync" || kind === "clear") {
          const sync = syncAt(footage, period, (period - 1) * 48 * MINUTE + second * SECOND);
          const change = kind === "sync" ? resync(tables, sync) : clearSync(tables, period);
          made.push([tables, change]);
          tables = applyChange(tables, change);
        }
        expect(tables.events.map((event) => frameOf(selectFootage(tables), event))).toEqual(
          taggedAt,
        );
      }
    }),
    { seed: 25, numRuns: 200 },
  );
});

test("a tag that is restored after its kickoff was corrected comes back to its frame", () => {
  const tables = tagged(bothHalves, { clockMs: 30 * SECOND, timedBy }, { clockMs: 30 * SECOND });
  const deletion = { events: { remove: [1, 2] } };
  const corrected = synced(applyChange(tables, deletion), kickoff(1, 72 * SECOND));
  const restored = after(corrected, undoOf(tables, deletion));
  expect(timesOf(restored)).toEqual([
    [1, 18_000],
    [1, 30_000],
  ]);
  expect(framesOf(restored)[0]).toEqual(framesOf(tables)[0]);
});

test("undoing a later kickoff leaves a tag of the kickoff itself at 00:00", () => {
  const tables = tagged(firstHalf, { timedBy }, { clockMs: 30 * SECOND, timedBy });
  const correction = resync(tables, kickoff(1, 72 * SECOND));
  expect(after(applyChange(tables, correction), undoOf(tables, correction))).toEqual(tables);
});

test("a tag that a later kickoff leaves at 00:00 keeps its frame, and gets its time back", () => {
  const tables = tagged(firstHalf, { clockMs: 4 * SECOND, timedBy });
  const later = synced(tables, kickoff(1, 70 * SECOND));
  expect([timesOf(later), framesOf(later)]).toEqual([[[1, 0]], framesOf(tables)]);
  expect(synced(later, kickoff(1, MINUTE)).events).toEqual(tables.events);
});

test("places tapped after a swap of ends stay as they move to the second half, and back", () => {
  const shot = { clockMs: 49 * MINUTE, timedBy, x: 0.875, y: 0.25 } as const;
  const tables = tagged(
    after(bothHalves, (now) => swapEnds(now, 1)),
    shot,
  );
  const change = resync(tables, kickoff(2, 48 * MINUTE));
  const moved = applyChange(tables, change);
  expect(moved.events).toMatchObject([{ period: 2, x: 0.875 }]);
  const more = tagged(moved, ...moved.events, { ...shot, period: 2, clockMs: 2 * MINUTE });
  expect(after(more, undoOf(tables, change)).events).toMatchObject([shot, shot]);
});
