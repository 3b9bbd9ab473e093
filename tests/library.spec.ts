import { findRow } from "@/rules/core/change";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import { withReceptions } from "./libraryMatch";
import { fillCells, finishGrid, startGrid } from "./support/gridBuilding";
import { emptyMatch, sampleMatch } from "./support/matches";
import { expect, test } from "./support/test";

test("an action of the user's own is added, put on a grid, and scores by its flags", async ({
  analyst,
}) => {
  const name = 'Volley: "<b>" ⚽';
  await analyst.open(emptyMatch());
  await analyst.tap("open-library", "add-action-1");
  await analyst.type("action-name", ` ${name} `);
  await analyst.tap("is-shot", "asks-location", "add-adjective", "add-adjective");
  await analyst.type("adjective-name-1", "wide");
  await analyst.type("adjective-name-2", "in: off the bar");
  await analyst.tap("adjective-goal-for-2", "down-wide");
  // Both presses land before the form has closed.
  await analyst.find("confirm").evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(analyst.find(`action-${name}`)).toContainText("in: off the bar · wide");
  expect((await analyst.stored()).actionTypes.filter(({ preset }) => !preset)).toMatchObject([
    { name, categoryId: "attack", kind: "shot", asksLocation: false },
  ]);

  await analyst.restart();
  await startGrid(analyst, "Volleys", 1, 2);
  await fillCells(analyst, [name]);
  await finishGrid(analyst, "Volleys");
  await analyst.tap("tab-scouting", "cell-1-1", "adjective-in: off the bar", "player-away-4");
  await expect(analyst.find("score")).toHaveText("FRA 0–1 CRO");
  await expect(analyst.find("recent-1")).toContainText(`${name} · in: off the bar`);
});

test("renaming an action or an adjective changes no score", async ({ analyst }) => {
  const tables = sampleMatch();
  await analyst.open(tables);
  await analyst.tap("open-library", "action-Shot");
  await analyst.type("action-name", "Attempt");
  await analyst.type("adjective-name-1", "scored");
  await analyst.type("adjective-name-2", "goal");
  await analyst.tap("confirm");
  await expect(analyst.find("action-Attempt")).toContainText("scored · goal · off target");
  await analyst.tap("action-Own goal");
  await analyst.type("action-name", "Deflection");
  await analyst.tap("confirm");
  await expect(analyst.find("action-Deflection")).toBeVisible();

  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("score")).toHaveText("FRA 4–2 CRO");
  expect((await analyst.stored()).events).toEqual(tables.events);
});

test("taking a goal mark off asks first, with the score", async ({ analyst, page }) => {
  const tables = sampleMatch();
  await analyst.open(tables);
  await analyst.tap("open-library", "action-Shot", "adjective-goal-for-1", "confirm");
  await expect(page.getByRole("dialog")).toContainText("The score will change from 4–2 to 2–0.");
  await expect(page.getByRole("dialog")).toContainText("4 events already tagged");
  await analyst.answer("cancel");
  await expect(analyst.find("adjective-goal-for-1")).not.toBeChecked();
  expect(await analyst.stored()).toEqual(tables);

  await analyst.tap("confirm");
  await analyst.answer("confirm");
  await analyst.tap("edit-preset-Shot", "down-goal", "adjective-goal-for-2", "confirm");
  await expect(page.getByRole("dialog")).toContainText("from 2–0 to 4–2");
  await analyst.answer("confirm");
  await analyst.tap("action-Own goal", "goal-never", "confirm");
  await analyst.answer("confirm");
  await analyst.find("filter-all").waitFor();
  await analyst.tap("back", "tab-scouting");
  await expect(analyst.find("score")).toHaveText("FRA 3–2 CRO");
});

test("kinds and outcomes are marked, and the form shows what a flick answers", async ({
  analyst,
}) => {
  const flicks = analyst.find(/^flick-answer-/);
  await analyst.open();
  await analyst.tap("open-library", "action-Save");
  await expect(flicks).toHaveText(["Asks", "Asks"]);
  await analyst.tap("is-duel", "adjective-success-2", "adjective-failure-1");
  await expect(flicks).toHaveText(["routine", "reflex"]);
  await expect(analyst.find("adjective-success-1")).toContainText("Success");
  await analyst.tap("is-shot", "adjective-success-1");
  await expect(analyst.find("adjective-success-1")).toContainText("On target");
  await expect(analyst.find("adjective-failure-1")).toContainText("Off target");
  await expect(flicks).toHaveText(["reflex", "Asks"]);
  await analyst.tap("adjective-goal-for-1");
  await expect(flicks).toHaveText(["routine", "Asks"]);
  await expect(analyst.text("Unless its adjective has a goal mark")).toBeVisible();
  await analyst.tap("confirm", "action-Cross", "hide-action", "back");
  await analyst.answer("confirm");

  await expect(analyst.find("action-Cross")).toContainText("accurate");
  const { actionTypes } = await analyst.stored();
  expect(findRow(actionTypes, "cross")?.hidden).toBe(false);
  expect(findRow(actionTypes, "save")).toMatchObject({
    kind: "shot",
    adjectives: [
      { outcome: "success", goal: "for" },
      { outcome: "success", goal: null },
    ],
  });
  await analyst.tap("action-Cross", "hide-action", "confirm");
  await expect(analyst.find("action-Cross")).toContainText("Hidden");
});

test("a renamed preset keeps its goal when the preset comes back", async ({ analyst, page }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-library", "action-Dribble", "adjective-goal-for-1");
  await analyst.type("action-name", "Header");
  await analyst.type("adjective-name-1", "scored");
  await analyst.tap("confirm");
  await analyst.find("action-Header").waitFor();
  await analyst.tap("back", "tab-scouting", "cell-1-3", "adjective-scored", "player-home-9");
  await analyst.restart();
  await analyst.tap("open-library", "restore-presets");
  await expect(page.getByRole("dialog")).toContainText("as your own: Header.");
  await analyst.answer("confirm");
  await expect(analyst.find("action-Dribble")).toContainText("won · lost");
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("score")).toHaveText("FRA 1–0 CRO");
  await expect(analyst.find("recent-1")).toContainText("Header · scored");
});

test("goal buttons score again once their removed adjective is added again", async ({
  analyst,
  page,
}) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-library", "action-Shot", "remove-adjective-1", "confirm");
  await expect(page.getByRole("dialog")).toContainText("2 grid buttons will no longer record");
  await analyst.answer("confirm");
  await analyst.tap("action-Shot", "add-adjective");
  await analyst.type("adjective-name-5", "goal");
  await analyst.tap("earlier-marks-5", "confirm");
  await expect(analyst.find("action-Shot")).toContainText("woodwork · goal");
  await analyst.tap("back", "tab-scouting", "grid-switcher", "grid-One tap", "cell-1-1");
  await expect(analyst.find("score")).toHaveText("FRA 1–0 CRO");
});

test("a bad name is explained under its field, and nothing typed is lost", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-library", "action-Shot", "add-adjective", "confirm");
  await expect(analyst.text("The name is empty.")).toBeVisible();
  await analyst.type("adjective-name-6", "On Target ");
  await analyst.tap("confirm");
  await expect(analyst.text("This action already has the adjective “on target”.")).toBeVisible();
  await expect(analyst.find("adjective-name-6")).toHaveValue("On Target ");
  await analyst.type("adjective-name-2", "saved");
  await expect(analyst.text("This action already has the adjective")).toBeHidden();

  await analyst.type("adjective-name-6", "header");
  await analyst.type("action-name", "x".repeat(41));
  await expect(analyst.text(/the limit is 40 characters/)).toBeVisible();
  await analyst.type("action-name", " KEY  pass");
  await analyst.tap("confirm");
  await expect(analyst.text("Another action is already called “Key pass”.")).toBeInViewport();
  await expect(analyst.find("action-name")).toBeFocused();

  await analyst.tap("back");
  await analyst.answer("cancel");
  await expect(analyst.find("adjective-name-6")).toHaveValue("header");
  expect((await analyst.stored()).actionTypes).toEqual(PRESET_ACTIONS);
});

test("an adjective in use is hidden with its flag, and comes back", async ({ analyst }) => {
  await analyst.open(sampleMatch());
  await analyst.tap("open-library", "action-Shot", "remove-adjective-1", "confirm");
  await analyst.answer("confirm");
  await expect(analyst.find("action-Shot")).toHaveText(/^Shoton target/);
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("score")).toHaveText("FRA 4–2 CRO");
  await analyst.tap("cell-1-1");
  await expect(analyst.find("adjective-on target")).toBeVisible();
  await expect(analyst.find("adjective-goal")).toHaveCount(0);

  await analyst.restart();
  await analyst.tap("open-library", "action-Shot", "show-adjective-goal", "confirm");
  await expect(analyst.find("action-Shot")).toContainText("woodwork · goal");
  const shot = findRow((await analyst.stored()).actionTypes, "shot");
  expect(shot?.adjectives.at(-1)).toEqual({
    key: "goal",
    name: null,
    outcome: "success",
    goal: "for",
    hidden: false,
  });
});

test("an action in use cannot be deleted, and Hide is offered", async ({ analyst, page }) => {
  await analyst.open(sampleMatch());
  await analyst.tap("open-library", "action-Shot", "delete-action");
  await expect(page.getByRole("dialog")).toContainText(/cannot be deleted\d+ events use it/);
  await analyst.answer("confirm");
  await analyst.tap("delete-action");
  await expect(analyst.find("toast")).toContainText("Events use this action");
  await analyst.tap("toast-dismiss", "back");
  await expect(analyst.find("action-Shot")).toContainText("Hidden");

  await analyst.tap("back", "tab-scouting");
  await expect(analyst.find("score")).toHaveText("FRA 4–2 CRO");
  await expect(analyst.find("cell-1-1")).toHaveCount(0);
  await analyst.tap("tab-home", "open-library", "hide-Shot", "back", "tab-scouting");
  await expect(analyst.find("cell-1-1")).toHaveText("Shot");
});

test("a category is renamed and recoloured, and its buttons follow", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-library", "edit-category-1");
  await analyst.type("category-name", "defence ");
  await analyst.tap("color-yellow", "confirm");
  await expect(analyst.text("Another category is already called “Defence”.")).toBeVisible();
  await analyst.type("category-name", "Final third");
  await analyst.tap("confirm");
  await expect(analyst.find("filter-1")).toHaveText("Final third");
  await analyst.tap("back", "tab-scouting");
  await expect(analyst.find("cell-1-1")).toHaveCSS("background-color", "rgb(250, 204, 21)");
});

test("Restore presets undoes deleting and reordering, and keeps the user's own", async ({
  analyst,
  page,
}) => {
  const attack = page.getByTestId(/^action-/);
  await analyst.open();
  await analyst.tap("open-library", "filter-1", "up-Dribble", "action-Shot", "delete-action");
  await expect(page.getByRole("dialog")).toContainText("Its 9 buttons leave the grids too.");
  await analyst.answer("confirm");
  await expect(attack.first()).toContainText("Dribble");
  await analyst.tap("toast-dismiss");
  await analyst.tap("add-action");
  await analyst.type("action-name", "Counter");
  await analyst.tap("confirm", "restore-presets");
  await analyst.answer("confirm");

  await expect(attack).toHaveCount(9);
  await expect(attack).toContainText(["Shot", "Cross", "Dribble", "Counter"]);
  expect(findRow((await analyst.stored()).gridCells, "simple:1:2")?.actionTypeId).toBe("shot");
});

test("Restore presets, on Grids, names a category's name as going, and is undone", async ({
  analyst,
  page,
}) => {
  await analyst.open();
  await analyst.tap("open-library", "edit-category-1");
  await analyst.type("category-name", "Final third");
  await analyst.tap("confirm", "filter-1", "back", "open-grids", "restore-presets");
  await expect(page.getByRole("dialog")).toContainText("Attack: the name “Final third”");
  await analyst.answer("confirm");
  const name = async () => findRow((await analyst.stored()).categories, "attack")?.name;
  await expect.poll(name).toBeNull();
  await analyst.tap("toast-action");
  await expect.poll(name).toBe("Final third");
});

test("a shot or a pass offers its narrower kinds, and an edit of marks is undone", async ({
  analyst,
}) => {
  const tables = sampleMatch();
  await analyst.open(tables);
  await analyst.tap("open-library", "action-Penalty");
  await expect(analyst.find("is-shot")).toBeChecked();
  await expect(analyst.find("is-penalty")).toBeChecked();
  await expect(analyst.find("is-cross")).toHaveCount(0);
  await analyst.tap("is-pass", "is-cross", "confirm");
  await analyst.answer("confirm");
  const kind = async () => findRow((await analyst.stored()).actionTypes, "penalty")?.kind;
  await expect.poll(kind).toBe("cross");
  await analyst.find("filter-all").waitFor();
  await analyst.tap("toast-action");
  await expect.poll(kind).toBe("penalty");
});

test("Reception can only be renamed, and what it is read as cannot be deleted", async ({
  analyst,
  page,
}) => {
  await analyst.open(withReceptions());
  await analyst.tap("open-library", "filter-2");
  await expect(analyst.find("hide-Reception")).toHaveCount(0);
  await analyst.tap("action-Reception");
  await analyst.type("action-name", "On the ball");
  await expect(analyst.find(/^(delete-action|hide-action|is-|goal-|add-adjective)/)).toHaveCount(0);
  await analyst.tap("confirm");
  await expect(analyst.find("action-On the ball")).toContainText("Follow records it");
  await analyst.tap("action-Ball lost", "delete-action");
  await expect(page.getByRole("dialog")).toContainText("receptions are read as this action");
});
