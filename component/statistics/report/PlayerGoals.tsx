import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Pickable } from "@/component/statistics/picking";
import { Icon } from "@/component/ui/Icon";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { formatMinute } from "@/rules/core/time";
import { selectScored } from "@/rules/statistics/goals";

type Props = { tables: Tables; playerId: string };

/** A player's goals in the whole match, with their minutes. */
export function PlayerGoals({ tables, playerId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const goals = selectScored(tables).filter((goal) => goal.playerId === playerId);
  if (goals.length === 0) return null;
  const minutes = goals.map((goal) => {
    const minute = formatMinute(goal, selectFormat(tables));
    return goal.isOwnGoal ? `${minute} (${t("statistics.ownGoal")})` : minute;
  });
  const text = `${t(goals.length > 1 ? "statistics.figure.goals" : "statistics.goal")} ${minutes.join(", ")}`;
  return (
    <Pickable selection={{ playerId, figure: "goals" }} label={text}>
      <View className="my-auto flex-row items-center gap-2 px-1">
        <Icon name="football" />
        <Text testID="report-goals" className="flex-1 text-card font-semibold text-ink">
          {text}
        </Text>
      </View>
    </Pickable>
  );
}
