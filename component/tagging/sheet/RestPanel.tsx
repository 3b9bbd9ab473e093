import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StepLayer } from "@/component/tagging/StepLayer";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import type { Squads } from "@/rules/match/squads";
import { isFollowing } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { useSheet, type Step } from "@/state/tagging/sheet";
import { LastFive } from "./LastFive";
import { QuickButtons } from "./QuickButtons";

/** The steps that a tablet asks beside the last five, on its shirts and its pitch. */
const ON_BOARDS: Step["kind"][] = [
  "player",
  "location",
  "default",
  "leaves",
  "enters",
  "booked",
  "move",
];

type Props = { squads: Squads; layout: SheetLayout };

const Panel = memo(function Panel({ squads, layout }: Props): ReactElement {
  const { list, quickInList, showsBoth } = layout;
  const shows = (step: Step): boolean =>
    step.kind === "rest" || (showsBoth && ON_BOARDS.includes(step.kind));
  return (
    <StepLayer when={(_, { step }) => shows(step)} box={list}>
      <View style={styles.head}>
        {quickInList && <QuickButtons width={list.width} tone="light" besideList={showsBoth} />}
      </View>
      <LastFive squads={squads} width={list.width} />
    </StepLayer>
  );
});

/**
 * The sheet between events: the last five entries with their undo. In Follow a phone does not even
 * mount them until they are asked for.
 */
export function RestPanel(props: Props): ReactElement | null {
  const following = useTables(isFollowing);
  const listing = useSheet((sheet) => sheet.listing);
  return following && !listing && !props.layout.showsBoth ? null : <Panel {...props} />;
}

const styles = StyleSheet.create({ head: { paddingVertical: 3 } });
