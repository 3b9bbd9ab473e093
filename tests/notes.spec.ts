import { changeSettings, defaultFields } from "@/rules/core/settings";
import { row } from "./support/logView";
import { after, emptyMatch, member } from "./support/matches";
import { expect, test } from "./support/test";

test("a note takes the default player, can name another, and shows on his card", async ({
  analyst,
}) => {
  const match = emptyMatch();
  const { id: playerId, teamId } = member(match, "home", 10);
  await analyst.open(
    after(match, (tables) => changeSettings(tables, defaultFields({ teamId, playerId }))),
  );
  await analyst.tap("tab-scouting", "quick-note");
  await expect(analyst.find("note-player")).toContainText("FRA 10");
  await analyst.type("note-text", "Drops deep");
  await analyst.tap("note-player", "other-squad", "player-away-10");
  await expect(analyst.find("note-text")).toHaveValue("Drops deep");
  await analyst.tap("confirm", "tab-log", "log-add", "entry-kind-notes");
  await analyst.type("note-text", "Stays wide");
  await analyst.tap("confirm");
  await expect(row(analyst, "Stays wide")).toContainText("FRA 10");
  await analyst.tap("tab-home", "open-lineup", "card-away-10");
  await expect(analyst.find("player-note")).toHaveText("1′Drops deep");
  await analyst.tap("player-note", "entry-player", "entry-no-player", "confirm");
  await expect(analyst.find("player-heading")).toBeVisible();
  await expect(analyst.find("player-note")).toHaveCount(0);
});

test("a binned note comes back, even into a new one that is still empty", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("tab-scouting", "quick-note");
  await analyst.type("note-text", "Wind");
  await analyst.tap("sheet-discard", "quick-note");
  await expect(analyst.find("note-text")).toHaveValue("");
  await analyst.tap("toast-action");
  await expect(analyst.find("note-text")).toHaveValue("Wind");
  await analyst.tap("confirm");
  await expect(analyst.find("recent-1")).toContainText("Wind");
  expect(await analyst.stored()).toMatchObject({ notes: [{ text: "Wind" }], noteDrafts: [] });
});
