import axe from "axe-core";
import { expect, test } from "./support/test";
import { crowdedPhone, tour } from "./support/tour";

/** In the page: controls that are too small for a thumb, and text that runs off the screen's side. */
function layoutFaults() {
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest("[aria-hidden=true]"),
    );
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const name = (element: HTMLElement) =>
    element.dataset.testid ?? element.ariaLabel ?? element.textContent;
  const small = shown("button, a, input, [role=checkbox], [role=radio]").filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const astray = shown("[dir=auto]").filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
  });
  return [
    ...small.map((found) => `small: ${name(found)}`),
    ...astray.map((found) => `off screen: ${name(found)}`),
  ];
}

for (const [locale, width, height] of [
  ["en", 390, 844],
  ["es", 360, 740],
  ["it", 820, 1180],
] as const) {
  test(`every screen fits ${width}×${height} in ${locale}, and axe finds nothing serious`, async ({
    analyst,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await analyst.open(crowdedPhone(locale));
    await page.evaluate(axe.source);
    const faults: string[] = [];
    await tour(analyst, async (screen) => {
      // A control is dimmed for a moment after its tap, which is not its resting contrast.
      await page.waitForTimeout(300);
      const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ["violations"] }),
      );
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      faults.push(
        ...[...serious, ...(await page.evaluate(layoutFaults))].map(
          (fault) => `${screen}: ${fault}`,
        ),
      );
    });
    expect(faults).toEqual([]);
  });
}
