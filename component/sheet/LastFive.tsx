import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { EntryRow } from "@/component/entry/EntryRow";
import { IconButton } from "@/component/ui/IconButton";
import { entryTitle } from "@/i18n/describe";
import type { Entry } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import { isEvent } from "@/rules/tagging/entries";
import { deleteEntry } from "@/state/entries";
import { useTables } from "@/state/tables";
import { reopenEvent } from "@/state/tagging";
import { colors } from "@/theme/tokens";

const Undo = memo(function Undo({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const actions = useTables((tables) => tables.actionTypes);
  return (
    <IconButton
      icon="arrow-undo-outline"
      color={colors.blue}
      label={t("tagging.undoEntry", { entry: entryTitle(t, entry, actions) })}
      onPress={() => deleteEntry(entry)}
      className="min-w-14"
    />
  );
});

type RowProps = { entry: Entry; squads: Squads; place: number };

/** Its place changes with every entry, so only plain views know of it. */
const Recent = memo(function Recent({ entry, squads, place }: RowProps): ReactElement {
  const navigation = useNavigation();
  const open = useCallback(
    () =>
      isEvent(entry)
        ? reopenEvent(entry)
        : navigation.navigate("EntryEditor", { entryId: entry.id }),
    [entry, navigation],
  );
  return (
    <EntryRow entry={entry} squads={squads} onPress={open} testID={`recent-${place}`}>
      <View style={styles.undo} testID={`undo-${place}`}>
        <Undo entry={entry} />
      </View>
    </EntryRow>
  );
});

type Props = { entries: readonly Entry[]; squads: Squads };

export const LastFive = memo(function LastFive({ entries, squads }: Props): ReactElement {
  const { t } = useTranslation();
  // After an undo the gap closes at once, and the row that joins at the foot comes a frame later.
  const oldest = useDeferredValue(entries.at(-1)?.id ?? 0);
  return (
    <ScrollView contentContainerStyle={styles.list}>
      {entries.length === 0 && (
        <Text className="p-6 text-center text-body text-muted">{t("tagging.nothingYet")}</Text>
      )}
      {entries
        .filter(({ id }) => id >= oldest)
        .map((entry, at) => (
          <Recent key={entry.id} entry={entry} squads={squads} place={at + 1} />
        ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { gap: 4, paddingHorizontal: 8, paddingBottom: 4 },
  undo: { justifyContent: "center" },
});
