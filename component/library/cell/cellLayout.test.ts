import * as fc from "fast-check";
import { LINE_HEIGHT } from "@/component/ui/fitLabel";
import { cellLayout } from "./cellLayout";
import { fitsSmallestCell, shortLabel } from "./shortLabel";

const CELL = { action: "Long ball", binding: "FRA 10", dead: false, teamColor: undefined };
const shortened = (names: string[]) =>
  names.map((name) =>
    fitsSmallestCell(name)
      ? name
      : shortLabel(
          name,
          names.filter((other) => other !== name),
        ),
  );

test("a long variant is whole in the smallest cell, over two lines", () => {
  const layout = cellLayout(
    { ...CELL, variant: "successful in final third", outcome: "success" },
    46,
    40,
  );
  expect(layout.variant).toMatchObject({ text: "successful in final third", lines: 2 });
});

test("one that cannot be whole keeps what tells it from the others", () => {
  const start = "intercepted in the final third on the";
  expect(shortened([`${start} left`, `${start} right`])).toEqual(["…left", "…right"]);
  expect(shortened(["progressivepassleft", "progressivepassright"])).toEqual(["…left", "…righ."]);
});

test("variants made of the same phrases never read alike, and never overflow", () => {
  const phrase = fc
    .tuple(
      fc.constantFrom("successful", "unsuccessful", "won", "intercepted"),
      fc.constantFrom(" in own half", " in final third", " under pressure", ""),
      fc.constantFrom(" on the left", " on the right", ""),
    )
    .map((parts) => parts.join(""));
  const cases = fc.property(
    fc.uniqueArray(phrase, { maxLength: 6 }),
    fc.integer({ min: 40, max: 71 }),
    (names, height) => {
      const short = shortened(names);
      const layouts = names.map((variant, at) =>
        cellLayout({ ...CELL, variant, shortVariant: short[at] }, 46, height),
      );
      expect(new Set(layouts.map(({ variant }) => variant!.text)).size).toBe(names.length);
      expect(short.filter((label) => !fitsSmallestCell(label))).toEqual([]);
      for (const layout of layouts) {
        const blocks = Object.values(layout).map(({ size, lines }) => size * lines * LINE_HEIGHT);
        expect(blocks.reduce((sum, block) => sum + block)).toBeLessThan(height + 0.01);
      }
    },
  );
  fc.assert(cases, { seed: 5, numRuns: 300 });
});
