import { loggedMatch } from "@/tests/support/loggedMatch";
import { member, sampleMatch } from "@/tests/support/matches";
import { othersLike, uncrossed } from "./crossing";

const tables = sampleMatch();

test.each(["inPlayerId", "outPlayerId"] as const)(
  "any two substitutions can trade their %s",
  (end) => {
    expect.hasAssertions();
    for (const one of tables.substitutions) {
      for (const other of othersLike(tables, one)) {
        expect(uncrossed(tables, one, { ...one, [end]: other[end] })).toEqual({
          ...other,
          [end]: one[end],
        });
      }
    }
  },
);

test("an edit that stands alone, or that no trade can save, trades nothing", () => {
  const chained = loggedMatch();
  const first = chained.substitutions[0]!;
  const shirt = (number: number) => member(chained, "home", number).id;
  expect(uncrossed(chained, first, { ...first, outPlayerId: shirt(6) })).toBeUndefined();
  expect(uncrossed(chained, first, { ...first, inPlayerId: shirt(12) })).toBeUndefined();
});
