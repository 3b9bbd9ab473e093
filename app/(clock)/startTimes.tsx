import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StartTimes } from "@/component/clock/StartTimes";
import { selectMatch } from "@/rules/core/currentMatch";
import { useTables } from "@/state/core/tables";

export function StartTimesScreen({
  route,
}: StaticScreenProps<{ prompted?: boolean }>): ReactElement | null {
  const match = useTables(selectMatch);
  return match ? <StartTimes match={match} prompted={route.params.prompted} /> : null;
}
