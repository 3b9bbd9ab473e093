import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { WordButton, type WordButtonProps } from "@/component/tagging/picker/WordButton";
import { wordWidths } from "@/component/ui/fitLabel";
import { isFollowing } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { startNote, useNoteDraft } from "@/state/tagging/notes";
import { startQuickEntry } from "@/state/tagging/quickEntries";
import { closeSheet, currentStep, showLastFive, useSheet } from "@/state/tagging/sheet";
import { starMoment } from "@/state/tagging/stars";
import { TOUCH } from "@/theme/tokens";

const GUTTER = 2;

// The buttons stay in view, and a second tap on one must not leave the first entry half made.
function startSubstitution(): void {
  if (currentStep().kind !== "leaves") startQuickEntry("substitution");
}

function startBooking(): void {
  if (currentStep().kind !== "booked") startQuickEntry("booking");
}

/** A button's claim on the row, in ems: its longest word, and its icon. */
const claim = (label: string, icon = 0): number => Math.max(...wordWidths(label)) + icon - 1;

type Props = {
  width: number;
  tone: "light" | "night";
  /** The last five are always in view, so they need no button. */
  besideList?: boolean;
};

/** Substitution, Booking, Note and Star; and in Follow, the way to the last five and back. */
export const QuickButtons = memo(function QuickButtons(props: Props): ReactElement {
  const { width, tone, besideList } = props;
  const { t } = useTranslation();
  const drafting = Boolean(useNoteDraft()?.text.trim());
  const lists = useTables(isFollowing) && !besideList;
  const listing = useSheet((sheet) => sheet.listing);
  const [substitution, booking, note, star, lastFive] = [
    t("tagging.substitution"),
    t("tagging.booking"),
    t("tagging.note"),
    t("common.star.add"),
    t("tagging.follow.lastFive"),
  ];
  const buttons: (Omit<WordButtonProps, "width"> & { ems: number })[] = [
    {
      ems: claim(substitution),
      label: substitution,
      onTouch: startSubstitution,
      testID: "quick-substitution",
    },
    { ems: claim(booking), label: booking, onTouch: startBooking, testID: "quick-booking" },
    {
      ems: claim(note),
      label: drafting ? t("tagging.draft") : note,
      filled: drafting,
      onTouch: startNote,
      testID: "quick-note",
    },
    {
      ems: claim(star, 1),
      label: star,
      icon: "star-outline",
      onTouch: starMoment,
      testID: "quick-star",
    },
  ];
  if (lists) {
    buttons.push({
      ems: claim(lastFive, 1.5),
      label: listing ? t("tagging.follow.shirts") : lastFive,
      spoken: t(listing ? "tagging.follow.showShirts" : "tagging.follow.showList"),
      filled: listing,
      onTouch: listing ? closeSheet : showLastFive,
      testID: listing ? "follow-shirts" : "follow-list",
    });
  }
  const spare = width - 2 * GUTTER - buttons.length * TOUCH;
  const perEm = spare / buttons.reduce((sum, { ems }) => sum + ems, 0);
  // In the sheet, they go out of sight with the list at the first touch.
  const waits = lists && tone === "light";
  return (
    <View style={styles.row}>
      {buttons.map(({ ems, ...button }, at) => (
        <WordButton key={at} width={TOUCH + ems * perEm} tone={tone} waits={waits} {...button} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: "row", paddingHorizontal: GUTTER } });
