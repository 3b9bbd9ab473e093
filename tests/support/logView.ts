import type { Tables } from "@/rules/core/model";
import type { Analyst } from "./analyst";
import { expect } from "./test";

export async function openLog(analyst: Analyst, tables: Tables) {
  await analyst.open(tables);
  await analyst.tap("tab-log");
}

export function row(analyst: Analyst, text: string | RegExp) {
  return analyst.find("log-row").filter({ hasText: text });
}

/** Saves the entry editor, and gives what is stored once the log is back. */
export async function save(analyst: Analyst) {
  await analyst.tap("confirm");
  await expect(analyst.find("log-count")).toBeVisible();
  return analyst.stored();
}

/** The rows' times from top to bottom. The list recycles rows, so their order in the page says nothing. */
export function timesShown(analyst: Analyst) {
  return analyst
    .find("log-row")
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((shown) => shown.textContent?.slice(0, 5)),
    );
}

/** Makes every write fail, until it is called again with `false`. A full disk lets small edits through. */
export function failWrites({ page }: Analyst, failing: boolean) {
  return page.evaluate((fails) => {
    const storage: Storage & { working?: Storage["setItem"] } = Storage.prototype;
    storage.working ??= storage.setItem;
    storage.setItem = fails
      ? () => {
          throw new Error("The disk is full.");
        }
      : storage.working;
  }, failing);
}
