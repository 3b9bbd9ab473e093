import { findRow } from "@/rules/core/change";
import type { ActionType, Adjective, Tables } from "@/rules/core/model";
import { checkNameFree, renamed, type Names } from "@/rules/core/naming";
import { sameName } from "@/rules/core/text";
import { findAdjective } from "./library";
import { PRESET_ACTIONS } from "./presets";

/** A line of the action's form. A new line comes with a fresh key. */
export type AdjectiveDraft = Pick<Adjective, "key" | "goal"> & { name: string };

/** The adjectives that a new line brings back by name: left out, hidden, or removed presets. */
function dormant(action: ActionType, drafts: readonly AdjectiveDraft[]): Adjective[] {
  const presets = findRow(PRESET_ACTIONS, action.id)?.adjectives ?? [];
  const removed = presets.filter(({ key }) => !findAdjective(action, key));
  return [...action.adjectives, ...removed].filter(
    ({ key }) => !drafts.some((draft) => draft.key === key),
  );
}

/** The action's adjectives after its form is saved. One that events use is hidden, not removed. */
export function editedAdjectives(
  tables: Tables,
  action: ActionType,
  drafts: readonly AdjectiveDraft[],
  { adjective: shown }: Names,
): Adjective[] {
  const sleepers = dormant(action, drafts);
  const listed = drafts.map(({ key, name, goal }): Adjective => {
    const known = findAdjective(action, key);
    if (known) return { ...renamed(known, name, shown), goal, hidden: false };
    const woken = sleepers.find((sleeper) => sameName(shown(sleeper), name));
    return woken
      ? { ...woken, goal: goal ?? woken.goal, hidden: false }
      : { key, name, outcome: null, goal, hidden: false };
  });

  const used = new Set(
    tables.events.flatMap((event) => (event.actionTypeId === action.id ? [event.adjective] : [])),
  );
  const hidden = action.adjectives
    .filter(({ key }) => used.has(key) && !listed.some((adjective) => adjective.key === key))
    .map((adjective) => ({ ...adjective, hidden: true }));

  // Last line first, so that of two new lines alike it is the second that is marked.
  for (const [at, { key, name }] of [...drafts.entries()].reverse()) {
    const known = findAdjective(action, key);
    const before = known && shown(known);
    const others = drafts.filter((_, place) => place !== at).map((draft) => draft.name);
    const field = `adjectives.${at}.name`;
    checkNameFree(name, before, others, "library.refusal.adjectiveTaken", field);
    checkNameFree(name, before, hidden.map(shown), "library.refusal.adjectiveHidden", field);
  }
  return [...listed, ...hidden];
}
