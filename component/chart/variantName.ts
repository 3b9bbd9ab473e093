import type { TFunction } from "i18next";
import { nameOf } from "@/i18n/names";
import type { Adjective } from "@/rules/core/model";

export function variantName(t: TFunction, variant: Adjective | null): string {
  return variant ? nameOf.adjective(t, variant) : t("statistics.noAdjective");
}

/** The end of a count's testID: `Shot:on target`, or `Shot:none`. */
export function variantId(t: TFunction, actionName: string, variant: Adjective | null): string {
  return `${actionName}:${variant ? nameOf.adjective(t, variant) : "none"}`;
}
