import { useFocusEffect } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { BackHandler, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionGrid } from "@/component/tagging/grid/ActionGrid";
import { FlickLabels } from "@/component/tagging/grid/FlickLabels";
import { QuickButtons } from "@/component/tagging/sheet/QuickButtons";
import { TaggingSheet } from "@/component/tagging/sheet/TaggingSheet";
import { taggingLayout } from "@/component/tagging/taggingLayout";
import { BACK_GESTURE } from "@/component/touch/fingers";
import { Layer } from "@/component/touch/Layer";
import { selectActiveGrid } from "@/rules/library/library";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { useToast } from "@/state/core/toast";
import { closeSheet, useSheet } from "@/state/tagging/sheet";
import { colors } from "@/theme/tokens";
import { ChipBar } from "./ChipBar";
import { NoticeRow } from "./NoticeRow";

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

/** Beside a video the grid keeps room for a question, however few rows it has. */
const QUESTION_ROWS = 3;

/** Android's back button closes the sheet before it leaves the screen. */
function closeOnBack(): boolean {
  const before = useSheet.getState();
  closeSheet();
  return useSheet.getState() !== before;
}

// A browser may have no wake lock to give, which must not disturb tagging.
const ignore = (): void => undefined;

function whileTagging(): () => void {
  useToast.setState({ docked: true });
  activateKeepAwakeAsync().catch(ignore);
  const back = BackHandler.addEventListener("hardwareBackPress", closeOnBack);
  return () => {
    back.remove();
    deactivateKeepAwake().catch(ignore);
    useToast.setState({ docked: false });
    closeSheet();
  };
}

/** Everything that tagging needs on one screen: top bars, grid and sheet. */
export function TaggingScreen({ squads, clockBar, footer, media, question }: Props): ReactElement {
  const [{ width, height }, insets] = [useWindowDimensions(), useSafeAreaInsets()];
  const rows = useTables((tables) => selectActiveGrid(tables)?.rows ?? 1);
  const gridRows = media ? Math.max(rows, QUESTION_ROWS) : 0;
  const layout = useMemo(
    () =>
      taggingLayout({
        screen: { width, height },
        insets,
        footer,
        backGesture: BACK_GESTURE,
        video: gridRows ? { gridRows } : undefined,
      }),
    [width, height, insets, footer, gridRows],
  );
  const { clock, chips, notice, quick, grid, sheet, inSheet } = layout;
  useFocusEffect(useCallback(() => whileTagging(), []));

  return (
    <View style={styles.screen}>
      {layout.media && <View style={[styles.placed, layout.media]}>{media}</View>}
      <View style={[styles.bar, clock]}>{clockBar}</View>
      <View style={[styles.bar, chips]}>
        <ChipBar squads={squads} />
      </View>
      <NoticeRow box={notice} squads={squads} overlies={layout.noticeOverlies} />
      {quick && (
        <View style={[styles.placed, quick]}>
          <QuickButtons width={quick.width} tone="night" />
        </View>
      )}
      <Layer shown={!question} box={grid}>
        <ActionGrid width={grid.width} height={grid.height} />
      </Layer>
      {question && <View style={[styles.placed, grid]}>{question}</View>}
      <TaggingSheet squads={squads} box={sheet} layout={inSheet} />
      <FlickLabels grid={grid} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.night },
  placed: { position: "absolute" },
  bar: { position: "absolute", paddingHorizontal: 4 },
});
