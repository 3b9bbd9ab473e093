import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function GridsScreen(): ReactElement {
  return <PushedScreen title="Grids">{null}</PushedScreen>;
}
