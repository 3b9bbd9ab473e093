import type { Change } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { Refusal, required } from "@/rules/core/refusal";
import { formatClock, SECOND } from "@/rules/core/time";
import { playable, type Copy } from "./files";
import { selectVideo } from "./footage";
import { rearrange } from "./keepingFrames";
import type { VideoFile } from "./reel";

/** A new copy, and the file of the reel that it is taken for. */
export type Pair = { file: VideoFile; copy: Copy };

/** Two readings of one video's length differ by less than this. */
const SAME_LENGTH_MS = SECOND;

function isAsLong({ file, copy }: Pair): boolean {
  return Math.abs(file.durationMs - copy.durationMs) < SAME_LENGTH_MS;
}

function isNamedAlike({ file, copy }: Pair): boolean {
  return file.name !== undefined && file.name === copy.name;
}

/**
 * Finds each copy's file: by name, else by length, else in order among the `lacking` ones. A single
 * copy is for the first of those.
 */
export function pairUp(
  files: readonly VideoFile[],
  lacking: readonly number[],
  copies: readonly Copy[],
): Pair[] {
  const wanted = lacking.flatMap((id) => files.find((file) => file.id === id) ?? []);
  if (copies.length === 1) return [{ file: required(wanted[0]), copy: required(copies[0]) }];
  const inOrder = files.filter((file) => wanted.includes(file));
  // A choice of as many files as the reel has is the whole reel again.
  const open = copies.length >= files.length ? files : [...new Set([...inOrder, ...files])];
  const pairs: Pair[] = [];
  const isSame = (pair: Pair): boolean => isNamedAlike(pair) && isAsLong(pair);
  for (const fits of [isSame, isAsLong, ({ file }: Pair) => wanted.includes(file)]) {
    for (const copy of copies.filter((one) => !pairs.some((pair) => pair.copy === one))) {
      const free = open.filter((one) => !pairs.some((pair) => pair.file === one));
      const file = free.find((one) => fits({ file: one, copy }));
      if (file) pairs.push({ file, copy });
    }
  }
  return pairs;
}

/** Whether a copy seems to be another video: it has another length, or another file's name. */
export function isDoubtful(files: readonly VideoFile[], pair: Pair): boolean {
  const isAnother = files.some((file) => isNamedAlike({ ...pair, file }));
  return !isAsLong(pair) || (isAnother && !isNamedAlike(pair));
}

/** Puts new copies in the places of files, which keep their kickoffs. */
export function reattachFiles(tables: Tables, pairs: readonly Pair[]): Change {
  const video = required(selectVideo(tables));
  const files = video.files.map((file) => {
    const copy = pairs.find((pair) => pair.file.id === file.id)?.copy;
    if (!copy) return file;
    const next = { ...file, ...playable(copy) };
    if (isAsLong({ file, copy })) return { ...next, durationMs: file.durationMs };
    const outside = video.syncs.find(
      ({ fileId, atMs, cleared }) => fileId === file.id && !cleared && atMs >= next.durationMs,
    );
    if (!outside) return next;
    const values = { end: formatClock(next.durationMs), time: formatClock(outside.atMs) };
    throw new Refusal("video.tooShort", values);
  });
  return rearrange(tables, { files });
}
