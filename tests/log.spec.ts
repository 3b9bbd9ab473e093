import type { Analyst } from "./support/analyst";
import { loggedMatch } from "./support/loggedMatch";
import { openLog, row, timesShown } from "./support/logView";
import { emptyMatch, freshInstall, longMatch } from "./support/matches";
import { expect, test } from "./support/test";

const ALL = ["05:00", "10:00", "20:00", "30:00", "46:30", "00:10", "09:00", "15:00", "30:00"];

/** Waits until the rows are the same at two looks in a row. */
async function expectSettled(analyst: Analyst) {
  let seen = "";
  await expect(async () => {
    const [earlier, now] = [seen, (seen = String(await timesShown(analyst)))];
    expect(now).toBe(earlier);
  }).toPass();
}

test("a first-half event at 46:30 sorts before a second-half one at 00:10", async ({ analyst }) => {
  await openLog(analyst, loggedMatch());
  await expect.poll(() => timesShown(analyst)).toEqual(ALL);
  await expect(row(analyst, "46:30")).toContainText("45+2′");
  await expect(row(analyst, "00:10")).toContainText("46′");
  await expect(analyst.find("log-count")).toHaveText("5");
  await analyst.tap("log-order");
  await expect.poll(() => timesShown(analyst)).toEqual([...ALL].reverse());
});

test("filters by team, player, category, action, outcome, time and unfinished", async ({
  analyst,
}) => {
  await openLog(analyst, loggedMatch());
  const steps: [taps: string[], count: number, times: string[]][] = [
    [["filter-home"], 2, ["05:00", "20:00", "09:00", "15:00", "30:00"]],
    [["filter-away"], 2, ["46:30", "00:10"]],
    [["filter-category-attack"], 1, ["00:10"]],
    [["filter-away"], 2, ["05:00", "00:10"]],
    [["filter-category-defence"], 3, ["05:00", "10:00", "00:10"]],
    [["filter-clear", "filter-player", "player-home-15"], 1, ["09:00", "15:00", "30:00"]],
    [["filter-player", "player-home-13"], 0, ["20:00", "09:00"]],
    [["filter-player", "filter-player-all"], 5, ALL],
    [["filter-time", "span-2"], 2, ALL.slice(5)],
    [["filter-action", "action-Pass"], 1, ["15:00"]],
    [["filter-time", "span-match"], 2, ["46:30", "15:00"]],
    [["filter-action", "action-Shot", "filter-outcome", "adjective-blocked"], 0, []],
    [["filter-action", "filter-action-all", "filter-outcome", "filter-success"], 1, ["05:00"]],
    [["filter-outcome", "cancel", "filter-clear", "filter-unfinished"], 1, ["10:00"]],
  ];
  for (const [taps, count, times] of steps) {
    await analyst.tap(...taps);
    await expect(analyst.find("log-count")).toHaveText(String(count));
    await expect.poll(() => timesShown(analyst)).toEqual(times);
  }
});

test("filters outlast a visit to another tab, but not the match", async ({ analyst }) => {
  await openLog(analyst, freshInstall());
  await expect(analyst.text("No match yet")).toBeVisible();
  await analyst.tap("tab-home", "load-sample", "tab-log", "filter-away", "tab-scouting", "tab-log");
  await expect(analyst.find("filter-away")).toBeChecked();
  await analyst.tap("tab-home", "retag-sample", "confirm", "tab-log");
  await expect(analyst.find("filter-away")).not.toBeChecked();
});

test("an empty log and an empty result say what to do next", async ({ analyst }) => {
  await openLog(analyst, emptyMatch());
  await expect(analyst.find("log-count")).toHaveText("0");
  await analyst.press(analyst.text("Start tagging"));
  await analyst.tap("cell-1-1", "sheet-skip", "player-home-10", "sheet-skip", "tab-log");
  await analyst.tap("filter-unfinished");
  await expect(analyst.find("log-row")).toContainText("Add outcome");
  await analyst.tap("log-row", "adjective-blocked", "confirm");
  await expect(analyst.text("Nothing unfinished")).toBeVisible();
  await analyst.tap("filter-away");
  await expect(analyst.text("Nothing matches")).toBeVisible();
  await analyst.press(analyst.text("Show all entries"));
  await expect(analyst.find("log-row")).toHaveCount(1);
});

test("a swipe deletes one entry, and its toast restores it", async ({ analyst }) => {
  const tables = loggedMatch();
  await openLog(analyst, tables);
  await analyst.swipeLeft(row(analyst, "05:00"));
  await expect.poll(() => timesShown(analyst)).toEqual(ALL.slice(1));
  await expect(analyst.find("log-count")).toHaveText("4");
  // For half a second Chromium spends a touch on stopping the swipe's fling.
  await analyst.find("toast-action").click();
  await expect.poll(() => timesShown(analyst)).toEqual(ALL);
  expect((await analyst.stored()).events).toEqual(tables.events);
});

test("deletes in a row are restored one by one", async ({ analyst, page }) => {
  const tables = loggedMatch();
  await openLog(analyst, tables);
  await analyst.bounce(page.getByRole("button", { name: "Delete Substitution, 75′" }));
  await analyst.press(page.getByRole("button", { name: "Delete Substitution, 54′" }));
  await expect(analyst.find("toast")).toContainText("Removed Substitution · 09:00");
  expect((await analyst.stored()).substitutions).toEqual([]);
  await analyst.tap("toast-action", "toast-action");
  await expect.poll(() => timesShown(analyst)).toEqual(ALL);
  expect((await analyst.stored()).substitutions).toEqual(tables.substitutions);
});

test("a star marks any entry, takes a line of text, and is a filter", async ({ analyst, page }) => {
  await openLog(analyst, loggedMatch());
  await analyst.tap("filter-starred");
  await expect(analyst.text("Nothing starred")).toBeVisible();
  await analyst.tap("filter-starred");
  await analyst.press(page.getByRole("button", { name: "Star: Yellow card, 20′" }));
  await analyst.press(page.getByRole("button", { name: "Star: Note, 30′" }));
  await analyst.tap("filter-starred");
  await expect.poll(() => timesShown(analyst)).toEqual(["20:00", "30:00"]);
  await analyst.press(row(analyst, "20:00"));
  await analyst.type("entry-caption", " Needless ");
  await analyst.tap("confirm");
  await expect(row(analyst, "20:00")).toContainText("Kanté · Needless");
  await analyst.press(row(analyst, "30:00"));
  await analyst.type("note-text", "");
  await analyst.tap("entry-starred", "confirm");
  await expect(page.getByRole("alert").filter({ hasText: "The note is empty." })).toBeVisible();
  await analyst.tap("entry-starred", "confirm");
  await expect(row(analyst, "30:00")).toContainText("Starred moment");
});

test("both ends of a 10,000-event match are a tap away", async ({ analyst }) => {
  await openLog(analyst, longMatch(10_000));
  await expect(analyst.find("log-count")).toHaveText("10000");
  await expect(row(analyst, /^00:00/).first()).toBeInViewport();
  await analyst.tap("log-order");
  await expect(row(analyst, /^44:5990′/).first()).toBeInViewport();
});

test("the log keeps its place through an edit and another tab, and a filter starts anew", async ({
  analyst,
}) => {
  await openLog(analyst, longMatch(900));
  await expect(async () => {
    await analyst.find("log-list").evaluate((list) => {
      for (const part of [list, ...list.querySelectorAll("div")]) part.scrollTop = 1e6;
    });
    await expect(row(analyst, /^44:5490′/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await analyst.press(row(analyst, /^44:5490′/));
  await analyst.type("entry-time", "44:55");
  await analyst.tap("confirm");
  await expect(row(analyst, /^44:5590′/)).toBeInViewport();
  await analyst.tap("tab-home", "tab-log");
  await expect(row(analyst, /^44:3090′/)).toBeInViewport();
  // A finger slows down before it stops, by when the rows that it jumped to have been measured.
  for (const top of [20_000, 20_010, 20_011]) {
    await analyst.find("log-list").evaluate((list, to) => {
      for (const part of [list, ...list.querySelectorAll("div")]) part.scrollTop = to;
    }, top);
    await expectSettled(analyst);
  }
  await expect(row(analyst, /^44:5590′/)).toHaveCount(0);
  const middle = (await timesShown(analyst))[6]!;
  await analyst.tap("tab-home", "tab-log");
  await expect(row(analyst, middle)).toBeInViewport();
  await analyst.tap("filter-home");
  await expect(analyst.text("First half")).toBeInViewport();
});

test("a long note shows whole, and filters may be toggled at any pace", async ({ analyst }) => {
  const tables = { ...longMatch(400) };
  tables.events = tables.events.map((event, at) =>
    at === 3 || at === 4 ? { ...event, teamId: null, playerId: null } : event,
  );
  const note = { ...loggedMatch().notes[0]!, id: 401, matchId: tables.matches[0]!.id, clockMs: 1 };
  await openLog(analyst, { ...tables, notes: [{ ...note, text: "They press high. ".repeat(20) }] });
  const text = analyst.text("They press high.");
  expect(await text.evaluate((lines) => lines.scrollWidth - lines.clientWidth)).toBe(0);
  expect((await text.boundingBox())!.height).toBeGreaterThan(80);

  // Two rows are left while FlashList is still being told the layouts of the others.
  await analyst.find("filter-unfinished").evaluate(async (pill: HTMLElement) => {
    for (let round = 0; round < 6; round += 1) {
      pill.click();
      for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
      pill.click();
      await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
    }
  });
  await expect(analyst.find("log-count")).toHaveText("400");
});
