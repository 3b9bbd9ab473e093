import { changeSettings } from "@/rules/core/settings";
import { credits } from "./support/events";
import { after, emptyMatch, KICKOFF, seeded } from "./support/matches";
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

for (const [device, width, height] of [
  ["phone", 360, 740],
  ["tablet", 820, 1180],
] as const) {
  test(`on a ${device}, a shirt and a slide are a whole pass, timed at the touch`, async ({
    analyst,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.clock.setFixedTime(KICKOFF);
    await analyst.scout(emptyMatch());
    await expect(analyst.find("pitch")).toHaveCount(device === "tablet" ? 1 : 0);
    await analyst.tap("clock-toggle", "follow-toggle");
    const thumb = await Thumb.of(analyst);
    await page.clock.setFixedTime(KICKOFF + 3000);
    await thumb.down(await analyst.pointOn("player-home-6"));
    await page.clock.setFixedTime(KICKOFF + 5000);
    await thumb.moveTo(await analyst.pointOn("pitch", 0.7, 0.3));
    await thumb.moveTo(await analyst.pointOn("pitch", 0.8, 0.2));
    await expect(analyst.find("crosshair")).toHaveText("6");
    await thumb.up();
    await expect(analyst.find("follow-last")).toHaveText("Pass · accurate00:03 · FRA 6 Pogba");

    // Lifting without sliding leaves the pitch open for a tap.
    await analyst.tap("player-away-10");
    await analyst.tapPitch(0.1, 0.9);
    await analyst.tap("follow-fail");
    await thumb.flick(await analyst.pointOn(TACKLE), "up");
    await expect(analyst.text("00:05 · Who?")).toBeVisible();
    await thumb.slide(await analyst.pointOn("player-home-4"), () =>
      analyst.pointOn("pitch", 0.6, 0.5),
    );

    const stored = await analyst.stored();
    expect(credits(stored)).toEqual(["FRA 6", "CRO 10", "FRA 4"]);
    expect(stored.events).toMatchObject([
      { actionTypeId: "pass", adjective: "accurate", clockMs: 3000, ...near(0.8, 0.2) },
      { actionTypeId: "pass", adjective: "inaccurate", ...near(0.1, 0.9) },
      { actionTypeId: "tackle", adjective: "won", ...near(0.6, 0.5) },
    ]);
    await analyst.tap("follow-undo");
    if (device === "phone") await analyst.tap("follow-list");
    await expect(analyst.find("recent-1")).toContainText("Pass · inaccurate");
    await analyst.tap("tab-log");
    await expect(analyst.find("log-count")).toHaveText("2");
  });
}

test("any action can be followed, with no place or with its adjective asked", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  await analyst.tap("follow-menu", "action-Touch", "follow-place", "confirm");
  await analyst.tap("player-home-6", "player-home-7", "team-only-away");
  await analyst.tap("follow-menu", "action-Shot", "follow-asks", "sheet-close");
  await analyst.tap("player-home-10", "adjective-goal");
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("follow-toggle")).toHaveText(/^Follow: Shot/);
  await expect(analyst.find("score")).toHaveText("FRA 1–0 CRO");
  await analyst.tap("follow-fail");
  await expect(analyst.find("score")).toHaveText("FRA 0–0 CRO");
  await analyst.tap("toast-action", "follow-toggle");
  await expect(analyst.find("recent-1")).toContainText("Shot · goal");
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(["FRA 6", "FRA 7", "CRO", "FRA 10"]);
  expect(stored.events.map(({ actionTypeId, x }) => `${actionTypeId} ${x}`)).toEqual([
    "touch null",
    "touch null",
    "touch null",
    "shot null",
  ]);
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
  await analyst.scout(after(emptyMatch(), (tables) => changeSettings(tables, { following: true })));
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
  expect(stored.events).toMatchObject([{ adjective: "lost" }, { adjective: "accurate", x: null }]);
});

test("a finger that rests on the screen swallows no tap", async ({ analyst, page }) => {
  await analyst.scout(emptyMatch());
  const input = await page.context().newCDPSession(page);
  const resting = { ...(await analyst.pointOn("score")), id: 9 };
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
  await expect(analyst.find("finish-queue")).toHaveCount(0);
  await analyst.tap("sheet-close", "finish-queue", "player-away-6");
  expect((await analyst.stored()).events).toMatchObject([
    { actionTypeId: "pass", clockMs: 30_000, timedBy: "video", ...near(0.8, 0.2) },
    { actionTypeId: "tackle", adjective: "lost", playerId: expect.any(String) },
  ]);
});
