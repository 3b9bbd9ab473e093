import { i18n } from "@/i18n";
import { percentOf, type Reading } from "@/rules/statistics/tally";

export const NOTHING = "–";

export function xgText(xg: number): string {
  return i18n.t("statistics.xgValue", { xg });
}

/** A count, a share or xG; or a rate's per cent, and the two numbers that always go with it. */
export function readingWords(reading: Reading): { main: string; detail: string } {
  const { count, successes, xg } = reading;
  const percent = percentOf(reading);
  if (xg) return { main: xgText(xg.total), detail: "" };
  const numbers = successes === undefined ? "" : `${successes}/${count}`;
  if (percent === null) return { main: numbers || String(count), detail: "" };
  return { main: `${percent}%`, detail: numbers };
}

/** `14`, or `64% 9/14`. */
export function readingText(reading: Reading): string {
  const { main, detail } = readingWords(reading);
  return detail ? `${main} ${detail}` : main;
}

/** Says how many shots an xG leaves out, if any. */
export function unplacedText({ xg }: Reading): string {
  return xg?.unplaced ? i18n.t("statistics.unplacedShots", { count: xg.unplaced }) : "";
}
