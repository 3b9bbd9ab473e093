import { z } from "zod";
import { color, id, LIMITS, side } from "./fields";

export const ACTION_KINDS = [
  "shot",
  "penalty",
  "freeKickShot",
  "pass",
  "cross",
  "dribble",
  "duel",
  "loss",
  "setPiece",
  "reception",
] as const;
export const OUTCOMES = ["success", "failure"] as const;

/** `null` while a preset keeps its own name, which then follows the language. */
const presetName = z.string().min(1).nullable();
/** Whether this counts as a goal, and for whom, seen from the team that the event is credited to. */
const goal = z.enum(["for", "against"]).nullable();
const adjective = z.object({
  key: id,
  name: presetName,
  /** On a shot, a success is on target and a failure is off target. */
  outcome: z.enum(OUTCOMES).nullable(),
  goal,
  hidden: z.boolean(),
});

export const libraryRows = {
  categories: z.object({ id, index: z.int().min(1).max(4), name: presetName, color }),
  actionTypes: z.object({
    id,
    categoryId: id,
    name: presetName,
    adjectives: z.array(adjective),
    asksLocation: z.boolean(),
    /** Which figures its events count in. */
    kind: z.enum(ACTION_KINDS).nullable(),
    goal,
    hidden: z.boolean(),
    preset: z.boolean(),
    sortIndex: z.int(),
  }),
  grids: z.object({
    id,
    name: presetName,
    rows: z.int().min(1).max(LIMITS.gridRows),
    cols: z.int().min(1).max(LIMITS.gridCols),
    sortIndex: z.int(),
  }),
  /** Rows and columns count from 1. An empty cell has no row. At most one binding is set. */
  gridCells: z.object({
    id,
    gridId: id,
    row: z.int().min(1).max(LIMITS.gridRows),
    col: z.int().min(1).max(LIMITS.gridCols),
    actionTypeId: id,
    boundPlayerId: id.nullable(),
    boundTeamId: id.nullable(),
    boundSide: side.nullable(),
    adjective: id.nullable(),
    skipsLocation: z.boolean(),
  }),
};
