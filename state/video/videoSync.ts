import { i18n } from "@/i18n";
import { periodName } from "@/i18n/periods";
import { doubtsAbout } from "@/rules/clock/doubts";
import { entriesMovedBy } from "@/rules/clock/retiming";
import type { Rule } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { formatClock, SECOND } from "@/rules/core/time";
import { anchorOf, selectFootage, type Sync } from "@/rules/video/footage";
import { positionOf } from "@/rules/video/reel";
import { clearSync, resync, setSync, startAt, syncAt } from "@/rules/video/syncing";
import { confirm } from "@/state/core/confirm";
import { useTables } from "@/state/core/tables";
import { showRefusal } from "@/state/core/toast";
import { performWithUndo, submitWithUndo } from "@/state/core/undo";
import { pause, readPosition } from "./playback";

function nameOf(period: Period): string {
  return periodName(i18n.t, period, selectFormat(useTables.getState()));
}

export function askForKickoff(period: Period): void {
  pause();
  showRefusal(new Refusal("video.needsKickoff", { period: nameOf(period) }));
}

/** Saves a change to the syncs or the files, with a toast that counts the entries that it moved. */
export function submitCounting(
  rule: Rule,
  say: (moved: number) => string | false,
): Promise<Refusal | null> {
  return submitWithUndo(rule, (before, change) => {
    const count = entriesMovedBy(before, change);
    const said = say(count);
    return said && count > 0 ? `${i18n.t("clock.done.moved", { count })} ${said}` : said;
  });
}

/** Syncs a period, and first asks if that moves entries. The toast takes it all back. */
export async function saveSync(sync: Sync): Promise<Refusal | "declined" | null> {
  const tables = useTables.getState();
  const footage = selectFootage(tables);
  const [period, syncMs] = [nameOf(sync.period), positionOf(footage, sync) ?? 0];
  const values = { period, time: formatClock(syncMs), clock: formatClock(sync.clockMs) };
  const saved = i18n.t(sync.clockMs === 0 ? "video.kickoffSaved" : "video.frameSaved", values);
  const save = (rule: typeof setSync): Promise<Refusal | null> =>
    submitCounting(
      (now) => rule(now, sync),
      () => saved,
    );

  const old = anchorOf(footage, sync.period);
  const byMs = old ? syncMs - sync.clockMs - old.kickoffMs : 0;
  const change = outcomeOf(() => resync(tables, sync));
  if (change instanceof Refusal) {
    // A kickoff that stays where it was needs no entry to move, so the toast only says why none did.
    const refusal = byMs === 0 ? await save(setSync) : change;
    if (!refusal) showRefusal(change);
    return refusal;
  }
  const count = entriesMovedBy(tables, change);
  if (count === 0) return save(resync);
  pause();
  const doubts = doubtsAbout(tables, change).map((doubt) => i18n.t(doubt));
  // With its kickoff where it was, a period only takes over entries, which may also be left.
  const takesOver = byMs === 0;
  const way = i18n.t(byMs > 0 ? "video.later" : "video.earlier", {
    seconds: Math.abs(byMs) / SECOND,
  });
  const said = takesOver ? [i18n.t("video.crossMessage")] : [way, i18n.t("video.shiftMessage")];
  const agreed = await confirm({
    title: i18n.t(takesOver ? "video.crossTitle" : "video.shiftTitle", { count, period }),
    message: [...said, ...doubts].join(" "),
    confirmLabel: i18n.t("video.move"),
    cancelLabel: takesOver ? i18n.t("video.leave") : undefined,
  });
  if (agreed) return save(resync);
  return takesOver ? save(setSync) : "declined";
}

/**
 * Takes the frame that is showing as the period's kickoff, or as the start of a recording that began
 * late. Resolves to whether it was saved.
 */
export async function markFrame(period: Period, as: "kickoff" | "start"): Promise<boolean> {
  const syncOf = as === "kickoff" ? syncAt : startAt;
  const sync = outcomeOf(() => syncOf(selectFootage(useTables.getState()), period, readPosition()));
  const outcome = sync instanceof Refusal ? sync : await saveSync(sync);
  if (outcome instanceof Refusal) showRefusal(outcome);
  return outcome === null;
}

export function clearKickoff(period: Period): void {
  const text = i18n.t("video.kickoffCleared", { period: nameOf(period) });
  performWithUndo((tables) => clearSync(tables, period), text);
}
