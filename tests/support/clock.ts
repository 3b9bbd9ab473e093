import type { Page } from "@playwright/test";
import { changeMatch } from "@/rules/core/currentMatch";
import type { Match, Tables } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import type { Analyst } from "./analyst";
import { after, KICKOFF } from "./matches";

/** On the Full grid. */
export const CARRY = "cell-2-3";

/** Makes the uptime pass as the phone's time does, though never backwards. Runs in the page. */
function tieUptime() {
  let [uptime, wall] = [performance.now(), Date.now()];
  performance.now = () => {
    uptime += Math.max(0, Date.now() - wall);
    wall = Date.now();
    return uptime;
  };
  // Frames keep coming, and never lie before the start of an animation.
  const request = window.requestAnimationFrame.bind(window);
  window.requestAnimationFrame = (draw) => request((at) => draw(at + performance.now()));
}

const tied = new WeakSet<Page>();

/** Lets time pass until `time`, on both of the phone's clocks, and holds it there. */
export async function holdTimeAt(page: Page, time: number) {
  await page.clock.setFixedTime(time);
  if (tied.has(page)) return;
  tied.add(page);
  await page.addInitScript(tieUptime);
  await page.evaluate(tieUptime);
}

/** The same under Jest. */
export function mockTimeAt(time: number) {
  jest.spyOn(Date, "now").mockReturnValue(time);
  jest.spyOn(performance, "now").mockReturnValue(time - KICKOFF);
}

/** Sets the phone's time to this long after kickoff, and holds it there. */
export function atMinute(analyst: Analyst, minutes: number) {
  return holdTimeAt(analyst.page, KICKOFF + minutes * MINUTE);
}

/** `tables` with a clock that has run since kickoff. */
export function running(tables: Tables, fields: Partial<Match> = {}) {
  return after(tables, (now) =>
    changeMatch(now, { status: "live", runningSince: KICKOFF, ...fields }),
  );
}

export async function scoutAt(analyst: Analyst, minutes: number, tables: Tables) {
  await atMinute(analyst, minutes);
  await analyst.scout(tables);
}

export async function tagAt(analyst: Analyst, ...minutes: number[]) {
  for (const minute of minutes) {
    await atMinute(analyst, minute);
    await analyst.tap(CARRY);
  }
}

/** Each stored event's period, and its time in minutes. */
export async function storedTimes(analyst: Analyst) {
  const { events } = await analyst.stored();
  return events.map(({ period, clockMs }) => [period, clockMs / MINUTE]);
}
