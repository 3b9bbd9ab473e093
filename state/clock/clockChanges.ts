import { i18n } from "@/i18n";
import { periodName } from "@/i18n/periods";
import { guessMend } from "@/rules/clock/guess";
import { readingAt, steadyAt } from "@/rules/clock/reading";
import { entriesMovedBy } from "@/rules/clock/retiming";
import { setClock } from "@/rules/clock/setting";
import { realignWithClock } from "@/rules/clock/undoing";
import type { Change } from "@/rules/core/change";
import { requireMatch, selectMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { outcomeOf, type Refusal } from "@/rules/core/refusal";
import { formatClock } from "@/rules/core/time";
import { perform, useTables } from "@/state/core/tables";
import { dismissToast } from "@/state/core/toast";
import { offerUndo } from "@/state/core/undo";
import { timeOfChange } from "./phoneTime";

/** A change to the clock, made at the steady time `now`. */
export type ClockRule = (tables: Tables, now: number) => Change;
type Outcome = "paused" | "resumed" | "started" | "switched" | "set" | "finished" | "reopened";

/** Makes a change to the clock, with a toast that says what came of it and takes it all back. */
export function changeClock(rule: ClockRule, outcome: Outcome): boolean {
  const at = timeOfChange();
  const before = useTables.getState();
  const change = perform((tables) => rule(tables, at));
  if (!change) return false;
  const after = useTables.getState();
  const match = requireMatch(after);
  const count = entriesMovedBy(before, change);
  const reopens = requireMatch(before).status === "finished" && match.status !== "finished";
  const values = {
    period: periodName(i18n.t, match.currentPeriod, match),
    time: formatClock(readingAt(match, at)),
  };
  const said = [
    reopens && outcome !== "reopened" && i18n.t("clock.done.reopened"),
    i18n.t(`clock.done.${outcome}`, values),
    count > 0 && i18n.t("clock.done.moved", { count }),
  ];
  offerUndo(said.filter(Boolean).join(" "), before, change, (tables) =>
    realignWithClock(tables, { before, change, at }),
  );
  // The toast has the prompt's place, and gives way unless it has news.
  const prompts = match.status !== "finished" && guessMend(after, at) && !guessMend(before, at);
  if (!reopens && count === 0 && (prompts || outcome === "resumed")) dismissToast();
  return true;
}

/** The steady time, for use while drawing. */
export function timeToDraw(): number {
  return steadyAt(selectMatch(useTables.getState()), Date.now());
}

/** What `rule` would do if it were made now, or its refusal. */
export function previewClock(rule: ClockRule): Change | Refusal {
  return outcomeOf(() => rule(useTables.getState(), timeToDraw()));
}

/** Sets the clock to `target(its reading)`, moving this period's entries with it if asked to. */
export function settingTo(target: (reading: number) => number, shift: boolean): ClockRule {
  return (tables, now) =>
    setClock(tables, target(readingAt(requireMatch(tables), now)), shift, now);
}
