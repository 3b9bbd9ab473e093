import type { Tables } from "@/rules/core/model";
import { SECOND } from "@/rules/core/time";
import { RECEPTION } from "@/rules/library/presets";
import { credits } from "./support/events";
import { emptyMatch, sampleMatch } from "./support/matches";
import { tagged } from "./support/tagged";
import { expect, test } from "./support/test";
import { distance } from "./support/thumb";

const received = (...shirts: ["home" | "away", number][]): Tables =>
  tagged(
    emptyMatch(),
    ...shirts.map(([side, number], at) => ({
      side,
      number,
      actionTypeId: RECEPTION,
      clockMs: 2 * at * SECOND,
    })),
  );

test("What will you tag? can be ignored, and answered later", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("tab-scouting");
  await expect(analyst.find("plan-question")).toContainText("What will you tag?");
  await analyst.tap("cell-2-3");
  const ringed = async () =>
    distance(await analyst.pointOn("grid-ring"), await analyst.pointOn("cell-2-3"));
  await expect.poll(ringed).toBeLessThan(1);
  await expect(analyst.find("grid-ring")).toHaveCSS("opacity", "1");
  await analyst.tap("sheet-close");
  await expect(analyst.find("recent-1")).toContainText("Ball lost");
  await expect(analyst.find("plan-question")).toHaveCount(0);

  await analyst.tap("grid-switcher", "open-plan", "plan-away");
  await expect(analyst.find("grid-switcher")).toContainText("Full");
  await expect(analyst.find("player-away-10")).toBeVisible();
  await expect(analyst.find("player-home-10")).toHaveCount(0);
});

test("it is asked again before the next kickoff, even if Follow is on", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("tab-scouting", "plan-both");
  await expect(analyst.find("hint-receive")).toBeVisible();
  await analyst.tap("follow-list", "tab-home", "load-sample", "confirm", "retag-sample", "confirm");
  await analyst.tap("ask-plan", "plan-moments");
  await expect(analyst.find("grid-switcher")).toContainText("Essentials");
  await expect(analyst.find("shirts")).toHaveCount(0);
});

test("whoever tags one player keeps the score from the score", async ({ analyst }) => {
  await analyst.open(emptyMatch());
  await analyst.tap("tab-scouting", "plan-player", "other-squad", "player-away-10");
  await expect(analyst.find("default-chip")).toContainText("CRO 10");
  await analyst.tap("score");
  await analyst.bounce(analyst.find("goal-home"));
  await expect(analyst.find("toast")).toContainText("Goal for France: 1–0");
  await analyst.tap("score", "goal-away", "score");
  await expect(analyst.find("score")).toHaveText("FRA 1–1 CRO");
  await expect(analyst.find("goals-away")).toHaveText("1′ Goal");
  expect(credits(await analyst.stored())).toEqual(["FRA", "CRO"]);
  await expect(analyst.find("finish-queue")).toHaveCount(0);
  await analyst.tap("toast-action");
  await expect(analyst.find("score")).toHaveText("FRA 1–0 CRO");
});

test("the score's menu lists an own goal for the side that it counts for", async ({ analyst }) => {
  await analyst.open(sampleMatch());
  await analyst.tap("tab-scouting", "score");
  await expect(analyst.find("goals-home").first()).toHaveText("18′ CRO 17 Mandžukić · Own goal");
  await expect(analyst.find("goals-away")).toHaveText([
    "28′ CRO 4 Perišić",
    "69′ CRO 17 Mandžukić",
  ]);
});

test("the last five read receptions, and a star stores nothing as read", async ({ analyst }) => {
  await analyst.open(received(["home", 6], ["home", 10], ["away", 4]));
  await analyst.tap("tab-scouting");
  await expect(analyst.find(/^recent-/)).toHaveText([/Reception/, /Ball lost/, /Pass · accurate/]);
  await analyst.tap("star-2", "undo-1");
  await expect(analyst.find("recent-1")).toContainText("Reception");
  await expect(analyst.find("star-1")).toHaveAccessibleName("Remove the star: Reception");
  expect((await analyst.stored()).events[1]).toMatchObject({
    actionTypeId: RECEPTION,
    starred: true,
  });
});

test("a new entry is in view at the top, however the list was scrolled", async ({
  analyst,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await analyst.scout(received(["home", 6], ["home", 7], ["home", 9], ["home", 2], ["home", 4]));
  await analyst.reach(analyst.find("recent-5"));
  await expect(analyst.find("recent-1")).not.toBeInViewport({ ratio: 0.9 });
  await analyst.tap("cell-3-5", "player-away-4", "sheet-skip");
  await expect(analyst.find("recent-1")).toContainText("Foul");
  await expect(analyst.find("recent-1")).toBeInViewport({ ratio: 0.9 });
});

test("Help shows the gestures, and leads back to Scouting", async ({ analyst }) => {
  await analyst.scout(emptyMatch());
  await analyst.tap("open-help");
  await expect(analyst.find(/^help-/)).toHaveText([/Tap/, /Flick/, /Follow/, /Slide/, /score/]);
  await analyst.tap("back", "cell-1-1");
  await expect(analyst.find("adjective-goal")).toBeVisible();
});
