import { countTaps, kickOff } from "./support/kickoff";
import { emptyMatch, member, sampleMatch } from "./support/matches";
import { CROATIA, FRANCE, NEXT_WEEK } from "./support/sheets";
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
    "used twice, first by 1 Lloris",
    "from 1 to 99",
  ]);
  await expect(analyst.page.getByRole("alert")).toHaveCount(0);
  await expect(analyst.find("sheet-summary")).toContainText(
    "New: De BruyneRenumbered: Mbappé from 10 to 7, Griezmann from 7 to 10",
  );
  await expect(analyst.find("sheet-player-7")).toContainText(
    "Antoine Griezmann is not on the sheet",
  );
  await analyst.tap("confirm");
  await expect(analyst.find("starters-home")).toHaveText("11/11");
  await expect(analyst.find("lineup-home-30")).toContainText("De BruyneOut");
  expect(member(await analyst.stored(), "home", 7).id).toBe(member(before, "home", 10).id);
  await analyst.tap("toast-action");
  await expect.poll(() => analyst.stored()).toEqual(before);
});

test("in the preview, lines are ticked and unticked, and a misspelt scorer is said to be himself", async ({
  analyst,
}) => {
  const before = sampleMatch();
  await analyst.open(before);
  await analyst.tap("open-lineup", "paste-home");
  await analyst.type("sheet-text", "Meet 15 mins before kick off\n10 Mbape\n30 Quill\nRenner");
  await expect(analyst.find("sheet-summary")).toContainText("New: Mbape, Quill");
  await analyst.tap("sheet-player-30", "sheet-who-10", "sheet-is-10");
  await analyst.press(analyst.find("sheet-fault").filter({ hasText: "Renner" }));
  await expect(analyst.find("sheet-summary")).toContainText(
    "New: RennerRenamed: Kylian Mbappé to Mbape",
  );
  await analyst.tap("confirm");
  await expect(analyst.find("lineup-home-24")).toContainText("Renner");
  const tables = await analyst.stored();
  expect(member(tables, "home", 10)).toMatchObject({
    id: member(before, "home", 10).id,
    name: "Mbape",
  });
  expect(tables.players).toHaveLength(before.players.length + 1);
});

test("the opponent's sheet is named at the top, asked about, and can go to him instead", async ({
  analyst,
}) => {
  const before = emptyMatch();
  await analyst.open(before);
  await analyst.tap("open-lineup", "paste-home");
  await analyst.type("sheet-text", CROATIA);
  await expect(analyst.find("sheet-warning")).toContainText("looks like the sheet of Croatia");
  await analyst.tap("confirm");
  await expect(analyst.page.getByRole("dialog")).toContainText("Add these players to France?");
  await analyst.answer("cancel");
  await analyst.tap("sheet-other-team");
  await expect(analyst.find("sheet-warning")).toBeHidden();
  await analyst.tap("confirm");
  await expect(analyst.find("toast")).toContainText("Saved 14 players");
  expect((await analyst.stored()).players).toEqual(before.players);
});

test("after kickoff a sheet changes the lineup only if asked, and says whose minutes go", async ({
  analyst,
}) => {
  await analyst.open({ ...sampleMatch(), substitutions: [] });
  await analyst.tap("open-lineup", "paste-home");
  await analyst.type("sheet-text", NEXT_WEEK);
  await expect(analyst.find("sheet-summary")).toHaveText("11 players");
  await analyst.tap("first-eleven");
  await expect(analyst.find("sheet-summary")).toContainText(
    "Into the side: FekirOut of the side: Giroud",
  );
  await expect(analyst.find("sheet-warning")).toContainText(
    "Giroud 0 instead of 90; Fekir 90 instead of 0",
  );
});

test("a paste of too many lines is refused whole, and empty lines do not count", async ({
  analyst,
  page,
}) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  async function paste(text: string) {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await analyst.find("sheet-text").press("ControlOrMeta+V");
  }
  await analyst.open(emptyMatch());
  await analyst.tap("open-lineup", "paste-home");
  await paste("1 Lloris");
  await paste("\n7 Quill".repeat(500));
  await expect(analyst.text("none of it was taken")).toBeVisible();
  await expect(analyst.find("sheet-text")).toHaveValue("1 Lloris");
  await paste(`${"\n".repeat(19_000)}4 Varane`);
  await expect(analyst.find("sheet-text")).toHaveValue("1 Lloris\n4 Varane");
  await expect(analyst.text("none of it was taken")).toBeHidden();
  await expect(analyst.find("sheet-summary")).toHaveText("2 players");
});

test("ticking a line moves no line, though the summary above it grows and shrinks", async ({
  analyst,
}) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-lineup", "paste-home");
  await analyst.type("sheet-text", "1 Lloris\n7 Mbappé\n4 Varane\nRenner\n6 Pogba");
  const lines = analyst.find(/^sheet-(player|fault)/);
  await expect(lines).toHaveCount(5);
  const last = await lines.last().boundingBox();
  for (const [at, summary] of [
    [3, /New: RennerRenumbered/],
    [1, /New: Renner$/],
    [3, /left out$/],
  ] as const) {
    await analyst.press(lines.nth(at));
    await expect(analyst.find("sheet-summary")).toHaveText(summary);
    expect(await lines.last().boundingBox()).toEqual(last);
  }
});
