import { plainCell } from "@/rules/library/library";
import type { Analyst } from "./support/analyst";
import { credits } from "./support/events";
import { after, emptyMatch, member } from "./support/matches";
import { expect, test } from "./support/test";

const PASS = "cell-2-1";
const CARRY = "cell-2-3";

/** The empty match with the Full grid's Carry button bound to France's 9. */
function withBoundCarry() {
  return after(emptyMatch(), (tables) => ({
    gridCells: {
      put: [{ ...plainCell("full", 2, 3, "carry"), boundPlayerId: member(tables, "home", 9).id }],
    },
  }));
}

/** Taps 100 ms apart on a CPU slowed 4×, without waiting for the app to answer any of them. */
async function hurry({ page }: Analyst, points: { x: number; y: number }[]) {
  const input = await page.context().newCDPSession(page);
  await input.send("Emulation.setCPUThrottlingRate", { rate: 4 });
  const sent = [];
  for (const point of points) {
    sent.push(input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point] }));
    await page.waitForTimeout(40);
    sent.push(input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }));
    await page.waitForTimeout(60);
  }
  await Promise.all(sent);
}

test("the sample loads, and Tag it yourself starts it afresh", async ({ analyst }) => {
  await analyst.open();
  await analyst.tap("load-sample");
  await expect(analyst.find("match-card")).toContainText("France 4–2 Croatia");
  await analyst.tap("retag-sample");
  await expect(analyst.text(/This deletes 37 events/)).toBeVisible();
  await analyst.tap("confirm");
  await expect(analyst.find("score")).toHaveText("FRA 0–0 CRO");
  const { events, teams, matches } = await analyst.stored();
  expect([events.length, teams.length, matches[0].isSample]).toEqual([0, 2, false]);
});

test("any of the 22 players gets a full event in four taps", async ({ analyst }) => {
  const tables = emptyMatch();
  const starters = tables.matchPlayers.filter(({ status }) => status === "starter");
  await analyst.scout(tables);
  for (const { id, teamId } of starters) {
    const side = teamId === tables.matches[0].homeTeamId ? "home" : "away";
    const { number } = tables.players.find((player) => player.id === id)!;
    await analyst.tap(PASS, "adjective-accurate", `player-${side}-${number}`);
    await analyst.tapPitch(0.25, 0.75);
  }
  expect(starters).toHaveLength(22);
  expect((await analyst.stored()).events).toMatchObject(
    starters.map(({ id }) => ({
      playerId: id,
      adjective: "accurate",
      x: expect.closeTo(0.25, 1.8),
    })),
  );
});

test("30 grid taps 100 ms apart give 30 events on a slow CPU", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  // The last two land 10 points apart, on neighbouring cells.
  const cells = [
    await analyst.pointOn(CARRY),
    await analyst.pointOn(PASS, 0.9),
    await analyst.pointOn("cell-2-2", 0.1),
  ];
  await hurry(
    analyst,
    Array.from({ length: 30 }, (_, at) => cells[at % 3]),
  );
  await expect
    .poll(async () => (await analyst.stored()).events.map((event) => event.actionTypeId))
    .toEqual(Array.from({ length: 30 }, (_, at) => ["carry", "pass", "longBall"][at % 3]));
});

test("four-tap events 100 ms a tap lose no step on a slow CPU", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  const points = [];
  for (const control of [PASS, "adjective-inaccurate", "player-home-6", "pitch"]) {
    points.push(await analyst.pointOn(control));
    await analyst.tap(control);
  }
  await hurry(analyst, Array(15).fill(points).flat());
  await expect.poll(async () => (await analyst.stored()).events.at(15)?.x).toBeCloseTo(0.5, 1);
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(Array(16).fill("FRA 6"));
  expect(stored.events.filter((event) => event.adjective && event.x !== null)).toHaveLength(16);
});

test("a second finger that lands before the first lifts is a second event", async ({
  analyst,
  page,
}) => {
  await analyst.scout(emptyMatch());
  const first = { ...(await analyst.pointOn(PASS)), id: 1 };
  const second = { ...(await analyst.pointOn(CARRY)), id: 2 };
  const input = await page.context().newCDPSession(page);
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [first] });
  await input.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [first, second],
  });
  await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect.poll(async () => (await analyst.stored()).events.length).toBe(2);
});

test("a restart with the sheet open keeps the event, which can be reopened", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  await analyst.tap("cell-1-1", "adjective-goal");
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("recent-1")).toContainText("Shot · goalAdd player");
  await analyst.tap("recent-1");
  await expect(analyst.find("adjective-goal")).toHaveAttribute("aria-pressed", "true");
  await analyst.tap("sheet-skip", "player-away-17", "sheet-skip");
  await expect(analyst.find("recent-1")).toContainText("CRO 17 Mandžukić");
  await expect(analyst.find("score")).toHaveText("FRA 0–1 CRO");
});

test("a finished event can be reopened, and Skip keeps what it had", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  await analyst.tap(PASS, "adjective-accurate", "player-home-6", "pitch");
  const [before] = (await analyst.stored()).events;
  await analyst.tap("recent-1", "adjective-inaccurate", "sheet-skip", "sheet-skip");
  expect((await analyst.stored()).events).toEqual([{ ...before, adjective: "inaccurate" }]);
});

test("closing the sheet keeps the event; only Discard removes it", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  await analyst.tap(PASS, "sheet-close", CARRY, "sheet-discard");
  expect((await analyst.stored()).events).toMatchObject([{ actionTypeId: "pass" }]);
  await analyst.tap("toast-action");
  await expect(analyst.find("recent-1")).toContainText("Carry");
});

test("acceptance 5: Bound button", async ({ analyst }) => {
  await analyst.scout(withBoundCarry());
  await analyst.tap("default-chip", "team-only-away", CARRY);
  await expect(analyst.find("pitch")).toBeVisible();
  await expect(analyst.find("player-home-7")).toHaveCount(0);
  await analyst.tap(PASS, "adjective-accurate");
  await expect(analyst.find("pitch")).toBeVisible();
  expect(credits(await analyst.stored())).toEqual(["FRA 9", "CRO"]);
});

test("acceptance 6: Default player", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  await analyst.tap("default-chip", "player-away-10", PASS, "sheet-skip");
  await expect(analyst.find("pitch")).toBeVisible();
  await analyst.tap("default-chip", "default-none", CARRY);
  await expect(analyst.find("player-home-7")).toBeVisible();
  expect(credits(await analyst.stored())).toEqual(["CRO 10", ""]);
});

test("a button bound to a replaced player asks, and never credits the default", async ({
  analyst,
}) => {
  await analyst.scout(withBoundCarry());
  await analyst.tap("default-chip", "player-home-7");
  await analyst.tap("quick-substitution", "player-home-9", "player-home-18");
  await expect(analyst.find(CARRY)).toHaveAccessibleName(/^Carry, FRA 9 cannot be credited/);
  await analyst.tap(CARRY);
  await expect(analyst.find("player-home-18")).toBeVisible();
  expect(credits(await analyst.stored())).toEqual([""]);
});

test("the One tap grid records a whole event in one tap, over a default player", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch(), "One tap");
  await analyst.tap("default-chip", "player-home-7", "cell-1-4");
  await expect(analyst.find("recent-1")).toContainText("Shot · goalCroatia");
  await expect(analyst.find("score")).toHaveText("FRA 0–1 CRO");
});

test("the same attacking spot tapped in each half is stored as the same place", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  await analyst.tap(CARRY, "player-home-10");
  await expect(analyst.find("pitch").getByText("FRA attacks →")).toBeVisible();
  await analyst.tapPitch(0.9, 0.2);
  await analyst.tap("period", "period-2", CARRY, "player-home-10");
  await expect(analyst.find("pitch").getByText("← FRA attacks")).toBeVisible();
  await analyst.tapPitch(0.1, 0.8);
  const spot = { x: expect.closeTo(0.9, 2), y: expect.closeTo(0.2, 2) };
  expect((await analyst.stored()).events).toMatchObject([spot, spot]);
});

test("a tap just outside the lines counts as on them", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  await analyst.tap(CARRY, "player-home-10");
  await analyst.tapPitch(1.02, -0.04);
  expect((await analyst.stored()).events).toMatchObject([{ x: 1, y: 0 }]);
});

for (const [answer, x] of [
  ["confirm", 0.1],
  ["cancel", 0.9],
] as const) {
  test(`Swap ends, then ${answer}, leaves the earlier location at ${x}`, async ({ analyst }) => {
    await analyst.scout(emptyMatch());
    await analyst.tap(CARRY, "player-home-10");
    await analyst.tapPitch(0.9, 0.5);
    await analyst.tap(CARRY, "player-home-10", "swap-ends", answer);
    await analyst.tapPitch(0.3, 0.5);
    const { events, matches } = await analyst.stored();
    expect(events).toMatchObject([{ x: expect.closeTo(x, 2) }, { x: expect.closeTo(0.7, 2) }]);
    expect(matches[0].homeAttacksLeft).toEqual([1, 3]);
  });
}

test("two teams in the same colour are told apart in the picker", async ({ analyst }) => {
  await analyst.scout(
    after(emptyMatch(), ({ teams }) => ({
      teams: { put: teams.map((team) => ({ ...team, color: "#FFFFFF" })) },
    })),
  );
  await analyst.tap(CARRY);
  const shirt = (testId: string) => analyst.find(testId).locator("> div");
  await expect(shirt("player-home-7")).toHaveCSS("background-color", "rgb(255, 255, 255)");
  await expect(shirt("player-away-7")).toHaveCSS("background-color", "rgb(0, 0, 0)");
});
