import type { TFunction } from "i18next";
import { fold } from "@/rules/core/text";
import { ROLE_CODES, roleCodeOf, type RoleCode } from "@/rules/teams/roles";

/** A stored role in words: a listed one in the current language, and any other as it was typed. */
export function roleName(t: TFunction, role: string): string {
  const code = roleCodeOf(role);
  return code ? t(`match.role.${code}`) : role;
}

/** The same in few letters, such as `LB`. */
export function shortRole(t: TFunction, role: string): string {
  const code = roleCodeOf(role);
  return code ? t(`match.roleShort.${code}`) : role;
}

/** The listed role that typed text names, in full or in short. */
export function listedRole(t: TFunction, typed: string): RoleCode | undefined {
  const words = fold(typed.replaceAll("-", " "));
  return ROLE_CODES.find((code) =>
    [code, roleName(t, code), shortRole(t, code)].some((name) => fold(name) === words),
  );
}
