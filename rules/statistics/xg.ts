import { sum } from "d3-array";
import { createSelector, weakMapMemoize } from "reselect";
import type { ActionKind, Side, Tables } from "@/rules/core/model";
import { PITCH, type Point } from "@/rules/core/pitch";
import { isShot } from "@/rules/library/kinds";
import { selectAmong } from "@/rules/log/selection";
import { isMost } from "./coverage";
import { selectCounted } from "./statistics";
import { figureOf, type Question } from "./support";
import type { Counted, Reading } from "./tally";

/** A logistic fit to professional men's shots in open play; docs/credits.md has the source. */
const FIT = { base: 1.491, perMetre: 0.0868, perRadian: 1.403 };
const PENALTY = 0.73;
const FREE_KICK = 0.06;

/** A shot's chance of scoring. `place` is as its team sees it; `null` if that is needed and unknown. */
export function xgOf(kind: ActionKind | null, place: Point | null): number | null {
  if (kind === "penalty") return PENALTY;
  if (kind === "freeKickShot") return FREE_KICK;
  if (!place) return null;
  const [depth, across] = [(1 - place.x) * PITCH.length, (place.y - 0.5) * PITCH.width];
  const post = PITCH.goalWidth / 2;
  const angle = Math.atan2(across + post, depth) - Math.atan2(across - post, depth);
  const distance = Math.hypot(depth, across);
  return 1 / (1 + Math.exp(FIT.base + FIT.perMetre * distance - FIT.perRadian * angle));
}

export const selectShots: (tables: Tables) => readonly Counted[] = createSelector(
  [selectCounted],
  (counted) => counted.filter(({ action, owner }) => isShot(action.kind) && owner !== "none"),
);

/** The xG of each shot that has one, by its id. */
export const selectXg: (tables: Tables) => ReadonlyMap<number, number> = createSelector(
  [selectShots],
  (shots) => {
    const chances = new Map<number, number>();
    for (const { event, action, place } of shots) {
      const xg = xgOf(action.kind, place);
      if (xg !== null) chances.set(event.id, xg);
    }
    return chances;
  },
);

function totalOf(tables: Tables, question: Question): Reading | null {
  const shots = figureOf(tables, { ...question, figure: "shots" });
  if (!shots) return null;
  const chances = selectXg(tables);
  const all = selectShots(tables).map(({ event }) => event);
  const listed = selectAmong(tables, all, { ...shots.selection, figure: null });
  const known = listed.flatMap(({ id }) => chances.get(id) ?? []);
  return { ...shots, xg: { total: sum(known), unplaced: shots.count - known.length } };
}

/** Whether three in four of a team's shots have an xG. */
const hasXg = weakMapMemoize((tables: Tables, side: Side): boolean => {
  const team = totalOf(tables, { side });
  return team?.xg !== undefined && isMost(team.count - team.xg.unplaced, team.count);
});

/** A team's or a player's xG, or `null` where the record does not support it. */
export function xgTotal(tables: Tables, question: Question & { side: Side }): Reading | null {
  const total = hasXg(tables, question.side) && totalOf(tables, question);
  return total && (total.count === 0 || total.xg?.unplaced !== total.count) ? total : null;
}
