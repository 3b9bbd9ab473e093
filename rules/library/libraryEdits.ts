import { createSelector } from "reselect";
import { z } from "zod";
import { findRow, type Change } from "@/rules/core/change";
import { schemas, type ActionType, type Category, type Tables } from "@/rules/core/model";
import { checkNameFree, renamed, typedName, type Names } from "@/rules/core/naming";
import { bySortIndex, nextSortIndex, shifted, type Shift } from "@/rules/core/ordering";
import { Refusal, required } from "@/rules/core/refusal";
import { editedAdjectives } from "./adjectiveEdits";
import { offeredAdjectives } from "./library";
import { isBuiltIn } from "./presets";
import { receptionUses, usesOf } from "./uses";

const stored = schemas.actionTypes;

export const categoryForm = schemas.categories.pick({ color: true }).extend({ name: typedName });
export const actionForm = stored
  .pick({ categoryId: true, asksLocation: true, kind: true, goal: true, hidden: true })
  .extend({
    name: typedName,
    adjectives: z.array(
      stored.shape.adjectives.element
        .pick({ key: true, outcome: true, goal: true })
        .extend({ name: typedName }),
    ),
  });

export type CategoryDraft = z.infer<typeof categoryForm>;
export type ActionDraft = z.infer<typeof actionForm>;

/** A category with its actions in order, the hidden ones too. */
export type CategoryActions = { category: Category; actions: ActionType[] };

export const selectActionsByCategory: (tables: Tables) => CategoryActions[] = createSelector(
  [(tables: Tables) => tables.categories, (tables: Tables) => tables.actionTypes],
  (categories, actions) =>
    [...categories]
      .sort((a, b) => a.index - b.index)
      .map((category) => ({
        category,
        actions: actions.filter((action) => action.categoryId === category.id).sort(bySortIndex),
      })),
);

export function putCategory(
  tables: Tables,
  id: string,
  { name, color }: CategoryDraft,
  names: Names,
): Change {
  const category = required(findRow(tables.categories, id));
  const others = tables.categories.filter((other) => other !== category).map(names.category);
  checkNameFree(name, names.category(category), others, "library.refusal.categoryTaken");
  return { categories: { put: [{ ...renamed(category, name, names.category), color }] } };
}

/** What the form of a new action starts with. */
export function blankDraft(categoryId: string): ActionDraft {
  return {
    name: "",
    categoryId,
    asksLocation: true,
    kind: null,
    goal: null,
    hidden: false,
    adjectives: [],
  };
}

/** What the form of an existing action starts with. */
export function actionDraftOf(action: ActionType, names: Names): ActionDraft {
  const { categoryId, asksLocation, kind, goal, hidden } = action;
  const adjectives = offeredAdjectives(action).map((adjective) => ({
    key: adjective.key,
    name: names.adjective(adjective),
    outcome: adjective.outcome,
    goal: adjective.goal,
  }));
  return { name: names.action(action), categoryId, asksLocation, kind, goal, hidden, adjectives };
}

/** Adds the action with this id, or edits it. A built-in one takes only the name and the category. */
export function putAction(tables: Tables, id: string, draft: ActionDraft, names: Names): Change {
  const { name, adjectives, ...traits } = draft;
  const known = findRow(tables.actionTypes, id);
  const before = known && names.action(known);
  const others = tables.actionTypes.filter((other) => other !== known);
  const hidden = others.filter((other) => other.hidden);
  checkNameFree(name, before, hidden.map(names.action), "library.refusal.actionHidden");
  checkNameFree(name, before, others.map(names.action), "library.refusal.actionTaken");

  const sortIndex =
    known?.categoryId === traits.categoryId ? known.sortIndex : nextSortIndex(others);
  const base = known
    ? renamed(known, name, names.action)
    : { id, name, adjectives: [], preset: false };
  if (known && isBuiltIn(id)) {
    const { categoryId } = traits;
    return { actionTypes: { put: [{ ...known, name: base.name, categoryId, sortIndex }] } };
  }
  const edited: ActionType = { ...base, ...traits, sortIndex };
  const action = { ...edited, adjectives: editedAdjectives(tables, edited, adjectives, names) };
  return { actionTypes: { put: [action] } };
}

/** A hidden action keeps its cells, so that showing it again puts its buttons back. */
export function setActionHidden(tables: Tables, id: string, hidden: boolean): Change {
  if (isBuiltIn(id)) throw new Refusal("library.refusal.builtIn");
  return { actionTypes: { put: [{ ...required(findRow(tables.actionTypes, id)), hidden }] } };
}

export function shiftAction(tables: Tables, id: string, shift: Shift): Change {
  const action = required(findRow(tables.actionTypes, id));
  const peers = tables.actionTypes.filter((other) => other.categoryId === action.categoryId);
  return { actionTypes: { put: shifted(tables.actionTypes, peers, action, shift) } };
}

export function removeAction(tables: Tables, id: string): Change {
  if (isBuiltIn(id)) throw new Refusal("library.refusal.builtIn");
  const events = usesOf(tables.events, id).length;
  if (events > 0) throw new Refusal("library.refusal.actionInUse", { events });
  if (usesOf(receptionUses(tables), id).length > 0) throw new Refusal("library.refusal.actionRead");
  return {
    actionTypes: { remove: [id] },
    gridCells: { remove: usesOf(tables.gridCells, id).map((cell) => cell.id) },
  };
}
