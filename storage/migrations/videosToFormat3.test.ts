import * as fc from "fast-check";
import { PERIODS, schemas } from "@/rules/core/model";
import { MINUTE, periodSpan, USUAL_FORMAT } from "@/rules/core/time";
import { footageOf, frameOf, type Marked, type Sync } from "@/rules/video/footage";
import { spotAt, type VideoFile } from "@/rules/video/reel";
import { videoFile } from "@/tests/support/video";
import { migrate } from "./migrate";

/** The frame that release 2.0 gave a marker, if any. It looked for each period in one file. */
function frameInFormat2(files: VideoFile[], syncs: Sync[], { period, clockMs, timedBy }: Marked) {
  const own = syncs.find((sync) => sync.period === period);
  if (!own) return undefined;
  const inFile = syncs.filter(({ fileId }) => fileId === own.fileId);
  const kickoffOf = (sync: Sync) => sync.atMs - sync.clockMs;
  function startOf(sync: Sync) {
    const previous = inFile[inFile.indexOf(sync) - 1];
    if (!previous) return Math.max(0, kickoffOf(sync));
    const end = kickoffOf(previous) + periodSpan(previous.period, USUAL_FORMAT).length * MINUTE;
    return Math.min(sync.atMs, Math.max(kickoffOf(sync), end, previous.atMs + 1));
  }
  const next = timedBy !== "video" && inFile[inFile.indexOf(own) + 1];
  const endMs = next ? startOf(next) : files.find(({ id }) => id === own.fileId)!.durationMs;
  const atMs = kickoffOf(own) + clockMs;
  return atMs >= startOf(own) && atMs < endMs ? { fileId: own.fileId, atMs } : undefined;
}

const anySync = fc.record({
  fileId: fc.integer({ min: 1, max: 3 }),
  share: fc.integer({ min: 1, max: 240 }),
  clockMs: fc.oneof(fc.constant(0), fc.nat(40 * MINUTE)),
});

test("a video of format 2 keeps the frame of every marker, however its files were synced", () => {
  const lengths = fc.array(fc.integer({ min: 5, max: 130 }), { minLength: 3, maxLength: 3 });
  const choices = fc.array(fc.option(anySync), { minLength: 4, maxLength: 4 });
  let found = 0;
  fc.assert(
    fc.property(lengths, choices, (minutes, chosen) => {
      const files = minutes.map((length, at) => videoFile(at + 1, { durationMs: length * MINUTE }));
      // The syncs of one file were in the order of their periods.
      const syncs = PERIODS.flatMap((period, at) => {
        const { fileId, share, clockMs } = chosen[at] ?? {};
        if (!fileId || !share) return [];
        const atMs = (files[fileId - 1]!.durationMs / 1000) * (at * 250 + share);
        return { period, fileId, atMs, clockMs: clockMs! };
      });
      const id = "00000000-0000-4000-8000-000000000001";
      const video = schemas.videos.parse(migrate("videos", { id, files, syncs }, 2));
      const footage = footageOf(video.files, video.syncs, USUAL_FORMAT);
      for (const period of PERIODS) {
        for (let clockMs = 0; clockMs < 60 * MINUTE; clockMs += 97_000) {
          for (const timedBy of [undefined, "video"] as const) {
            const marker = { period, clockMs, timedBy };
            const [was, atMs] = [frameInFormat2(files, syncs, marker), frameOf(footage, marker)];
            if (!was) continue;
            found += 1;
            expect(typeof atMs === "string" ? atMs : spotAt(footage, atMs)).toEqual(was);
          }
        }
      }
    }),
    { seed: 25, numRuns: 200 },
  );
  expect(found).toBeGreaterThan(5000);
});
