import { useFocusEffect } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useCallback, type ReactElement, type ReactNode } from "react";
import { BackHandler, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastBar } from "@/component/frame/ToastBar";
import { ActionGrid } from "@/component/grid/ActionGrid";
import { TaggingSheet } from "@/component/sheet/TaggingSheet";
import type { Squads } from "@/rules/squads";
import { closeSheet, currentStep } from "@/state/sheet";
import { useToast } from "@/state/toast";
import { ChipBar } from "./ChipBar";
import { deskLayout } from "./deskLayout";

type Props = {
  squads: Squads;
  /** The top row: the period, the time and what runs it. */
  clockBar: ReactNode;
  /** The height of the tab bar that lies over the foot of the screen while the sheet is at rest. */
  footer: number;
};

/** Android's back button closes the sheet before it leaves the screen. */
function closeOnBack(): boolean {
  const open = currentStep().kind !== "rest";
  closeSheet();
  return open;
}

function DockedToast(): ReactElement | null {
  return useToast((state) => state.docked) ? <ToastBar /> : null;
}

/** Everything that tagging needs on one screen: top bars, grid and sheet. */
export function Desk({ squads, clockBar, footer }: Props): ReactElement {
  const { bars, grid, sheet } = deskLayout(useWindowDimensions(), useSafeAreaInsets(), footer);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useFocusEffect(
    useCallback(() => {
      useToast.setState({ docked: true });
      const back = BackHandler.addEventListener("hardwareBackPress", closeOnBack);
      return () => {
        back.remove();
        useToast.setState({ docked: false });
        closeSheet();
      };
    }, []),
  );

  return (
    <View className="flex-1 overflow-hidden bg-night">
      <View className="absolute gap-1 px-2 pt-1" style={bars}>
        {clockBar}
        <ChipBar squads={squads} />
        <View pointerEvents="box-none" className="absolute inset-x-1 bottom-1">
          <DockedToast />
        </View>
      </View>
      <View className="absolute" style={grid}>
        <ActionGrid width={grid.width} height={grid.height} />
      </View>
      <TaggingSheet
        squads={squads}
        footer={footer}
        left={sheet.left}
        width={sheet.width}
        height={sheet.height}
      />
    </View>
  );
}
