import type { Side } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import type { Analyst } from "./support/analyst";
import { holdTimeAt } from "./support/clock";
import { credits } from "./support/events";
import { after, emptyMatch, KICKOFF, member } from "./support/matches";
import { expect, test } from "./support/test";

const [SHOT, CARRY] = ["cell-1-1", "cell-2-3"];
const SUB_18_FOR_9 = ["quick-substitution", "player-home-9", "player-home-18"];

/** Where each shirt is. */
async function shirts(analyst: Analyst) {
  await analyst.find("player-home-1").waitFor();
  const found = await analyst
    .find(/^player-(home|away)/)
    .evaluateAll((all) =>
      all.map((shirt) => [
        shirt.dataset.testid,
        [shirt.getBoundingClientRect().x, shirt.getBoundingClientRect().y],
      ]),
    );
  return Object.fromEntries(found);
}

function withNoLineup(side: Side) {
  return after(emptyMatch(), (tables) => {
    const { teamId } = member(tables, side, 1);
    return {
      matchPlayers: {
        remove: tables.matchPlayers.filter((row) => row.teamId === teamId).map(({ id }) => id),
      },
    };
  });
}

test("shirts stand still until the analyst swaps two, or the teams change ends", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  await analyst.tap(CARRY);
  const first = await shirts(analyst);
  expect(Object.keys(first)).toHaveLength(22);
  await analyst.tap(
    "player-away-10",
    "sheet-skip",
    "quick-booking",
    "player-home-13",
    "card-yellow",
    CARRY,
  );
  expect(await shirts(analyst)).toEqual(first);
  await expect(analyst.find("booked-home-13")).toBeVisible();

  await analyst.tap("player-more", "move-shirts", "player-home-10", "player-home-14");
  const swapped = {
    ...first,
    "player-home-10": first["player-home-14"],
    "player-home-14": first["player-home-10"],
  };
  expect(await shirts(analyst)).toEqual(swapped);
  await analyst.tap("player-home-10", "period", "period-2", CARRY);
  expect((await shirts(analyst))["player-home-1"]).toEqual(first["player-away-23"]);
  expect(credits(await analyst.stored())).toEqual(["CRO 10", "FRA 10", ""]);
});

test("a team's tab says who is off, and adds an unknown shirt", async ({ analyst }) => {
  await analyst.scout(withNoLineup("away"));
  await analyst.tap(...SUB_18_FOR_9, "quick-booking", "player-home-13", "card-red", CARRY);
  const before = await shirts(analyst);
  await analyst.tap("player-more");
  await expect(analyst.find("player-home-9")).toContainText("Substituted");
  await expect(analyst.find("player-home-13")).toContainText("Sent off");
  await analyst.tap("team-tab-away", "add-shirt");
  await analyst.type("shirt-number", "10");
  await analyst.tap("confirm");
  await expect(analyst.text(/Luka Modrić/)).toBeVisible();
  await analyst.type("shirt-number", " 31 ");
  await analyst.tap("confirm", "sheet-skip", CARRY);
  expect(await shirts(analyst)).toMatchObject(before);
  expect(credits(await analyst.stored())).toEqual(["CRO 31", ""]);

  await analyst.tap("sheet-close", "quick-substitution");
  await expect(analyst.text("CRO has no starters yet.")).toBeVisible();
  await expect(analyst.find("player-home-7")).toBeVisible();
});

test("a squad member who is out can be brought on", async ({ analyst }) => {
  const tables = emptyMatch();
  const { id } = member(tables, "home", 18);
  const rows = tables.matchPlayers.map((row) => (row.id === id ? { ...row, status: "out" } : row));
  await analyst.scout({ ...tables, matchPlayers: rows as typeof tables.matchPlayers });
  await analyst.tap("quick-substitution", "player-home-9");
  await expect(analyst.find("player-home-18")).toContainText("Not in the lineup");
  await analyst.tap("player-home-18", CARRY, "player-home-18");
  const stored = await analyst.stored();
  expect([stored.substitutions[0].inPlayerId, credits(stored)]).toEqual([id, ["FRA 18"]]);
});

test("on a tablet, an event that is undone while shirts are swapped leaves no question", async ({
  analyst,
  page,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await analyst.scout(emptyMatch());
  await analyst.tap(CARRY, "player-more", "move-shirts", "undo-1");
  await expect(analyst.find("sheet-heading")).toContainText("Swap two shirts");
  await analyst.tap("player-home-10", "player-home-14");
  await expect(analyst.find("sheet-heading")).toHaveCount(0);
});

test("after a scramble, the unfinished chip walks through it, oldest first", async ({
  analyst,
  page,
}) => {
  await holdTimeAt(page, KICKOFF);
  await analyst.scout(emptyMatch());
  await analyst.tap("clock-toggle");
  const scramble = [
    [CARRY, "sheet-close"],
    ["quick-substitution", "player-home-9"],
    [SHOT, "sheet-skip", "player-away-17", "sheet-skip"],
  ];
  for (const [second, taps] of scramble.entries()) {
    await holdTimeAt(page, KICKOFF + 1000 * (second + 1));
    await analyst.tap(...taps);
  }
  await holdTimeAt(page, KICKOFF + 60_000);
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("finish-queue")).toHaveText(/^3 to finish/);
  await expect(analyst.find("recent-1")).toContainText("CRO 17 Mandžukić · Add outcome");
  await analyst.tap(
    "finish-queue",
    "player-home-6",
    "pitch",
    "player-home-18",
    "adjective-goal",
    "sheet-skip",
  );
  await expect(analyst.find("finish-queue")).toHaveCount(0);
  await expect(analyst.find("score")).toHaveText("FRA 0–1 CRO");
  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(["FRA 6", "CRO 17"]);
  expect([stored.substitutions, stored.halfEntries]).toMatchObject([[{ clockMs: 2000 }], []]);
});

test("the default follows its substitution and its red card, and comes back with their undo", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  await analyst.tap(
    "default-chip",
    "player-home-9",
    ...SUB_18_FOR_9,
    "toast-action",
    CARRY,
    "sheet-skip",
  );
  await analyst.tap("undo-2", CARRY, "sheet-skip");
  await expect(analyst.find("default-chip")).toContainText("FRA 9 Giroud");
  await analyst.tap("quick-booking", "player-home-9", "card-red", CARRY, "sheet-close");
  await analyst.tap("undo-2", CARRY);
  expect(credits(await analyst.stored())).toEqual(["FRA 18", "FRA 9", "", "FRA 9"]);
});

test("a default who only comes on later is not credited before", async ({ analyst }) => {
  const tables = emptyMatch();
  const [{ id: outPlayerId, teamId }, { id: inPlayerId }] = [9, 18].map((number) =>
    member(tables, "home", number),
  );
  const later = {
    kind: "substitution",
    id: 1,
    matchId: tables.matches[0].id,
    period: 2,
    clockMs: 0,
    teamId,
    outPlayerId,
    inPlayerId,
  } as const;
  await analyst.scout(
    after({ ...tables, substitutions: [later] }, (now) =>
      changeSettings(now, { defaultPlayerId: inPlayerId }),
    ),
  );
  await expect(analyst.find("default-chip")).toContainText("FRA 18, not on the pitch");
  await analyst.tap(CARRY, "player-home-9");
  expect(credits(await analyst.stored())).toEqual(["FRA 9"]);
});

test("Swap ends changes nothing until it is answered, and Undo takes all of it back", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  await analyst.tap(CARRY, "player-home-10");
  await analyst.tapPitch(0.9, 0.5);
  await analyst.tap(CARRY, "player-home-10", "swap-ends", "sheet-close");
  expect((await analyst.stored()).matches[0].homeAttacksLeft).toEqual([2, 4]);

  await analyst.tap(CARRY, "player-home-10", "swap-ends", "confirm");
  await analyst.tapPitch(0.3, 0.5);
  await expect(analyst.find("toast")).toContainText("1 location turned");
  await analyst.tap("toast-action");
  const { events, matches } = await analyst.stored();
  expect(matches[0].homeAttacksLeft).toEqual([2, 4]);
  expect(events.map(({ x }) => x)).toEqual([expect.closeTo(0.9, 2), null, expect.closeTo(0.3, 2)]);
});

test("undoing an automatic red says that its yellow went too, clear of the chips", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  const yellow = ["quick-booking", "player-home-13", "card-yellow"];
  await analyst.tap(...yellow, ...yellow, "undo-1");
  await expect(analyst.find("toast")).toContainText(/Removed 2: Yellow card.*Red card/);
  await analyst.tap("grid-switcher", "grid-Simple", "default-chip", "default-none", "toast-action");
  expect((await analyst.stored()).bookings).toHaveLength(3);
});

for (const [width, height] of [
  [390, 844],
  [844, 390],
  [1180, 820],
]) {
  test(`Scouting opens with its sheet in view 50 times of 50 at ${width}×${height}`, async ({
    analyst,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await analyst.open(emptyMatch());
    for (let opening = 0; opening < 50; opening++) {
      if (opening % 5 === 3) await analyst.restart();
      await analyst.tap("tab-scouting");
      await expect(analyst.find("sheet")).toBeInViewport({ ratio: 0.99 });
      await analyst.tap("tab-home");
      if (opening % 10 === 4) await analyst.tap("open-settings", "back");
    }
    await analyst.tap("tab-scouting", "cell-2-1", "adjective-accurate");
    await page.setViewportSize({ width: height, height: width });
    await expect(analyst.find("player-away-3")).toBeInViewport({ ratio: 0.99 });
  });
}
