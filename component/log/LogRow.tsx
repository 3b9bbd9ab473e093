import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { IconButton } from "@/component/ui/IconButton";
import { SwipeToDelete } from "@/component/ui/SwipeToDelete";
import { creditName, dotted, entryTitle } from "@/i18n/describe";
import { periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import { formatMinute } from "@/rules/core/time";
import { isHalf, type Listed } from "@/rules/log/listed";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { deleteListed } from "@/state/log/corrections";
import { colors, textSizes } from "@/theme/tokens";
import { EntryRow } from "./EntryRow";
import { RowCard } from "./RowCard";

/** A row that `opensPeriod` carries the period's heading. */
type Props = { entry: Listed; squads: Squads; opensPeriod: boolean };

export const LogRow = memo(function LogRow({ entry, squads, opensPeriod }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useTables((tables) => tables.actionTypes);
  const format = useTables(selectFormat);
  const minute = formatMinute(entry, format);
  const title = isHalf(entry) ? t(`log.kind.${entry.kind}`) : entryTitle(t, entry, actions);
  const remove = (): void => deleteListed(entry);
  const bin = (
    <IconButton
      icon="trash-outline"
      color={colors.danger}
      label={t("log.deleteEntry", { entry: title, minute })}
      onPress={remove}
      testID="log-delete"
    />
  );
  return (
    <View style={styles.row}>
      {opensPeriod && (
        <Text role="heading" style={styles.period}>
          {periodName(t, entry.period, format)}
        </Text>
      )}
      <SwipeToDelete id={entry.id} onDelete={remove}>
        {isHalf(entry) ? (
          <RowCard
            clockMs={entry.clockMs}
            minute={minute}
            stripe={colors.muted}
            title={title}
            detail={dotted(creditName(squads, null, entry.playerId), t("log.finishIt"))}
            unfinished
            whole
            onPress={() => navigation.navigate("EntryEditor", { halfId: entry.id })}
            testID="log-row"
          >
            {bin}
          </RowCard>
        ) : (
          <EntryRow
            entry={entry}
            squads={squads}
            whole
            onPress={() => navigation.navigate("EntryEditor", { entryId: entry.id })}
            testID="log-row"
          >
            {bin}
          </EntryRow>
        )}
      </SwipeToDelete>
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
