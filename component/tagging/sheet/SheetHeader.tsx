import { memo, useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { WordButton } from "@/component/tagging/picker/WordButton";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { IconButton } from "@/component/ui/IconButton";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { discardNote } from "@/state/tagging/notes";
import { chooseDefault, toggleMoving } from "@/state/tagging/picker";
import { skipQuestion } from "@/state/tagging/questions";
import { answerFirstPlayer, discardHalfEntry } from "@/state/tagging/quickEntries";
import {
  closeSheet,
  currentStep,
  givesWayAt,
  isEventStep,
  isHalfStep,
  isPassing,
  showTeamTab,
  useSheet,
  type Step,
} from "@/state/tagging/sheet";
import { swapPitchEnds } from "@/state/tagging/swapEnds";
import { discardEvent } from "@/state/tagging/tagging";
import { colors, TOUCH } from "@/theme/tokens";
import { Heading, HEADING_BUTTON } from "./Heading";
import { headingOf } from "./HeadingOfStep";
import { StepLayer } from "./StepLayer";

const isAsking = (step: Step): boolean => step.kind !== "rest";
const hasEntry = (step: Step): boolean =>
  isEventStep(step) || isHalfStep(step) || step.kind === "note";
const isPlacing = (step: Step): boolean => step.kind === "location";
const isDefault = (step: Step): boolean => step.kind === "default";
const takesSquad = (step: Step): boolean => ["player", "default", "booked"].includes(step.kind);
const goesBack = (step: Step): boolean => ["enters", "card", "move"].includes(step.kind);

/** The room that the step's buttons take on the right. */
function buttonsWidth(step: Step): number {
  const count =
    takesSquad(step) || isPlacing(step) ? 2 : Number(isEventStep(step) || goesBack(step));
  return TOUCH + count * HEADING_BUTTON;
}

function StepHeading({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const step = useSheet((sheet) => sheet.step);
  const heading = useTables(useShallow((tables) => headingOf(t, tables, step, squads)));
  const until = useSheet(givesWayAt);
  useEffect(() => {
    if (until === undefined) return;
    const timer = setTimeout(closeSheet, until - Date.now());
    return () => clearTimeout(timer);
  }, [until]);
  const style = [
    { paddingLeft: hasEntry(step) ? TOUCH : 12, paddingRight: buttonsWidth(step) },
    (step.kind === "player" || isPassing(step)) && styles.asks,
  ];
  return <Heading title="" {...heading} style={style} testID="sheet-heading" />;
}

function discard(): void {
  const step = currentStep();
  if (step.kind === "note") discardNote();
  else if (isHalfStep(step)) discardHalfEntry();
  else discardEvent();
}

const goBack = (): void =>
  currentStep().kind === "move" ? toggleMoving() : answerFirstPlayer(null);
const toggleSquads = (): void => showTeamTab(useSheet.getState().tab ? null : "home");
const clearDefault = (): void => chooseDefault(null);

type Props = { squads: Squads; layout: SheetLayout };

/** Its buttons stay mounted and in place, so that a step only shows or hides them. */
export const SheetHeader = memo(function SheetHeader({ squads, layout }: Props): ReactElement {
  const { t } = useTranslation();
  // There the strip holds adjectives, and has a Skip of its own.
  const isFull = (step: Step): boolean =>
    !layout.showsBoth && isPassing(step) && step.kind === "adjective";
  const button = (label: string, onTouch: () => void, testID: string, waits?: boolean) => (
    <WordButton
      label={label}
      width={HEADING_BUTTON}
      waits={waits}
      onTouch={onTouch}
      testID={testID}
    />
  );
  return (
    <StepLayer when={isAsking} box={{ ...layout.header, justifyContent: "center" }}>
      <StepHeading squads={squads} />
      <StepLayer when={hasEntry} box={styles.bin}>
        <IconButton
          waits
          icon="trash-outline"
          color={colors.danger}
          label={t("common.discard")}
          onTouch={discard}
          testID="sheet-discard"
        />
      </StepLayer>
      <StepLayer when={isPlacing} box={styles.second}>
        {button(t("tagging.swapEnds"), swapPitchEnds, "swap-ends", true)}
      </StepLayer>
      <StepLayer when={takesSquad} box={styles.second}>
        {button(t("tagging.follow.squads"), toggleSquads, "player-more")}
      </StepLayer>
      <StepLayer when={(step) => isEventStep(step) && !isFull(step)} box={styles.first}>
        {button(t("tagging.skip"), skipQuestion, "sheet-skip")}
      </StepLayer>
      <StepLayer when={goesBack} box={styles.first}>
        {button(t("common.back"), goBack, "sheet-back")}
      </StepLayer>
      <StepLayer when={isDefault} box={styles.first}>
        {button(t("tagging.none"), clearDefault, "default-none")}
      </StepLayer>
      <StepLayer when={(step) => !isFull(step)} box={styles.close}>
        <IconButton
          icon="chevron-down"
          label={t("common.close")}
          onTouch={closeSheet}
          testID="sheet-close"
        />
      </StepLayer>
    </StepLayer>
  );
});

const styles = StyleSheet.create({
  /** Amber, where the strip of resting shirts is sky. */
  asks: { backgroundColor: colors.amber },
  bin: { left: 0, width: TOUCH, height: TOUCH },
  second: { right: TOUCH + HEADING_BUTTON, width: HEADING_BUTTON, height: TOUCH },
  first: { right: TOUCH, width: HEADING_BUTTON, height: TOUCH },
  close: { right: 0, width: TOUCH, height: TOUCH },
});
