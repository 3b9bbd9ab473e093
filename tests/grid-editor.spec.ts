import { presets } from "@/i18n/en/library/presets";
import { findRow } from "@/rules/core/change";
import { setActionHidden } from "@/rules/library/libraryEdits";
import type { Analyst } from "@/tests/support/analyst";
import { credits } from "@/tests/support/events";
import {
  fillCells,
  finishGrid,
  refineButton,
  setShape,
  slots,
  startGrid,
  withLongVariants,
} from "@/tests/support/gridBuilding";
import { withClubs } from "@/tests/support/league";
import { after, emptyMatch, freshInstall } from "@/tests/support/matches";
import { expect, test } from "@/tests/support/test";

const gridNames = (analyst: Analyst) =>
  analyst.page
    .getByTestId(/^open-grid-/)
    .evaluateAll((cards) => cards.map((card) => card.dataset.testid!.replace("open-grid-", "")));

test("acceptance 4: Grid limits", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-grids", "open-grid-Essentials");
  await setShape(analyst, 4, 7);
  await expect(slots(analyst)).toHaveCount(28);

  await analyst.tap("rows-more");
  await expect(analyst.text("A grid has 1 to 4 rows, so it cannot have 5.")).toBeVisible();
  await analyst.tap("cols-more");
  await expect(analyst.text("A grid has 1 to 7 columns, so it cannot have 8.")).toBeVisible();
  await expect(slots(analyst)).toHaveCount(28);

  await analyst.restart();
  await analyst.tap("open-grids", "open-grid-Essentials");
  await expect(slots(analyst)).toHaveCount(28);
});

test("a new grid is refused a bad name or 1×1, and keeps what was entered", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-grids", "add-grid");
  await setShape(analyst, 1, 2);
  await analyst.tap("cols-fewer");
  await expect(analyst.text("A grid needs at least 2 cells, so it cannot be 1×1.")).toBeVisible();
  await analyst.type("grid-name", "  ");
  await analyst.tap("confirm");
  await expect(analyst.text("The name is empty.")).toBeVisible();
  await analyst.type("grid-name", " one  TAP");
  await analyst.tap("confirm");
  await expect(analyst.text("Another grid is already called “One tap”.")).toBeVisible();
  await expect(analyst.find("grid-name")).toHaveValue(" one  TAP");

  await analyst.type("grid-name", "Duels");
  await analyst.bounce(analyst.find("confirm"));
  await expect(slots(analyst)).toHaveCount(2);
  expect((await analyst.stored()).grids).toHaveLength(5);
});

test("a 4×7 grid is filled from empty with one tap a cell", async ({ analyst }) => {
  const actions = Object.values(presets.action).slice(0, 28).reverse();
  await analyst.open(emptyMatch());
  await startGrid(analyst, "Mine", 4, 7);
  await fillCells(analyst, actions);
  await analyst.tap("use-this-grid", "done");
  await expect(analyst.find("open-grid-Mine")).toContainText("4×7 · 28 buttons");
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.page.getByTestId(/^cell-/)).toHaveText(actions);
});

test("a variant button bound to a player, with no location, records a whole event in 1 tap", async ({
  analyst,
}) => {
  await analyst.open(emptyMatch());
  await startGrid(analyst, "Giroud", 1, 2);
  await fillCells(analyst, ["Shot", "Pass"]);
  const who = { team: "France", number: 9 };
  await refineButton(analyst, 1, 1, { variant: "goal", who, noLocation: true });
  await expect(analyst.find("button-outcome")).toHaveText("One tap records the whole event.");
  await finishGrid(analyst, "Giroud");

  await analyst.tap("tab-scouting", "cell-1-1");
  await expect(analyst.find("score")).toHaveText("FRA 1–0 CRO");
  await expect(analyst.find("recent-1")).toContainText("Shot · goal");
  await expect(analyst.find("sheet-skip")).toHaveCount(0);
  const stored = await analyst.stored();
  expect(stored.events).toMatchObject([{ actionTypeId: "shot", adjective: "goal", x: null }]);
  expect(credits(stored)).toEqual(["FRA 9"]);
});

test("the choices for new buttons hold from cell to cell", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await startGrid(analyst, "Passing", 1, 3);
  await analyst.tap("fill-variants", "fill-no-location", "fill-who", "bind-away");
  await fillCells(analyst, ["Pass:accurate", "Pass:inaccurate"]);
  await analyst.tap("fill-who", "bind-team-Croatia", "bind-player-10");
  await fillCells(analyst, ["Key pass"]);
  await finishGrid(analyst, "Passing");

  await analyst.tap("tab-scouting", "cell-1-1", "cell-1-2", "cell-1-3");
  await expect(analyst.find("recent-3")).toBeVisible();
  const stored = await analyst.stored();
  expect(stored.events.map(({ adjective }) => adjective)).toEqual(["accurate", "inaccurate", null]);
  expect(credits(stored)).toEqual(["CRO", "CRO", "CRO 10"]);
});

test("any saved team can be bound, and one outside the match is marked", async ({ analyst }) => {
  const tables = withClubs(undefined, emptyMatch());
  const club = tables.teams.at(-1)!;
  await analyst.open(tables);
  await analyst.tap("open-grids", "open-grid-Simple", "slot-1-1");
  await expect(analyst.page.getByTestId(/^bind-team-/)).toHaveText([/France/, /Croatia/]);
  await analyst.tap("bind-other-teams", `bind-team-${club.name}`);
  await expect(analyst.find("button-outcome")).toContainText(`${club.code} cannot be credited`);
  expect(findRow((await analyst.stored()).gridCells, "simple:1:1")?.boundTeamId).toBe(club.id);
});

test("buttons are moved, swapped, changed and cleared by tapping", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-grids", "open-grid-Simple", "cols-more");
  await refineButton(analyst, 1, 2, { variant: "goal", who: "home" });
  await analyst.tap("move-button", "slot-1-1");
  await expect(analyst.find("slot-1-1")).toHaveAccessibleName(/^Shot, goal, Home/);
  await expect(analyst.find("slot-1-2")).toHaveAccessibleName(/^Pass/);
  await analyst.tap("move-button", "slot-1-3");
  await expect(analyst.find("slot-1-1")).toHaveAccessibleName(/^Empty/);
  await analyst.tap("change-action", "pick-Foul");
  await expect(analyst.find("slot-1-3")).toHaveAccessibleName(/^Foul, Home/);
  await analyst.tap("slot-1-2", "move-button", "cancel", "clear-button");
  await expect(analyst.find("slot-1-2")).toHaveAccessibleName(/^Empty/);
  const cells = (await analyst.stored()).gridCells.filter(({ gridId }) => gridId === "simple");
  expect(cells).toMatchObject([{ col: 3, actionTypeId: "foul", adjective: null }]);
  await analyst.tap("toast-action");
  await expect(analyst.find("slot-1-2")).toHaveAccessibleName(/^Pass/);
});

test("shrinking asks only when it drops buttons", async ({ analyst, page }) => {
  await analyst.open();
  await analyst.tap("open-grids", "open-grid-Essentials", "cols-more", "cols-fewer");
  await expect(slots(analyst)).toHaveCount(12);
  await analyst.tap("rows-fewer");
  await expect(page.getByRole("dialog")).toContainText("4 buttons no longer fit");
  await analyst.answer("cancel");
  await expect(slots(analyst)).toHaveCount(12);
  await analyst.tap("rows-fewer");
  await analyst.answer("confirm");
  await expect(slots(analyst)).toHaveCount(8);
  await analyst.tap("toast-action");
  await expect(analyst.find("slot-3-1")).toHaveAccessibleName(/^Tackle/);
  await analyst.tap("rows-fewer");
  await analyst.answer("confirm");
  await analyst.tap("rows-more");
  await expect(analyst.find("slot-3-1")).toHaveAccessibleName(/^Empty/);
});

test("a hidden action is not offered, filling passes over its cell, and Clear empties it", async ({
  analyst,
}) => {
  await analyst.open(after(freshInstall(), (tables) => setActionHidden(tables, "pass", true)));
  await analyst.tap("open-grids", "open-grid-Simple", "cols-more");
  await expect(analyst.find("slot-1-1")).toHaveAccessibleName(/^Hidden action/);
  await expect(analyst.find("slot-1-3")).toBeChecked();
  await expect(analyst.find("pick-Pass")).toHaveCount(0);
  await analyst.tap("slot-1-1", "clear-button");
  await expect(analyst.find("slot-1-1")).toHaveAccessibleName(/^Empty/);
});

test("a deleted grid is restored from its toast, and a preset comes back beside a rebuilt one", async ({
  analyst,
}) => {
  const tables = emptyMatch();
  await analyst.open(tables);
  await analyst.tap("open-grids", "delete-Essentials");
  await analyst.answer("confirm");
  await analyst.tap("toast-action");
  await expect(analyst.find("use-Essentials")).toBeChecked();
  await expect(analyst.find("open-grid-Essentials")).toContainText("12 buttons");

  await analyst.tap("delete-Full");
  await analyst.answer("confirm");
  await analyst.tap("toast-dismiss", "open-grid-Essentials", "slot-1-1", "change-action");
  await analyst.tap("pick-Offside", "rename-grid");
  await analyst.type("grid-name", "Derby");
  await analyst.tap("confirm", "slot-1-2", "back", "restore-preset-Essentials");
  await analyst.answer("confirm");
  await expect.poll(() => gridNames(analyst)).toEqual(["Simple", "Essentials", "One tap", "Derby"]);
  await expect(analyst.find(/^restore-preset-/)).toHaveCount(1);
  await analyst.tap("toast-dismiss", "back", "tab-scouting");
  await expect(analyst.find("cell-1-1")).toHaveText("Offside");
});

test("on a small phone long variants are told apart, and a deleted player is named so", async ({
  analyst,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await analyst.open(withLongVariants());
  await analyst.tap("tab-scouting");
  const cells = [1, 2, 3, 4].map((col) => analyst.find(`cell-1-${col}`));
  for (const [at, words] of ["own half", "final third", "left", "right"].entries()) {
    const variant = cells[at]!.getByText(words);
    expect(await variant.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(4);
  }
  await expect(analyst.find("cell-1-5")).toContainText("Deleted");
  await expect(analyst.find("cell-1-5")).toHaveAccessibleName(/player or team was deleted/);
});

test("grids are duplicated, renamed, reordered and deleted, and one remains", async ({
  analyst,
}) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-grids", "duplicate-Simple", "open-grid-Simple (2)", "rename-grid");
  await analyst.type("grid-name", "Youth");
  await analyst.tap("confirm", "slot-1-1", "back", "up-Youth", "down-Full");
  const order = ["Youth", "Simple", "Essentials", "One tap", "Full"];
  await expect.poll(() => gridNames(analyst)).toEqual(order);

  for (const name of order.slice(1)) {
    await analyst.tap(`delete-${name}`);
    await analyst.answer("confirm");
    await analyst.tap("toast-dismiss");
  }
  await analyst.tap("delete-Youth");
  await expect(analyst.find("toast")).toContainText("This is the only grid");
  await expect(analyst.find("use-Youth")).toBeChecked();
  await analyst.tap("toast-dismiss", "back", "tab-scouting");
  await expect(analyst.page.getByTestId(/^cell-/)).toHaveText(["Pass", "Shot"]);
});

test("Edit in the grid switcher changes the grid being tagged on", async ({ analyst }) => {
  await analyst.scout(emptyMatch(), "Simple");
  await analyst.tap("grid-switcher", "edit-grid", "rows-more");
  await fillCells(analyst, ["Tackle", "Foul"]);
  await analyst.tap("done");
  await expect(analyst.find("cell-2-2")).toHaveText("Foul");
});
