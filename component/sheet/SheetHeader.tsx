import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import type { Box } from "@/component/tagging/box";
import { Layer } from "@/component/touch/Layer";
import { TouchIcon } from "@/component/touch/TouchIcon";
import { TouchPill } from "@/component/touch/TouchPill";
import { creditName, entryTitle } from "@/i18n/describe";
import { formatClock } from "@/rules/clock/time";
import type { Tables } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { discardNote, selectNoteDraft } from "@/state/notes";
import { skipQuestion } from "@/state/questions";
import { answerFirstPlayer, discardHalfEntry } from "@/state/quickEntries";
import {
  closeSheet,
  currentStep,
  eventOfStep,
  halfEntryOfStep,
  isEventStep,
  isHalfStep,
  useSheet,
  type Step,
} from "@/state/sheet";
import { swapPitchEnds } from "@/state/swapEnds";
import { useTables } from "@/state/tables";
import { discardEvent } from "@/state/tagging";
import { colors, TOUCH } from "@/theme/tokens";
import { Heading, type HeadingText } from "./Heading";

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
  return <Heading title="" {...heading} />;
}

function discard(): void {
  const step = currentStep();
  if (step.kind === "note") discardNote();
  else if (isHalfStep(step)) discardHalfEntry();
  else discardEvent();
}

const askAgainWho = (): void => answerFirstPlayer(null);

/** Its buttons stay mounted and in place, so that a step only shows or hides them. */
export const SheetHeader = memo(function SheetHeader({
  squads,
  box,
}: {
  squads: Squads;
  box: Box;
}): ReactElement {
  const { t } = useTranslation();
  const { open, event, entry, second, placing, asksWho } = useSheet(
    useShallow(({ step }) => ({
      open: step.kind !== "rest",
      event: isEventStep(step),
      entry: isEventStep(step) || isHalfStep(step) || step.kind === "note",
      second: step.kind === "enters" || step.kind === "card",
      placing: step.kind === "location",
      asksWho: step.kind === "player",
    })),
  );
  return (
    <Layer shown={open} box={box}>
      <View style={[styles.header, asksWho && styles.asksWho]}>
        <Layer shown={open && entry} box={styles.bin}>
          <TouchIcon
            waits
            icon="trash-outline"
            color={colors.danger}
            label={t("common.discard")}
            onTouch={discard}
            testID="sheet-discard"
          />
        </Layer>
        <View style={[styles.heading, !entry && open && styles.wide]}>
          <StepHeading squads={squads} />
        </View>
        <Layer shown={placing} box={styles.swap}>
          <TouchIcon
            waits
            icon="swap-horizontal"
            color={colors.blue}
            label={t("tagging.swapEnds")}
            onTouch={swapPitchEnds}
            testID="swap-ends"
          />
        </Layer>
        <TouchIcon
          icon="chevron-down"
          label={t("common.close")}
          onTouch={closeSheet}
          style={styles.close}
          testID="sheet-close"
        />
        <Layer shown={event} box={styles.skip}>
          <TouchPill label={t("tagging.skip")} onTouch={skipQuestion} testID="sheet-skip" />
        </Layer>
        {second && (
          <View style={[styles.placed, styles.skip]}>
            <TouchPill label={t("common.back")} waits onTouch={askAgainWho} testID="sheet-back" />
          </View>
        )}
      </View>
    </Layer>
  );
});

const styles = StyleSheet.create({
  header: { flex: 1, justifyContent: "center", backgroundColor: colors.white },
  /** Amber, where the strip of resting shirts is sky. */
  asksWho: { backgroundColor: colors.amber },
  placed: { position: "absolute" },
  bin: { left: 0 },
  heading: { position: "absolute", top: 0, bottom: 0, left: TOUCH, right: SKIP_WIDTH + 2 * TOUCH },
  wide: { left: 12, right: TOUCH },
  swap: { right: SKIP_WIDTH + TOUCH },
  skip: { right: TOUCH, width: SKIP_WIDTH },
  close: { position: "absolute", right: 0 },
});
