import { i18n } from "@/i18n";
import { nameOf } from "@/i18n/names";
import type { Names } from "@/rules/core/naming";

/** The names on screen now, for the rules that compare them with typed ones. */
export const shownNames: Names = {
  category: (category) => nameOf.category(i18n.t, category),
  action: (action) => nameOf.action(i18n.t, action),
  adjective: (adjective) => nameOf.adjective(i18n.t, adjective),
  grid: (grid) => nameOf.grid(i18n.t, grid),
};
