import type { Page } from "@playwright/test";
import axe from "axe-core";
import { expect, test } from "./support/test";
import { crowdedPhone, LEGS, tour } from "./support/tour";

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

async function seriousViolations(page: Page) {
  // A control is dimmed for a moment after its tap, which is not its resting contrast.
  await page.waitForFunction(() => !document.querySelector("button:active, [role]:active"));
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

// axe is the slow part, and what it checks does not depend on the language or the size.
const DEVICES = [
  { locale: "es", width: 360, height: 740, audits: true },
  { locale: "it", width: 820, height: 1180, audits: false },
] as const;

for (const { locale, width, height, audits } of DEVICES) {
  for (const [name, leg] of Object.entries(LEGS)) {
    const audit = audits ? ", and axe finds nothing serious" : "";
    test(`the ${name} screens fit ${width}×${height} in ${locale}${audit}`, async ({
      analyst,
      page,
    }) => {
      test.slow();
      await page.setViewportSize({ width, height });
      if (audits) await page.addInitScript(axe.source);
      await analyst.open(crowdedPhone(locale));
      const faults: string[] = [];
      await tour(analyst, leg, async (screen) => {
        const serious = audits ? await seriousViolations(page) : [];
        const found = [...serious, ...(await page.evaluate(layoutFaults))];
        faults.push(...found.map((fault) => `${screen}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  }
}
