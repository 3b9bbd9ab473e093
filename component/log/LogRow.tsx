import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { EntryRow } from "@/component/entry/EntryRow";
import { IconButton } from "@/component/ui/IconButton";
import { SwipeToDelete } from "@/component/ui/SwipeToDelete";
import { entryTitle } from "@/i18n/describe";
import { periodName } from "@/i18n/periods";
import { formatMinute } from "@/rules/clock/time";
import type { Entry } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import type { Squads } from "@/rules/match/squads";
import { deleteEntry } from "@/state/entries";
import { useTables } from "@/state/tables";
import { colors } from "@/theme/tokens";

/** A row that `opensPeriod` carries the period's heading. */
type Props = { entry: Entry; squads: Squads; opensPeriod: boolean };

export const LogRow = memo(function LogRow({ entry, squads, opensPeriod }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useTables((tables) => tables.actionTypes);
  const format = useTables(selectFormat);
  const minute = formatMinute(entry, format);
  const remove = (): void => void deleteEntry(entry);
  return (
    <View className="px-4 pb-1.5">
      {opensPeriod && (
        <Text role="heading" className="py-1.5 text-caption font-semibold text-muted">
          {periodName(t, entry.period, format)}
        </Text>
      )}
      <SwipeToDelete id={entry.id} onDelete={remove}>
        <EntryRow
          entry={entry}
          squads={squads}
          caption={minute}
          onPress={() => navigation.navigate("EntryEditor", { entryId: entry.id })}
          testID="log-row"
        >
          <IconButton
            icon="trash-outline"
            color={colors.danger}
            label={t("log.deleteEntry", { entry: entryTitle(t, entry, actions), minute })}
            onPress={remove}
            className="my-1 self-center"
            testID="log-delete"
          />
        </EntryRow>
      </SwipeToDelete>
    </View>
  );
});
