import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function PatternsScreen(): ReactElement {
  return <PushedScreen title="Patterns">{null}</PushedScreen>;
}
