import { expect } from "@playwright/test";
import type { Side } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { plainCell } from "@/rules/library/library";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import type { Analyst } from "./analyst";
import { after, emptyMatch } from "./matches";

/** A side, a team by its name, or that team's player by his number. */
export type Who = Side | { team: string; number?: number };
export type ButtonPlan = { variant?: string; who?: Who; noLocation?: boolean };

export function slots(analyst: Analyst) {
  return analyst.page.getByTestId(/^slot-/).filter({ visible: true });
}

/** Steps the Grid editor to a shape. It grows first, so it never passes through 1×1. */
export async function setShape(analyst: Analyst, rows: number, cols: number) {
  for (const step of [1, -1]) {
    for (const [axis, wanted] of Object.entries({ rows, cols })) {
      let now = Number(await analyst.find(axis).textContent());
      while (Math.sign(wanted - now) === step) {
        await analyst.tap(`${axis}-${step > 0 ? "more" : "fewer"}`);
        await expect(analyst.find(axis)).toHaveText(String((now += step)));
      }
    }
  }
}

/** From Home to the editor of a new, empty grid, with its first cell selected. */
export async function startGrid(analyst: Analyst, name: string, rows: number, cols: number) {
  await analyst.tap("open-grids", "add-grid");
  await analyst.type("grid-name", name);
  await setShape(analyst, rows, cols);
  await analyst.tap("confirm");
  await expect(slots(analyst)).toHaveCount(rows * cols);
}

/** Fills the empty cells in reading order, one tap each. */
export async function fillCells(analyst: Analyst, actions: string[]) {
  await analyst.tap(...actions.map((action) => `pick-${action}`));
}

/** Gives the button in a cell a fixed adjective, a binding, or no location. */
export async function refineButton(analyst: Analyst, row: number, col: number, plan: ButtonPlan) {
  const { variant, who, noLocation } = plan;
  await analyst.tap(`slot-${row}-${col}`);
  if (variant) await analyst.tap(`variant-${variant}`);
  if (noLocation) await analyst.tap("no-location");
  if (typeof who === "string") await analyst.tap(`bind-${who}`);
  else if (who) {
    await analyst.tap(`bind-team-${who.team}`);
    if (who.number) await analyst.tap(`bind-player-${who.number}`);
  }
}

/** Puts the grid that `startGrid` began in use, and goes back to Home. */
export async function finishGrid(analyst: Analyst, name: string) {
  await analyst.tap(`use-${name}`, "back");
  await analyst.find("add-grid").waitFor();
  await analyst.tap("back");
}

/** The Full grid in use, starting with four long variants for the home side and a deleted player's button. */
export function withLongVariants() {
  const adjectives = [
    "successful in own half",
    "successful in final third",
    "intercepted in the final third on left",
    "intercepted in the final third on right",
  ].map((name, at) => ({
    key: `long-${at}`,
    name,
    outcome: at < 2 ? ("success" as const) : ("failure" as const),
    goal: null,
    hidden: false,
  }));
  const action = { ...PRESET_ACTIONS.find(({ id }) => id === "longBall")!, adjectives };
  const cell = (col: number) => plainCell("full", 1, col, action.id);
  const variants = adjectives.map(({ key }, at) => ({
    ...cell(at + 1),
    adjective: key,
    boundSide: "home" as const,
  }));
  return after(emptyMatch(), (tables) => ({
    ...changeSettings(tables, { activeGridId: "full" }),
    actionTypes: { put: [action] },
    gridCells: { put: [...variants, { ...cell(5), boundPlayerId: "deleted" }] },
  }));
}
