import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Layer } from "@/component/touch/Layer";
import { TouchPill } from "@/component/touch/TouchPill";
import { IconButton } from "@/component/ui/IconButton";
import { creditName, entryTitle } from "@/i18n/describe";
import { formatClock } from "@/rules/clock/time";
import type { Tables } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { discardNote, selectNoteDraft } from "@/state/quickEntries";
import { closeSheet, currentStep, useSheet, type Step } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { discardEvent, eventOfStep, skipQuestion } from "@/state/tagging";
import { colors, textSizes } from "@/theme/tokens";

export const HEADER_HEIGHT = 50;

/** The step's subject, and under it the time and who is credited so far. */
function headingOf(t: TFunction, tables: Tables, step: Step, squads: Squads): [string, string?] {
  switch (step.kind) {
    case "adjective":
    case "player":
    case "location":
    case "swap": {
      const event = eventOfStep(tables, step);
      if (!event) return [""];
      const parts = [formatClock(event.clockMs), creditName(squads, event.teamId, event.playerId)];
      return [entryTitle(t, event, tables.actionTypes), parts.filter(Boolean).join(" · ")];
    }
    case "leaves":
      return [t("tagging.whoLeaves"), formatClock(step.time.clockMs)];
    case "enters":
      return [
        t("tagging.whoEnters"),
        t("tagging.leaving", { who: creditName(squads, null, step.playerId) }),
      ];
    case "booked":
      return [t("tagging.whoIsBooked"), formatClock(step.time.clockMs)];
    case "card":
      return [creditName(squads, null, step.playerId), formatClock(step.time.clockMs)];
    case "note": {
      const draft = selectNoteDraft(tables);
      return [t("tagging.note"), draft && formatClock(draft.clockMs)];
    }
    case "rest":
      return [""];
    default:
      return [t(`tagging.${step.kind}Title`)];
  }
}

function Heading({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const step = useSheet((sheet) => sheet.step);
  const [title, detail] = headingOf(t, useTables(), step, squads);
  return (
    <Text numberOfLines={2} maxFontSizeMultiplier={1.1} style={styles.title}>
      {title}
      <Text style={styles.detail}>{detail ? `\n${detail}` : ""}</Text>
    </Text>
  );
}

function discard(): void {
  if (currentStep().kind === "note") discardNote();
  else discardEvent();
  closeSheet();
}

const Discard = memo(function Discard(): ReactElement {
  const { t } = useTranslation();
  const label = t("common.discard");
  return (
    <IconButton
      icon="trash-outline"
      color={colors.danger}
      label={label}
      onPress={discard}
      testID="sheet-discard"
    />
  );
});

const Close = memo(function Close(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-down"
      label={t("common.close")}
      onPress={closeSheet}
      testID="sheet-close"
    />
  );
});

function controlsOf({ step }: { step: Step }): "none" | "menu" | "entry" | "event" {
  if (step.kind === "rest") return "none";
  if ("eventId" in step) return "event";
  return "time" in step || step.kind === "note" ? "entry" : "menu";
}

export function SheetHeader({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const controls = useSheet(controlsOf);

  return (
    <Layer shown={controls !== "none"} style={styles.header}>
      {controls === "menu" ? <View style={styles.indent} /> : <Discard />}
      <Heading squads={squads} />
      <Close />
      {(controls === "event" || controls === "none") && (
        <TouchPill label={t("tagging.skip")} onTouch={skipQuestion} testID="sheet-skip" />
      )}
    </Layer>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 8,
  },
  indent: { width: 6 },
  title: { flex: 1, fontSize: textSizes.body, fontWeight: "700", color: colors.ink },
  detail: { fontSize: textSizes.caption, fontWeight: "400", color: colors.muted },
});
