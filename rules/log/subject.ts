import type { ActionType, Adjective, MatchEvent, Outcome } from "@/rules/core/model";
import { isLoss, isPass, isShot } from "@/rules/library/kinds";
import { findAdjective } from "@/rules/library/library";

/** Figures that gather the events of several actions, by their marks and never by their names. */
type MarkedFigure =
  "events" | "shots" | "passes" | "crosses" | "duels" | "losses" | "ballKept" | "goals" | "scored";

const PLAY_FIGURES = [
  "possession",
  "ballsWon",
  "chancesCreated",
  "passesReceived",
  "intoFinalThird",
  "lossesToShots",
  "setPiece",
  "afterLoss",
  "openPlay",
] as const;
/** Figures that an event belongs to by the events around it. The last three are shots by origin. */
export type PlayFigure = (typeof PLAY_FIGURES)[number];
export type Figure = MarkedFigure | PlayFigure;

export function isPlayFigure(figure: Figure | null | undefined): figure is PlayFigure {
  return PLAY_FIGURES.some((each) => each === figure);
}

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
    case "shots":
      return isShot(kind);
    case "passes":
      return isPass(kind);
    case "crosses":
      return kind === "cross";
    case "duels":
      return kind === "duel" || kind === "dribble";
    case "losses":
      return isLoss(kind, variant?.outcome);
    case "ballKept":
      return isLoss(kind, variant?.outcome) || (isPass(kind) && variant?.outcome === "success");
    case "scored":
      return (variant?.goal ?? action.goal) === "for";
    case "goals":
      return (variant?.goal ?? action.goal) !== null;
    default:
      return true;
  }
}

/**
 * Whether events of this action and adjective belong. Every count and every list asks here, and
 * for a `PlayFigure` asks `selectPlayFigures` too.
 */
export function covering(
  subject: Partial<Subject>,
): (action: ActionType, variant: Adjective | undefined) => boolean {
  const { figure, categoryIds, actionId, adjective, outcome, rated } = subject;
  return (action, variant) => {
    const result = figure === "ballKept" && action.kind === "loss" ? "failure" : variant?.outcome;
    return (
      (!figure || isInFigure(figure, action, variant)) &&
      (!categoryIds?.length || categoryIds.includes(action.categoryId)) &&
      (!actionId || actionId === action.id) &&
      (!adjective || adjective === (variant?.key ?? NONE)) &&
      (!outcome || outcome === result) &&
      (!rated || Boolean(result))
    );
  };
}

/** `covering` for many events, with the actions looked up quickly. */
export function subjectTest(
  subject: Partial<Subject>,
  actions: readonly ActionType[],
): (event: MatchEvent) => boolean {
  const byId = new Map(actions.map((action) => [action.id, action]));
  const covers = covering(subject);
  return ({ actionTypeId, adjective }) => {
    const action = byId.get(actionTypeId);
    return action !== undefined && covers(action, findAdjective(action, adjective));
  };
}
