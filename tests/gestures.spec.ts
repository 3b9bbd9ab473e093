import { credits } from "./support/events";
import { inFollow } from "./support/follow";
import { emptyMatch, seeded } from "./support/matches";
import { expect, test } from "./support/test";
import { shifted, Thumb } from "./support/thumb";
import { attach, moveTo } from "./support/videoScreen";

const [SHOT, PASS, CARRY, TACKLE] = ["cell-1-1", "cell-2-1", "cell-2-3", "cell-3-1"];
const near = (x: number, y: number) => ({ x: expect.closeTo(x, 1.8), y: expect.closeTo(y, 1.8) });

test("a flick answers with a success or a failure, shows it, and never scores", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  const thumb = await Thumb.of(analyst);
  const from = await thumb.down(await analyst.pointOn(TACKLE));
  await expect(analyst.find("hint-flick")).toBeVisible();
  await expect(analyst.find("flick-success")).toContainText("won");
  await thumb.moveTo(shifted(from, 0, -40));
  await expect(analyst.find("flick-success-chosen")).toBeVisible();
  await thumb.moveTo(shifted(from, 0, 40));
  await expect(analyst.find("flick-failure-chosen")).toContainText("lost");
  await thumb.moveTo(from);
  await expect(analyst.find("adjective-won")).toBeVisible();
  await thumb.up();

  await thumb.flick(await analyst.pointOn(SHOT), "up");
  await analyst.tap("player-home-10");
  await thumb.flick(await analyst.pointOn("cell-4-1"), "down");
  await thumb.flick(await analyst.pointOn(CARRY), "up");
  await analyst.tap(TACKLE);
  await expect(analyst.find("hint-flick")).toHaveCount(0);
  const { events } = await analyst.stored();
  expect(events.map(({ adjective }) => adjective)).toEqual([
    null,
    "onTarget",
    "inaccurate",
    null,
    null,
  ]);
  await expect(analyst.find("score")).toHaveText("FRA 0–0 CRO");
});

test("with Follow off a slide places the event, and lifting leaves the pitch open for a tap", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  const thumb = await Thumb.of(analyst);
  await thumb.flick(await analyst.pointOn(TACKLE), "up");
  await expect(analyst.text("00:00 · Who?")).toBeVisible();
  await expect(analyst.find("pitch")).toHaveCount(0);
  await thumb.slide(await analyst.pointOn("player-home-4"), () =>
    analyst.pointOn("pitch", 0.6, 0.5),
  );
  await analyst.tap(CARRY, "player-away-10");
  await analyst.tapPitch(0.1, 0.9);
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(["FRA 4", "CRO 10"]);
  expect(stored.events).toMatchObject([{ adjective: "won", ...near(0.6, 0.5) }, near(0.1, 0.9)]);
});

test("touches that are 8 points off and roll 12 are read as taps", async ({ analyst, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await analyst.scout(emptyMatch());
  const [thumb, random] = [await Thumb.of(analyst), seeded(11)];
  const away = (from, points: number) => {
    const angle = 2 * Math.PI * random();
    return shifted(from, points * Math.cos(angle), points * Math.sin(angle));
  };
  thumb.land = (aim) => away(aim, 8);
  thumb.roll = (from) => away(from, 12);
  const shirts = ["home-1", "home-9", "away-17", "away-3", "home-21"];
  for (let round = 0; round < 20; round++) {
    await thumb.tap(await analyst.pointOn([PASS, TACKLE, SHOT, "cell-4-1"][round % 4]));
    await thumb.tap(await analyst.pointOn("sheet-skip"));
    await thumb.tap(await analyst.pointOn(`player-${shirts[round % 5]}`));
    await expect(analyst.find("pitch")).toBeVisible();
  }
  const stored = await analyst.stored();
  expect(stored.events).toMatchObject(Array(20).fill({ adjective: null, x: null }));
  expect(credits(stored)).toEqual(
    Array(4).fill(["FRA 1", "FRA 9", "CRO 17", "CRO 3", "FRA 21"]).flat(),
  );
});

test("a kill in mid-gesture keeps the event as far as it got", async ({ analyst }) => {
  await analyst.scout(inFollow());
  const thumb = await Thumb.of(analyst);
  const kill = async () => {
    await analyst.restart();
    await thumb.up().catch(() => undefined);
    await analyst.tap("tab-scouting");
  };
  await thumb.moveTo(shifted(await thumb.down(await analyst.pointOn(TACKLE)), 0, 40));
  await expect(analyst.find("flick-failure-chosen")).toBeVisible();
  await kill();
  await thumb.moveTo(shifted(await thumb.down(await analyst.pointOn("player-home-6")), 90, 0));
  await expect(analyst.find("crosshair")).toBeVisible();
  await kill();
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(["", "FRA 6"]);
  expect(stored.events).toMatchObject([
    { adjective: "lost" },
    { actionTypeId: "reception", x: null },
  ]);
});

test("a finger that rests on the screen swallows no tap", async ({ analyst, page }) => {
  await analyst.scout(emptyMatch());
  const input = await page.context().newCDPSession(page);
  const resting = { ...(await analyst.pointOn("hint-follow")), id: 9 };
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [resting] });
  for (const control of [
    "clock-toggle",
    CARRY,
    "player-home-6",
    "pitch",
    PASS,
    "sheet-close",
    "undo-1",
  ]) {
    const finger = { ...(await analyst.pointOn(control)), id: 1 };
    await analyst.outwaitBounce(finger);
    await input.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [resting, finger],
    });
    await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [finger] });
  }
  await expect(analyst.find("toast")).toContainText("Removed Pass");
  const { events, matches } = await analyst.stored();
  expect(events).toMatchObject([{ actionTypeId: "carry", ...near(0.5, 0.5) }]);
  expect(matches[0].status).toBe("live");
});

test("the keyboard reaches a whole event, with its place by zone", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  for (const control of [PASS, "adjective-accurate", "player-home-6", "place-right-far"]) {
    await analyst.find(control).press("Enter");
  }
  expect((await analyst.stored()).events).toMatchObject([
    { adjective: "accurate", x: 0.833, y: 0.167 },
  ]);
});

test("Follow, a slide and a flick work beside the video, at its time", async ({ analyst }) => {
  await attach(analyst);
  await analyst.tap("video-scout", "follow-toggle");
  await moveTo(analyst, 90);
  const thumb = await Thumb.of(analyst);
  await thumb.slide(await analyst.pointOn("player-home-6"), () =>
    analyst.pointOn("pitch", 0.8, 0.2),
  );
  await thumb.flick(await analyst.pointOn(TACKLE), "down");
  await analyst.tap("player-away-6");
  expect((await analyst.stored()).events).toMatchObject([
    { actionTypeId: "reception", clockMs: 30_000, timedBy: "video", ...near(0.8, 0.2) },
    { actionTypeId: "tackle", adjective: "lost", playerId: expect.any(String) },
  ]);
});
