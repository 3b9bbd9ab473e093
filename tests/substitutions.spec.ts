import { loggedMatch, rollingMatch } from "./support/loggedMatch";
import { openLog, row, timesShown } from "./support/logView";
import { emptyMatch, member } from "./support/matches";
import { expect, test } from "./support/test";

const rolling = rollingMatch([10, 13, 15], [20, 15, 13], [30, 13, 12]);

test("a wrong off-and-back pair is deleted together, and restored together", async ({
  analyst,
  page,
}) => {
  await openLog(analyst, rolling);
  await analyst.press(row(analyst, "20:00"));
  await analyst.tap("entry-delete");
  await expect(page.getByRole("dialog")).toContainText("10′ FRA 15 Nzonzi for 13 Kanté");
  await analyst.answer("cancel");
  expect((await analyst.stored()).substitutions).toEqual(rolling.substitutions);
  await analyst.tap("entry-delete");
  await analyst.answer("confirm");
  await expect.poll(() => timesShown(analyst)).toEqual(["30:00"]);
  await analyst.tap("toast-action");
  await expect.poll(() => timesShown(analyst)).toEqual(["10:00", "20:00", "30:00"]);
});

test("a missed off-and-back pair is added together", async ({ analyst, page }) => {
  await openLog(analyst, rollingMatch([30, 13, 12]));
  await analyst.tap("log-add", "entry-kind-substitutions");
  await analyst.type("entry-time", "10:00");
  await analyst.tap("player-home-13", "player-home-15", "confirm");
  await expect(page.getByRole("alert")).toContainText("30′ substitution impossible");
  await expect(page.getByRole("alert")).toBeInViewport();
  await analyst.tap("entry-returns");
  await analyst.type("return-time", "9:00");
  await analyst.tap("confirm");
  await expect(page.getByRole("alert")).toHaveText("The return must come after the substitution.");
  await expect(page.getByRole("alert")).toBeInViewport();
  await analyst.type("return-time", "20:00");
  await analyst.tap("confirm");
  await expect.poll(() => timesShown(analyst)).toEqual(["10:00", "20:00", "30:00"]);
  await expect(row(analyst, "20:00")).toContainText("FRA 13 Kanté for 15 Nzonzi");
});

test("deleting a substitution says what becomes of the entrant's events", async ({
  analyst,
  page,
}) => {
  await openLog(analyst, loggedMatch());
  await analyst.swipeLeft(row(analyst, "09:00"));
  await expect(page.getByRole("dialog")).toContainText("75′ FRA 12 Tolisso for 15 Nzonzi");
  // For half a second Chromium spends a touch on stopping the swipe's fling.
  await page.getByRole("dialog").getByTestId("confirm").click();
  await analyst.tap("open-history");
  await expect(analyst.find("history-row")).toContainText("1 event by Nzonzi");
  expect(await analyst.stored()).toMatchObject({ substitutions: [], events: { length: 5 } });
});

test("an edit that makes a later substitution impossible offers to remove it", async ({
  analyst,
  page,
}) => {
  const tables = loggedMatch();
  await openLog(analyst, tables);
  await analyst.press(row(analyst, "09:00"));
  await analyst.tap("entry-enters", "player-home-18", "confirm");
  await expect(page.getByRole("dialog")).toContainText("75′ FRA 12 Tolisso for 15 Nzonzi");
  await analyst.answer("cancel");
  expect((await analyst.stored()).substitutions).toEqual(tables.substitutions);
  await analyst.tap("confirm");
  await analyst.answer("confirm");
  await expect(analyst.find("toast")).toContainText("Removed 1 substitution");
  expect((await analyst.stored()).substitutions).toEqual([
    { ...tables.substitutions[0], inPlayerId: member(tables, "home", 18).id },
  ]);
});

test("half-entered substitutions and bookings are unfinished, and are finished in the log", async ({
  analyst,
}) => {
  const tables = emptyMatch();
  const [kante, nzonzi] = [member(tables, "home", 13), member(tables, "home", 15)];
  const stamp = { matchId: tables.matches[0]!.id, period: 1 as const, createdAt: 7 };
  await openLog(analyst, {
    ...tables,
    matchPlayers: tables.matchPlayers.filter(({ id }) => id !== nzonzi.id),
    halfEntries: [
      { ...stamp, id: 1, kind: "substitution", clockMs: 600_400, playerId: kante.id },
      { ...stamp, id: 2, kind: "booking", clockMs: 900_000, playerId: null },
    ],
  });
  await analyst.tap("filter-unfinished");
  await expect.poll(() => timesShown(analyst)).toEqual(["10:00", "15:00"]);
  await analyst.press(row(analyst, "Kanté"));
  await analyst.tap("player-home-15", "confirm");
  await expect.poll(() => timesShown(analyst)).toEqual(["15:00"]);
  await analyst.tap("log-row", "entry-delete");
  await expect(analyst.text("Nothing unfinished")).toBeVisible();
  const stored = await analyst.stored();
  expect(stored.halfEntries).toEqual([]);
  expect(stored.substitutions).toMatchObject([
    { ...stamp, clockMs: 600_400, inPlayerId: nzonzi.id },
  ]);
  expect(stored.substitutions[0]?.timedBy).toBeUndefined();
  expect(member(stored, "home", 15).status).toBe("reserve");
});
