import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function TeamsScreen(): ReactElement {
  return <PushedScreen title="Teams">{null}</PushedScreen>;
}
