import { loggedMatch } from "./support/loggedMatch";
import { openLog, row, save, timesShown } from "./support/logView";
import { emptyMatch, longMatch, member } from "./support/matches";
import { expect, test } from "./support/test";

const tables = loggedMatch();

test("a missed event is added once, at the chosen time", async ({ analyst, page }) => {
  await openLog(analyst, tables);
  await analyst.tap("log-add", "confirm");
  await expect(page.getByRole("alert")).toHaveText("Choose an action.");
  await analyst.type("entry-time", "7:30");
  await analyst.tap("action-Foul", "player-away-21");
  await analyst.find("confirm").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(analyst.find("log-count")).toHaveText("6");
  await expect.poll(async () => (await timesShown(analyst))[1]).toBe("07:30");
  await analyst.restart();
  expect((await analyst.stored()).events.slice(5)).toMatchObject([
    { period: 1, clockMs: 450_000, actionTypeId: "foul", playerId: member(tables, "away", 21).id },
  ]);
});

test("a missed note can be the log's first entry", async ({ analyst }) => {
  await openLog(analyst, emptyMatch());
  await analyst.tap("log-add", "entry-kind-notes");
  await analyst.type("note-text", "Late kickoff");
  await save(analyst);
  await expect(row(analyst, "Late kickoff")).toBeInViewport();
  await expect(analyst.find("log-count")).toHaveText("0");
});

test("a missed substitution of the default player offers his replacement", async ({ analyst }) => {
  await analyst.open(tables);
  await analyst.tap("tab-scouting", "default-chip", "player-home-10", "tab-log", "log-add");
  await analyst.tap("entry-kind-substitutions", "period-3", "player-home-10", "player-home-18");
  expect((await save(analyst)).substitutions[2]).toMatchObject({ period: 3, clockMs: 0 });
  await expect(analyst.find("toast")).toContainText("the default, has left the pitch");
  await expect(analyst.find("toast-action")).toHaveText("Use FRA 18");
});

test("a full match refuses another event, and keeps the form", async ({ analyst, page }) => {
  await openLog(analyst, longMatch(10_000));
  await analyst.tap("log-add", "action-Foul", "confirm");
  await expect(page.getByRole("alert")).toContainText("10,000 events");
  await expect(analyst.find("entry-action")).toContainText("Foul");
});
