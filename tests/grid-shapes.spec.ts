import { LOCALES, type Grid, type Locale } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { plainCell } from "@/rules/library/library";
import { PRESET_ACTIONS, PRESET_CELLS } from "@/rules/library/presets";
import type { Analyst } from "./support/analyst";
import { after, emptyMatch } from "./support/matches";
import { expect, test } from "./support/test";

const SHAPES: Grid[] = [1, 2, 3, 4]
  .flatMap((rows) => [1, 2, 3, 4, 5, 6, 7].map((cols) => ({ rows, cols })))
  .filter(({ rows, cols }) => rows * cols > 1)
  .map((shape, at) => ({ ...shape, id: `shape-${at}`, name: `S${at}`, sortIndex: 10 + at }));

const UPRIGHT = [
  [360, 640],
  [360, 740],
  [390, 844],
  [820, 1180],
];
const SCREENS = [...UPRIGHT, ...UPRIGHT.map(([width, height]) => [height, width])];

/** Every shape, each starting with the longest word in the presets. */
function withEveryShape() {
  const first = PRESET_ACTIONS.findIndex(({ id }) => id === "interception");
  const cells = SHAPES.flatMap(({ id, rows, cols }) =>
    Array.from({ length: rows * cols }, (_, at) =>
      plainCell(
        id,
        Math.floor(at / cols) + 1,
        (at % cols) + 1,
        PRESET_ACTIONS[(first + at) % 28].id,
      ),
    ),
  );
  return after(emptyMatch(), () => ({ grids: { put: SHAPES }, gridCells: { put: cells } }));
}

/** The box of each control whose test id starts so, and anything wrong with it. */
function inspect({ page }: Analyst, prefix: string) {
  return page.locator(`[data-testid^="${prefix}"]`).evaluateAll((controls) =>
    controls.map((control) => {
      const { x, y, width, height, right, bottom } = control.getBoundingClientRect();
      const faults = [];
      if (Math.min(width, height) < 43.99) faults.push("small");
      if (!control.contains(document.elementFromPoint(x + width / 2, bottom - 2)))
        faults.push("covered");
      const texts = document.createTreeWalker(control, NodeFilter.SHOW_TEXT);
      while (texts.nextNode()) {
        const label = texts.currentNode.parentElement!.getBoundingClientRect();
        for (const word of texts.currentNode.textContent!.matchAll(/[^\s-]+/g)) {
          const range = document.createRange();
          range.setStart(texts.currentNode, word.index);
          range.setEnd(texts.currentNode, word.index + word[0].length);
          const [box, ...broken] = range.getClientRects();
          const middle = box.y + box.height / 2;
          const cut = box.x < x || box.right > right || middle > Math.min(bottom, label.bottom);
          if (cut || broken.length > 0) faults.push(`cut: ${word[0]}`);
        }
      }
      return { x, y, width, height, faults };
    }),
  );
}

const faultsOf = (controls: { faults: string[] }[]) => controls.flatMap(({ faults }) => faults);

for (const [width, height] of SCREENS) {
  test(`all 27 shapes are whole, large and still at ${width}×${height}`, async ({
    analyst,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await analyst.scout(withEveryShape());
    expect(SHAPES).toHaveLength(27);
    for (const { name, rows, cols } of SHAPES) {
      await analyst.tap("grid-switcher", `grid-${name}`);
      const atRest = await inspect(analyst, "cell-");
      expect(atRest).toHaveLength(rows * cols);
      expect(faultsOf(atRest), `${rows}×${cols}`).toEqual([]);
      await analyst.tap("cell-1-1");
      expect(await inspect(analyst, "cell-")).toEqual(atRest);
    }
    expect(faultsOf(await inspect(analyst, "player-"))).toEqual([]);
    await analyst.tap("player-away-4", "pitch", "undo-5");
    expect((await analyst.stored()).events).toHaveLength(26);
  });
}

for (const locale of LOCALES as readonly Locale[]) {
  test(`no preset label is cut on a small phone in ${locale}`, async ({ analyst, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    for (const activeGridId of ["full", "oneTap"]) {
      await analyst.open(
        after(emptyMatch(), (tables) => changeSettings(tables, { locale, activeGridId })),
      );
      await analyst.tap("tab-scouting");
      await analyst.find("cell-1-1").waitFor();
      const cells = await inspect(analyst, "cell-");
      expect(cells).toHaveLength(
        PRESET_CELLS.filter(({ gridId }) => gridId === activeGridId).length,
      );
      expect(faultsOf(cells)).toEqual([]);
    }
  });
}
