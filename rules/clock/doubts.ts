import { findRow, type Change } from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import type { MessageKey } from "@/rules/core/messages";
import type { Tables } from "@/rules/core/model";
import { shotsAmong } from "@/rules/match/ends";
import { entriesMovedBy } from "./retiming";

/** What to say before a retiming, where the record of an earlier format cannot tell that it is right. */
export function doubtsAbout(tables: Tables, change: Change): MessageKey[] {
  const { fromFormat } = requireMatch(tables);
  if (!fromFormat) return [];
  const doubts: MessageKey[] = [];
  const turned = (change.events?.put ?? []).filter(
    ({ id, x }) => findRow(tables.events, id)?.x !== x,
  );
  if (turned.length > 0 && shotsAmong(tables, turned).length === 0) {
    doubts.push("clock.doubt.swap");
  }
  if (fromFormat === 1 && !change.videos && entriesMovedBy(tables, change) > 0) {
    doubts.push("clock.doubt.timedBy");
  }
  return doubts;
}
