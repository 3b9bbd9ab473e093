import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { IconButton } from "@/component/ui/IconButton";
import { entryTitle } from "@/i18n/describe";
import { periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Entry } from "@/rules/core/model";
import { formatMinute } from "@/rules/core/time";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { deleteEntry } from "@/state/tagging/entries";
import { colors, textSizes } from "@/theme/tokens";
import { EntryRow } from "./EntryRow";
import { SwipeRow } from "./swipe";

/** A row that `opensPeriod` carries the period's heading. */
type Props = { entry: Entry; squads: Squads; opensPeriod: boolean };

export const LogRow = memo(function LogRow({ entry, squads, opensPeriod }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useTables((tables) => tables.actionTypes);
  const format = useTables(selectFormat);
  const minute = formatMinute(entry, format);
  return (
    <View style={styles.row}>
      {opensPeriod && (
        <Text role="heading" style={styles.period}>
          {periodName(t, entry.period, format)}
        </Text>
      )}
      <SwipeRow entry={entry}>
        <EntryRow
          entry={entry}
          squads={squads}
          whole
          onPress={() => navigation.navigate("EntryEditor", { entryId: entry.id })}
          testID="log-row"
        >
          <IconButton
            icon="trash-outline"
            color={colors.danger}
            label={t("log.deleteEntry", { entry: entryTitle(t, entry, actions), minute })}
            onPress={() => deleteEntry(entry)}
            className="self-center"
            testID="log-delete"
          />
        </EntryRow>
      </SwipeRow>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingBottom: 6 },
  period: {
    paddingVertical: 6,
    fontSize: textSizes.caption,
    fontWeight: "600",
    color: colors.muted,
  },
});
