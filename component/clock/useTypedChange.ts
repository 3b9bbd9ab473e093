import { useState } from "react";
import { explain } from "@/i18n";
import { readTypedTime, type TypedTime } from "@/rules/clock/typedTime";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { changeClock, previewClock, type ClockRule } from "@/state/clock/clockChanges";
import { useTables } from "@/state/core/tables";
import { closeSheet } from "@/state/tagging/sheet";

type TypedChange = {
  typed: TypedTime;
  setTyped: (typed: TypedTime) => void;
  /** What saving would do; `null` while it would be refused. */
  preview: { count: number; clockMs: number } | null;
  /** Why it is refused, once saving has been tried. */
  error: string | undefined;
  save: (typed?: TypedTime) => void;
};

/** A change to the clock that goes by a time typed for `period`: previewed, then made or refused. */
export function useTypedChange(
  initial: () => TypedTime,
  period: Period,
  ruleFor: (typedMs: number) => ClockRule,
): TypedChange {
  const format = useTables(selectFormat);
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const ruleOf =
    (time: TypedTime): ClockRule =>
    (tables, now) =>
      ruleFor(readTypedTime(time, period, format))(tables, now);
  const outcome = previewClock(ruleOf(typed));
  const refused = outcome instanceof Refusal;
  return {
    typed,
    setTyped(time) {
      setTyped(time);
      setTried(false);
    },
    preview: refused ? null : outcome,
    error: refused && tried ? explain(outcome) : undefined,
    save(time = typed) {
      setTried(true);
      if (previewClock(ruleOf(time)) instanceof Refusal) return;
      if (changeClock(ruleOf(time), "set")) closeSheet();
    },
  };
}
