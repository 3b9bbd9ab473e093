import * as fc from "fast-check";
import { fold, matcher } from "./text";

test.each([
  ["Martin Ødegaard", "odegaard"],
  ["Łódź", "LODZ"],
  ["Đorđe Petrović", "dorde petrovic"],
  ["Großaspach", "grossas"],
  ["Grossaspach", "GROẞ"],
  ["İstanbul Başakşehir", "basaksehir  istanbul"],
  ["Kasımpaşa", "kasimpasa"],
  ["N'Golo Kanté", "n’golo"],
  ["A.F.C. Bournemouth", "afc"],
  ["Saint Étienne", "saint-etienne"],
  ["Ολυμπιακός", "ΟΛΥΜΠΙΑΚΟΣ"],
])("%s is found by %s", (name, query) => {
  expect(matcher(query)(fold(name))).toBe(true);
});

test("every word of the query must be there, and none is a pattern", () => {
  expect(matcher("manchester c")(fold("Leeds United"))).toBe(false);
  expect(matcher("l*")(fold("Leeds United"))).toBe(false);
});

test("any name is found by itself, however it is spaced and composed", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) =>
      matcher(` ${name.normalize("NFD")} `)(fold(name)),
    ),
    { seed: 5 },
  );
});
