import { i18n } from "@/i18n";
import { periodName } from "@/i18n/periods";
import type { Rule } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { formatClock, SECOND } from "@/rules/core/time";
import { selectFootage, stretchOf, type Sync } from "@/rules/video/footage";
import { clearSync, movedByResync, resync, setSync } from "@/rules/video/syncing";
import { confirm } from "@/state/core/confirm";
import { useTables } from "@/state/core/tables";
import { showRefusal } from "@/state/core/toast";
import { performWithUndo, submitWithUndo } from "@/state/core/undo";
import { pause, readSpot } from "./playback";

function nameOf(period: Period): string {
  return periodName(i18n.t, period, selectFormat(useTables.getState()));
}

export function askForKickoff(period: Period): void {
  pause();
  showRefusal(new Refusal("video.needsKickoff", { period: nameOf(period) }));
}

function store(rule: Rule, { period, atMs, clockMs }: Sync, count = 0): Promise<Refusal | null> {
  const values = { period: nameOf(period), time: formatClock(atMs), clock: formatClock(clockMs) };
  const saved = i18n.t(clockMs === 0 ? "video.kickoffSaved" : "video.frameSaved", values);
  return submitWithUndo(rule, () =>
    count > 0 ? `${saved} ${i18n.t("video.moved", { count })}` : saved,
  );
}

/** Syncs a period, and first asks if that moves entries. The toast takes it all back. */
export async function saveSync(sync: Sync): Promise<Refusal | "declined" | null> {
  const tables = useTables.getState();
  const old = stretchOf(selectFootage(tables), sync.period);
  const count = outcomeOf(() => movedByResync(tables, sync));
  const alone = (): Promise<Refusal | null> => store((now) => setSync(now, sync), sync);
  const moving = (moved: number): Promise<Refusal | null> =>
    store((now) => resync(now, sync), sync, moved);
  if (count === 0) return alone();
  if (count instanceof Refusal) {
    // A first sync needs no entry to move, so it is saved, and the toast says why none did.
    const refusal = old ? count : await alone();
    if (!refusal) showRefusal(count);
    return refusal;
  }
  pause();
  const period = nameOf(sync.period);
  const confirmLabel = i18n.t("video.move");
  if (old?.file.id !== sync.fileId) {
    const agreed = await confirm({
      title: i18n.t("video.crossTitle", { count, period }),
      message: i18n.t("video.crossMessage"),
      confirmLabel,
      cancelLabel: i18n.t("video.leave"),
    });
    return agreed ? moving(count) : alone();
  }
  const byMs = sync.atMs - sync.clockMs - old.kickoffMs;
  const way = i18n.t(byMs > 0 ? "video.later" : "video.earlier", {
    seconds: Math.abs(byMs) / SECOND,
  });
  const agreed = await confirm({
    title: i18n.t("video.shiftTitle", { count }),
    message: `${way} ${i18n.t("video.shiftMessage")}`,
    confirmLabel,
  });
  return agreed ? moving(count) : "declined";
}

/** Takes the frame that is showing as the period's kickoff. Resolves to whether it was saved. */
export async function markKickoff(period: Period): Promise<boolean> {
  const outcome = await saveSync({ period, ...readSpot(), clockMs: 0 });
  if (outcome instanceof Refusal) showRefusal(outcome);
  return outcome === null;
}

export function clearKickoff(period: Period): void {
  const text = i18n.t("video.kickoffCleared", { period: nameOf(period) });
  performWithUndo((tables) => clearSync(tables, period), text);
}
