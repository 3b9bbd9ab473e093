import { create } from "zustand";
import { deleteCopy, deletePartialCopies } from "@/device/videoFiles";
import { pickVideo } from "@/device/videoLibrary";
import { i18n } from "@/i18n";
import { EMPTY_TABLES, type Change } from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import * as rules from "@/rules/video/files";
import { selectVideo } from "@/rules/video/footage";
import { confirm } from "@/state/core/confirm";
import { perform, submit, useTables } from "@/state/core/tables";
import { pause } from "./playback";

/** `busy` from the picker's opening until its copy is made, which for a full match takes long. */
type Attaching = { busy: boolean; problem: Refusal | "denied" | null };

export const useAttaching = create<Attaching>(() => ({ busy: false, problem: null }));

function links(tables: Tables, localUri: string): boolean {
  return selectVideo(tables)?.files.some((file) => file.localUri === localUri) ?? false;
}

/** Deletes a copy once the writes under way have left the stored data with no link to it. */
async function deleteIfUnlinked(localUri: string): Promise<void> {
  let linked = true;
  // An empty change waits its turn, and is worked out again if an earlier write is taken back.
  const refusal = await submit((tables) => {
    linked = links(tables, localUri);
    return {};
  });
  if (!refusal && !linked) deleteCopy(localUri);
}

export function deleteUnlinkedVideo(tables: Tables, before: Tables): void {
  // The app has just started, and may have been killed in the middle of a copy.
  if (before === EMPTY_TABLES) deletePartialCopies();
  if (tables.videos === before.videos) return;
  for (const { localUri } of selectVideo(before)?.files ?? []) {
    // The store is in the middle of a change, and must finish it before it takes another.
    if (!links(tables, localUri)) queueMicrotask(() => void deleteIfUnlinked(localUri));
  }
}

/** Has the user pick a video, and links it by `rule`. */
async function link(rule: (tables: Tables, picked: rules.Picked) => Change): Promise<void> {
  if (useAttaching.getState().busy) return;
  const matchId = requireMatch(useTables.getState()).id;
  const finish = (problem: Attaching["problem"]): void =>
    useAttaching.setState({ busy: false, problem });

  pause();
  useAttaching.setState({ busy: true, problem: null });
  const copy = await pickVideo().catch(() => new Refusal("video.notCopied"));
  if (typeof copy === "string" || copy instanceof Refusal) {
    return finish(copy === "cancelled" ? null : copy);
  }
  const picked = { ...copy, matchId, attachedAt: Date.now() };
  const refusal = await submit((tables) => rule(tables, picked));
  finish(refusal);
  if (refusal) deleteCopy(copy.localUri);
}

/** Attaches the first video or, after asking, one in place of all the present files. */
export async function attachVideo(): Promise<void> {
  const count = selectVideo(useTables.getState())?.files.length;
  const agreed =
    !count ||
    (await confirm({
      title: i18n.t("video.replaceTitle", { count }),
      message: i18n.t("video.replaceMessage"),
      confirmLabel: i18n.t("video.choose"),
    }));
  if (agreed) await link(rules.attachVideo);
}

export function addFile(): Promise<void> {
  return link(rules.addFile);
}

export function reattachFile(fileId: number): Promise<void> {
  return link((tables, picked) => rules.reattachFile(tables, picked, fileId));
}

/** It asks, because the copy is deleted and no Undo could bring it back. */
export async function removeFile(fileId: number): Promise<void> {
  const agreed = await confirm({
    title: i18n.t("video.removeTitle"),
    message: i18n.t("video.removeMessage"),
    confirmLabel: i18n.t("video.remove"),
  });
  if (agreed) perform((tables) => rules.removeFile(tables, fileId));
}

export function forgetAttachProblem(): void {
  useAttaching.setState({ problem: null });
}
