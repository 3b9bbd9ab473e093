import type { Category } from "@/rules/core/model";
import { textOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";

/** A category's colour for a pill, unless it is too light to read on white. */
export function categoryInk({ color }: Category): string {
  return textOn(color) === colors.white ? color : colors.ink;
}
