import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { nameOf } from "@/i18n/names";
import type { ActionType } from "@/rules/core/model";
import { playerTally } from "@/rules/stats/statistics";
import {
  countAction,
  countedActions,
  countVariant,
  variantsOf,
  type Tally,
} from "@/rules/stats/tally";
import { useTables } from "@/state/tables";
import { useLibrary } from "./useLibrary";
import { variantId, variantName } from "./variantName";

type LineProps = { label: string; count: number; minor?: boolean; testID: string };

function Line({ label, count, minor, testID }: LineProps): ReactElement {
  const type = minor ? "text-caption text-muted" : "text-body font-semibold text-ink";
  return (
    <View accessible className={`flex-row items-center gap-3 ${minor ? "pl-4" : ""}`}>
      <Text className={`flex-1 ${type}`}>{label}</Text>
      <Text testID={testID} className={type}>
        {count}
      </Text>
    </View>
  );
}

function ActionLines({ tally, action }: { tally: Tally; action: ActionType }): ReactElement {
  const { t } = useTranslation();
  const name = nameOf.action(t, action);
  return (
    <View className="gap-1 border-b border-line py-2">
      <Line label={name} count={countAction(tally, action)} testID={`player-count-${name}`} />
      {variantsOf(tally, action)
        .filter((variant) => countVariant(tally, action, variant) > 0)
        .map((variant) => (
          <Line
            key={variant?.key ?? ""}
            minor
            label={variantName(t, variant)}
            count={countVariant(tally, action, variant)}
            testID={`player-count-${variantId(t, name, variant)}`}
          />
        ))}
    </View>
  );
}

/** One player's events by action and adjective, kept up to date. */
export function PlayerCounts({ playerId }: { playerId: string }): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  const events = useTables((tables) => tables.events);
  const tally = useMemo(() => playerTally(events, playerId), [events, playerId]);
  if (tally.total === 0) {
    return <Text className="text-body text-muted">{t("statistics.noPlayerEvents")}</Text>;
  }
  return (
    <View>
      {countedActions(tally, library)
        .flatMap(({ actions }) => actions)
        .map((action) => (
          <ActionLines key={action.id} tally={tally} action={action} />
        ))}
      <View className="pt-2">
        <Line label={t("statistics.allEvents")} count={tally.total} testID="player-count" />
      </View>
    </View>
  );
}
