import { PERIODS } from "@/rules/core/fields";
import type { Period } from "@/rules/core/model";
import type { MatchFormat } from "./time";

/** `homeAttacksLeft` as it stands up to the period `kept`, and from there on as the format has it. */
export function endsAfter(
  kept: number,
  homeAttacksLeft: readonly Period[],
  { playedIn }: MatchFormat,
): Period[] {
  let left = false;
  return PERIODS.filter((period) => {
    const changesEnds = playedIn === "halves" || period === 3;
    left = period <= kept ? homeAttacksLeft.includes(period) : left !== changesEnds;
    return left;
  });
}

/** A new match's `homeAttacksLeft`. In quarters the teams change ends at half time only. */
export function firstEnds(format: MatchFormat): Period[] {
  return endsAfter(1, [], format);
}
