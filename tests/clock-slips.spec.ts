import type { Booking } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import { atMinute, CARRY, running, scoutAt, storedTimes } from "@/tests/support/clock";
import { openLog } from "@/tests/support/logView";
import { emptyMatch, KICKOFF, longMatch, member } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { expect, test } from "@/tests/support/test";

test("a mistyped shift is refused, and a right one moves the note draft too and is undone", async ({
  analyst,
}) => {
  const { events, ...rest } = longMatch(1500);
  const tables = running({ ...rest, events: events.slice(0, 740) });
  await scoutAt(analyst, 44.5, tables);
  await analyst.tap("quick-note");
  await analyst.type("note-text", "They press");
  await analyst.tap("clock", "shift-entries");
  await analyst.type("clock-text", "4:35");
  await analyst.tap("confirm");
  await expect(analyst.text("That would pile 665 entries up at 00:00")).toBeInViewport();
  expect((await analyst.stored()).events).toEqual(tables.events);

  await analyst.type("clock-text", "44:35");
  await expect(analyst.find("shift-entries")).toContainText("740 entries");
  await analyst.tap("confirm");
  await expect(analyst.find("toast")).toContainText("740 entries moved");
  const shifted = await analyst.stored();
  expect([shifted.events[1], shifted.noteDrafts[0]]).toMatchObject([
    { clockMs: tables.events[1]!.clockMs + 5000 },
    { clockMs: 44.5 * MINUTE + 5000 },
  ]);
  await analyst.tap("toast-action");
  await expect(analyst.find("clock")).toHaveText("44:30");
  const undone = await analyst.stored();
  expect(undone.events).toEqual(tables.events);
  expect(undone.noteDrafts).toMatchObject([{ clockMs: 44.5 * MINUTE, text: "They press" }]);
});

test("television's 64:15 is offered both ways, on the clock and in the editor", async ({
  analyst,
}) => {
  await scoutAt(analyst, 18, running(emptyMatch(), { currentPeriod: 2 }));
  await analyst.tap("clock");
  await analyst.type("clock-text", "64:15");
  await analyst.tap("confirm");
  await expect(analyst.text("Is 64:15 the match time")).toBeVisible();
  await expect(analyst.find("time-as-match")).toContainText("65′");
  await expect(analyst.find("time-as-period")).toContainText("90+20′");
  await analyst.tap("time-as-match", CARRY, "sheet-close");
  await expect(analyst.find("minute")).toHaveText("65′");
  await expect(analyst.find("recent-1")).toContainText(/2H.*65′/);
  expect(await storedTimes(analyst)).toEqual([[2, 19.25]]);

  await analyst.tap("tab-log", "log-row");
  await analyst.type("entry-time", "60:00");
  await expect(analyst.find("time-as-period")).toContainText("90+15′");
  await analyst.tap("time-as-match", "confirm");
  await expect(analyst.find("log-row")).toContainText("60′");
  expect(await storedTimes(analyst)).toEqual([[2, 15]]);
});

test("a goal tagged in a period chosen by mistake comes back with the clock", async ({
  analyst,
}) => {
  await scoutAt(analyst, 20, running(emptyMatch()));
  await analyst.tap("period", "period-2");
  await atMinute(analyst, 20.5);
  await analyst.tap("cell-1-1", "adjective-goal", "player-home-10");
  await analyst.tapPitch(0.9, 0.4);
  await atMinute(analyst, 21);
  await analyst.tap("toast-action");
  await expect(analyst.find("clock")).toHaveText("21:00");
  expect((await analyst.stored()).events).toMatchObject([
    { period: 1, clockMs: 20.5 * MINUTE, x: expect.closeTo(0.9, 1), y: expect.closeTo(0.4, 1) },
  ]);

  await analyst.tap("period", "period-2");
  await expect(analyst.find("clock")).toHaveText("00:00");
  await analyst.restart();
  await analyst.tap("tab-scouting", "period", "period-1");
  await expect(analyst.find("clock")).toHaveText("21:00");
});

test("the phone's time jumps an hour ahead and back, and the clock is unmoved", async ({
  analyst,
  page,
}) => {
  await page.clock.install({ time: KICKOFF + 10 * MINUTE });
  await analyst.scout(running(emptyMatch()));
  for (const by of [60, -60]) {
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + by * MINUTE);
    await analyst.tap(CARRY);
  }
  await analyst.restart();
  await analyst.tap("tab-scouting", CARRY);
  const minutes = (await storedTimes(analyst)).map(([, minute]) => minute!);
  // Time runs in this test, so only its rough size and its order are known.
  expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
  expect(minutes.map((minute) => Math.floor(minute / 10))).toEqual([1, 1, 1]);
});

test("in the editor a mark stays put in a new period, and a red follows its second's yellow", async ({
  analyst,
}) => {
  const match = tagged(emptyMatch(), { side: "home", clockMs: MINUTE, x: 0.8, y: 0.3 });
  const yellow: Booking = {
    kind: "booking",
    id: 2,
    matchId: match.matches[0]!.id,
    period: 1,
    clockMs: 20 * MINUTE + 640,
    playerId: member(match, "home", 7).id,
    card: "yellow",
    automatic: false,
  };
  await openLog(analyst, { ...match, bookings: [yellow] });
  await analyst.press(analyst.find("log-row").filter({ hasText: "Shot" }));
  await analyst.tap("period-2", "confirm", "log-add", "entry-kind-bookings");
  await analyst.type("entry-time", "20:00");
  await analyst.tap("player-home-7", "card-red", "confirm");
  await expect(analyst.find("log-row")).toHaveCount(3);
  const { events, bookings } = await analyst.stored();
  expect(events).toMatchObject([{ period: 2, x: 0.2, y: 0.7 }]);
  expect(bookings).toMatchObject([yellow, { card: "red", clockMs: yellow.clockMs }]);
});
