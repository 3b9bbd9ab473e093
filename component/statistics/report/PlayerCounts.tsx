import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { variantId, variantName } from "@/component/log/selectionWords";
import { PickedBar } from "@/component/statistics/PickedBar";
import { Pickable, PickingScope, usePicking } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { nameOf } from "@/i18n/names";
import type { Subject } from "@/rules/log/subject";
import { playerTally, selectStatistics } from "@/rules/statistics/statistics";
import { countedActions, countOf, variantsOf, variantSubject } from "@/rules/statistics/tally";

type Props = { review: Review; playerId: string };

function Lines({ review, playerId }: Props): ReactElement {
  const { tables, span } = review;
  const { t } = useTranslation();
  const { picked } = usePicking();
  const tally = playerTally(selectStatistics(tables, span), playerId);
  if (tally.actions.size === 0) {
    return (
      <Text className="text-body text-muted">
        {t(span ? "statistics.nothingInSpan" : "statistics.noPlayerEvents")}
      </Text>
    );
  }

  function count(label: string, subject: Partial<Subject>, testID: string): ReactElement {
    const reading = countOf(tally, subject);
    const type = subject.adjective ? "text-caption text-muted" : "text-body font-semibold text-ink";
    return (
      <Pickable key={testID} selection={reading.selection} label={`${label} ${reading.count}`}>
        <Text className={`my-auto px-1 ${type}`}>
          {`${label}\u00a0`}
          <Text testID={testID}>{reading.count}</Text>
        </Text>
      </Pickable>
    );
  }

  const line = (actionId: string | undefined, counts: ReactElement[]): ReactElement => (
    <View key={actionId ?? ""} className="border-b border-line">
      <View className="flex-row flex-wrap gap-x-1">{counts}</View>
      {picked?.actionId === actionId && <PickedBar review={review} />}
    </View>
  );

  return (
    <View>
      {countedActions(tally, tables.categories).map((action) => {
        const name = nameOf.action(t, action);
        return line(action.id, [
          count(name, { actionId: action.id }, `player-count-${name}`),
          ...variantsOf(tally, action).map((variant) =>
            count(
              variantName(t, variant),
              variantSubject(action, variant),
              `player-count-${variantId(t, name, variant)}`,
            ),
          ),
        ]);
      })}
      {line(undefined, [
        count(t("statistics.figure.events"), { figure: "events" }, "player-count"),
      ])}
    </View>
  );
}

/** One player's events by action and adjective, kept up to date. */
export const PlayerCounts = memo(function PlayerCounts(props: Props): ReactElement {
  return (
    <PickingScope scope={props.review.tables}>
      <Lines {...props} />
    </PickingScope>
  );
});
