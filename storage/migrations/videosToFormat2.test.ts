import { schemas } from "@/rules/core/model";
import { selectFootage, frameOf } from "@/rules/video/footage";
import { createRepository } from "@/storage/repository";
import version1 from "@/tests/fixtures/format-1.json";
import { Disk } from "@/tests/support/disk";
import { kickoff } from "@/tests/support/video";
import { videoToFormat2 } from "./toFormat2";

test("a video of format 1 opens with the same file and kickoffs", async () => {
  const { tables } = await createRepository(new Disk("ios", version1.stored).run()).open();
  expect(tables.videos).toMatchObject([
    {
      id: version1.tables.videos[0]!.id,
      files: [{ localUri: "match.mp4", durationMs: 6_600_000 }],
      syncs: [kickoff(1, 60_000), kickoff(2, 3_700_000)],
    },
  ]);
  expect(frameOf(selectFootage(tables), { period: 2, clockMs: 5000 })).toBe(3_705_000);
});

test("a first kickoff of 0, which may never have been set, still counts as one", () => {
  const old = {
    ...version1.tables.videos[0],
    kickoffOffsetMs: 0,
    laterOffsetsMs: [null, null, null],
  };
  expect(schemas.videos.parse(videoToFormat2(old)).syncs).toEqual([kickoff(1, 0)]);
});
