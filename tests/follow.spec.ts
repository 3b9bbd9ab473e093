import type { Analyst } from "./support/analyst";
import { holdTimeAt } from "./support/clock";
import { credits } from "./support/events";
import { asRead, inFollow } from "./support/follow";
import { KICKOFF } from "./support/matches";
import { expect, test } from "./support/test";
import { shifted, Thumb } from "./support/thumb";

const [SHOT, CARRY] = ["cell-1-1", "cell-2-3"];
const PASSED = "pass accurate";
const near = (x: number, y: number) => ({ x: expect.closeTo(x, 1.8), y: expect.closeTo(y, 1.8) });
const NOWHERE = { x: null, y: null };

async function start(analyst: Analyst, tables = inFollow()) {
  await analyst.open(tables);
  await analyst.tap("tab-scouting");
  return Thumb.of(analyst);
}

test("six taps on shirts are six events, with no place, and the last is not yet a pass", async ({
  analyst,
}) => {
  await start(analyst);
  const numbers = [1, 4, 6, 13, 7, 10];
  await analyst.tap(...numbers.map((number) => `player-home-${number}`));
  await expect(analyst.find("follow-last")).toHaveText("Mbappé has the ballfrom Griezmann · 00:00");
  const shirt = await analyst.pointOn("player-home-10");
  const ring = await analyst.pointOn("ball-ring");
  expect(ring).toEqual({ x: expect.closeTo(shirt.x, 0), y: expect.closeTo(shirt.y, 0) });
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(numbers.map((number) => `FRA ${number}`));
  expect(stored.events).toMatchObject(Array(6).fill(NOWHERE));
  expect(asRead(stored)).toEqual([...Array(5).fill(PASSED), "reception"]);
});

test("a slide that is too short, or ends off the pitch, places nothing and costs no event", async ({
  analyst,
}) => {
  const thumb = await start(analyst);
  await thumb.moveTo(shifted(await thumb.down(await analyst.pointOn("player-home-6")), 20, 0));
  await thumb.up();
  await thumb.slide(await analyst.pointOn("player-home-7"), () => analyst.pointOn(CARRY));
  await thumb.slide(await analyst.pointOn("player-home-10"), () =>
    analyst.pointOn("pitch", 0.8, 0.2),
  );
  await expect(analyst.find("crosshair")).toHaveCount(0);
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(["FRA 6", "FRA 7", "FRA 10"]);
  expect(stored.events).toMatchObject([NOWHERE, NOWHERE, near(0.8, 0.2)]);
});

test("a thumb that lands while the other slides is another reception, with its own place", async ({
  analyst,
  page,
}) => {
  await start(analyst);
  const input = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    input.send("Input.dispatchTouchEvent", { type, touchPoints });
  const thumb = async (id: number, control: string, x?: number, y?: number) => ({
    id,
    ...(await analyst.pointOn(control, x, y)),
  });
  const [first, second] = [await thumb(1, "pitch", 0.6, 0.1), await thumb(2, "pitch", 0.4, 0.9)];
  await send("touchStart", await thumb(1, "player-home-6"));
  await send("touchMove", first);
  await send("touchStart", first, await thumb(2, "player-home-7"));
  await send("touchEnd", first);
  await send("touchMove", second);
  await send("touchEnd");
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(["FRA 6", "FRA 7"]);
  expect(stored.events).toMatchObject([near(0.6, 0.1), near(0.4, 0.9)]);
});

test("touching the player who intercepts is the other's loss, with no button to reach", async ({
  analyst,
}) => {
  await start(analyst);
  await analyst.tap("player-home-4", "player-home-6", "player-away-10");
  await expect(analyst.find("follow-last")).toHaveText("Modrić has the balllost by Pogba · 00:00");
  expect(asRead(await analyst.stored())).toEqual([PASSED, "ballLost", "reception"]);
  await analyst.tap("follow-fail");
  expect(asRead(await analyst.stored())).toEqual([PASSED, "ballLost", "ballLost"]);
});

test("a pass that nobody was seen to receive is never called accurate", async ({
  analyst,
  page,
}) => {
  await holdTimeAt(page, KICKOFF);
  await start(analyst);
  await analyst.tap("clock-toggle", "player-home-6");
  await holdTimeAt(page, KICKOFF + 11_000);
  await analyst.tap("player-home-7", "cell-4-1", "player-home-10");
  expect(asRead(await analyst.stored())).toEqual(["reception", "reception", "corner"]);
});

test("a shot asks in the strip, gives way after 10 s, and waits for its place", async ({
  analyst,
  page,
}) => {
  await page.clock.install();
  const thumb = await start(analyst);
  await analyst.tap("period", "period-2");
  const shirt = await analyst.pointOn("player-away-17");
  await analyst.tap(SHOT, "adjective-goal");
  await thumb.slide(shirt, () => analyst.pointOn("pitch", 0.9, 0.5));
  await analyst.tap(SHOT, "adjective-blocked", "player-home-10", SHOT);
  expect(await analyst.pointOn("player-away-17")).toEqual(shirt);
  await page.clock.fastForward(10_000);
  await expect(analyst.find("follow-last")).toHaveText(/^Shot/);
  await expect(analyst.find("finish-queue")).toHaveText(/^2 to finish/);

  await analyst.tap("finish-queue");
  await expect(analyst.find("sheet-heading")).toHaveText("Shot · blocked2H 00:00 · FRA 10 Mbappé");
  await analyst.tap("sheet-skip", "adjective-woodwork", "player-home-7");
  await analyst.tapPitch(0.2, 0.4);
  await expect(analyst.find("finish-queue")).toHaveCount(0);
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(["CRO 17", "FRA 10", "FRA 7"]);
  expect(stored.events).toMatchObject([near(0.1, 0.5), NOWHERE, near(0.8, 0.6)]);
});

test("the shirts can record any action, with its adjective set or asked", async ({ analyst }) => {
  await start(analyst, inFollow({ following: false }));
  await analyst.tap("follow-menu", "follow-action", "action-Pass", "confirm");
  await analyst.tap("player-home-6", "player-home-7", "follow-fail");
  await analyst.tap("follow-menu", "follow-action", "action-Shot", "follow-asks", "sheet-close");
  await analyst.tap("player-home-10", "adjective-goal");
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("follow-toggle")).toHaveText(/^Follow: Shot/);
  await analyst.tap("follow-fail");
  await expect(analyst.find("score")).toContainText("FRA 0–0 CRO");
  await analyst.tap("toast-action", "follow-menu", "follow-receptions", "follow-home");
  await analyst.tap("team-only-away");
  expect(asRead(await analyst.stored())).toEqual([
    PASSED,
    "pass inaccurate",
    "shot goal",
    "reception",
  ]);
});

test("the quick buttons stay in view, and each board holds only shirts and team buttons", async ({
  analyst,
  page,
}) => {
  await start(analyst);
  const quick = ["substitution", "booking", "note", "star"].map((name) => `quick-${name}`);
  for (const [board, shirts, buttons, width, height] of [
    ["both", 22, 2, 390, 844],
    ["away", 11, 1, 360, 740],
    ["teams", 0, 2, 844, 390],
  ] as const) {
    await page.setViewportSize({ width, height });
    await analyst.tap("follow-menu", `follow-${board}`);
    for (const control of [...quick, "follow-list", "follow-fail", "follow-undo"])
      await expect(analyst.find(control)).toBeInViewport({ ratio: 0.99 });
    await expect(analyst.find(/^player-(home|away)/)).toHaveCount(shirts);
    await expect(analyst.find("shirts").getByRole("button")).toHaveCount(shirts + buttons);
  }
});

test("a tablet takes a place by a slide or by a tap on its pitch, once and at the time", async ({
  analyst,
  page,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  const thumb = await start(analyst);
  await thumb.slide(await analyst.pointOn("player-home-6"), () =>
    analyst.pointOn("pitch", 0.8, 0.2),
  );
  await analyst.tap("player-home-7", "player-away-10");
  await analyst.tapPitch(0.1, 0.9);
  await analyst.tapPitch(0.5, 0.5);
  await analyst.tap(SHOT, "player-away-17", "adjective-goal");
  await analyst.tapPitch(0.1, 0.5);
  await analyst.tap("player-home-9", "period", "period-2");
  await analyst.tapPitch(0.5, 0.5);
  expect((await analyst.stored()).events).toMatchObject([
    near(0.8, 0.2),
    NOWHERE,
    near(0.1, 0.9),
    { adjective: "goal", ...near(0.1, 0.5) },
    NOWHERE,
  ]);
});

test("a rotation ends a slide with no place, and leaves an open note whole", async ({
  analyst,
  page,
}) => {
  const thumb = await start(analyst);
  await thumb.moveTo(shifted(await thumb.down(await analyst.pointOn("player-home-6")), 90, -90));
  await expect(analyst.find("crosshair")).toBeVisible();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(analyst.find("crosshair")).toHaveCount(0);
  await thumb.up();
  expect((await analyst.stored()).events).toMatchObject([NOWHERE]);

  await analyst.tap("quick-note");
  await analyst.type("note-text", "Press higher");
  for (const [width, height] of [
    [390, 844],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    await expect
      .poll(async () => (await analyst.find("sheet").boundingBox())?.x)
      .toBe(width > height ? 422 : 0);
    await expect(analyst.find("sheet-close")).toBeInViewport({ ratio: 0.99 });
    await expect(analyst.find("note-text")).toHaveValue("Press higher");
  }
});
