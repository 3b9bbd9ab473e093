import { en } from "./en";
import { es } from "./es";
import { it } from "./it";

function placeholders(strings: object, path = ""): [string, string[]][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[path + key, [...new Set(value.match(/\{\{\w+/g))].sort()]]
      : placeholders(value, `${path}${key}.`),
  );
}

test.each([
  ["Spanish", es],
  ["Italian", it],
])("%s has every string, with the same placeholders as English", (_, strings) => {
  expect(Object.fromEntries(placeholders(strings))).toEqual(Object.fromEntries(placeholders(en)));
});
