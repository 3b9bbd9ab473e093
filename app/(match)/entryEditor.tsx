import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PushedScreen } from "@/component/frame/PushedScreen";

export function EntryEditorScreen(_props: StaticScreenProps<{ entryId?: number }>): ReactElement {
  return <PushedScreen title="EntryEditor">{null}</PushedScreen>;
}
