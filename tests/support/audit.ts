import { ENTRY_COLLECTIONS } from "@/rules/core/entries";
import { isFollowing } from "@/rules/tagging/follow";
import { createMemoryStore } from "@/storage/keyValue";
import { createRepository } from "@/storage/repository";
import type { Analyst } from "./analyst";
import { rawValues } from "./faults";
import { expectTexts } from "./readStatistics";
import { countsIn, faultsIn } from "./soundness";
import { expect } from "./test";

/** On an app that has just started: its store is sound, and the screens agree with it. Ends on Home. */
export async function audit(analyst: Analyst) {
  const disk = createMemoryStore(new Map(Object.entries(await rawValues(analyst))));
  const { tables, unreadable, setAside } = await createRepository(disk).open();
  expect({ unreadable, setAside }).toEqual({ unreadable: {}, setAside: {} });
  await expect(analyst.find("open-unreadable")).toHaveCount(0);
  expect(faultsIn(tables)).toEqual([]);
  if (tables.matches.length === 0) return;

  const { goals, totals } = countsIn(tables);
  const score = new RegExp(`(^|\\s)${goals.home}–${goals.away}(\\s|$)`);
  await analyst.tap("tab-log");
  await expectTexts(analyst, { "log-count": tables.events.length });
  if (ENTRY_COLLECTIONS.some((name) => tables[name].length > 0)) {
    await analyst.tap("tab-statistics");
    await expectTexts(analyst, { "statistics-score": score });
  }
  if (tables.events.length > 0) {
    await analyst.tap("view-counts");
    await expectTexts(analyst, { "total-home": totals.home, "total-away": totals.away });
  }
  await analyst.tap("tab-scouting");
  await expectTexts(analyst, { score });
  // While following, the shirts take the place of the tabs.
  if (isFollowing(tables)) await analyst.tap("follow-list");
  await analyst.tap("tab-home");
}
