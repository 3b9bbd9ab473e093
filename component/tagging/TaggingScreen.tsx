import { useFocusEffect } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useCallback, type ReactElement, type ReactNode } from "react";
import { BackHandler, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastBar } from "@/component/frame/ToastBar";
import { ActionGrid } from "@/component/grid/ActionGrid";
import { TaggingSheet } from "@/component/sheet/TaggingSheet";
import { Layer } from "@/component/touch/Layer";
import type { Squads } from "@/rules/match/squads";
import { closeSheet, currentStep } from "@/state/sheet";
import { useToast } from "@/state/toast";
import { ChipBar } from "./ChipBar";
import { taggingLayout, videoTaggingLayout } from "./taggingLayout";

type Props = {
  squads: Squads;
  /** The top row: the period, the time and what runs it. */
  clockBar: ReactNode;
  /** The height of the tab bar that lies over the foot of the screen while the sheet is at rest. */
  footer: number;
  /** A video to tag from, which fills the room that it is given. */
  media?: ReactNode;
  /** A question that stands in the grid's place until it is answered. */
  question?: ReactNode;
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
export function TaggingScreen({ squads, clockBar, footer, media, question }: Props): ReactElement {
  const [screen, insets] = [useWindowDimensions(), useSafeAreaInsets()];
  const layout = media ? videoTaggingLayout(screen, insets) : taggingLayout(screen, insets, footer);
  const { clock, chips, grid, sheet } = layout;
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
      {layout.media && (
        <View className="absolute" style={layout.media}>
          {media}
        </View>
      )}
      <View className="absolute px-2" style={clock}>
        {clockBar}
      </View>
      <View className="absolute px-2" style={chips}>
        <ChipBar squads={squads} />
      </View>
      <Layer shown={!question} style={[styles.placed, grid]}>
        <ActionGrid width={grid.width} height={grid.height} />
      </Layer>
      {question && <View style={[styles.placed, grid]}>{question}</View>}
      <TaggingSheet
        squads={squads}
        footer={footer}
        left={sheet.left}
        width={sheet.width}
        height={sheet.height}
      />
      <View pointerEvents="box-none" className="absolute px-1" style={layout.toast}>
        <DockedToast />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ placed: { position: "absolute" } });
