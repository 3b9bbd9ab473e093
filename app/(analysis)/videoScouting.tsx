import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function VideoScoutingScreen(): ReactElement {
  return <PushedScreen title="VideoScouting">{null}</PushedScreen>;
}
