import { chooseTeams } from "./support/kickoff";
import { withClubs } from "./support/league";
import { emptyMatch, member, sampleMatch } from "./support/matches";
import { expect, test } from "./support/test";

test("acceptance 3: Lineup toggle", async ({ analyst }) => {
  await analyst.open(withClubs(["Arsenal", "Chelsea"]));
  await analyst.tap("create-match");
  await chooseTeams(analyst, "Arsenal", "Chelsea");
  await analyst.tap("confirm");
  const saka = analyst.find("lineup-home-7");
  await expect(saka).toContainText("Out");
  await analyst.press(saka);
  await expect(saka).toContainText("Starter");
  await expect(analyst.find("starters-home")).toHaveText("1/11");
  await analyst.press(saka);
  await expect(saka).toContainText("Reserve");
  await expect(analyst.find("starters-home")).toHaveText("0/11");

  await analyst.restart();
  await analyst.tap("open-lineup");
  await expect(saka).toContainText("Reserve");
  await analyst.press(saka);
  await expect(saka).toContainText("Out");
});

test("a twelfth starter is saved with a warning, and no tile moves", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-lineup");
  const place = await analyst.find("lineup-home-4").boundingBox();
  await analyst.tap("lineup-home-3", "lineup-home-3");
  await expect(analyst.find("starters-home")).toHaveText("12/11");
  await expect(analyst.find("too-many-home")).toContainText("France has 12 starters");
  await expect(analyst.find("too-many-away")).toHaveCount(0);
  expect(await analyst.find("lineup-home-4").boundingBox()).toEqual(place);
  await analyst.tap("to-scouting", "cell-1-1", "sheet-skip");
  await expect(analyst.find("player-home-3")).toBeVisible();
});

test("later changes show beside the kickoff statuses", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("tab-scouting", "quick-substitution", "player-home-9", "player-home-18");
  await analyst.tap("quick-booking", "player-away-10", "card-red", "period", "open-lineup");
  await expect(analyst.find("lineup-home-9")).toContainText(/Starter.*1′ now reserve/);
  await expect(analyst.find("lineup-home-18")).toContainText(/Reserve.*1′ now starter/);
  await expect(analyst.find("lineup-away-10")).toContainText(/Starter.*1′ sent off/);
  await expect(analyst.find("starters-home")).toHaveText("11/11");
});

test("a status that a substitution needs is refused, and mended through it", async ({
  analyst,
}) => {
  await analyst.open(sampleMatch());
  await analyst.tap("open-lineup", "lineup-home-9");
  await expect(analyst.find("toast")).toContainText(/substitution \(18 Nabil Fekir for 9 Olivier/);
  await expect(analyst.find("lineup-home-9")).toContainText("Starter");
  await analyst.tap("toast-action", "entry-delete");
  await analyst.tap("lineup-home-9");
  await expect(analyst.find("lineup-home-9")).toHaveText(/Reserve · ST$/);
});

test("after kickoff, a tap or a smaller side says whose minutes go, and can be undone", async ({
  analyst,
}) => {
  const before = { ...sampleMatch(), substitutions: [] };
  await analyst.open(before);
  await analyst.tap("open-lineup", "lineup-home-10");
  await expect(analyst.find("toast")).toContainText(/Mbappé 0 instead of 90.*events? by Mbappé/);
  await analyst.tap("toast-action", "open-pitch", "shape", "size-10", "shape-4-4-1");
  await expect(analyst.find("toast")).toContainText(/4-4-1.*0 instead of 90/);
  await analyst.tap("toast-action");
  await expect.poll(() => analyst.stored()).toEqual(before);
});

test("a formation is saved for the ticked team only, and opens its next match", async ({
  analyst,
}) => {
  const tables = emptyMatch();
  await analyst.open(tables);
  await analyst.tap("open-lineup", "card-home-10", "role-ST", "confirm");
  await analyst.tap("save-formation", "keep-away");
  await analyst.type("formation-home", "x".repeat(31));
  await analyst.tap("confirm");
  await expect(analyst.text("Use at most 30 characters.")).toBeVisible();
  await analyst.type("formation-home", " 4-4-2  diamond ");
  await analyst.tap("confirm");
  await expect(analyst.find("toast")).toContainText("Formation saved");

  await analyst.restart();
  await analyst.tap("create-match", "home-team");
  await expect(analyst.find("pick-France")).toContainText("4-4-2 diamond");
  await analyst.tap("pick-France", "confirm");
  await analyst.answer("confirm");
  await expect(analyst.find("starters-home")).toHaveText("11/11");
  await expect(analyst.find("starters-away")).toHaveText("0/11");
  await expect(analyst.find("lineup-home-10")).toContainText("Starter · ST");
});

test("an empty squad leads to the team editor", async ({ analyst }) => {
  const tables = emptyMatch();
  const { teamId } = member(tables, "away", 10);
  const others = <R extends { teamId: string }>(rows: readonly R[]) =>
    rows.filter((row) => row.teamId !== teamId);
  await analyst.open({
    ...tables,
    players: others(tables.players),
    matchPlayers: others(tables.matchPlayers),
  });
  await analyst.tap("open-lineup");
  await expect(analyst.text("This team has no players yet.")).toBeVisible();
  await analyst.tap("edit-squad-away", "add-shirts", "confirm", "bench-away");
  await expect(analyst.find("lineup-away-18")).toContainText("Reserve");
});

test("on the pitch, a formation is chosen, shirts swap, and it is saved by its own name", async ({
  analyst,
}) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-lineup", "open-pitch");
  const left = async (number: number) => (await analyst.pointOn(`spot-home-${number}`)).x;
  await expect(analyst.find("shape")).toContainText("4-2-3-1");
  expect(await left(21)).toBeLessThan(await left(2));
  await analyst.tap("spot-home-21", "spot-home-2");
  await expect.poll(async () => (await left(2)) < (await left(21))).toBe(true);
  await analyst.tap("spot-home-9", "spot-home-18");
  await expect(analyst.find("lineup-pitch").getByTestId("spot-home-18")).toBeVisible();
  await analyst.tap("shape", "shape-5-2-3", "pitch-team-away");
  await analyst.tap("shape", "size-7", "shape-2-3-1");
  await expect(analyst.find("lineup-pitch").getByRole("checkbox")).toHaveCount(7);
  await analyst.tap("toast-action");
  await expect(analyst.find("shape")).toContainText("4-1-4-1");
  await analyst.tap("back", "save-formation", "confirm");
  await expect(analyst.find("toast")).toContainText("Formations saved");
  expect((await analyst.stored()).teams).toMatchObject([
    { formation: "5-2-3" },
    { formation: "4-1-4-1" },
  ]);
  await analyst.tap("open-pitch", "shape", "size-7", "shape-2-3-1", "back");
  await expect(analyst.find("starters-home")).toHaveText("7/7");
  await expect(analyst.find("starters-away")).toHaveText("11/11");
});
