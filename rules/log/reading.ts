import { isEvent } from "@/rules/core/entries";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { compareMoments } from "@/rules/core/time";
import { FOLLOWS_WITHIN_MS, readPlay } from "@/rules/tagging/play";

/** A reception as play reads it, and the event that it is read from. */
export type Reading = { read: MatchEvent; from: MatchEvent };

/** How `event` would be read if it were saved. Nothing if it would stay as it is. */
export function readingOf(tables: Tables, event: MatchEvent): Reading | undefined {
  const next = tables.events.filter(
    (other) =>
      other.id !== event.id &&
      other.period === event.period &&
      compareMoments(other, event) > 0 &&
      other.clockMs - event.clockMs <= FOLLOWS_WITHIN_MS,
  );
  const { entries, readFrom } = readPlay([event, ...next.sort(compareMoments)], tables.actionTypes);
  const [read, from] = [entries[0], readFrom.get(event.id)];
  return read && from && isEvent(read) ? { read, from } : undefined;
}
