import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function TeamEditorScreen(_props: StaticScreenProps<{ teamId?: string }>): ReactElement {
  return <PushedScreen title="TeamEditor">{null}</PushedScreen>;
}
