import { MINUTE } from "@/rules/core/time";
import { holdTimeAt } from "@/tests/support/clock";
import { credits } from "@/tests/support/events";
import { fillCells, finishGrid, refineButton, startGrid } from "@/tests/support/gridBuilding";
import { kickOff, setUpClubs } from "@/tests/support/kickoff";
import { row } from "@/tests/support/logView";
import { KICKOFF } from "@/tests/support/matches";
import { expectCounts, expectTotalsToAddUp } from "@/tests/support/readStatistics";
import { expect, test } from "@/tests/support/test";

test("from a fresh install to the statistics of a match tagged on an own grid", async ({
  analyst,
  page,
}) => {
  const atMinute = (minute: number) => holdTimeAt(page, KICKOFF + minute * MINUTE);
  await atMinute(0);
  await analyst.open();

  await startGrid(analyst, "Mine", 2, 2);
  await fillCells(analyst, ["Shot", "Pass", "Tackle", "Foul"]);
  await refineButton(analyst, 2, 1, { variant: "won", who: "away", noLocation: true });
  await finishGrid(analyst, "Mine");
  await setUpClubs(analyst, "Arsenal", "Chelsea");
  await kickOff(analyst);

  await atMinute(12);
  await analyst.tap("cell-1-1", "adjective-goal", "player-home-7");
  await analyst.tapPitch(0.9, 0.4);
  await atMinute(46);
  await analyst.tap("cell-2-1", "cell-1-2", "sheet-close", "period", "period-2");

  await atMinute(60);
  await analyst.restart();
  await analyst.tap("tab-scouting", "clock-toggle");
  await atMinute(70);
  await analyst.tap("quick-substitution", "player-home-7", "player-home-14");
  await analyst.tap("cell-1-1", "adjective-on target", "player-home-14");
  await analyst.tapPitch(0.1, 0.6);
  await analyst.tap("cell-2-2", "sheet-close", "undo-1", "toast-dismiss");

  // The first half's unfinished pass is offered the players of its own time.
  await analyst.tap("recent-3", "adjective-accurate", "player-home-7", "sheet-skip");
  await analyst.tap("period", "finish-match", "tab-log");
  await analyst.press(row(analyst, "on target"));
  await analyst.tap("adjective-goal", "confirm");
  await expect(analyst.find("log-count")).toHaveText("4");

  await analyst.tap("tab-statistics");
  await expectCounts(analyst, { "count-home-Shot:goal": 2, "count-away-Tackle:won": 1 });
  await expectTotalsToAddUp(analyst, { home: 3, away: 1 });
  await analyst.tap("tab-home");
  await expect(analyst.find("match-card")).toContainText(/Arsenal 2–0 Chelsea.*Finished/);

  const stored = await analyst.stored();
  expect(credits(stored)).toEqual(["ARS 7", "CHE", "ARS 7", "ARS 14"]);
  expect(stored.events.map(({ period, clockMs }) => [period, clockMs / MINUTE])).toEqual([
    [1, 12],
    [1, 46],
    [1, 46],
    [2, 10],
  ]);
  expect(stored.events[3].x).toBeCloseTo(stored.events[0].x!, 2);
});
