import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function MatchSetupScreen(_props: StaticScreenProps<{ editing?: boolean }>): ReactElement {
  return <PushedScreen title="MatchSetup">{null}</PushedScreen>;
}
