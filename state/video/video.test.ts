import { File, Paths } from "expo-file-system";
import { restartMatch } from "@/rules/match/match";
import { connect, perform, retryUnsaved, useTables, whenWritten } from "@/state/core/tables";
import { createMemoryRepository } from "@/storage/repository";
import { creation, emptyMatch } from "@/tests/support/matches";
import { withVideo } from "@/tests/support/video";

import "@/state/effects";

const copy = new File(Paths.cache, "match-1.mp4");

/** Replaces the match, on a disk that writes by `commit`. */
function replaceMatch(commit: () => Promise<void>) {
  copy.create({ overwrite: true });
  const repository = { ...createMemoryRepository(), commit };
  connect(repository, withVideo(emptyMatch()), { unreadable: [], unwritten: {} });
  perform((tables) => restartMatch(tables, creation()));
}

test("the copy goes only once the match's replacement is on disk", async () => {
  const seenWhileWriting: boolean[] = [];
  replaceMatch(async () => void seenWhileWriting.push(copy.exists));
  await whenWritten();
  expect([...seenWhileWriting, copy.exists]).toEqual([true, false]);
});

test("a replacement that cannot be written keeps the copy, until a retry writes it", async () => {
  const commit = jest.fn().mockRejectedValue(new Error("The disk is full"));
  replaceMatch(commit);
  await whenWritten();
  expect(useTables.getState().videos).toHaveLength(1);
  expect(copy.exists).toBe(true);
  commit.mockResolvedValue(undefined);
  await retryUnsaved();
  await whenWritten();
  expect(copy.exists).toBe(false);
});
