import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function LineupScreen(): ReactElement {
  return <PushedScreen title="Lineup">{null}</PushedScreen>;
}
