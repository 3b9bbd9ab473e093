import { create } from "zustand";
import { deleteCopy, deletePartialCopies, locateCopy } from "@/device/videoFiles";
import { pickVideos } from "@/device/videoLibrary";
import { i18n } from "@/i18n";
import { dotted } from "@/i18n/describe";
import { entriesMovedBy } from "@/rules/clock/retiming";
import { EMPTY_TABLES, type Rule } from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import type { Shift } from "@/rules/core/ordering";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { formatClock } from "@/rules/core/time";
import * as rules from "@/rules/video/files";
import { selectFootage, selectVideo } from "@/rules/video/footage";
import { isDoubtful, pairUp, reattachFiles, type Pair } from "@/rules/video/reattaching";
import { fileAt } from "@/rules/video/reel";
import { confirm, whenDialogGone, type Confirmation } from "@/state/core/confirm";
import { submit, useTables, whenWritten } from "@/state/core/tables";
import { showRefusal } from "@/state/core/toast";
import { pause, readPosition } from "./playback";
import { submitCounting } from "./videoSync";

/** `busy` from the picker's opening until its copies are made, which for a full match takes long. */
type Attaching = { busy: boolean; problem: Refusal | "denied" | null };

export const useAttaching = create<Attaching>(() => ({ busy: false, problem: null }));

function links(tables: Tables, localUri: string): boolean {
  return selectVideo(tables)?.files.some((file) => file.localUri === localUri) ?? false;
}

/** Deletes a copy once the data on disk has no link to it. */
async function deleteIfUnlinked(localUri: string): Promise<void> {
  const isOnDisk = await whenWritten();
  if (isOnDisk && !links(useTables.getState(), localUri)) deleteCopy(localUri);
}

export function deleteUnlinkedVideo(tables: Tables, before: Tables): void {
  // The app has just started, and may have been killed in the middle of a copy.
  if (before === EMPTY_TABLES) deletePartialCopies();
  if (tables.videos === before.videos) return;
  for (const { localUri } of selectVideo(before)?.files ?? []) {
    if (!links(tables, localUri)) void deleteIfUnlinked(localUri);
  }
}

/** Has the user pick videos, and hands them to `link`. The copies that it leaves out are deleted. */
async function pick(link: (picked: rules.Picked) => Promise<Refusal | null>): Promise<void> {
  if (useAttaching.getState().busy) return;
  const matchId = requireMatch(useTables.getState()).id;
  const finish = (problem: Attaching["problem"]): void =>
    useAttaching.setState({ busy: false, problem });

  pause();
  useAttaching.setState({ busy: true, problem: null });
  const copies = await pickVideos().catch(() => new Refusal("video.notCopied"));
  if (!Array.isArray(copies)) return finish(copies);
  finish(copies.length > 0 ? await link({ copies, matchId, attachedAt: Date.now() }) : null);
  for (const { localUri } of copies) {
    if (!links(useTables.getState(), localUri)) deleteCopy(localUri);
  }
}

/** Attaches the first reel or, after asking, one in place of all the present files. */
export async function attachVideo(): Promise<void> {
  const count = selectVideo(useTables.getState())?.files.length;
  if (count) {
    const agreed = await confirm({
      title: i18n.t("video.replaceTitle", { count }),
      message: i18n.t("video.replaceMessage"),
      confirmLabel: i18n.t("video.choose"),
    });
    if (!agreed) return;
    // On iOS, a picker that is opened over a closing dialog never answers.
    await whenDialogGone();
  }
  await pick((picked) => submit((tables) => rules.attachVideo(tables, picked)));
}

export function addFiles(): Promise<void> {
  return pick((picked) => submit((tables) => rules.addFiles(tables, picked)));
}

/** Asks, with the count of entries that `rule` would give other times, and then saves it. */
async function submitAsking(rule: Rule, question: Confirmation): Promise<Refusal | null> {
  const tables = useTables.getState();
  const count = outcomeOf(() => entriesMovedBy(tables, rule(tables)));
  if (count instanceof Refusal) return count;
  const lines = [question.message, ...(count > 0 ? [i18n.t("video.willMove", { count })] : [])];
  return (await confirm({ ...question, message: lines.join("\n") })) ? submit(rule) : null;
}

function differenceOf({ file, copy }: Pair): string {
  const [was, now] = [file, copy].map(({ name, durationMs }) =>
    dotted(name, formatClock(durationMs)),
  );
  return i18n.t("video.otherFileLine", { was, now });
}

/** New copies for the file at the playhead and any that have gone. It asks if one seems another video. */
export function reattach(): Promise<void> {
  return pick(async ({ copies }) => {
    const footage = selectFootage(useTables.getState());
    const { files } = footage;
    const gone = files.filter(({ localUri }) => locateCopy(localUri) === null);
    const lacking = [fileAt(footage, readPosition()) ?? [], gone].flat().map(({ id }) => id);
    const pairs = outcomeOf(() => pairUp(files, lacking, copies));
    if (pairs instanceof Refusal) return pairs;
    const rule: Rule = (tables) => reattachFiles(tables, pairs);
    const doubts = pairs.filter((pair) => isDoubtful(files, pair)).map(differenceOf);
    if (doubts.length === 0) return submit(rule);
    return submitAsking(rule, {
      title: i18n.t("video.otherFileTitle"),
      message: [...doubts, i18n.t("video.otherFileMessage")].join("\n"),
      confirmLabel: i18n.t("video.useAnyway"),
    });
  });
}

/** It asks, because the copy is deleted and no Undo could bring it back. */
export async function removeFile(fileId: number): Promise<void> {
  const number = selectFootage(useTables.getState()).files.findIndex(({ id }) => id === fileId) + 1;
  const refusal = await submitAsking((tables) => rules.removeFile(tables, fileId), {
    title: i18n.t("video.removeTitle", { number }),
    message: i18n.t("video.removeMessage"),
    confirmLabel: i18n.t("video.remove"),
  });
  if (refusal) showRefusal(refusal);
}

/** The way back is the other arrow, unless entries move: then a toast counts them, and undoes it. */
export async function shiftFile(fileId: number, shift: Shift): Promise<void> {
  const refusal = await submitCounting(
    (tables) => rules.shiftFile(tables, fileId, shift),
    (count) => count > 0 && i18n.t("video.reordered"),
  );
  if (refusal) showRefusal(refusal);
}

export function forgetAttachProblem(): void {
  useAttaching.setState({ problem: null });
}
