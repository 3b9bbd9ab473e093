import * as fc from "fast-check";
import { applyChange } from "@/rules/core/change";
import { PERIODS, type Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { MINUTE, SECOND } from "@/rules/core/time";
import { after, emptyMatch, KICKOFF } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { kickoff, videoFile, withVideo } from "@/tests/support/video";
import { selectFootage, spotOf, type Sync } from "./footage";
import { movedByResync, parseOffset, resync, setSync } from "./syncing";

const firstHalf = withVideo(emptyMatch(), { files: [videoFile(1), videoFile(2)] });
const bothHalves = after(firstHalf, (tables) => setSync(tables, kickoff(2, 64 * MINUTE)));
const timedBy = "video";

const synced = (tables: Tables, sync: Sync) => after(tables, (now) => resync(now, sync));
const times = ({ events }: Tables) => events.map(({ period, clockMs }) => [period, clockMs]);
const frames = (tables: Tables) =>
  tables.events.map((event) => spotOf(selectFootage(tables), event));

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

test("whatever is set, the periods of a file never overlap", () => {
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
        expect(spotOf(footage, { period, clockMs })).toEqual({ fileId, atMs });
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
  expect(times(corrected)).toEqual([
    [1, 18_000],
    [1, 30_000],
    [1, 30_000],
    [2, 30_000],
  ]);
  expect(frames(corrected)[0]).toEqual(frames(tables)[0]);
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
  expect(times(moved)).toEqual([
    [1, 46 * MINUTE],
    [2, 2 * MINUTE],
    [1, 49 * MINUTE],
  ]);
  expect(moved.events[1]?.x).toBeCloseTo(0.1);
  expect(times(synced(moved, kickoff(2, 51 * MINUTE)))).toEqual(times(tables));
});

test("tags from a video that was replaced, or from another file, keep their times", () => {
  const tag = { clockMs: 30 * SECOND, timedBy } as const;
  const replaced = withVideo(emptyMatch(), {
    files: [videoFile(2, { attachedAt: KICKOFF + 1 })],
    syncs: [kickoff(1, MINUTE, 2)],
  });
  expect(movedByResync(tagged(replaced, tag), kickoff(1, 50 * SECOND, 2))).toBe(0);
  expect(movedByResync(tagged(firstHalf, tag), kickoff(1, 50 * SECOND, 2))).toBe(0);
});

test("a tag made before kickoff stays at 00:00, but play is not piled up there", () => {
  const later = kickoff(1, 3 * MINUTE);
  expect(movedByResync(tagged(firstHalf, { timedBy }), later)).toBe(0);
  const inPlay = tagged(firstHalf, { clockMs: SECOND, timedBy }, { clockMs: MINUTE, timedBy });
  expect(() => resync(inPlay, later)).toThrow("clock.pileUp");
});
