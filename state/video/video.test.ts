import { File, Paths } from "expo-file-system";
import { restartMatch } from "@/rules/match/match";
import { connect, perform, useTables } from "@/state/core/tables";
import { createMemoryRepository } from "@/storage/repository";
import { creation, emptyMatch } from "@/tests/support/matches";
import { withVideo } from "@/tests/support/video";

import "./video";
import "@/state/effects";

const copy = new File(Paths.cache, "match-1.mp4");
const settled = () => new Promise((resolve) => setTimeout(resolve));

/** Replaces the match on a disk whose write ends when the test says. */
async function startReplacing() {
  copy.create({ overwrite: true });
  let write = { succeed: () => {}, fail: () => {} };
  const commit = jest.fn().mockResolvedValue(undefined);
  commit.mockReturnValueOnce(new Promise<void>((succeed, fail) => (write = { succeed, fail })));
  connect({ ...createMemoryRepository(), commit }, withVideo(emptyMatch()));
  perform((tables) => restartMatch(tables, creation()));
  await settled();
  return write;
}

test("the copy goes only once the match's replacement is on disk", async () => {
  const write = await startReplacing();
  expect(copy.exists).toBe(true);
  write.succeed();
  await settled();
  expect(copy.exists).toBe(false);
});

test("a replacement that cannot be written keeps the copy", async () => {
  (await startReplacing()).fail();
  await settled();
  expect(useTables.getState().videos).toHaveLength(1);
  expect(copy.exists).toBe(true);
});
