import type { TFunction } from "i18next";
import type { Period } from "@/rules/core/model";
import type { MatchFormat } from "@/rules/core/time";

/** Such as `Second half` or `Third quarter`. */
export function periodName(t: TFunction, period: Period, { playedIn }: MatchFormat): string {
  return t(`clock.period.${playedIn}.p${period}`);
}

/** Such as `2H` or `Q3`. */
export function periodCode(t: TFunction, period: Period, { playedIn }: MatchFormat): string {
  return t(`clock.periodCode.${playedIn}.p${period}`);
}
