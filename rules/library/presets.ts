import type { Change } from "@/rules/core/change";
import type { ActionType, Category, Grid, GridCell, Outcome, Side } from "@/rules/core/model";
import { OUTCOMES } from "@/rules/core/rows/library";
import { FIRST_SETTINGS } from "@/rules/core/settings";
import { plainCell } from "./library";

type Traits = Partial<Pick<ActionType, "asksLocation" | "kind" | "goal">> & {
  adjectives?: string[];
};

const SHOT: Traits = {
  kind: "shot",
  adjectives: ["goal", "onTarget", "offTarget", "blocked", "woodwork"],
};
const AIMED: Traits = { adjectives: ["accurate", "inaccurate"] };
const PASS: Traits = { ...AIMED, kind: "pass" };
const DUEL: Traits = { kind: "duel", adjectives: ["won", "lost"] };

const OUTCOME_KEYS: Record<Outcome, string[]> = {
  success: ["accurate", "won", "goal", "onTarget", "saved"],
  failure: ["inaccurate", "lost", "offTarget", "woodwork", "missed"],
};

/** The whole preset vocabulary. Its ids and keys are stored in users' data, and name its strings. */
const VOCABULARY: { id: string; color: string; actions: Record<string, Traits> }[] = [
  {
    id: "attack",
    color: "#C2410C",
    actions: {
      shot: SHOT,
      cross: { ...AIMED, kind: "cross" },
      dribble: { ...DUEL, kind: "dribble" },
      throughBall: PASS,
      keyPass: {},
      assist: {},
      offside: {},
    },
  },
  {
    id: "possession",
    color: "#2563EB",
    actions: {
      pass: PASS,
      longBall: PASS,
      carry: {},
      touch: {},
      ballLost: { kind: "loss" },
      aerialDuel: DUEL,
      looseBall: DUEL,
    },
  },
  {
    id: "defence",
    color: "#0D7A12",
    actions: {
      tackle: DUEL,
      interception: {},
      clearance: {},
      block: {},
      foul: {},
      save: { adjectives: ["reflex", "routine"], asksLocation: false },
      keeperExit: { asksLocation: false },
    },
  },
  {
    id: "setPieces",
    color: "#7E22CE",
    actions: {
      corner: { ...AIMED, kind: "setPiece" },
      freeKick: { kind: "setPiece", adjectives: ["pass", "cross"] },
      freeKickShot: { ...SHOT, kind: "freeKickShot" },
      penalty: { kind: "penalty", adjectives: ["goal", "saved", "missed"] },
      throwIn: {},
      goalKick: { asksLocation: false },
      ownGoal: { goal: "against" },
    },
  },
];

export const PRESET_CATEGORIES: Category[] = VOCABULARY.map(({ id, color }, at) => ({
  id,
  index: at + 1,
  name: null,
  color,
}));

/** What Follow records. */
export const RECEPTION = "reception";
/** What the score's menu records. It is no shot. */
export const GOAL = "goal";

type Plan = { id: string; categoryId: string; traits: Traits };

/** They are in no grid, and can be renamed but not removed. */
const BUILT_IN: Plan[] = [
  { id: RECEPTION, categoryId: "possession", traits: { kind: "reception" } },
  { id: GOAL, categoryId: "attack", traits: { goal: "for", asksLocation: false } },
];

export function isBuiltIn(actionId: string): actionId is typeof RECEPTION | typeof GOAL {
  return BUILT_IN.some(({ id }) => id === actionId);
}

export const PRESET_ACTIONS: ActionType[] = [
  ...VOCABULARY.flatMap(({ id: categoryId, actions }) =>
    Object.entries(actions).map(([id, traits]) => ({ id, categoryId, traits })),
  ),
  ...BUILT_IN,
].map(({ id, categoryId, traits }, sortIndex) => ({
  id,
  categoryId,
  name: null,
  adjectives: (traits.adjectives ?? []).map((key) => ({
    key,
    name: null,
    outcome: OUTCOMES.find((outcome) => OUTCOME_KEYS[outcome].includes(key)) ?? null,
    goal: key === "goal" ? "for" : null,
    hidden: false,
  })),
  asksLocation: traits.asksLocation ?? true,
  kind: traits.kind ?? null,
  goal: traits.goal ?? null,
  hidden: false,
  preset: true,
  sortIndex,
}));

type CellPlan = string | (Partial<GridCell> & { actionTypeId: string });

/** Home on the left half and away on the right, each button a whole event. */
function oneTapRow(...variants: [action: string, adjective?: string][]): CellPlan[] {
  const half = (boundSide: Side): CellPlan[] =>
    variants.map(([actionTypeId, adjective = null]) => ({
      actionTypeId,
      adjective,
      boundSide,
      skipsLocation: true,
    }));
  return [...half("home"), ...half("away")];
}

const GRID_PLANS: Record<string, CellPlan[][]> = {
  simple: [["pass", "shot"]],
  essentials: [
    ["shot", "cross", "dribble", "corner"],
    ["pass", "longBall", "ballLost", "freeKick"],
    ["tackle", "interception", "foul", "save"],
  ],
  full: VOCABULARY.map(({ actions }) => Object.keys(actions)),
  oneTap: [
    oneTapRow(["shot", "goal"], ["shot", "onTarget"], ["shot", "offTarget"]),
    oneTapRow(["pass", "accurate"], ["pass", "inaccurate"], ["ballLost"]),
    oneTapRow(["tackle", "won"], ["interception"], ["foul"]),
    oneTapRow(["corner", "accurate"], ["corner", "inaccurate"], ["throwIn"]),
  ],
};

export const PRESET_GRIDS: Grid[] = Object.entries(GRID_PLANS).map(([id, plan], sortIndex) => ({
  id,
  name: null,
  rows: plan.length,
  cols: plan[0]?.length ?? 0,
  sortIndex,
}));

export const PRESET_CELLS: GridCell[] = Object.entries(GRID_PLANS).flatMap(([gridId, plan]) =>
  plan.flatMap((line, row) =>
    line.map((cell, col) => {
      const fields = typeof cell === "string" ? { actionTypeId: cell } : cell;
      return { ...plainCell(gridId, row + 1, col + 1, fields.actionTypeId), ...fields };
    }),
  ),
);

/** What a fresh install holds: the library and grids, but no teams and no match. */
export const FIRST_INSTALL: Change = {
  categories: { put: PRESET_CATEGORIES },
  actionTypes: { put: PRESET_ACTIONS },
  grids: { put: PRESET_GRIDS },
  gridCells: { put: PRESET_CELLS },
  settings: { put: [{ ...FIRST_SETTINGS, activeGridId: "essentials" }] },
};
