import { format } from "date-fns";
import { changeMatch } from "@/rules/core/currentMatch";
import { MINUTE } from "@/rules/core/time";
import type { Analyst } from "./support/analyst";
import { atMinute, CARRY, running, scoutAt, storedTimes, tagAt } from "./support/clock";
import { after, emptyMatch, KICKOFF } from "./support/matches";
import { expect, test } from "./support/test";

const phoneTime = (minutes: number) => format(KICKOFF + minutes * MINUTE, "HH:mm:ss");
const times = async (analyst: Analyst) => (await storedTimes(analyst)).join(" ");

async function tapAt(analyst: Analyst, minutes: number, ...testIds: string[]) {
  await atMinute(analyst, minutes);
  await analyst.tap(...testIds);
}

test("a late start and a forgotten half time are mended after the final whistle", async ({
  analyst,
}) => {
  await scoutAt(analyst, 0, emptyMatch());
  await tagAt(analyst, 2);
  await tapAt(analyst, 5, "clock-toggle");
  await tapAt(analyst, 20, CARRY, "team-only-home");
  await analyst.tapPitch(0.9, 0.5);
  await tapAt(analyst, 30, "clock-toggle");
  await tapAt(analyst, 33, "clock-toggle");
  await tapAt(analyst, 70, CARRY, "team-only-home", "swap-ends", "cancel");
  await analyst.tapPitch(0.1, 0.5);
  await tapAt(analyst, 113, "period", "finish-match");
  await atMinute(analyst, 200);
  await analyst.restart();

  await analyst.tap("tab-scouting", "period", "open-start-times");
  await expect(analyst.find("began-1")).toHaveValue(phoneTime(2));
  await expect(analyst.text("First half began at (a guess)")).toBeVisible();
  await analyst.type("began-1", "15");
  await analyst.tap("confirm");
  await expect(analyst.text("Type the time of day").first()).toBeInViewport();
  await analyst.type("began-1", phoneTime(0));
  await analyst.type("began-2", phoneTime(65));
  await expect(analyst.find("began-1-shifted")).toHaveText("2 entries move, by up to 05:00.");
  await expect(analyst.find("start-times-preview")).toHaveText(
    "3 entries move. The clock will read 2H 48:00.",
  );
  expect(await times(analyst)).toBe("1,0 1,15 1,62");
  await analyst.tap("confirm");
  await expect(analyst.text("Finished")).toBeVisible();
  expect(await times(analyst)).toBe("1,2 1,20 2,5");
  expect((await analyst.stored()).events.map(({ x }) => x! > 0.5)).toEqual([false, true, true]);
  await analyst.tap("tab-statistics", "view-players");
  await expect(analyst.find("minutes-home-1")).toContainText("90");
  await analyst.tap("tab-log", "open-history", "history-undo-1");
  expect(await times(analyst)).toBe("1,0 1,15 1,62");
});

test("a prompt opens a guess, which an entry or television's time can better", async ({
  analyst,
}) => {
  await scoutAt(analyst, 0, running(emptyMatch()));
  await tagAt(analyst, 46);
  await expect(analyst.find("clock-prompt")).toBeHidden();
  await tagAt(analyst, 61, 62);
  await tapAt(analyst, 63, "clock-prompt-answer");
  await expect(analyst.find("began-2")).toHaveValue(phoneTime(61));
  await analyst.tap("began-2-entry");
  await analyst.press(analyst.find("start-entry").last());
  await analyst.type("began-2-time", "1:30");
  await expect(analyst.find("began-2")).toHaveValue(phoneTime(60.5));
  await analyst.tap("confirm");
  await expect(analyst.find("clock")).toHaveText("02:30");
  await analyst.tap("toast-action");
  await expect(analyst.find("minute")).toHaveText("45+18′");

  await analyst.tap("period", "period-2", "began-2-now");
  await analyst.type("began-2-time", "48:00");
  await analyst.tap("time-as-match", "confirm");
  await expect(analyst.find("clock")).toHaveText("03:00");
  expect(await times(analyst)).toBe("1,46 2,1 2,2");
});

test("setting a forgotten clock prompts, also after a restart, and a pause can be a slip", async ({
  analyst,
}) => {
  await scoutAt(analyst, 0, emptyMatch());
  await tagAt(analyst, 2, 4, 15);
  await tapAt(analyst, 16, "clock");
  await analyst.type("clock-text", "16:00");
  await analyst.tap("confirm");
  await expect(analyst.find("clock-prompt")).toContainText("Clock started late?");
  await analyst.restart();
  await analyst.tap("tab-scouting", "clock-prompt-answer", "confirm");
  expect(await times(analyst)).toBe("1,2 1,4 1,15");

  await tapAt(analyst, 20, "clock-toggle");
  await tagAt(analyst, 22);
  await tapAt(analyst, 23, "clock-toggle", "clock-prompt-answer", "pause-1-slip", "back");
  await analyst.answer("cancel");
  await analyst.tap("confirm");
  await expect(analyst.find("clock")).toHaveText("23:00");
  expect(await times(analyst)).toBe("1,2 1,4 1,15 1,22");
});

test("the preview says what a match from the first release leaves in doubt", async ({
  analyst,
}) => {
  const old = after(emptyMatch(), (tables) => changeMatch(tables, { fromFormat: 1 }));
  await scoutAt(analyst, 0, old);
  await tapAt(analyst, 0, "clock-toggle");
  await tapAt(analyst, 70, CARRY, "team-only-home");
  await analyst.tapPitch(0.1, 0.5);
  await tapAt(analyst, 71, "period", "open-start-times");
  await expect(analyst.text("did not record Swap ends")).toBeInViewport();
  await expect(analyst.text("did not mark times set by hand")).toBeInViewport();
  await analyst.type("began-2", "");
  await expect(analyst.find("start-times-preview")).not.toContainText("did not");
});
