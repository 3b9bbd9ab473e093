import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import type { Side } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import type { Owner } from "@/rules/stats/timeline";

type Props = {
  squads: Squads;
  label: string;
  count: (owner: Owner) => number;
  /** An adjective's share of the total above it. */
  minor?: boolean;
  testID: (owner: Owner) => string;
  /** A second testID, where one number answers two questions. */
  alias?: (owner: Owner) => string;
};

/** Home's number on the left and away's on the right; events with no team go under the label. */
export function CountRow({ squads, label, count, minor, testID, alias }: Props): ReactElement {
  const { t } = useTranslation();
  const type = minor ? "text-caption text-muted" : "text-body font-semibold text-ink";
  const noTeam = count("none") > 0 ? `${t("statistics.noTeam")}: ` : "";
  const spoken = (side: Side): string => `${squads[side].team.name} ${count(side)}`;
  const cell = (side: Side): ReactElement => (
    <View testID={alias?.(side)} className="min-w-12">
      <Text testID={testID(side)} className={`${type} ${side === "away" ? "text-right" : ""}`}>
        {count(side)}
      </Text>
    </View>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[label, spoken("home"), spoken("away"), noTeam && noTeam + count("none")]
        .filter(Boolean)
        .join(", ")}
      className="flex-row gap-2"
    >
      {cell("home")}
      <View className="flex-1">
        <Text className={`text-center ${type}`}>{label}</Text>
        {noTeam ? (
          <Text className="text-center text-fine italic text-muted">
            {noTeam}
            <Text testID={testID("none")}>{count("none")}</Text>
          </Text>
        ) : null}
      </View>
      {cell("away")}
    </View>
  );
}
