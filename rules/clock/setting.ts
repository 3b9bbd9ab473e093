import { applyChange, mergeChanges, type Change } from "@/rules/core/change";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { reading, readingAt } from "./reading";
import { previewRetiming, retime, shiftOf, type Move } from "./retiming";
import { offerOnSet, toTrueTimes } from "./trueTimes";

/**
 * Makes the clock read `targetMs` at `now`. With `shift`, this period's entries move by as much as
 * the clock does, but for those tagged before it was started: they take their true times.
 */
export function setClock(tables: Tables, targetMs: number, shift: boolean, now: number): Change {
  const match = requireMatch(tables);
  const clock = reading(match, targetMs, now);
  const offer = offerOnSet(tables, clock.clockMs, now);
  const toTrue = offer && toTrueTimes(offer, match.currentPeriod);
  const byAsMuch = shiftOf(match.currentPeriod, clock.clockMs - readingAt(match, now));
  const move: Move = (timed) => (timed.clockMs === 0 && toTrue?.(timed)) || byAsMuch(timed);
  const moved = shift ? retime(tables, move) : {};
  const stillOff = toTrue && (!shift || previewRetiming(applyChange(tables, moved), toTrue) !== 0);
  const trueTimes = stillOff ? offer : undefined;
  return mergeChanges(moved, changeMatch(tables, { ...clock, trueTimes }));
}
