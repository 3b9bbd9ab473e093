import { RECEPTION } from "@/rules/library/presets";
import type { Analyst } from "./support/analyst";
import { loggedMatch } from "./support/loggedMatch";
import { failWrites, openLog, row, save } from "./support/logView";
import { emptyMatch, member } from "./support/matches";
import { tagged } from "./support/tagged";
import { expect, test } from "./support/test";

const tables = loggedMatch();
const shot = tables.events[2]!;

async function edit(analyst: Analyst, text: string, match = tables) {
  await openLog(analyst, match);
  await analyst.press(row(analyst, text));
}

test("every field of an event can be changed, and the change undone", async ({ analyst }) => {
  await edit(analyst, "05:00");
  await analyst.type("entry-time", "20:15");
  await analyst.tap("period-2", "entry-action", "action-Tackle", "adjective-won");
  await expect(analyst.find("entry-minute")).toContainText("66′");
  await analyst.tap("entry-player", "player-away-10");
  await analyst.find("entry-no-location").scrollIntoViewIfNeeded();
  await analyst.tapPitch(0.05, 0.1);
  const { id: playerId, teamId } = member(tables, "away", 10);
  expect((await save(analyst)).events[2]).toEqual({
    ...shot,
    period: 2,
    clockMs: 1_215_000,
    timedBy: "hand",
    actionTypeId: "tackle",
    adjective: "won",
    teamId,
    playerId,
    x: expect.closeTo(0.95, 2),
    y: expect.closeTo(0.9, 2),
  });
  await expect(row(analyst, "20:15")).toContainText("Tackle · won");
  await analyst.tap("toast-action");
  await expect(row(analyst, "05:00")).toContainText("Shot · goal");
  expect((await analyst.stored()).events).toEqual(tables.events);
});

test("fields can be cleared, and an unedited time keeps its milliseconds", async ({ analyst }) => {
  await edit(analyst, "05:00");
  await analyst.tap("entry-no-adjective", "entry-player", "entry-no-player", "entry-no-location");
  const cleared = { ...shot, adjective: null, playerId: null, x: null, y: null };
  expect((await save(analyst)).events[2]).toEqual(cleared);
  await analyst.press(row(analyst, "05:00"));
  await analyst.tap("entry-no-team");
  expect((await save(analyst)).events[2]).toEqual({ ...cleared, teamId: null });
});

test("the players of that moment come first, and More has the rest", async ({ analyst }) => {
  await openLog(analyst, tables);
  await analyst.tap("filter-unfinished", "log-row");
  await expect(analyst.find("player-home-13")).toBeVisible();
  await expect(analyst.find("player-home-15")).toBeHidden();
  await analyst.tap("period-2");
  await expect(analyst.find("player-home-15")).toBeVisible();
  await expect(analyst.find("player-home-13")).toBeHidden();
  await analyst.tap("player-more", "player-home-13");
  expect((await save(analyst)).events[3]?.playerId).toBe(member(tables, "home", 13).id);
  await expect(analyst.text("Nothing unfinished")).toBeVisible();
});

test("a scroll that starts on the pitch scrolls, and sets nothing", async ({ analyst, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await edit(analyst, "46:30");
  await analyst.find("entry-delete").scrollIntoViewIfNeeded();
  const { x, y } = await analyst.pointOn("pitch");
  await analyst.drag(Array.from({ length: 12 }, (_, at) => ({ x, y: y + at * 12 })));
  await expect.poll(async () => (await analyst.pointOn("pitch")).y).toBeGreaterThan(y + 50);
  await expect(analyst.text("No location. Tap the pitch to set one.")).toBeVisible();
});

test("a bad time names its cause and loses nothing", async ({ analyst, page }) => {
  await edit(analyst, "05:00");
  await analyst.tap("adjective-blocked");
  for (const [typed, cause] of [
    ["12:75", "75 is too many: seconds go up to 59."],
    ["7:5", "Write the seconds with two digits, such as 7:05 or 7:50."],
    ["90", "Is 90 minutes or seconds?"],
    ["", "Write the time as minutes and seconds"],
  ] as const) {
    await analyst.type("entry-time", typed);
    await analyst.tap("confirm");
    await expect(page.getByRole("alert")).toContainText(cause);
    await expect(analyst.find("entry-time")).toHaveValue(typed);
  }
  await analyst.type("entry-time", "07.05");
  expect((await save(analyst)).events[2]).toMatchObject({ clockMs: 425_000, adjective: "blocked" });
  await analyst.press(row(analyst, "10:00"));
  await analyst.type("entry-time", " 7:05 ");
  expect((await save(analyst)).events[3]?.clockMs).toBe(425_000);
});

test("a note past 1,000 characters is refused, and stays typed", async ({ analyst, page }) => {
  await edit(analyst, "Croatia press high");
  await analyst.type("note-text", "a".repeat(1001));
  await analyst.tap("confirm");
  await expect(page.getByRole("alert")).toContainText("1,001 characters; the limit is 1,000");
  await expect(analyst.find("note-text")).toHaveValue("a".repeat(1001));
  await analyst.type("note-text", ' <b>"Press": 🔥 ');
  expect((await save(analyst)).notes[0]?.text).toBe('<b>"Press": 🔥');
  await expect(row(analyst, '<b>"Press": 🔥')).toBeVisible();
});

test("a reception shows as read, is stored as tagged, and what the analyst says wins", async ({
  analyst,
}) => {
  const touch = (number: number, clockMs: number) => ({
    side: "home" as const,
    number,
    clockMs,
    actionTypeId: RECEPTION,
    adjective: null,
  });
  await edit(analyst, "Pass · accurate", tagged(emptyMatch(), touch(6, 60_000), touch(10, 63_000)));
  await expect(analyst.find("entry-reading")).toContainText(
    "read as Pass · accurate because FRA 10 Mbappé",
  );
  await expect(analyst.find("adjective-accurate")).toBeChecked();
  await analyst.tap("entry-player", "player-away-10");
  await expect(analyst.find("entry-action")).toContainText("Ball lost");
  await analyst.tap("entry-player", "player-home-7");
  expect((await save(analyst)).events[0]).toMatchObject({
    actionTypeId: RECEPTION,
    adjective: null,
  });
  await expect(row(analyst, "01:00")).toContainText(/Pass · accurate.*Griezmann · as read/);
  await analyst.press(row(analyst, "01:00"));
  await analyst.tap("adjective-inaccurate");
  await expect(analyst.find("entry-reading")).toBeHidden();
  expect((await save(analyst)).events[0]).toMatchObject({
    actionTypeId: "pass",
    adjective: "inaccurate",
  });
  await expect(row(analyst, "01:00")).not.toContainText("as read");
});

test("an automatic red is edited through its second yellow", async ({ analyst }) => {
  await openLog(analyst, { ...tables, substitutions: [] });
  await analyst.tap("log-add", "entry-kind-bookings", "player-home-13");
  await analyst.type("entry-time", "25:00");
  await save(analyst);
  await analyst.press(row(analyst, "second yellow"));
  await expect(analyst.find("card-yellow")).toBeChecked();
  await analyst.type("entry-time", "26:00");
  expect((await save(analyst)).bookings.slice(1)).toMatchObject([
    { card: "yellow", clockMs: 1_560_000 },
    { card: "red", clockMs: 1_560_000, automatic: true },
  ]);
  await analyst.press(row(analyst, "second yellow"));
  await analyst.tap("entry-player", "player-away-10", "card-red");
  expect((await save(analyst)).bookings.slice(1)).toMatchObject([
    { card: "red", playerId: member(tables, "away", 10).id, automatic: false },
  ]);
});

test("a new period keeps the mark where it was tapped, and a hidden action", async ({
  analyst,
}) => {
  const actionTypes = tables.actionTypes.map((action) => ({
    ...action,
    hidden: action.id === "shot" || action.id === "cross",
    adjectives: action.adjectives.map((adjective) => ({ ...adjective, hidden: true })),
  }));
  await edit(analyst, "Shot · goal", { ...tables, actionTypes });
  await analyst.tap("entry-action");
  await expect(analyst.find("action-Shot")).toBeChecked();
  await expect(analyst.find("adjective-goal")).toBeChecked();
  await expect(analyst.find("action-Cross")).toBeHidden();
  await expect(analyst.find("adjective-blocked")).toBeHidden();
  await analyst.tap("period-2");
  // The teams have changed ends, so the mark that stays where it was tapped is stored turned.
  const moved = { period: 2, x: 0.1, y: 0.6, timedBy: "hand" };
  expect((await save(analyst)).events[2]).toEqual({ ...shot, ...moved });
});

test("leaving asks about unsaved changes, and Delete offers Restore", async ({ analyst }) => {
  await edit(analyst, "05:00");
  await analyst.tap("adjective-blocked", "back", "cancel");
  await expect(analyst.find("adjective-blocked")).toBeChecked();
  await analyst.tap("entry-delete");
  await expect(analyst.find("log-count")).toHaveText("4");
  await analyst.tap("toast-action");
  await expect(row(analyst, "05:00")).toContainText("Shot · goal");
});

test("television's time is offered both ways, and a red follows the yellow of its second", async ({
  analyst,
  page,
}) => {
  const bookings = [{ ...tables.bookings[0]!, clockMs: 1_200_600 }];
  await edit(analyst, "05:00", { ...tables, bookings, substitutions: [] });
  await analyst.tap("period-2");
  await analyst.type("entry-time", "64:15");
  await analyst.tap("confirm");
  await expect(page.getByRole("alert")).toContainText("64:15");
  await expect(analyst.find("time-as-period")).toContainText("90+20′");
  await analyst.tap("time-as-match");
  await expect(page.getByRole("alert")).toBeHidden();
  expect((await save(analyst)).events[2]).toMatchObject({ period: 2, clockMs: 1_155_000 });

  await analyst.tap("log-add", "entry-kind-bookings", "card-red", "player-home-13");
  await analyst.type("entry-time", "20:00");
  expect((await save(analyst)).bookings[1]).toMatchObject({
    card: "red",
    clockMs: 1_200_600,
    timedBy: "hand",
  });
});

test("two crossed substitutions are put right in one edit, which Undo takes back", async ({
  analyst,
}) => {
  const shirt = (number: number) => member(tables, "home", number).id;
  const [first, second] = [
    tables.substitutions[0]!,
    { ...tables.substitutions[1]!, outPlayerId: shirt(14) },
  ];
  await edit(analyst, "75′", { ...tables, substitutions: [first, second] });
  await analyst.tap("entry-enters", "player-home-15");
  await expect(analyst.find("entry-trade")).toContainText(/54′ substitution, to FRA 12 .* for 13/);
  expect((await save(analyst)).substitutions).toEqual([
    { ...first, inPlayerId: shirt(12) },
    { ...second, inPlayerId: shirt(15) },
  ]);
  await expect(analyst.find("toast")).toContainText("Saved both substitutions");
  await analyst.tap("toast-action");
  expect((await analyst.stored()).substitutions).toEqual([first, second]);
});

test("an open editor follows an Undo, and keeps its own edits, through a failed save too", async ({
  analyst,
}) => {
  await edit(analyst, "05:00");
  await analyst.type("entry-time", "3:00");
  await save(analyst);
  await analyst.press(row(analyst, "03:00"));
  await analyst.tap("adjective-blocked", "toast-action");
  await expect(analyst.find("entry-time")).toHaveValue("05:00");
  await failWrites(analyst, true);
  await analyst.tap("confirm");
  await expect(analyst.text(/Could not save/).first()).toBeVisible();
  await expect(analyst.find("adjective-blocked")).toBeChecked();
  await failWrites(analyst, false);
  expect((await save(analyst)).events[2]).toEqual({ ...shot, adjective: "blocked" });

  await analyst.tap("log-add", "action-Foul", "confirm");
  await analyst.press(row(analyst, "Foul"));
  await analyst.tap("toast-action");
  await expect(analyst.text("This entry is gone")).toBeVisible();
});
