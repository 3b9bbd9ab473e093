import { FIRST_SETTINGS } from "@/rules/core/settings";
import { emptyMatch, longMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { kickoff, videoFile, withVideo } from "@/tests/support/video";
import { clipBeside, clipLengthOf, clipsOf } from "./clips";
import { selectFootage } from "./footage";

const files = [videoFile(1, { durationMs: 100_000 }), videoFile(2)];
const footage = selectFootage(
  withVideo(emptyMatch(), { files, syncs: [kickoff(1, 0), kickoff(2, 90_000, 2)] }),
);
const usual = clipLengthOf(FIRST_SETTINGS);

test("clips run from 5 s before to 3 s after, within their file, and overlap into one", () => {
  const firstHalf = [2000, 30_000, 38_000, 47_000, 99_000, 200_000].map((clockMs) => ({ clockMs }));
  const { events } = tagged(
    emptyMatch(),
    ...firstHalf,
    { period: 2, clockMs: 9000 },
    { period: 3 },
  );
  const clips = clipsOf(footage, events, usual);
  expect(
    clips.map(({ fileId, fromMs, toMs, entries }) => [fileId, fromMs, toMs, entries.length]),
  ).toEqual([
    [1, 0, 5000, 1],
    [1, 25_000, 41_000, 2],
    [1, 42_000, 50_000, 1],
    [1, 94_000, 100_000, 1],
    [2, 94_000, 102_000, 1],
  ]);
  const without = clips.filter((clip) => clip !== clips[2]);
  expect(clipBeside(without, clips[2]!, "next")).toBe(clips[3]);
  expect(clipBeside(without, clips[2]!, "previous")).toBe(clips[1]);
});

test("every entry of a whole match is in one clip, and no frame plays twice", () => {
  const tables = withVideo(longMatch(700), { syncs: [kickoff(1, 60_000), kickoff(2, 3_700_000)] });
  const some = tables.events.filter(({ x }) => x! < 0.4);
  const clips = clipsOf(selectFootage(tables), some, usual);
  expect(clips.flatMap(({ entries }) => entries)).toEqual(some);
  expect(clips.slice(1).every(({ fromMs }, at) => fromMs > clips[at]!.toMs)).toBe(true);
});
