import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function LibraryScreen(): ReactElement {
  return <PushedScreen title="Library">{null}</PushedScreen>;
}
