import type { Entry } from "@/rules/core/model";
import { compareTimes, KICKOFF, MINUTE, SECOND } from "@/rules/core/time";

/** An event's two times were read a moment apart. */
const SAME_RUN_MS = 100;
/** No break in a match lasts this long. */
const AFTERWARDS_MS = 60 * MINUTE;

/** Whether one run of the clock can have timed both. Only events tell, by their `createdAt`. */
function agree(a: Entry | undefined, b: Entry | undefined): boolean {
  if (a?.createdAt === undefined || b?.createdAt === undefined || a.period !== b.period)
    return false;
  const ranMs = b.clockMs - a.clockMs;
  return ranMs === 0 || Math.abs(b.createdAt - a.createdAt - ranMs) <= SAME_RUN_MS;
}

/**
 * Format 1 did not say which entries the clock had not timed. This marks those that show it: a time
 * of whole seconds, one out of step with both its neighbours, and one added after the match.
 */
export function withHandTimes(entries: readonly Entry[]): Entry[] {
  let endedAt = KICKOFF;
  return entries.map((entry, at) => {
    const [previous, next] = [entries[at - 1], entries[at + 1]];
    const lullMs = (entry.createdAt ?? 0) - (previous?.createdAt ?? 0);
    const isLater = previous && previous.period > 1 && compareTimes(previous, endedAt) > 0;
    if (isLater && lullMs > AFTERWARDS_MS) endedAt = previous;
    const isAlone = entry.clockMs > 0 && !agree(previous, entry) && !agree(entry, next);
    const wasTyped = isAlone && (entry.clockMs % SECOND === 0 || agree(previous, next));
    return wasTyped || compareTimes(entry, endedAt) < 0 ? { ...entry, timedBy: "hand" } : entry;
  });
}
