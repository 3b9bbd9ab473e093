import type { Tables } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { SECOND } from "@/rules/core/time";
import { after, emptyMatch, longMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { chapters, kickoff, videoFile, withVideo } from "@/tests/support/video";
import { clipBeside, clipsOf } from "./clips";

const seconds = (tables: Tables, entries = tables.events) =>
  clipsOf(tables, entries).map(({ fromMs, toMs, entries }) => [
    fromMs / SECOND,
    toMs / SECOND,
    entries.length,
  ]);
const at = (second: number, actionTypeId = "foul", number = 10) =>
  ({ clockMs: second * SECOND, actionTypeId, side: "home", number }) as const;
const fromKickoff = withVideo(emptyMatch(), { syncs: [kickoff(1, 0)] });

test("clips run from 5 s before to 3 s after, within their period, and overlap into one", () => {
  const files = [videoFile(1, { durationMs: 100_000 }), videoFile(2)];
  const tables = tagged(
    withVideo(emptyMatch(), { files, syncs: [kickoff(1, 0), kickoff(2, 0, 2)] }),
    ...[2, 30, 38, 47, 99, 200].map((second) => at(second)),
    { ...at(2), period: 2 },
    { period: 3 },
  );
  expect(seconds(tables)).toEqual([
    [0, 5, 1],
    [25, 41, 2],
    [42, 50, 1],
    [94, 99.999, 1],
    [100, 105, 1],
  ]);
  const clips = clipsOf(tables, tables.events);
  const without = clips.filter((clip) => clip !== clips[2]);
  expect(clipBeside(without, clips[2]!, "next")).toBe(clips[3]);
  expect(clipBeside(without, clips[2]!, "previous")).toBe(clips[1]);
});

test.each([
  ["a goal 9 s after its free kick", [at(91, "freeKick", 7)], 85],
  ["a shot after a move of 24 s", [at(76, "pass", 7), at(84, "pass", 6), at(92, "pass", 7)], 76],
  ["a shot after a longer move", [60, 68, 76, 84, 92].map((second) => at(second, "pass", 7)), 70],
  ["a shot that the move did not lead to", [at(70, "pass", 7), at(80, "pass", 6)], 85],
])("the clip of %s shows its build-up", (_, before, from) => {
  const tables = tagged(fromKickoff, ...before, at(100, "shot"));
  expect(seconds(tables, tables.events.slice(-1))).toEqual([[from, 103, 1]]);
});

test("a star and a shot with no team start 15 s before, unless every clip is set to be longer", () => {
  const tables = tagged(fromKickoff, { ...at(100), starred: true }, { clockMs: 200 * SECOND });
  expect(seconds(tables).map(([from]) => from)).toEqual([85, 185]);
  const longer = after(tables, (now) => changeSettings(now, { clipBeforeMs: 20 * SECOND }));
  expect(seconds(longer).map(([from]) => from)).toEqual([80, 180]);
});

test("a build-up takes in the clips that it reaches back over", () => {
  const tables = tagged(fromKickoff, at(86), at(96), at(100, "shot"));
  expect(seconds(tables)).toEqual([[81, 103, 3]]);
});

test("every entry of a match in chapters is in one clip, and no frame plays twice", () => {
  const syncs = [kickoff(1, 60_000), kickoff(2, 60_000, 5)];
  const tables = withVideo(longMatch(700), { files: chapters(), syncs });
  const some = tables.events.filter(({ x }) => x! < 0.4);
  const clips = clipsOf(tables, some);
  expect(clips.flatMap(({ entries }) => entries)).toEqual(some);
  expect(clips.slice(1).every(({ fromMs }, at) => fromMs > clips[at]!.toMs)).toBe(true);
});
