import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { WordButton, type WordButtonProps } from "@/component/tagging/picker/WordButton";
import { wordWidths } from "@/component/ui/fitLabel";
import type { HalfEntry } from "@/rules/core/model";
import { isFollowing } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { startNote, useNoteDraft } from "@/state/tagging/notes";
import { startQuickEntry } from "@/state/tagging/quickEntries";
import { closeSheet, currentStep, showLastFive, useSheet } from "@/state/tagging/sheet";
import { starMoment } from "@/state/tagging/stars";
import { TOUCH } from "@/theme/tokens";

const GUTTER = 2;

// The buttons stay in view, and a second tap on one must not leave the first entry half made.
function start(kind: HalfEntry["kind"]): void {
  if (currentStep().kind !== (kind === "booking" ? "booked" : "leaves")) startQuickEntry(kind);
}

/** `ems` is its claim on the row: its longest word, and any `more`, as for an icon. */
type Button = Omit<WordButtonProps, "width"> & { ems: number };

function button(label: string, onTouch: () => void, testID: string, more = 0): Button {
  return { label, onTouch, testID, ems: Math.max(...wordWidths(label)) + more - 1 };
}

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
  const note = button(t("tagging.note"), startNote, "quick-note");
  const buttons: Button[] = [
    button(t("tagging.substitution"), () => start("substitution"), "quick-substitution"),
    button(t("tagging.booking"), () => start("booking"), "quick-booking"),
    drafting ? { ...note, label: t("tagging.draft"), filled: true } : note,
    { ...button(t("common.star.add"), starMoment, "quick-star", 1), icon: "star-outline" },
  ];
  if (lists) {
    const list = button(t("tagging.follow.lastFive"), showLastFive, "follow-list", 1.5);
    const shirts = button(t("tagging.follow.shirts"), closeSheet, "follow-shirts");
    const spoken = t(listing ? "tagging.follow.showShirts" : "tagging.follow.showList");
    buttons.push({ ...(listing ? shirts : list), ems: list.ems, spoken, filled: listing });
  }
  const spare = width - 2 * GUTTER - buttons.length * TOUCH;
  const perEm = spare / buttons.reduce((sum, { ems }) => sum + ems, 0);
  // In the sheet, they go out of sight with the list at the first touch.
  const waits = lists && tone === "light";
  return (
    <View style={styles.row}>
      {buttons.map(({ ems, ...each }, at) => (
        <WordButton key={at} width={TOUCH + ems * perEm} tone={tone} waits={waits} {...each} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: "row", paddingHorizontal: GUTTER } });
