import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function VideoScreen(): ReactElement {
  return <PushedScreen title="Video">{null}</PushedScreen>;
}
