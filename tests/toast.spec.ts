import type { Analyst } from "./support/analyst";
import { expect, test } from "./support/test";
import { crowdedPhone } from "./support/tour";

/** In the page: where each control outside the toast is, and which of them the toast lies over. */
function survey() {
  const shown = (element: Element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const toast = [...document.querySelectorAll("[data-testid=toast]")].find(shown);
  const over = toast?.getBoundingClientRect();
  const controls = [
    ...document.querySelectorAll<HTMLElement>(
      "button, input, textarea, [role=checkbox], [role=radio], [role=tab], [data-testid=board]",
    ),
  ].filter((control) => shown(control) && !toast?.contains(control));
  const isCovered = (control: HTMLElement) => {
    const box = control.getBoundingClientRect();
    const across = over && Math.min(box.right, over.right) - Math.max(box.left, over.left);
    const down = over && Math.min(box.bottom, over.bottom) - Math.max(box.top, over.top);
    return (across ?? 0) > 0.5 && (down ?? 0) > 0.5;
  };
  return {
    covered: controls.filter(isCovered).map((control) => control.dataset.testid),
    places: controls.map((control) => JSON.stringify(control.getBoundingClientRect())),
  };
}

/** Keeps a toast up for as long as a slow machine needs. */
async function openWithLastingToasts(analyst: Analyst, locale: "en" | "es") {
  await analyst.page.addInitScript(() => {
    const usual = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) => (ms === 8000 ? 0 : usual(run, ms, ...rest));
  });
  await analyst.open(crowdedPhone(locale));
}

/** The taps from each screen to the next, starting in the list of patterns. */
const WALK = [
  [],
  ["rename-pattern"],
  ["back", "pattern-row"],
  ["back", "back"],
  ["open-library"],
  ["add-action"],
  ["back", "back", "open-grids"],
  ["back", "open-teams"],
  ["back", "open-lineup"],
  ["back", "open-settings"],
  ["back", "open-video"],
  ["back", "tab-log"],
  ["tab-statistics"],
];

for (const [width, height] of [
  [360, 740],
  [844, 390],
] as const) {
  test(`a toast covers no control on any screen at ${width}×${height}`, async ({
    analyst,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await openWithLastingToasts(analyst, "es");
    await analyst.tap("open-patterns", "duplicate-pattern");
    for (const taps of WALK) {
      for (const testId of taps) await analyst.press(analyst.find(testId).first());
      await expect(analyst.find("toast-action"), taps.join()).toBeInViewport({ ratio: 1 });
      expect((await page.evaluate(survey)).covered, taps.join()).toEqual([]);
    }
  });
}

test("a duplicated pattern's toast leaves the copy's tools alone, as it stays and as it goes", async ({
  analyst,
  page,
}) => {
  await openWithLastingToasts(analyst, "en");
  await analyst.tap("open-patterns", "duplicate-pattern");
  await analyst.press(analyst.find("pattern-row").first());
  await analyst.tap("tool-label");
  await expect(analyst.find("tool-label")).toBeChecked();
  await expect(analyst.find("toast")).toContainText("Copied as");
  const withToast = await page.evaluate(survey);
  await analyst.tap("toast-dismiss");
  await expect(analyst.find("toast")).toHaveCount(0);
  expect(await page.evaluate(survey)).toEqual(withToast);
  expect((await analyst.stored()).patterns).toHaveLength(2);
});

test("a toast that is too long for its place opens in full, with its action", async ({
  analyst,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openWithLastingToasts(analyst, "es");
  await analyst.tap("open-patterns", "delete-pattern", "toast-text");
  await expect(page.getByRole("dialog")).toContainText("the edge of the box, left side");
  await analyst.answer("confirm");
  await expect(analyst.find("pattern-row")).toHaveCount(1);
});
