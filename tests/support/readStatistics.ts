import type { Locator } from "@playwright/test";
import { SIDES, type Side } from "@/rules/core/model";
import type { Analyst } from "./analyst";
import { expect } from "./test";

async function sumOf(numbers: Locator) {
  const texts = await numbers.allTextContents();
  return texts.reduce((sum, text) => sum + Number(text), 0);
}

/** With Statistics open: the player table and the timeline each add up to these team totals. */
export async function expectTotalsToAddUp(analyst: Analyst, totals: Record<Side, number>) {
  await analyst.tap("players-all");
  for (const side of SIDES) {
    await expect(analyst.find(`total-${side}`)).toHaveText(String(totals[side]));
    const players = analyst.find("player-table").getByTestId(new RegExp(`^player-total-${side}-`));
    const bins = analyst.find("timeline").getByTestId(`bin-${side}`);
    await expect.poll(() => sumOf(players), `${side} players`).toBe(totals[side]);
    await expect.poll(() => sumOf(bins), `${side} timeline`).toBe(totals[side]);
  }
}
