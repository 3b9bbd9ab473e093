import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { kitsOf } from "@/component/ui/kits";
import { creditName, dotted, entryTitle } from "@/i18n/describe";
import { selectFormat } from "@/rules/core/currentMatch";
import { SIDES, type MatchEvent, type Side } from "@/rules/core/model";
import { formatMinute } from "@/rules/core/time";
import { selectGoals } from "@/rules/match/score";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { addGoal } from "@/state/tagging/goals";
import { LargeButton } from "./LargeButton";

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
    const goal = dotted(scorer, !isPlain && entryTitle(t, event, actions));
    return `${formatMinute(event, format)} ${goal}`;
  }
  return (
    <View className="flex-1 gap-1">
      <LargeButton label={label} fill={kit} onTouch={() => addGoal(team)} testID={`goal-${side}`} />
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
