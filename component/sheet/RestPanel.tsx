import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, Text, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { EntryRow } from "@/component/entry/EntryRow";
import { Layer } from "@/component/touch/Layer";
import { TouchPill } from "@/component/touch/TouchPill";
import { IconButton } from "@/component/ui/IconButton";
import { entryTitle } from "@/i18n/describe";
import { isEvent, latestEntries } from "@/rules/entries";
import type { Entry } from "@/rules/model";
import type { Squads } from "@/rules/squads";
import { deleteEntry } from "@/state/entries";
import { selectNoteDraft, startNote, startQuickEntry } from "@/state/quickEntries";
import { useSheet } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { reopenEvent } from "@/state/tagging";
import { colors } from "@/theme/tokens";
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

type RowProps = { entry: Entry; squads: Squads; place: number };

const Recent = memo(function Recent({ entry, squads, place }: RowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useTables((tables) => tables.actionTypes);
  const open = (): void =>
    isEvent(entry) ? reopenEvent(entry) : navigation.navigate("EntryEditor", { entryId: entry.id });
  return (
    <EntryRow entry={entry} squads={squads} onPress={open} testID={`recent-${place}`}>
      <IconButton
        icon="arrow-undo-outline"
        color={colors.blue}
        label={t("tagging.undoEntry", { entry: entryTitle(t, entry, actions) })}
        onPress={() => deleteEntry(entry)}
        className="min-w-14 self-center"
        testID={`undo-${place}`}
      />
    </EntryRow>
  );
});

const LastFive = memo(function LastFive({
  entries,
  squads,
}: {
  entries: Entry[];
  squads: Squads;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="gap-1 px-2 pb-1">
      {entries.length === 0 && (
        <Text className="p-6 text-center text-body text-muted">{t("tagging.nothingYet")}</Text>
      )}
      {entries.map((entry, at) => (
        <Recent key={entry.id} entry={entry} squads={squads} place={at + 1} />
      ))}
    </ScrollView>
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
