import { changeMatch } from "@/rules/core/currentMatch";
import type { Match, Tables } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import type { Analyst } from "./analyst";
import { after, KICKOFF } from "./matches";

/** On the Full grid. */
export const CARRY = "cell-2-3";

/** Sets the phone's time to this long after kickoff, and holds it there. */
export function atMinute(analyst: Analyst, minutes: number) {
  return analyst.page.clock.setFixedTime(KICKOFF + minutes * MINUTE);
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
