import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function GridEditorScreen(_props: StaticScreenProps<{ gridId?: string }>): ReactElement {
  return <PushedScreen title="GridEditor">{null}</PushedScreen>;
}
