import type { Tables } from "@/rules/core/model";
import { matchPlayerOf } from "@/rules/match/lineupEdits";
import { withClubs } from "./support/league";
import { after, emptyMatch, member } from "./support/matches";
import { expect, test } from "./support/test";

const rated = (tables: Tables) => {
  const row = matchPlayerOf(tables, member(tables, "home", 4).id);
  return { matchPlayers: { put: [{ ...row, rating: 8, judgment: "Calm" }] } };
};

test("a rated starter, and the match that rates him, go only after a question", async ({
  analyst,
}) => {
  const before = after(emptyMatch(), rated);
  const dialog = analyst.page.getByRole("dialog");
  await analyst.open(before);
  await analyst.tap("load-sample");
  await expect(dialog).toContainText("1 rating, 1 judgment");
  await analyst.answer("cancel");
  await analyst.tap("open-teams", "team-France", "delete-shirt-4");
  await expect(dialog).toContainText("1 rating, 1 judgment, 1 place in the starting lineup");
  await analyst.answer("cancel");
  expect(await analyst.stored()).toEqual(before);
  await analyst.tap("delete-shirt-4");
  await analyst.answer("confirm");
  await expect(analyst.find("shirt-4")).toBeHidden();
  await analyst.tap("toast-action");
  await expect
    .poll(async () => (await analyst.stored()).matchPlayers)
    .toEqual(expect.arrayContaining([...before.matchPlayers]));
});

test("a club of one's own goes only after a question that counts its players", async ({
  analyst,
}) => {
  await analyst.open();
  await analyst.tap("open-teams", "add-team");
  await analyst.type("team-name", "Rovers");
  await analyst.tap("add-shirts");
  await analyst.find("shirt-1").waitFor();
  await analyst.tap("confirm", "delete-team-Rovers");
  await expect(analyst.page.getByRole("dialog")).toContainText("18 players");
  await analyst.answer("cancel");
  expect((await analyst.stored()).players).toHaveLength(18);
});

test("added shirts can be undone, and Discard takes back a rename", async ({ analyst }) => {
  const before = withClubs(["Arsenal"]);
  await analyst.open(before);
  await analyst.tap("open-teams", "team-Arsenal");
  await analyst.type("team-name", "Gunners");
  await analyst.tap("add-shirts");
  await expect(analyst.find("toast")).toContainText(/Added \d+ shirts/);
  await analyst.tap("toast-action", "add-player", "back", "back");
  await analyst.answer("confirm");
  await expect(analyst.find("team-Arsenal")).toBeVisible();
  expect(await analyst.stored()).toEqual(before);
});

test("two numbers swap, a shirt is renamed, and the next name takes the focus", async ({
  analyst,
}) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-lineup", "edit-squad-home", "shirt-1");
  await analyst.type("player-number", "2");
  await analyst.type("player-shirt-name", "Hugo");
  await analyst.tap("confirm");
  await expect(analyst.text("Benjamin Pavard wears 2, and will get 1")).toBeVisible();
  await analyst.answer("confirm");
  await expect(analyst.find("shirt-1")).toContainText("Benjamin Pavard");

  await analyst.tap("add-player");
  for (const name of ["Ferland Mendy", "Virgil van Dijk"]) {
    await expect(analyst.find("player-name")).toBeFocused();
    await analyst.page.keyboard.insertText(name);
    await analyst.page.keyboard.press("Enter");
    await expect(analyst.text(new RegExp(`Added \\d+ ${name}`))).toBeVisible();
  }
  await analyst.tap("confirm");
  await analyst.find("add-player").waitFor();
  await analyst.tap("back");
  await expect(analyst.find(/^lineup-home-(2|22|24|25)$/)).toContainText([
    "Hugo",
    "B. Mendy",
    "F. Mendy",
    "van Dijk",
  ]);
});

test("a renamed copy says so and can be imported again, and no old search hides it", async ({
  analyst,
}) => {
  const clubs = withClubs(["Arsenal"]);
  await analyst.open({ ...clubs, teams: [{ ...clubs.teams[0]!, name: "Gunners" }] });
  await analyst.tap("open-teams");
  await analyst.type("team-search", "gun");
  await analyst.tap("import-team");
  await expect(analyst.find("import-Arsenal")).toContainText("In your teams as Gunners");
  await analyst.tap("import-again-Arsenal", "back");
  await expect(analyst.find("team-Arsenal")).toBeVisible();
  await expect(analyst.find("team-Gunners")).toBeVisible();
});
