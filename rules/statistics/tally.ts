import type { ActionType, Adjective, Category, Tables } from "@/rules/core/model";
import { bySortIndex } from "@/rules/core/ordering";
import type { Selection } from "@/rules/log/selection";
import { covers, isPlayFigure, NONE, type PlayFigure, type Subject } from "@/rules/log/subject";

type ActionCount = { action: ActionType; variants: Map<Adjective | undefined, number> };
type ActionCounts = Map<string, ActionCount>;

/** The events of `parts` (a span, a team, a player), counted by action id and then by adjective. */
export type Tally = {
  parts: Partial<Selection>;
  actions: ActionCounts;
  /** The same, for the events of each figure of the play. */
  played: Partial<Record<PlayFigure, ActionCounts>>;
};

/** A number on screen, and the selection that lists exactly that many. A rate also has `successes`. */
export type Reading = { count: number; successes?: number; selection: Partial<Selection> };

export function emptyTally(parts: Partial<Selection>): Tally {
  return { parts, actions: new Map(), played: {} };
}

function addTo(actions: ActionCounts, action: ActionType, variant: Adjective | undefined): void {
  let counted = actions.get(action.id);
  if (!counted) actions.set(action.id, (counted = { action, variants: new Map() }));
  counted.variants.set(variant, (counted.variants.get(variant) ?? 0) + 1);
}

export function addToTally(
  { actions, played }: Tally,
  action: ActionType,
  variant: Adjective | undefined,
  figures: readonly PlayFigure[],
): void {
  addTo(actions, action, variant);
  for (const figure of figures) addTo((played[figure] ??= new Map()), action, variant);
}

/** What was tagged, whether or not the record supports it as a figure: for that, `figureOf`. */
export function countOf(tally: Tally, subject: Partial<Subject>): Reading {
  const { figure, actionId } = subject;
  const actions = isPlayFigure(figure) ? tally.played[figure] : tally.actions;
  let count = 0;
  for (const counted of actionId ? [actions?.get(actionId)] : (actions?.values() ?? [])) {
    counted?.variants.forEach((events, variant) => {
      if (covers(subject, counted.action, variant)) count += events;
    });
  }
  return { count, selection: { ...tally.parts, ...subject } };
}

/** Successes over successes plus failures. */
export function rateOf(tally: Tally, subject: Partial<Subject>): Reading {
  const successes = countOf(tally, { ...subject, outcome: "success" }).count;
  return { ...countOf(tally, { ...subject, rated: true }), successes };
}

/** The rate or, if no outcome was tagged, the plain count. */
export function rateOrCount(tally: Tally, subject: Partial<Subject>): Reading {
  const rate = rateOf(tally, subject);
  return rate.count > 0 ? rate : countOf(tally, subject);
}

/** A rate in whole per cent; `null` for a count, or a rate of nothing. */
export function percentOf({ count, successes }: Reading): number | null {
  return successes === undefined || count === 0 ? null : Math.round((100 * successes) / count);
}

/** What a reading is compared and sorted by. */
export function sizeOf(reading: Reading): number {
  return percentOf(reading) ?? reading.count;
}

export function variantSubject(
  action: ActionType,
  variant: Adjective | undefined,
): Partial<Subject> {
  return { actionId: action.id, adjective: variant?.key ?? NONE };
}

/** The lines into which an action's total splits, in the library's order: only those with events. */
export function variantsOf({ actions }: Tally, action: ActionType): (Adjective | undefined)[] {
  const variants = actions.get(action.id)?.variants;
  if (!variants || action.adjectives.length === 0) return [];
  return [...action.adjectives, undefined].filter((variant) => variants.has(variant));
}

/** The actions that have events, hidden ones too, under their categories in the library's order. */
export function countedGroups(
  { actions }: Tally,
  categories: Tables["categories"],
): { category: Category; actions: ActionType[] }[] {
  const counted = [...actions.values()].map(({ action }) => action).sort(bySortIndex);
  return [...categories]
    .sort((a, b) => a.index - b.index)
    .map((category) => ({
      category,
      actions: counted.filter(({ categoryId }) => categoryId === category.id),
    }))
    .filter((group) => group.actions.length > 0);
}

export function countedActions(tally: Tally, categories: Tables["categories"]): ActionType[] {
  return countedGroups(tally, categories).flatMap(({ actions }) => actions);
}

/** The actions that have events, the most frequent first. */
export function frequentActions(tally: Tally): ActionType[] {
  return [...tally.actions.values()]
    .map(({ action }) => ({ action, count: countOf(tally, { actionId: action.id }).count }))
    .sort((a, b) => b.count - a.count || bySortIndex(a.action, b.action))
    .map(({ action }) => action);
}
