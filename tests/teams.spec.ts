import type { Analyst } from "./support/analyst";
import { withClubs } from "./support/league";
import { emptyMatch, sampleMatch } from "./support/matches";
import { expect, test } from "./support/test";

const errors = (analyst: Analyst) => analyst.page.getByRole("alert").filter({ visible: true });

async function startTeam(analyst: Analyst, name: string, code: string) {
  await analyst.open();
  await analyst.tap("open-teams", "add-team");
  await analyst.type("team-name", name);
  await analyst.type("team-code", code);
}

test("acceptance 1: Fresh install, empty state", async ({ analyst }) => {
  await analyst.open();
  await expect(analyst.text("No match yet")).toBeVisible();
  await analyst.tap("open-teams");
  await expect(analyst.text("No teams yet")).toBeVisible();
  expect((await analyst.stored()).teams).toEqual([]);
});

test("acceptance 2: Team creation", async ({ analyst }) => {
  await startTeam(analyst, "  Arsenal  Women ", " ars ");
  await analyst.tap("color-navy", "add-player");
  for (const [number, name, position] of [
    ["07", "Bukayo Saka", "FW"],
    ["8", "Martin Ødegaard", "MF"],
    [" 13 ", "N'Golo Kanté", "MF"],
  ] as const) {
    await analyst.type("player-number", number);
    await analyst.type("player-name", name);
    await analyst.tap(`position-${position}`, "add-another");
    await expect(analyst.text(`Added ${Number(number)} ${name}`)).toBeVisible();
  }
  await analyst.tap("confirm");
  await expect(analyst.find("shirt-13")).toContainText("N'Golo Kanté");
  await analyst.tap("confirm");
  await expect(analyst.find("team-Arsenal Women")).toContainText("3 players");

  await analyst.restart();
  await analyst.tap("open-teams");
  await expect(analyst.find("team-Arsenal Women")).toContainText("3 players");
  const { teams, players } = await analyst.stored();
  expect(teams).toMatchObject([{ code: "ARS", color: "#21304D", source: "user" }]);
  expect(players.map(({ number, position }) => number + position)).toEqual(["7FW", "8MF", "13MF"]);
});

test("a bad team name or code is explained, and stays as typed", async ({ analyst }) => {
  await startTeam(analyst, "   ", "AR");
  await analyst.tap("confirm");
  await expect(errors(analyst)).toHaveText(["Enter a name.", /exactly 3 letters/]);
  await analyst.type("team-name", "x".repeat(41));
  await analyst.type("team-code", "A1S");
  await analyst.tap("add-shirts");
  await expect(errors(analyst)).toHaveText([/at most 40 characters/, /exactly 3 letters/]);
  await expect(analyst.find("team-code")).toHaveValue("A1S");
  await analyst.type("team-name", "Arsenal");
  await analyst.type("team-code", "ARS");
  await expect(errors(analyst)).toHaveCount(0);
  expect((await analyst.stored()).teams).toEqual([]);
});

test("a bad shirt or player name is explained, and stays as typed", async ({ analyst }) => {
  await analyst.open(withClubs(["Arsenal"]));
  await analyst.tap("open-teams", "team-Arsenal", "add-player");
  await expect(analyst.find("player-number")).toHaveValue("9");
  for (const [number, name, message] of [
    ["0", "Player 1", /from 1 to 99/],
    ["100", "Player 1", /from 1 to 99/],
    ["9", "x".repeat(61), /at most 60 characters/],
    ["07", "Player 1", "Shirt 7 is already taken by Bukayo Saka."],
  ] as const) {
    await analyst.type("player-number", number);
    await analyst.type("player-name", name);
    await analyst.tap("confirm");
    await expect(errors(analyst)).toHaveText([message]);
    await expect(analyst.find("player-number")).toHaveValue(number);
  }
});

test("leaving either form with changes asks first", async ({ analyst }) => {
  await startTeam(analyst, "Visitors", "VIS");
  await analyst.tap("back");
  await analyst.answer("cancel");
  await analyst.tap("add-player");
  await analyst.type("player-notes", "Left-footed");
  await analyst.tap("back");
  await analyst.answer("confirm");
  await expect(analyst.text("0 players")).toBeVisible();
  await analyst.tap("back");
  await expect(analyst.find("team-Visitors")).toBeVisible();
});

test("two quick taps on Save make one row", async ({ analyst }) => {
  const twice = (testId: string) =>
    analyst.find(testId).evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await startTeam(analyst, "Visitors", "VIS");
  await twice("add-player");
  await analyst.type("player-name", "Player 1");
  await twice("confirm");
  await expect(analyst.find("shirt-1")).toBeVisible();
  await twice("confirm");
  await expect(analyst.find("team-Visitors")).toContainText("1 player");
  expect((await analyst.stored()).teams).toHaveLength(1);
});

test("one tap adds shirts 1 to 18, which can be named later", async ({ analyst }) => {
  await startTeam(analyst, "Visitors", "VIS");
  await analyst.tap("add-shirts");
  await expect(analyst.text("18 players")).toBeVisible();
  await expect(analyst.find("add-shirts")).toBeDisabled();
  await analyst.tap("shirt-1");
  await analyst.type("player-name", "David Raya");
  await analyst.type("player-notes", "Plays short");
  await analyst.tap("confirm");
  await expect(analyst.find("shirt-1")).toContainText("David RayaGoalkeeper · Has notes");
});

test("each club is one tap to import, and a second tap keeps the edits", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("open-teams", "import-team", "import-Arsenal", "division-Championship");
  await analyst.tap("import-Burnley");
  await expect(analyst.find("import-Burnley")).toContainText("In your teams");
  await analyst.tap("back", "team-Arsenal");
  await analyst.type("team-name", "Gunners");
  await analyst.tap("confirm", "import-team", "import-Arsenal");
  expect((await analyst.stored()).teams).toMatchObject([
    { name: "Gunners", source: "bundled" },
    { name: "Burnley", source: "bundled" },
  ]);
});

test("search ignores case and accents", async ({ analyst }) => {
  await analyst.open(withClubs());
  await analyst.tap("open-teams");
  await expect(analyst.find("team-Brentford")).toBeInViewport();
  await analyst.type("team-search", " WRÉX ");
  await expect(analyst.find("team-Wrexham")).toBeVisible();
  await expect(analyst.find("team-Arsenal")).toBeHidden();
  await analyst.type("team-search", "zzz");
  await expect(analyst.text("No team found")).toBeVisible();
  await analyst.type("team-search", "");
  await expect(analyst.find("team-Arsenal")).toBeInViewport();
});

test("deleted teams all come back from the toast", async ({ analyst }) => {
  const tables = withClubs(["Arsenal", "Chelsea"]);
  await analyst.open(tables);
  await analyst.tap("open-teams");
  await analyst.tap("delete-team-Chelsea");
  await analyst.swipeLeft(analyst.find("team-Arsenal"));
  await expect(analyst.find("toast")).toContainText("Deleted Arsenal");
  await expect.poll(async () => (await analyst.stored()).players).toEqual([]);
  // Chromium spends the first touch after a swipe on stopping its fling.
  await analyst.find("toast-action").click();
  await expect(analyst.find("toast")).toContainText("Deleted Chelsea");
  // A click that follows the last one too soon is a bounce.
  await expect(async () => {
    await analyst.find("toast-action").click({ timeout: 1000 });
    await expect(analyst.text("Deleted Chelsea")).toBeHidden({ timeout: 1000 });
  }).toPass();
  await expect.poll(() => analyst.stored()).toEqual(tables);
});

test("a team in the match cannot be deleted", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-teams");
  await analyst.swipeLeft(analyst.find("team-France"));
  await expect(analyst.find("toast")).toContainText("France is in the current match");
  await expect(analyst.find("team-France")).toContainText("23 players · In the match");
});

test("only a player with no entries can be deleted", async ({ analyst }) => {
  await analyst.open(sampleMatch());
  await analyst.tap("open-teams", "team-France", "delete-shirt-6");
  await expect(analyst.find("toast")).toContainText("Paul Pogba has entries in the match.");
  await analyst.tap("toast-dismiss", "delete-shirt-3");
  await expect(analyst.find("shirt-3")).toBeHidden();
  await analyst.tap("toast-action");
  await expect(analyst.find("shirt-3")).toContainText("Presnel Kimpembe");
});
