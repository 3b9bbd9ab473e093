import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import type { Box } from "@/component/ui/box";
import { TouchIcon } from "@/component/ui/TouchIcon";
import { TouchPill } from "@/component/ui/TouchPill";
import { creditName, entryTitle } from "@/i18n/describe";
import type { Tables } from "@/rules/core/model";
import { formatClock } from "@/rules/core/time";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { discardNote, selectNoteDraft } from "@/state/tagging/notes";
import { skipQuestion } from "@/state/tagging/questions";
import { answerFirstPlayer, discardHalfEntry } from "@/state/tagging/quickEntries";
import {
  closeSheet,
  currentStep,
  eventOfStep,
  halfEntryOfStep,
  isEventStep,
  isHalfStep,
  useSheet,
  type Step,
} from "@/state/tagging/sheet";
import { swapPitchEnds } from "@/state/tagging/swapEnds";
import { discardEvent } from "@/state/tagging/tagging";
import { colors, TOUCH } from "@/theme/tokens";
import { Heading, type HeadingText } from "./Heading";
import { StepLayer } from "./StepLayer";

const SKIP_WIDTH = 68;

function headingOf(
  t: TFunction,
  tables: Tables,
  step: Step,
  squads: Squads,
): HeadingText | undefined {
  const event = eventOfStep(tables, step);
  if (event) {
    const who = creditName(squads, event.teamId, event.playerId);
    const detail = [
      formatClock(event.clockMs),
      step.kind === "player" && !who ? t("tagging.who") : who,
    ];
    return {
      title: entryTitle(t, event, tables.actionTypes),
      detail: detail.filter(Boolean).join(" · "),
    };
  }
  const half = halfEntryOfStep(tables, step);
  const [time, who] = half
    ? [formatClock(half.clockMs), creditName(squads, null, half.playerId)]
    : [];
  switch (step.kind) {
    case "leaves":
      return { title: t("tagging.whoLeaves"), detail: time };
    case "enters":
      return {
        title: t("tagging.whoEnters"),
        detail: `${time} · ${t("tagging.leaving", { who })}`,
      };
    case "booked":
      return { title: t("tagging.whoIsBooked"), detail: time };
    case "card":
      return { title: who ?? "", detail: time };
    case "note": {
      const draft = selectNoteDraft(tables);
      return { title: t("tagging.note"), detail: draft && formatClock(draft.clockMs) };
    }
    case "move":
      return {
        title: t("tagging.moveTitle"),
        detail: t(step.from ? "tagging.moveTo" : "tagging.moveFrom"),
      };
    case "default":
    case "period":
    case "clock":
    case "grids":
    case "follow":
      return { title: t(`tagging.${step.kind}Title`) };
    default:
      return undefined;
  }
}

function StepHeading({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const step = useSheet((sheet) => sheet.step);
  const heading = useTables(useShallow((tables) => headingOf(t, tables, step, squads)));
  const style = [
    hasEntry(step) ? styles.besideButtons : styles.heading,
    step.kind === "player" && styles.asksWho,
  ];
  return <Heading title="" {...heading} style={style} />;
}

function discard(): void {
  const step = currentStep();
  if (step.kind === "note") discardNote();
  else if (isHalfStep(step)) discardHalfEntry();
  else discardEvent();
}

const askAgainWho = (): void => answerFirstPlayer(null);

const isAsking = (step: Step): boolean => step.kind !== "rest";
const hasEntry = (step: Step): boolean =>
  isEventStep(step) || isHalfStep(step) || step.kind === "note";
const isPlacing = (step: Step): boolean => step.kind === "location";
const isSecondQuestion = (step: Step): boolean => step.kind === "enters" || step.kind === "card";

/** Its buttons stay mounted and in place, so that a step only shows or hides them. */
export const SheetHeader = memo(function SheetHeader({
  squads,
  box,
}: {
  squads: Squads;
  box: Box;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StepLayer when={isAsking} box={{ ...box, justifyContent: "center" }}>
      <StepHeading squads={squads} />
      <StepLayer when={hasEntry} box={styles.bin}>
        <TouchIcon
          waits
          icon="trash-outline"
          color={colors.danger}
          label={t("common.discard")}
          onTouch={discard}
          testID="sheet-discard"
        />
      </StepLayer>
      <StepLayer when={isPlacing} box={styles.swap}>
        <TouchIcon
          waits
          icon="swap-horizontal"
          color={colors.blue}
          label={t("tagging.swapEnds")}
          onTouch={swapPitchEnds}
          testID="swap-ends"
        />
      </StepLayer>
      <StepLayer when={isEventStep} box={styles.skip}>
        <TouchPill label={t("tagging.skip")} onTouch={skipQuestion} testID="sheet-skip" />
      </StepLayer>
      <StepLayer when={isSecondQuestion} box={styles.skip}>
        <TouchPill label={t("common.back")} onTouch={askAgainWho} testID="sheet-back" />
      </StepLayer>
      <TouchIcon
        icon="chevron-down"
        label={t("common.close")}
        onTouch={closeSheet}
        style={styles.close}
        testID="sheet-close"
      />
    </StepLayer>
  );
});

const styles = StyleSheet.create({
  heading: { paddingLeft: 12, paddingRight: TOUCH },
  besideButtons: { paddingLeft: TOUCH, paddingRight: SKIP_WIDTH + 2 * TOUCH },
  /** Amber, where the strip of resting shirts is sky. */
  asksWho: { backgroundColor: colors.amber },
  bin: { left: 0, width: TOUCH, height: TOUCH },
  swap: { right: SKIP_WIDTH + TOUCH, width: TOUCH, height: TOUCH },
  skip: { right: TOUCH, width: SKIP_WIDTH, height: TOUCH },
  close: { position: "absolute", right: 0 },
});
