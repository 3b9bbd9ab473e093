import { LOCALES } from "@/rules/core/model";
import { ROLE_CODES } from "@/rules/teams/roles";
import { listedRole, roleName, shortRole } from "./roles";
import { i18n } from "./index";

test.each(LOCALES)("in %s every listed role reads back from its name and its letters", (locale) => {
  const t = i18n.getFixedT(locale);
  expect(ROLE_CODES.map((code) => listedRole(t, roleName(t, code)))).toEqual(ROLE_CODES);
  expect(ROLE_CODES.map((code) => listedRole(t, shortRole(t, code)))).toEqual(ROLE_CODES);
  expect(listedRole(t, "False nine")).toBeUndefined();
  expect(roleName(t, "False nine")).toBe("False nine");
});
