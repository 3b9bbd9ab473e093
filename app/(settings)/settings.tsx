import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function SettingsScreen(): ReactElement {
  return <PushedScreen title="Settings">{null}</PushedScreen>;
}
