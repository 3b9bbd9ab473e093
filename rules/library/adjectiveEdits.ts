import { findRow } from "@/rules/core/change";
import type { ActionType, Adjective, Tables } from "@/rules/core/model";
import { checkNameFree, renamed, type Names } from "@/rules/core/naming";
import { sameName } from "@/rules/core/text";
import { findAdjective } from "./library";
import { PRESET_ACTIONS } from "./presets";
import { keysUsed, recordedUses } from "./uses";

/** A line of the action's form. A new line comes with a fresh key. */
export type AdjectiveDraft = Pick<Adjective, "key" | "outcome" | "goal"> & { name: string };

function removedPresets(action: ActionType): Adjective[] {
  const presets = findRow(PRESET_ACTIONS, action.id)?.adjectives ?? [];
  return presets.filter(({ key }) => !findAdjective(action, key));
}

/** The adjectives that a new line brings back by name: left out, hidden, or removed presets. */
export function dormantAdjectives(
  action: ActionType,
  drafts: readonly Pick<Adjective, "key">[],
): Adjective[] {
  return [...action.adjectives, ...removedPresets(action)].filter(
    ({ key }) => !drafts.some((draft) => draft.key === key),
  );
}

/**
 * The action's adjectives after its form is saved, each with the form's marks. One that events or
 * buttons use is hidden, not removed, so that adding it again gives it back to them.
 */
export function editedAdjectives(
  tables: Tables,
  action: ActionType,
  drafts: readonly AdjectiveDraft[],
  { adjective: shown }: Names,
): Adjective[] {
  const dormant = dormantAdjectives(action, drafts);
  const listed = drafts.map(({ key, name, outcome, goal }): Adjective => {
    const known =
      findAdjective(action, key) ?? removedPresets(action).find((each) => each.key === key);
    const named = known
      ? renamed(known, name, shown)
      : (dormant.find((each) => sameName(shown(each), name)) ?? { key, name });
    return { ...named, outcome, goal, hidden: false };
  });

  const used = keysUsed([...recordedUses(tables), ...tables.gridCells], action.id);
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
