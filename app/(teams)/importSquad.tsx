import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function ImportSquadScreen(): ReactElement {
  return <PushedScreen title="ImportSquad">{null}</PushedScreen>;
}
