import { weakMapMemoize } from "reselect";
import { findRow, type Change } from "@/rules/core/change";
import { SIDES, type ActionType, type Side, type Tables } from "@/rules/core/model";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import { spanBefore } from "@/rules/log/span";
import type { Subject } from "@/rules/log/subject";
import { selectCoverage } from "./coverage";
import { measure, MEASURES, type Measure, type Whose } from "./measures";
import { selectStatistics } from "./statistics";
import { figureOf, supportedPart } from "./support";
import { countOf, frequentActions, variantsOf, variantSubject, type Reading } from "./tally";

/** A row of Summary: a figure, or the count or the rate of one action. */
export type Row =
  | { key: Measure }
  | { key: "action" | "actionRate"; action: ActionType; subject: Partial<Subject> };

/** A team's part of a row. With no reading, it was either not tagged or is an unsupported 0. */
export type Cell = { reading: Reading | null; before: Reading | null; isTagged: boolean };

export type Summary = {
  /** The teams that have figures. */
  sides: Side[];
  /** xG comes first, if there is any. */
  rows: Row[];
  /** The user's own and pinned actions. */
  own: Row[];
  /** How many of the user's own actions found no room. */
  moreOwn: number;
};

const LEADING: Measure[] = [
  "xg",
  "possession",
  "shots",
  "onTarget",
  "offTarget",
  "ballKept",
  "ballsWon",
];
const ORIGINS: Measure[] = ["setPiece", "afterLoss", "openPlay"];
const PASSING: Measure[] = ["passes", "passRate", "intoFinalThird", "finalPasses"];
const CONTESTS: Measure[] = ["duels", "duelRate", "losses", "ownLosses"];
const MOST_OWN_ACTIONS = 8;
/** A summary with fewer rows is filled up with the most frequent of the other actions. */
const FULL_PAGE = 9;

function read(tables: Tables, row: Row, whose: Whose): Reading | null {
  return "subject" in row
    ? figureOf(tables, { ...whose, ...row.subject })
    : measure(tables, row.key, whose);
}

export function cellOf(tables: Tables, row: Row, whose: Whose): Cell {
  const reading = read(tables, row, whose);
  const earlier = reading && spanBefore(tables, whose.span);
  const before = earlier && read(tables, row, { ...whose, span: earlier });
  const subject = "subject" in row ? row.subject : MEASURES[row.key];
  // A span that is cut to the followed periods is no longer as long as the other.
  const isEven = !reading?.selection.periods && !before?.selection.periods;
  return {
    reading,
    before: isEven ? before : null,
    isTagged: reading !== null || supportedPart(tables, { ...whose, ...subject }) !== null,
  };
}

export function pinnedActions(tables: Tables): ActionType[] {
  const ids = selectSettings(tables).pinnedActions ?? [];
  return ids.flatMap((id) => findRow(tables.actionTypes, id) ?? []);
}

export function togglePin(tables: Tables, actionId: string): Change {
  const ids = pinnedActions(tables).map(({ id }) => id);
  return changeSettings(tables, {
    pinnedActions: ids.includes(actionId)
      ? ids.filter((id) => id !== actionId)
      : [...ids, actionId],
  });
}

const isOwn = ({ preset, name }: ActionType): boolean => !preset || name !== null;

/** Which rows Summary has. They are those of the whole match, and the same in every span. */
export const summarise = weakMapMemoize((tables: Tables): Summary => {
  const whole = selectStatistics(tables, null);
  const coverage = selectCoverage(tables);
  const sides = SIDES.filter(
    (side) => coverage[side].isTagged || measure(tables, "shots", { side, span: null }),
  );
  const isShown = (row: Row): boolean =>
    sides.some((side) => {
      const reading = read(tables, row, { side, span: null });
      const { timed, followed } = coverage[side];
      const mayBeNil = row.key === "shots" && timed.length + followed.length > 0;
      return reading !== null && (reading.count > 0 || mayBeNil);
    });
  const shown = (keys: Measure[]): Row[] => keys.map((key) => ({ key })).filter(isShown);
  const counted = (action: ActionType): Row => ({
    key: "action",
    action,
    subject: { actionId: action.id },
  });
  const actions = frequentActions(whole.all).filter(({ id }) =>
    sides.some((side) => whole[side].team.actions.has(id)),
  );
  const always = (id: string): Row[] => actions.filter((each) => each.id === id).map(counted);

  const hasOutcomes = sides.some(
    (side) =>
      countOf(whole[side].team, MEASURES.shots).count > 0 &&
      measure(tables, "onTarget", { side, span: null }),
  );
  const leading = LEADING.filter((key) =>
    key === "onTarget" || key === "offTarget" ? hasOutcomes : isShown({ key }),
  );
  const passing = shown(PASSING);
  const hasInto = passing.some(({ key }) => key === "intoFinalThird");
  /** An action with one adjective alone, such as passes that all failed, is named with it. */
  const exactly = (action: ActionType): Row => {
    const [only, ...others] = variantsOf(whole.all, action);
    return only && others.length === 0
      ? { key: "action", action, subject: variantSubject(action, only) }
      : counted(action);
  };
  const pinned = pinnedActions(tables);
  const unpinned = actions.filter((action) => !pinned.includes(action));
  const isAlways = ({ id }: ActionType): boolean => id === "corner" || id === "foul";
  const presets = unpinned.filter((action) => !isOwn(action) && !isAlways(action));
  const rows = [
    ...leading.map((key) => ({ key })),
    ...always("corner"),
    ...shown(["crosses"]),
    ...always("foul"),
    ...passing.filter(({ key }) => key !== "finalPasses" || !hasInto),
    ...presets.filter(({ kind }) => kind === "pass" && passing.length === 0).map(exactly),
    ...(shown(ORIGINS).length > 0 ? ORIGINS.map((key) => ({ key })) : []),
    ...shown(CONTESTS),
  ];

  const mine = unpinned.filter((action) => isOwn(action) && !isAlways(action));
  const own = [...pinned, ...mine.slice(0, MOST_OWN_ACTIONS)].flatMap((action): Row[] => {
    const rate: Row = { key: "actionRate", action, subject: { actionId: action.id, rated: true } };
    const isListed = isAlways(action) && actions.includes(action);
    return [...(isListed ? [] : [counted(action)]), ...(isShown(rate) ? [rate] : [])];
  });
  const others = presets
    .filter(({ kind, goal }) => (!kind || kind === "setPiece") && !goal)
    .slice(0, Math.max(0, FULL_PAGE - rows.length - own.length));
  return {
    sides,
    rows: [...rows, ...others.map(counted)],
    own,
    moreOwn: Math.max(0, mine.length - MOST_OWN_ACTIONS),
  };
});
