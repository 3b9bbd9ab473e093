import { sum } from "d3-array";
import { createSelector } from "reselect";
import type { ActionKind, Side, Tables } from "@/rules/core/model";
import { PITCH, type Point } from "@/rules/core/pitch";
import { isShot } from "@/rules/library/kinds";
import { select, selectionOf } from "@/rules/log/selection";
import { isMost } from "./coverage";
import { selectCounted } from "./statistics";
import { figureOf, type Question } from "./support";
import type { Reading } from "./tally";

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

/** The xG of each shot that has one, by its id. */
export const selectXg: (tables: Tables) => ReadonlyMap<number, number> = createSelector(
  [selectCounted],
  (counted) => {
    const chances = new Map<number, number>();
    for (const { event, action, owner, place } of counted) {
      const xg = isShot(action.kind) && owner !== "none" ? xgOf(action.kind, place) : null;
      if (xg !== null) chances.set(event.id, xg);
    }
    return chances;
  },
);

/** `count` is of the shots; `unplaced` of them lack a place, and add nothing to `xg`. */
export type XgReading = Reading & { xg: number; unplaced: number };

function totalOf(tables: Tables, question: Question): XgReading | null {
  const shots = figureOf(tables, { ...question, figure: "shots" });
  if (!shots) return null;
  const chances = selectXg(tables);
  const known = select(tables, selectionOf(shots.selection)).flatMap(
    ({ id }) => chances.get(id) ?? [],
  );
  return { ...shots, xg: sum(known), unplaced: shots.count - known.length };
}

/** A team's or a player's xG, or `null` where the record does not support it. */
export function xgTotal(tables: Tables, question: Question & { side: Side }): XgReading | null {
  const team = totalOf(tables, { side: question.side });
  if (!team || !isMost(team.count - team.unplaced, team.count)) return null;
  const total = (question.span ?? question.playerId) ? totalOf(tables, question) : team;
  return total && (total.count === 0 || total.unplaced < total.count) ? total : null;
}
