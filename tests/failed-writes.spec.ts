import { MINUTE } from "@/rules/core/time";
import type { Analyst } from "@/tests/support/analyst";
import { CARRY, running, scoutAt } from "@/tests/support/clock";
import { failWrites, fillStorage, freeStorage, rawValues } from "@/tests/support/faults";
import { emptyMatch, longMatch, member } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { expect, test } from "@/tests/support/test";
import { Thumb } from "@/tests/support/thumb";

const [PASS, TACKLE] = ["cell-2-1", "cell-3-1"];

/** Fails every write, and gives the function that ends that and waits until the notice has gone. */
async function whileWritesFail(analyst: Analyst) {
  await analyst.stored();
  const mend = await failWrites(analyst);
  return async () => {
    await expect(analyst.find("unsaved")).toBeVisible();
    await mend();
    await expect(analyst.find("unsaved")).toBeHidden();
    return (await analyst.stored()).events;
  };
}

test("on a full disk tagging goes on with a warning, and the match can be replaced", async ({
  analyst,
}) => {
  await analyst.scout(longMatch(30));
  await analyst.stored();
  await fillStorage(analyst);
  await analyst.tap(CARRY);
  await expect(analyst.find("toast")).toContainText("The storage is full");
  await analyst.tap(PASS, TACKLE);
  expect((await analyst.stored()).events).toHaveLength(33);

  await analyst.restart();
  await fillStorage(analyst);
  await analyst.tap("load-sample", "confirm");
  await expect(analyst.text("France 4–2 Croatia")).toBeVisible();
  await analyst.restart();
  expect((await analyst.stored()).matches).toMatchObject([{ isSample: true }]);
});

test("a missed toast loses nothing: the notice stays on every screen until saving works", async ({
  analyst,
}) => {
  await analyst.scout(longMatch(3));
  const mended = await whileWritesFail(analyst);
  await analyst.tap(CARRY);
  await expect(analyst.find("toast")).toContainText("Could not save");
  await expect(analyst.find("toast")).toBeHidden();
  await analyst.tap("unsaved-retry");
  await expect(analyst.find("unsaved")).toContainText("1 change is not saved");
  await analyst.tap("unsaved-leave", "tab-log");
  await expect(analyst.find("log-count")).toHaveText("3");
  expect((await mended()).at(-1)).toMatchObject({ id: 4, actionTypeId: "carry" });
  await expect(analyst.find("log-count")).toHaveText("4");
});

test("a touch after a flick that was not saved hits nothing beneath the notice", async ({
  analyst,
}) => {
  await analyst.scout(tagged(emptyMatch(), { side: "home", adjective: "goal" }));
  const [thumb, undo] = [await Thumb.of(analyst), await analyst.pointOn("undo-1")];
  const mended = await whileWritesFail(analyst);
  await thumb.flick(await analyst.pointOn(PASS), "up");
  await expect(analyst.find("unsaved")).toBeVisible();
  await thumb.tap(undo);
  expect(await mended()).toMatchObject([{ adjective: "goal" }, { adjective: "accurate" }]);
});

test("in Follow a slide comes back with its place, and a flick with no pass after it", async ({
  analyst,
}) => {
  const tables = emptyMatch();
  await analyst.scout(tables);
  await analyst.tap("follow-toggle");
  const thumb = await Thumb.of(analyst);
  const [shirt, middle] = [
    await analyst.pointOn("player-home-10"),
    await analyst.pointOn("shirts"),
  ];
  let mended = await whileWritesFail(analyst);
  await thumb.slide(shirt, async () => middle);
  const slid = { playerId: member(tables, "home", 10).id, x: expect.closeTo(0.5, 1) };
  expect(await mended()).toMatchObject([slid]);

  mended = await whileWritesFail(analyst);
  await thumb.flick(await analyst.pointOn(TACKLE), "up");
  await expect(analyst.find("unsaved")).toBeVisible();
  await thumb.tap(shirt);
  expect(await mended()).toMatchObject([slid, { actionTypeId: "tackle", adjective: "won" }]);
  await expect(analyst.find("finish-queue")).toContainText("1");
});

test("no tag is made in the first half behind a second half that was not saved", async ({
  analyst,
}) => {
  await scoutAt(
    analyst,
    60,
    running(emptyMatch(), { status: "paused", runningSince: null, clockMs: 46 * MINUTE }),
  );
  const carry = await analyst.pointOn(CARRY);
  const mended = await whileWritesFail(analyst);
  await analyst.tap("clock-toggle");
  await expect(analyst.find("unsaved")).toBeVisible();
  await analyst.tapAt(carry);
  expect(await mended()).toEqual([]);
  await analyst.tap(CARRY);
  expect((await analyst.stored()).events).toMatchObject([{ period: 2 }]);
});

test("what waits is discarded only after a question, and then tagging goes on", async ({
  analyst,
}) => {
  await analyst.scout(emptyMatch());
  await analyst.stored();
  const mend = await failWrites(analyst);
  await analyst.tap(
    CARRY,
    "unsaved-leave",
    "unsaved-discard",
    "cancel",
    "unsaved-discard",
    "confirm",
  );
  await expect(analyst.find("unsaved")).toBeHidden();
  await mend();
  await analyst.tap("tab-scouting", PASS);
  expect((await analyst.stored()).events).toMatchObject([{ actionTypeId: "pass" }]);
});

test("a first install on a full disk shows the notice, and then works", async ({
  analyst,
  page,
}) => {
  await page.goto("/metadata.json");
  await fillStorage(analyst);
  await analyst.open();
  await analyst.tap("load-sample");
  await expect(analyst.find("unsaved")).toBeVisible();
  await expect(analyst.text("No match yet")).toBeVisible();
  await freeStorage(analyst);
  await expect(analyst.text("France 4–2 Croatia")).toBeVisible();
  await analyst.restart();
  await analyst.tap("tab-scouting");
  await expect(analyst.find("cell-1-1")).toContainText("Shot");
});

test("a second tab writes nothing, and opens with the first one's tags once that closes", async ({
  analyst,
  page,
  context,
}) => {
  await analyst.scout(longMatch(3));
  await analyst.stored();
  const values = await rawValues(analyst);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByTestId("other-tab")).toContainText("open in another tab");
  expect(await rawValues(analyst)).toEqual(values);
  await page.bringToFront();
  await analyst.tap(CARRY);
  await analyst.stored();
  await page.close();
  await second.getByTestId("tab-log").tap();
  await expect(second.getByTestId("log-count")).toHaveText("4");
});
