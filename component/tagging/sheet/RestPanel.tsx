import type { ReactElement } from "react";
import { View } from "react-native";
import { StepLayer } from "@/component/tagging/StepLayer";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import type { Squads } from "@/rules/match/squads";
import { isFollowing } from "@/rules/tagging/follow";
import { asksOnShirts } from "@/state/tagging/picker";
import type { Step } from "@/state/tagging/sheet";
import { useAtOnce } from "@/state/tagging/watch";
import { LastFive } from "./LastFive";
import { QuickButtons } from "./QuickButtons";

type Props = { squads: Squads; layout: SheetLayout };

/**
 * The sheet between events: the last five entries with their undo. In Follow a phone does not even
 * mount them until they are asked for.
 */
export function RestPanel({ squads, layout }: Props): ReactElement | null {
  const { list, quickInList, showsBoth } = layout;
  const wanted = useAtOnce((tables, { listing }) => showsBoth || listing || !isFollowing(tables));
  // A tablet asks on its shirts and its pitch, beside the last five.
  const shows = (step: Step): boolean =>
    step.kind === "rest" || (showsBoth && (step.kind === "location" || asksOnShirts(step.kind)));
  if (!wanted) return null;
  return (
    <StepLayer when={(_, { step }) => shows(step)} box={list}>
      <View className="py-[3px]">
        {quickInList && <QuickButtons width={list.width} tone="light" besideList={showsBoth} />}
      </View>
      <LastFive squads={squads} width={list.width} />
    </StepLayer>
  );
}
