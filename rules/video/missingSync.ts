import { PERIODS, type Period } from "@/rules/core/model";
import { isWellPastEnd } from "@/rules/core/time";
import { regularEnd, stretchAt, stretchOf, timeIn, type Footage } from "./footage";
import { fileAt } from "./reel";

/**
 * A period that must be found before tagging, and the sign of it: nothing is synced, the frame is
 * before a later period's kickoff, a file begins in added time, a period has run far too long, or a
 * late recording may have begun.
 */
export type MissingSync = {
  period: Period;
  sign: "unsynced" | "beforeLater" | "newFile" | "overrun" | "lateStart";
};

/** What a frame may show, other than the time that it is read as. */
export function missingSync(footage: Footage, atMs: number): MissingSync | null {
  const stretch = stretchAt(footage, atMs);
  if (!stretch) return { period: 1, sign: "unsynced" };
  const late = footage.stretches.find(
    ({ guessed, earliestMs, fromMs }) => guessed && atMs >= earliestMs && atMs < fromMs,
  );
  if (late) return { period: late.period, sign: "lateStart" };

  const unsynced = (step: number): Period | undefined =>
    PERIODS.find((period) => period === stretch.period + step && !stretchOf(footage, period));
  const [previous, next] = [unsynced(-1), unsynced(1)];
  if (previous && atMs < stretch.fromMs) return { period: previous, sign: "beforeLater" };
  if (!next) return null;
  if (isWellPastEnd(timeIn(stretch, atMs), footage.format))
    return { period: next, sign: "overrun" };
  const isNewFile = (fileAt(footage, atMs)?.startMs ?? 0) >= regularEnd(stretch, footage.format);
  return isNewFile ? { period: next, sign: "newFile" } : null;
}

/** The period to sync before anything else is done at a frame. A file just added may hold one. */
export function periodToSync(footage: Footage, atMs: number): Period | undefined {
  const missing = missingSync(footage, atMs);
  if (missing) return missing.period;
  const isAtNewFile = footage.files.some(({ startMs }) => startMs === atMs && startMs > 0);
  if (!isAtNewFile || footage.stretches.some(({ syncMs }) => syncMs >= atMs)) return undefined;
  const regular = footage.format.playedIn === "halves" ? 2 : PERIODS.length;
  return PERIODS.find((period) => period <= regular && !stretchOf(footage, period));
}

export function isInAddedTime(footage: Footage, atMs: number): boolean {
  const stretch = stretchAt(footage, atMs);
  return stretch !== undefined && atMs >= regularEnd(stretch, footage.format);
}
