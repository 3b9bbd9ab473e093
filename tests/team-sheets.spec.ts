import { countTaps, kickOff } from "./support/kickoff";
import { emptyMatch, member } from "./support/matches";
import { CROATIA, FRANCE } from "./support/sheets";
import { expect, test } from "./support/test";

test("from a fresh install, two pasted sheets reach kickoff within 18 taps", async ({
  analyst,
}) => {
  await analyst.open();
  const taps = await countTaps(analyst);
  await analyst.tap("create-match");
  for (const [side, name, sheet] of [
    ["home", "France", FRANCE],
    ["away", "Croatia", CROATIA],
  ] as const) {
    // Both fields take the focus, so the keyboard needs no tap.
    await analyst.tap(`${side}-team`, "add-team");
    await expect(analyst.find("team-name")).toBeFocused();
    await analyst.page.keyboard.insertText(name);
    await analyst.tap("paste-sheet");
    await expect(analyst.find("sheet-text")).toBeFocused();
    await analyst.page.keyboard.insertText(sheet);
    await expect(analyst.find("sheet-summary")).toContainText("11 starters");
    await analyst.tap("confirm");
    await expect(analyst.find(`${side}-team`)).toContainText(name);
  }
  await analyst.tap("confirm");
  await expect(analyst.find("starters-home")).toHaveText("11/11");
  await expect(analyst.find("starters-away")).toHaveText("11/11");
  await kickOff(analyst);
  await expect(analyst.find("clock")).not.toHaveText("00:00");
  await expect(analyst.find("score")).toHaveText("FRA 0–0 CRO");
  const count = await taps();
  expect(count).toBeGreaterThanOrEqual(12);
  expect(count).toBeLessThanOrEqual(18);
  const { teams, players } = await analyst.stored();
  expect(players).toHaveLength(29);
  expect(teams[0]!.color).not.toBe(teams[1]!.color);
});

test("a sheet pasted into a lineup shows its faults, updates the squad, and can be undone", async ({
  analyst,
}) => {
  const before = emptyMatch();
  await analyst.open(before);
  await analyst.tap("open-lineup", "paste-home", "confirm");
  await expect(analyst.text("No player was found.")).toBeVisible();
  await analyst.type("sheet-text", "1 Lloris, ".repeat(2001));
  await expect(analyst.text("at most 20,000 characters")).toBeVisible();
  await expect(analyst.find("sheet-preview")).toHaveCount(0);

  await analyst.type("sheet-text", "1 Lloris\nVarane\n1 Areola\n100 Pogba\n7 Mbappé\n30 De Bruyne");
  await expect(analyst.find("sheet-fault")).toContainText([
    "no shirt number",
    "used twice, first by Lloris",
    "from 1 to 99",
  ]);
  await expect(analyst.page.getByRole("alert")).toHaveCount(0);
  await expect(analyst.find("sheet-player-7")).toContainText("Wore 10 until now");
  await expect(analyst.text("Antoine Griezmann is not on the sheet")).toBeVisible();
  await analyst.tap("confirm");
  await expect(analyst.find("starters-home")).toHaveText("3/11");
  await expect(analyst.find("lineup-home-30")).toContainText("De BruyneStarter");
  expect(member(await analyst.stored(), "home", 7).id).toBe(member(before, "home", 10).id);
  await analyst.tap("toast-action");
  await expect.poll(() => analyst.stored()).toEqual(before);
});
