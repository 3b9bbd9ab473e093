import { percentOf, type Reading } from "@/rules/statistics/tally";

export const NOTHING = "–";

/** A count; or a rate's per cent, and the two numbers that always go with it. */
export function readingWords(reading: Reading): { main: string; detail: string } {
  const percent = percentOf(reading);
  if (reading.successes === undefined) return { main: String(reading.count), detail: "" };
  if (percent === null) return { main: NOTHING, detail: "" };
  return { main: `${percent}%`, detail: `${reading.successes}/${reading.count}` };
}

/** `14`, or `64% 9/14`. */
export function readingText(reading: Reading): string {
  const { main, detail } = readingWords(reading);
  return detail ? `${main} ${detail}` : main;
}
