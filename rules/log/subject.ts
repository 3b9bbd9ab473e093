import type { ActionType, Adjective, MatchEvent, Outcome } from "@/rules/core/model";
import { isLoss, isPass, isShot } from "@/rules/library/kinds";
import { findAdjective } from "@/rules/library/library";

/** Figures that gather the events of several actions, by their marks and never by their names. */
export type Figure = "events" | "shots" | "passes" | "duels" | "losses" | "goals" | "cards";

/** As `adjective`, the events with none; as `playerId`, the events with no player. */
export const NONE = "(none)";

/** The "what" of a selection. A part that is `null` or empty lets everything through. */
export type Subject = {
  figure: Figure | null;
  /** Any one of these. */
  categoryIds: readonly string[];
  actionId: string | null;
  /** An adjective's key, or `NONE`. */
  adjective: string | null;
  outcome: Outcome | null;
  /** Only successes and failures: the events of which a rate is made. */
  rated: boolean;
};

export const ANY_SUBJECT: Subject = {
  figure: null,
  categoryIds: [],
  actionId: null,
  adjective: null,
  outcome: null,
  rated: false,
};

function isInFigure(figure: Figure, action: ActionType, variant: Adjective | undefined): boolean {
  const { kind } = action;
  switch (figure) {
    case "events":
      return true;
    case "shots":
      return isShot(kind);
    case "passes":
      return isPass(kind);
    case "duels":
      return kind === "duel" || kind === "dribble";
    case "losses":
      return isLoss(kind, variant?.outcome);
    case "goals":
      return (variant?.goal ?? action.goal) !== null;
    case "cards":
      return false;
  }
}

/** Whether events of this action and adjective belong. Every count and every list asks here. */
export function covers(
  { figure, categoryIds, actionId, adjective, outcome, rated }: Partial<Subject>,
  action: ActionType,
  variant: Adjective | undefined,
): boolean {
  return (
    (!figure || isInFigure(figure, action, variant)) &&
    (!categoryIds?.length || categoryIds.includes(action.categoryId)) &&
    (!actionId || actionId === action.id) &&
    (!adjective || adjective === (variant?.key ?? NONE)) &&
    (!outcome || outcome === variant?.outcome) &&
    (!rated || Boolean(variant?.outcome))
  );
}

/** `covers` for many events, with the actions looked up quickly. */
export function subjectTest(
  subject: Partial<Subject>,
  actions: readonly ActionType[],
): (event: MatchEvent) => boolean {
  const byId = new Map(actions.map((action) => [action.id, action]));
  return ({ actionTypeId, adjective }) => {
    const action = byId.get(actionTypeId);
    return action !== undefined && covers(subject, action, findAdjective(action, adjective));
  };
}
