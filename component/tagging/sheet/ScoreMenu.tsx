import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { kitsOf } from "@/component/ui/kits";
import { creditName, entryTitle } from "@/i18n/describe";
import { selectFormat } from "@/rules/core/currentMatch";
import { SIDES, type MatchEvent, type Side } from "@/rules/core/model";
import { formatMinute } from "@/rules/core/time";
import { selectGoals } from "@/rules/match/score";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { addGoal } from "@/state/tagging/goals";
import { textOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";

/** A side's button, over the goals that it has, so that none is added twice. */
function SideGoals({ squads, side }: { squads: Squads; side: Side }): ReactElement {
  const { t } = useTranslation();
  const goals = useTables(selectGoals).filter((goal) => goal.side === side);
  const format = useTables(selectFormat);
  const actions = useTables((tables) => tables.actionTypes);
  const { team } = squads[side];
  const kit = kitsOf(squads)[side];
  const label = t("tagging.goalFor", { team: team.name });
  function describe(event: MatchEvent): string {
    const scorer = creditName(squads, null, event.playerId);
    const isPlain = scorer !== "" && event.teamId === team.id;
    const parts = [scorer, !isPlain && entryTitle(t, event, actions)].filter(Boolean);
    return `${formatMinute(event, format)} ${parts.join(" · ")}`;
  }
  return (
    <View className="flex-1 gap-1">
      <TouchDown
        waits
        label={label}
        onTouch={() => addGoal(team)}
        style={[styles.button, { backgroundColor: kit }]}
        testID={`goal-${side}`}
      >
        <Text
          numberOfLines={3}
          maxFontSizeMultiplier={1.1}
          className="text-center text-card font-bold"
          style={{ color: textOn(kit) }}
        >
          {label}
        </Text>
      </TouchDown>
      {goals.map(({ event }) => (
        <Text key={event.id} className="text-caption text-ink" testID={`goals-${side}`}>
          {describe(event)}
        </Text>
      ))}
    </View>
  );
}

export function ScoreMenu(): ReactElement | null {
  const squads = useTables(selectSquads);
  return (
    squads && (
      <View className="flex-row gap-4 pb-2">
        {SIDES.map((side) => (
          <SideGoals key={side} squads={squads} side={side} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  button: {
    height: 104,
    justifyContent: "center",
    padding: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.ink,
  },
});
