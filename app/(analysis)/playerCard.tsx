import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function PlayerCardScreen(_props: StaticScreenProps<{ playerId: string }>): ReactElement {
  return <PushedScreen title="PlayerCard">{null}</PushedScreen>;
}
