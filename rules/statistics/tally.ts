import { sort, sum } from "d3-array";
import type { ActionType, Adjective, Category, MatchEvent } from "@/rules/core/model";
import { bySortIndex } from "@/rules/core/ordering";
import type { Point } from "@/rules/core/pitch";
import type { Selection } from "@/rules/log/selection";
import { covering, isPlayFigure, NONE, type PlayFigure, type Subject } from "@/rules/log/subject";
import type { Owner } from "@/rules/match/owner";

type ActionCount = { action: ActionType; variants: Map<Adjective | undefined, number> };
type ActionCounts = Map<string, ActionCount>;

/** An event as it is read, with all that the counts ask about it. */
export type Counted = {
  event: MatchEvent;
  action: ActionType;
  variant: Adjective | undefined;
  owner: Owner;
  place: Point | null;
  figures: readonly PlayFigure[] | undefined;
};

/** The events of `parts` (a span, a team, a player), counted by action id and then by adjective. */
export type Tally = {
  parts: Partial<Selection>;
  events: readonly Counted[];
  readonly actions: ActionCounts;
  /** The same, for the events of one figure of the play. */
  within: (figure: PlayFigure) => ActionCounts;
};

/** A number on screen, and the selection that lists exactly `count` events. */
export type Reading = {
  count: number;
  selection: Partial<Selection>;
  /** Of a rate. */
  successes?: number;
  /** Of possession, in whole per cent. */
  share?: number;
  /** Of shots. `unplaced` of them lack a place, and add nothing to it. */
  xg?: { total: number; unplaced: number };
};

/** Fewer attempts say nothing about a player. */
const FEWEST_ATTEMPTS = 5;

function countActions(events: readonly Counted[]): ActionCounts {
  const actions: ActionCounts = new Map();
  for (const { action, variant } of events) {
    let counted = actions.get(action.id);
    if (!counted) actions.set(action.id, (counted = { action, variants: new Map() }));
    counted.variants.set(variant, (counted.variants.get(variant) ?? 0) + 1);
  }
  return actions;
}

/** It counts when it is first asked, since a page asks only a few of a span's tallies. */
export function tallyOf(parts: Partial<Selection>, events: readonly Counted[] = []): Tally {
  let actions: ActionCounts | undefined;
  const played: Partial<Record<PlayFigure, ActionCounts>> = {};
  return {
    parts,
    events,
    get actions() {
      return (actions ??= countActions(events));
    },
    within: (figure) =>
      (played[figure] ??= countActions(events.filter(({ figures }) => figures?.includes(figure)))),
  };
}

/** What was tagged, whether or not the record supports it as a figure: for that, `figureOf`. */
export function countOf(tally: Tally, subject: Partial<Subject>): Reading {
  const { figure, actionId } = subject;
  const actions = isPlayFigure(figure) ? tally.within(figure) : tally.actions;
  const covers = covering(subject);
  let count = 0;
  for (const counted of actionId ? [actions.get(actionId)] : actions.values()) {
    counted?.variants.forEach((events, variant) => {
      if (covers(counted.action, variant)) count += events;
    });
  }
  return { count, selection: { ...tally.parts, ...subject } };
}

/** A share or a rate in whole per cent; `null` for a count, or a player's rate of too few. */
export function percentOf({ count, successes, share, selection }: Reading): number | null {
  if (successes === undefined) return share ?? null;
  return count < (selection.playerId ? FEWEST_ATTEMPTS : 1)
    ? null
    : Math.round((100 * successes) / count);
}

/** What a reading is compared and sorted by; `null` for a rate of too few. */
export function sizeOf(reading: Reading): number | null {
  if (reading.successes !== undefined) return percentOf(reading);
  return reading.share ?? reading.xg?.total ?? reading.count;
}

export function variantSubject(action: ActionType, variant?: Adjective): Partial<Subject> {
  return { actionId: action.id, adjective: variant?.key ?? NONE };
}

/** The lines into which an action's total splits, in the library's order: only those with events. */
export function variantsOf({ actions }: Tally, action: ActionType): (Adjective | undefined)[] {
  const variants = actions.get(action.id)?.variants;
  if (!variants || action.adjectives.length === 0) return [];
  return [...action.adjectives, undefined].filter((variant) => variants.has(variant));
}

type Group = { category: Category; actions: ActionType[] };

/** Some actions under their categories, in the library's order. */
export function groupsOf(actions: ActionType[], categories: readonly Category[]): Group[] {
  const ordered = sort(actions, bySortIndex);
  return sort(categories, ({ index }) => index)
    .map((category) => ({
      category,
      actions: ordered.filter(({ categoryId }) => categoryId === category.id),
    }))
    .filter((group) => group.actions.length > 0);
}

/** The actions that have events, hidden ones too, the most frequent first. */
export function frequentActions({ actions }: Tally): ActionType[] {
  const total = ({ variants }: ActionCount): number => sum(variants.values());
  return [...actions.values()]
    .sort((a, b) => total(b) - total(a) || bySortIndex(a.action, b.action))
    .map(({ action }) => action);
}

export function countedGroups(tally: Tally, categories: readonly Category[]): Group[] {
  return groupsOf(frequentActions(tally), categories);
}

export function countedActions(tally: Tally, categories: readonly Category[]): ActionType[] {
  return countedGroups(tally, categories).flatMap(({ actions }) => actions);
}
