import type { Locator } from "@playwright/test";
import { SIDES, type Side } from "@/rules/core/model";
import type { Analyst } from "./analyst";
import { expect } from "./test";

export async function expectTexts(
  analyst: Analyst,
  texts: Record<string, string | number | RegExp>,
) {
  for (const [testId, text] of Object.entries(texts)) {
    await expect(analyst.find(testId), testId).toHaveText(
      typeof text === "number" ? String(text) : text,
    );
  }
}

/** None of these shows a digit, if it is there at all. Call it once the page is drawn whole. */
export async function expectNoFigure(analyst: Analyst, testIds: RegExp) {
  await expect(analyst.find(testIds).filter({ hasText: /\d/ }), String(testIds)).toHaveCount(0);
}

/** In the page: scrolls a recycled list from top to foot, and gathers the numbers that come by. */
async function gatherNumbers(list: Element, prefix: string) {
  const frames = async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  };
  const scroller = [list, ...list.querySelectorAll("*")].find((element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  )!;
  const numbers: Record<string, number> = {};
  for (let top = 0; top < scroller.scrollHeight; top += scroller.clientHeight / 2) {
    scroller.scrollTop = top;
    await frames();
    for (const cell of list.querySelectorAll<HTMLElement>(`[data-testid^="${prefix}"]`)) {
      numbers[cell.dataset.testid!] = Number(cell.textContent);
    }
  }
  scroller.scrollTop = 0;
  await frames();
  return numbers;
}

function numbersIn(analyst: Analyst, listId: string, prefix: string) {
  return analyst.find(listId).evaluate(gatherNumbers, prefix);
}

/** With Statistics open: Counts shows these numbers, by testID, somewhere down its list. */
export async function expectCounts(analyst: Analyst, counts: Record<string, number>) {
  await analyst.tap("view-counts", "counts-teams");
  await expect.poll(() => numbersIn(analyst, "count-list", "count-")).toMatchObject(counts);
}

/** With Statistics open: a team's numbers in Counts, by testID. A dash is `NaN`. */
export async function countsOf(analyst: Analyst, side: Side) {
  await analyst.tap("view-counts", "counts-teams");
  await expect(analyst.find(`total-${side}`)).toBeVisible();
  return numbersIn(analyst, "count-list", `count-${side}-`);
}

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

async function sumOf(numbers: Locator) {
  return sum((await numbers.allTextContents()).map(Number));
}

/** With Statistics open: the timeline and the counts by team and by player agree with these totals. */
export async function expectTotalsToAddUp(analyst: Analyst, totals: Record<Side, number>) {
  await analyst.tap("view-summary");
  for (const side of SIDES) {
    const bins = analyst.find("timeline").getByTestId(`bin-${side}`);
    await expect.poll(() => sumOf(bins), `${side} timeline`).toBe(totals[side]);
  }
  await analyst.tap("view-counts", "counts-teams");
  await expectTexts(analyst, { "total-home": totals.home, "total-away": totals.away });
  await analyst.tap("players-all");
  for (const side of SIDES) {
    const players = () => numbersIn(analyst, "player-table", `player-total-${side}-`);
    await expect
      .poll(async () => sum(Object.values(await players())), `${side} players`)
      .toBe(totals[side]);
  }
}
