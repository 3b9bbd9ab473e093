import { i18n } from "@/i18n";
import { periodName } from "@/i18n/periods";
import { doubtsAbout } from "@/rules/clock/doubts";
import { entriesMovedBy } from "@/rules/clock/retiming";
import type { Rule } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { formatClock, SECOND } from "@/rules/core/time";
import { anchorOf, selectFootage, type Footage, type Sync } from "@/rules/video/footage";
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
    return said && count > 0 ? `${i18n.t("video.moved", { count })} ${said}` : said;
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
  const confirmLabel = i18n.t("video.move");
  if (byMs === 0) {
    const agreed = await confirm({
      title: i18n.t("video.crossTitle", { count, period }),
      message: [i18n.t("video.crossMessage"), ...doubts].join(" "),
      confirmLabel,
      cancelLabel: i18n.t("video.leave"),
    });
    return save(agreed ? resync : setSync);
  }
  const seconds = Math.abs(byMs) / SECOND;
  const way = i18n.t(byMs > 0 ? "video.later" : "video.earlier", { seconds });
  const agreed = await confirm({
    title: i18n.t("video.shiftTitle", { count }),
    message: [way, i18n.t("video.shiftMessage"), ...doubts].join(" "),
    confirmLabel,
  });
  return agreed ? save(resync) : "declined";
}

type SyncOf = (footage: Footage, period: Period, atMs: number) => Sync;

async function markFrame(period: Period, syncOf: SyncOf): Promise<boolean> {
  const sync = outcomeOf(() => syncOf(selectFootage(useTables.getState()), period, readPosition()));
  const outcome = sync instanceof Refusal ? sync : await saveSync(sync);
  if (outcome instanceof Refusal) showRefusal(outcome);
  return outcome === null;
}

/** Takes the frame that is showing as the period's kickoff. Resolves to whether it was saved. */
export function markKickoff(period: Period): Promise<boolean> {
  return markFrame(period, syncAt);
}

/** Takes the frame that is showing as the first of a period whose recording began late. */
export function markStart(period: Period): Promise<boolean> {
  return markFrame(period, startAt);
}

export function clearKickoff(period: Period): void {
  const text = i18n.t("video.kickoffCleared", { period: nameOf(period) });
  performWithUndo((tables) => clearSync(tables, period), text);
}
