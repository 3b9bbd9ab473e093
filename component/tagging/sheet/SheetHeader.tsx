import { memo, useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { WordButton } from "@/component/tagging/picker/WordButton";
import { StepLayer } from "@/component/tagging/StepLayer";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { IconButton } from "@/component/ui/IconButton";
import type { Squads } from "@/rules/match/squads";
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
import { useSettled } from "@/state/tagging/watch";
import { colors, TOUCH } from "@/theme/tokens";
import { Heading, HEADING_BUTTON } from "./Heading";
import { headingOf } from "./HeadingOfStep";

const hasEntry = (step: Step): boolean =>
  isEventStep(step) || isHalfStep(step) || step.kind === "note";
const isPlacing = (step: Step): boolean => step.kind === "location";
const isDefault = (step: Step): boolean => step.kind === "default";
const takesSquad = (step: Step): boolean => ["player", "default", "booked"].includes(step.kind);
const goesBack = (step: Step): boolean => ["enters", "card", "move"].includes(step.kind);

/** The header is hidden at rest, and keeps the buttons that the next event will want. */
const orAtRest =
  (shows: (step: Step) => boolean) =>
  (step: Step): boolean =>
    step.kind === "rest" || shows(step);

/** The room that the step's buttons take on the right. */
function buttonsWidth(step: Step): number {
  const count =
    takesSquad(step) || isPlacing(step) ? 2 : Number(isEventStep(step) || goesBack(step));
  return TOUCH + count * HEADING_BUTTON;
}

function StepHeading({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const { step, until, ...heading } = useSettled((tables, sheet) => ({
    ...headingOf(t, tables, sheet.step, squads),
    step: sheet.step,
    until: givesWayAt(sheet),
  }));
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
  const skips = (step: Step): boolean => isEventStep(step) && !isFull(step);
  const words = [
    [isPlacing, styles.second, "tagging.swapEnds", swapPitchEnds, "swap-ends"],
    [takesSquad, styles.second, "tagging.follow.squads", toggleSquads, "player-more"],
    [orAtRest(skips), styles.first, "tagging.skip", skipQuestion, "sheet-skip"],
    [goesBack, styles.first, "common.back", goBack, "sheet-back"],
    [isDefault, styles.first, "tagging.none", clearDefault, "default-none"],
  ] as const;
  return (
    <StepLayer
      when={(_, { step }) => step.kind !== "rest"}
      box={{ ...layout.header, justifyContent: "center" }}
    >
      <StepHeading squads={squads} />
      <StepLayer when={(_, { step }) => orAtRest(hasEntry)(step)} box={styles.bin}>
        <IconButton
          waits
          icon="trash-outline"
          color={colors.danger}
          label={t("common.discard")}
          onTouch={discard}
          testID="sheet-discard"
        />
      </StepLayer>
      {words.map(([shows, box, label, onTouch, testID]) => (
        <StepLayer key={testID} when={(_, { step }) => shows(step)} box={box}>
          <WordButton
            label={t(label)}
            width={HEADING_BUTTON}
            waits={onTouch === swapPitchEnds}
            onTouch={onTouch}
            testID={testID}
          />
        </StepLayer>
      ))}
      <StepLayer when={(_, { step }) => !isFull(step)} box={styles.close}>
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
