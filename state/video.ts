import { create } from "zustand";
import { deleteCopy } from "@/device/videoFiles";
import { pickVideo } from "@/device/videoLibrary";
import { i18n } from "@/i18n";
import { periodName } from "@/i18n/periods";
import { formatClock } from "@/rules/clock/time";
import type { Period, Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { requireMatch, selectFormat } from "@/rules/match/match";
import * as rules from "@/rules/video/video";
import { confirm } from "./confirm";
import { perform, submit, useTables } from "./tables";
import { showToast } from "./toast";

/** `busy` from the picker's opening until its copy is made, which for a full match takes long. */
type Attaching = { busy: boolean; problem: Refusal | "denied" | null };

export const useAttaching = create<Attaching>(() => ({ busy: false, problem: null }));

/** Deletes a copy once the writes under way have left the stored data with no link to it. */
async function deleteIfUnlinked(localUri: string): Promise<void> {
  let linked = true;
  // An empty change waits its turn, and is worked out again if an earlier write is taken back.
  const refusal = await submit((tables) => {
    linked = rules.selectVideo(tables)?.localUri === localUri;
    return {};
  });
  if (!refusal && !linked) deleteCopy(localUri);
}

export function deleteUnlinkedVideo(tables: Tables, before: Tables): void {
  const old = rules.selectVideo(before)?.localUri;
  if (old === undefined || old === rules.selectVideo(tables)?.localUri) return;
  // The store is in the middle of a change, and must finish it before it takes another.
  queueMicrotask(() => void deleteIfUnlinked(old));
}

/** Has the user pick a video and links it by `rule`. Resolves to whether it was linked. */
async function link(rule: typeof rules.attachVideo): Promise<boolean> {
  if (useAttaching.getState().busy) return false;
  const matchId = requireMatch(useTables.getState()).id;
  const finish = (problem: Attaching["problem"]): void =>
    useAttaching.setState({ busy: false, problem });

  useAttaching.setState({ busy: true, problem: null });
  const picked = await pickVideo().catch(() => new Refusal("video.notCopied"));
  if (typeof picked === "string" || picked instanceof Refusal) {
    finish(picked === "cancelled" ? null : picked);
    return false;
  }
  const refusal = await submit((tables) => rule(tables, matchId, picked));
  finish(refusal);
  if (refusal) deleteCopy(picked.localUri);
  return refusal === null;
}

/** Attaches the first video or, after asking, one in place of the present one. */
export async function attachVideo(): Promise<boolean> {
  const agreed =
    !rules.selectVideo(useTables.getState()) ||
    (await confirm({
      title: i18n.t("video.replaceTitle"),
      message: i18n.t("video.replaceMessage"),
      confirmLabel: i18n.t("video.choose"),
    }));
  return agreed && link(rules.attachVideo);
}

export function reattachVideo(): Promise<boolean> {
  return link(rules.reattachVideo);
}

export function forgetAttachProblem(): void {
  useAttaching.setState({ problem: null });
}

export async function saveKickoff(period: Period, atMs: number): Promise<Refusal | null> {
  const refusal = await submit((tables) => rules.setKickoff(tables, period, atMs));
  const values = {
    period: periodName(i18n.t, period, selectFormat(useTables.getState())),
    time: formatClock(atMs),
  };
  if (!refusal) showToast({ text: i18n.t("video.kickoffSaved", values) });
  return refusal;
}

export function clearKickoff(period: Period): void {
  perform((tables) => rules.clearKickoff(tables, period));
}
