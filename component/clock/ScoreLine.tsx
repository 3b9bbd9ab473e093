import type { ReactElement } from "react";
import { Text } from "react-native";
import { selectScore } from "@/rules/match/score";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/tables";

export function ScoreLine({ squads }: { squads: Squads }): ReactElement {
  const { home, away } = useTables(selectScore);
  return (
    <Text
      testID="score"
      numberOfLines={2}
      allowFontScaling={false}
      className="flex-1 text-right font-condensed text-card leading-5 text-white"
    >
      {`${squads.home.team.code} ${home}–${away} ${squads.away.team.code}`}
    </Text>
  );
}
