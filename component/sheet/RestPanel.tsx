import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Layer } from "@/component/touch/Layer";
import { TouchPill } from "@/component/touch/TouchPill";
import type { Squads } from "@/rules/match/squads";
import { latestEntries } from "@/rules/tagging/entries";
import { selectNoteDraft, startNote, startQuickEntry } from "@/state/quickEntries";
import { useSheet } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { LastFive } from "./LastFive";
import { useWhenShown } from "./useWhenShown";

const QuickButtons = memo(function QuickButtons(): ReactElement {
  const { t } = useTranslation();
  const drafting = useTables((tables) => Boolean(selectNoteDraft(tables)?.text.trim()));
  return (
    <View className="flex-row gap-1.5 px-2 py-1.5">
      <TouchPill
        grow
        icon="swap-horizontal"
        label={t("tagging.substitution")}
        onTouch={() => startQuickEntry("leaves")}
        testID="quick-substitution"
      />
      <TouchPill
        grow
        icon="albums-outline"
        label={t("tagging.booking")}
        onTouch={() => startQuickEntry("booked")}
        testID="quick-booking"
      />
      <TouchPill
        grow
        filled={drafting}
        icon="create-outline"
        label={t(drafting ? "tagging.draft" : "tagging.note")}
        onTouch={startNote}
        testID="quick-note"
      />
    </View>
  );
});

/** The sheet between events: the quick buttons, and the last five entries with their undo. */
export function RestPanel({ squads, footer }: { squads: Squads; footer: number }): ReactElement {
  const shown = useSheet(({ step }) => step.kind === "rest");
  const entries = useTables(useShallow((tables) => latestEntries(tables, 5)));
  return (
    <Layer
      shown={shown}
      style={{ position: "absolute", top: 0, left: 0, right: 0, bottom: footer }}
    >
      <QuickButtons />
      <LastFive entries={useWhenShown(shown, entries)} squads={squads} />
    </Layer>
  );
}
