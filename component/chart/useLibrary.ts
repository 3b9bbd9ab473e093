import { useShallow } from "zustand/react/shallow";
import type { Library } from "@/rules/stats/tally";
import { useTables } from "@/state/tables";

export function useLibrary(): Library {
  return useTables(useShallow(({ categories, actionTypes }) => ({ categories, actionTypes })));
}
