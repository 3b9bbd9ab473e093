import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { TouchIcon } from "@/component/ui/TouchIcon";
import { TouchPill } from "@/component/ui/TouchPill";
import type { Squads } from "@/rules/match/squads";
import { isFollowing } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { startNote, useNoteDraft } from "@/state/tagging/notes";
import { startQuickEntry } from "@/state/tagging/quickEntries";
import { closeSheet, useSheet, type Step } from "@/state/tagging/sheet";
import { colors, TOUCH } from "@/theme/tokens";
import { LastFive } from "./LastFive";
import { StepLayer } from "./StepLayer";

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

const startSubstitution = (): void => startQuickEntry("substitution");
const startBooking = (): void => startQuickEntry("booking");

const QuickButtons = memo(function QuickButtons({ listing }: { listing: boolean }): ReactElement {
  const { t } = useTranslation();
  const drafting = Boolean(useNoteDraft()?.text.trim());
  return (
    <View style={styles.buttons}>
      <TouchPill
        grow
        icon="swap-horizontal"
        label={t("tagging.substitution")}
        waits={listing}
        onTouch={startSubstitution}
        testID="quick-substitution"
      />
      <TouchPill
        grow
        icon="albums-outline"
        label={t("tagging.booking")}
        waits={listing}
        onTouch={startBooking}
        testID="quick-booking"
      />
      <TouchPill
        grow
        filled={drafting}
        icon="create-outline"
        label={t(drafting ? "tagging.draft" : "tagging.note")}
        waits={listing}
        onTouch={startNote}
        testID="quick-note"
      />
      {listing && (
        <TouchIcon
          icon="shirt-outline"
          color={colors.night}
          label={t("tagging.follow.showShirts")}
          waits
          onTouch={closeSheet}
          style={styles.shirts}
          testID="follow-shirts"
        />
      )}
    </View>
  );
});

type Props = { squads: Squads; layout: SheetLayout };

const Panel = memo(function Panel({
  squads,
  layout,
  following,
}: Props & { following: boolean }): ReactElement {
  const shows = (step: Step): boolean =>
    step.kind === "rest" || (layout.showsBoth && ON_BOARDS.includes(step.kind));
  return (
    <StepLayer when={shows} box={layout.list}>
      <QuickButtons listing={following && !layout.showsBoth} />
      <LastFive squads={squads} width={layout.list.width} shows={shows} />
    </StepLayer>
  );
});

/**
 * The sheet between events: the quick buttons, and the last five entries with their undo. While a
 * phone follows, they are not even mounted until they are asked for.
 */
export function RestPanel(props: Props): ReactElement | null {
  const following = useTables(isFollowing);
  const listing = useSheet((sheet) => sheet.listing);
  return following && !listing && !props.layout.showsBoth ? null : (
    <Panel {...props} following={following} />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 4, paddingHorizontal: 4, paddingVertical: 3 },
  shirts: { width: 48, borderRadius: TOUCH / 2, backgroundColor: colors.sky },
});
