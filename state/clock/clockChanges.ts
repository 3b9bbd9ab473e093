import { i18n } from "@/i18n";
import { periodName } from "@/i18n/periods";
import { giveMissedKickoff } from "@/rules/clock/missedKickoff";
import { readingAt } from "@/rules/clock/reading";
import { entriesMovedBy } from "@/rules/clock/retiming";
import * as setting from "@/rules/clock/setting";
import { acceptTrueTimes, declineTrueTimes } from "@/rules/clock/trueTimes";
import { realignWithClock } from "@/rules/clock/undoing";
import type { Change } from "@/rules/core/change";
import { requireMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { formatClock } from "@/rules/core/time";
import { perform, useTables } from "@/state/core/tables";
import { dismissToast, showToast, useToast, type Toast } from "@/state/core/toast";

import { offerUndo } from "@/state/core/undo";
import { timeOfChange } from "./phoneTime";

/** A change to the clock, made at the phone's time `now`. */
export type ClockRule = (tables: Tables, now: number) => Change;
type Outcome = "paused" | "started" | "switched" | "set" | "finished" | "reopened";

/** The toast of the change that made the open offer of true times, whose place that offer has. */
let waiting: { toast: Toast; after: Tables } | undefined;

/** Clears the way for an offer of true times that the data did not hold `before`. */
export function showNewOffer(before: Tables): boolean {
  const { trueTimes } = requireMatch(useTables.getState());
  const isNew =
    trueTimes !== undefined && trueTimes.since !== requireMatch(before).trueTimes?.since;
  if (isNew) dismissToast();
  return isNew;
}

/** Makes a change to the clock, with a toast that says what came of it and takes it all back. */
export function changeClock(rule: ClockRule, outcome: Outcome): boolean {
  const { at, since } = timeOfChange();
  const before = useTables.getState();
  const change = perform((tables) => rule(tables, at));
  if (!change) return false;
  const match = requireMatch(useTables.getState());
  const count = entriesMovedBy(change);
  const said = i18n.t(`clock.done.${outcome}`, {
    period: periodName(i18n.t, match.currentPeriod, match),
    time: formatClock(readingAt(match, at)),
  });
  const text = count > 0 ? `${said} ${i18n.t("clock.done.moved", { count })}` : said;
  offerUndo(text, before, change, (tables) => realignWithClock(tables, { before, at }, since()));
  const { toast } = useToast.getState();
  if (toast && showNewOffer(before)) waiting = { toast, after: useTables.getState() };
  return true;
}

/** What `rule` would do if it were made now: the entries moved and the clock, or its refusal. */
export function previewClock(rule: ClockRule): { count: number; clockMs: number } | Refusal {
  const now = Date.now();
  return outcomeOf(() => {
    const change = rule(useTables.getState(), now);
    const match = change.matches?.put?.[0] ?? requireMatch(useTables.getState());
    return { count: entriesMovedBy(change), clockMs: readingAt(match, now) };
  });
}

/** Sets the clock to `target(its reading)`, moving this period's entries with it if asked to. */
export function settingTo(target: (reading: number) => number, shift: boolean): ClockRule {
  return (tables, now) =>
    setting.setClock(tables, target(readingAt(requireMatch(tables), now)), shift, now);
}

/** The next period kicked off when the clock read `kickoff(its reading now)`. */
export function kickoffAt(kickoff: (reading: number) => number): ClockRule {
  return (tables, now) =>
    giveMissedKickoff(tables, kickoff(readingAt(requireMatch(tables), now)), now);
}

export function giveTrueTimes(): void {
  changeClock(acceptTrueTimes, "set");
}

export function keepStoppedTimes(): void {
  const toast = waiting?.after === useTables.getState() && waiting.toast;
  waiting = undefined;
  if (perform(declineTrueTimes) && toast) showToast(toast);
}
