import type { TFunction } from "i18next";
import type {
  ActionKind,
  ActionType,
  Adjective,
  Category,
  Grid,
  Outcome,
} from "@/rules/core/model";
import { isShot } from "@/rules/library/kinds";
import { i18n } from "./index";

/** Every tagging touch names several presets, and a look-up in i18next is slow. */
const known = new Map<string, string>();
i18n.on("languageChanged", () => known.clear());

function preset(t: TFunction, kind: string, id: string): string {
  const key = `library.presets.${kind}.${id}`;
  if (!known.has(key)) known.set(key, t(key, { defaultValue: id, lng: i18n.language }));
  return known.get(key) ?? id;
}

/** What the user called it or, while a preset is unedited, its name in the current language. */
export const nameOf = {
  category: (t: TFunction, { id, name }: Category): string => name ?? preset(t, "category", id),
  action: (t: TFunction, { id, name }: ActionType): string => name ?? preset(t, "action", id),
  adjective: (t: TFunction, { key, name }: Adjective): string =>
    name ?? preset(t, "adjective", key),
  grid: (t: TFunction, { id, name }: Grid): string => name ?? preset(t, "grid", id),
};

/** "Success" or "Failure", which on a shot read "On target" and "Off target". */
export function outcomeName(t: TFunction, kind: ActionKind | null, outcome: Outcome): string {
  return t(`library.outcome.${isShot(kind) ? "shot" : "plain"}.${outcome}`);
}
