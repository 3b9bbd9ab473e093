import { findRow } from "@/rules/core/change";
import { emptyMatch, member, sampleMatch } from "./support/matches";
import { expect, test } from "./support/test";

test("the card opens on a player's report, and lists any part of it", async ({ analyst }) => {
  const tables = sampleMatch();
  await analyst.page.setViewportSize({ width: 360, height: 740 });
  await analyst.open(tables);
  await analyst.tap("open-lineup", "card-home-13");
  await expect(analyst.find("player-heading")).toContainText("N'Golo Kanté");
  await expect(analyst.find("report-minutes")).toBeInViewport();
  await expect(analyst.find("player-substitutions")).toContainText(/Replaced by FRA 15 .*55′/);
  await expect(analyst.find("player-bookings")).toContainText(/Yellow card.*2\d′/);
  await analyst.tap("back", "card-home-10");
  const own = tables.events.filter(({ playerId }) => playerId === member(tables, "home", 10).id);
  await expect(analyst.find("player-count")).toHaveText(String(own.length));
  await expect(analyst.find("player-count-Shot:goal")).toHaveText("1");

  await expect(analyst.find("role-CM"), "the roles are folded").toHaveCount(0);
  await analyst.tap("role-list");
  await expect(analyst.find("role-CM")).toBeVisible();

  const inZone = await analyst.find("zone-3-2").innerText();
  await analyst.tap("zone-3-2");
  await expect(analyst.find("watch-these")).toBeInViewport({ ratio: 1 });
  await analyst.tap("list-these");
  await expect(analyst.find("log-count")).toHaveText(inZone);
  await expect(analyst.find("filter-player")).toContainText("FRA 10");
  await expect(analyst.find("filter-zone")).toContainText("Final third");
  await analyst.tap("filter-zone");
  await expect(analyst.find("log-count")).toHaveText(String(own.length));
  await analyst.tap("watch-these");
  await expect(analyst.page.getByRole("heading", { name: "Video", exact: true })).toBeVisible();
});

test("a rating of 11 is explained, and the rest is kept until it is mended", async ({
  analyst,
}) => {
  const tables = emptyMatch();
  await analyst.open(tables);
  await analyst.tap("open-lineup", "card-away-10");
  await analyst.type("player-role", " Deep  playmaker ");
  await analyst.type("player-match-notes", "Drops between the centre backs.\n<b>Left</b> side.");
  await analyst.type("player-conclusion", "Press him early.");
  await analyst.type("player-rating", "11");
  await analyst.type("player-judgment", "Ran the game.");
  await analyst.find("player-heading").scrollIntoViewIfNeeded();
  await analyst.tap("confirm");
  const message = "A rating is a whole number from 1 to 10.";
  await expect(analyst.find("toast")).toContainText(message);
  await expect(analyst.text(message)).toHaveCount(2);
  await analyst.tap("back");
  await analyst.answer("cancel");
  await analyst.type("player-rating", " 09 ");
  await analyst.tap("confirm");
  await expect(analyst.find("lineup-away-10")).toContainText("Starter · Deep playmaker");
  await expect(analyst.find("toast")).toHaveCount(0);

  await analyst.restart();
  await analyst.tap("open-lineup", "card-away-10");
  await expect(analyst.find("player-rating")).toHaveValue("9");
  const { matchPlayers } = await analyst.stored();
  expect(findRow(matchPlayers, member(tables, "away", 10).id)).toMatchObject({
    status: "starter",
    role: "Deep playmaker",
    notes: "Drops between the centre backs.\n<b>Left</b> side.",
    conclusion: "Press him early.",
    rating: 9,
    judgment: "Ran the game.",
  });
});

test("a listed role, tapped or typed, places the shirt in the picker", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-lineup", "card-home-2", "role-LB");
  await expect(analyst.find("player-role")).toHaveValue("Left back");
  await analyst.tap("confirm", "card-home-21");
  await analyst.type("player-role", " RIGHT-back");
  await expect(analyst.find("role-RB")).toBeChecked();
  await analyst.tap("confirm", "to-scouting", "cell-1-1", "sheet-skip");
  const left = await analyst.pointOn("player-home-2");
  const centre = await analyst.pointOn("player-home-4");
  const right = await analyst.pointOn("player-home-21");
  expect(left.y).toBeLessThan(centre.y);
  expect(centre.y).toBeLessThan(right.y);
});

test("what is typed on the card survives a kill, and leaving says truly what is not stored", async ({
  analyst,
}) => {
  await analyst.open(emptyMatch());
  await analyst.tap("open-lineup", "card-away-10");
  await analyst.type("player-judgment", "Ran the game.");
  for (const typed of ["1", "11"]) await analyst.type("player-rating", typed);
  await analyst.restart();
  await analyst.tap("open-lineup", "card-away-10");
  await expect(analyst.find("player-judgment")).toHaveValue("Ran the game.");
  await expect(analyst.find("player-rating")).toHaveValue("");

  await analyst.type("player-judgment", "Ran the game, then tired.");
  await analyst.type("player-rating", "6.5");
  await analyst.tap("back");
  await expect(analyst.page.getByRole("dialog")).toContainText("The rest has.");
  await analyst.answer("confirm");
  await analyst.tap("card-away-10");
  await expect(analyst.find("player-judgment")).toHaveValue("Ran the game, then tired.");
  await expect(analyst.find("player-rating")).toHaveValue("");
});
