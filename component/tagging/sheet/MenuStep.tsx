import type { ReactElement } from "react";
import { ClockMenu } from "@/component/clock/ClockMenu";
import { PeriodMenu } from "@/component/clock/PeriodMenu";
import type { Box } from "@/component/ui/box";
import { ScrollView } from "@/component/ui/ScrollView";
import { useSheet, type Step } from "@/state/tagging/sheet";
import { CardMenu } from "./CardMenu";
import { FollowMenu } from "./FollowMenu";
import { GridMenu } from "./GridMenu";
import { NoteForm } from "./NoteForm";
import { PlanMenu } from "./PlanMenu";
import { ScoreMenu } from "./ScoreMenu";
import { SwapQuestion } from "./SwapQuestion";

const MENUS: Partial<Record<Step["kind"], ReactElement>> = {
  card: <CardMenu />,
  note: <NoteForm />,
  period: <PeriodMenu />,
  clock: <ClockMenu />,
  grids: <GridMenu />,
  follow: <FollowMenu />,
  plan: <PlanMenu />,
  score: <ScoreMenu />,
  swap: <SwapQuestion />,
};

/** `covered` is how much of its foot lies under the keyboard. */
type Props = { box: Box; covered: number };

/** The steps that are not part of every event, mounted when they are needed. */
export function MenuStep({ box, covered }: Props): ReactElement | null {
  const menu = useSheet(({ step }) => MENUS[step.kind]);
  if (!menu) return null;
  return (
    <ScrollView
      style={{ position: "absolute", ...box, height: box.height - covered }}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 py-1"
    >
      {menu}
    </ScrollView>
  );
}
