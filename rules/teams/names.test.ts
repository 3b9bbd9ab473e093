import * as fc from "fast-check";
import { awayCode, suggestCode } from "./codes";
import { shirtNamesOf, suggestShirtName } from "./shirtNames";
import { teamForm } from "./teams";

test.each([
  ["Kevin De Bruyne", "De Bruyne"],
  ["De Bruyne", "De Bruyne"],
  ["van Dijk", "van Dijk"],
  ["Micky van de Ven", "van de Ven"],
  ["Jan Paul van Hecke", "van Hecke"],
  ["Son Heung-min", "Son"],
  ["Heung-min Son", "Son"],
  ["Hwang Hee-Chan", "Hwang"],
  ["Duje Ćaleta-Car", "Ćaleta-Car"],
  ["Emile Smith Rowe", "Smith Rowe"],
  ["Ben White", "White"],
  ["Lloris, Hugo", "Lloris"],
  ["LLORIS Hugo", "LLORIS"],
  ["Virgil van DIJK", "van DIJK"],
  ["KYLIAN MBAPPÉ", "MBAPPÉ"],
  ["K. Mbappé", "Mbappé"],
  ["Neymar Jr.", "Neymar Jr."],
  ["Rodri", "Rodri"],
  ["Player 7", "Player 7"],
])("the shirt of %s reads %s", (name, shirt) => {
  expect(suggestShirtName(name)).toBe(shirt);
});

const shown = (names: string[]) => [
  ...shirtNamesOf(names.map((name, at) => ({ id: `${at}`, number: at + 1, name }))).values(),
];

test("teammates with one surname are told apart by as little as it takes", () => {
  expect(shown(["Bernardo Silva", "Silva, David", "Phil Foden"])).toEqual([
    "B. Silva",
    "D. Silva",
    "Foden",
  ]);
  expect(shown(["Jude Bell", "Jobe Bell"])).toEqual(["Jude Bell", "Jobe Bell"]);
  expect(shown(["Silva", "SILVA"])).toEqual(["Silva 1", "SILVA 2"]);
});

test("no two teammates ever read the same", () => {
  const word = fc.constantFrom("Ana", "Abel", "A.", "de", "Silva");
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(" "));
  fc.assert(
    fc.property(fc.array(name), (names) => new Set(shown(names)).size === names.length),
    { seed: 5 },
  );
});

test.each([
  ["Arsenal", [], "ARS"],
  ["F.C. Örebro", [], "ORE"],
  ["Riverside Blues", ["RIV"], "RIB"],
  ["AZ", [], "AZ"],
])("%s is offered a code that is free", (name, taken, code) => {
  expect(suggestCode(name, taken)).toBe(code);
});

test("the away team always gets a valid code of its own", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) => {
      const code = awayCode({ code: "RIV" }, { name, code: "RIV" });
      return code !== "RIV" && teamForm.shape.code.safeParse(code).success;
    }),
    { seed: 5 },
  );
});
