import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useIsShort } from "@/component/frame/useIsShort";
import { Badge } from "@/component/ui/Badge";
import { Pill } from "@/component/ui/Pill";
import { FULL_SIDE, selectPlayersASide, withStatus } from "@/rules/match/lineupEdits";
import type { Squad } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { sendRestToBench } from "@/state/match/matchSetup";

/** The top of a team's column, which stays in view: its name, its counter and Rest to bench. */
export function SquadHeading({ squad, kit }: { squad: Squad; kit: string }): ReactElement {
  const { t } = useTranslation();
  const short = useIsShort();
  const { side, team } = squad;
  const starters = withStatus(squad, "starter").length;
  const chosenSize = useTables(selectPlayersASide);
  // One team may be a player short, so the other's extra starters are no fault up to eleven.
  const size = starters > chosenSize ? FULL_SIDE : chosenSize;
  const tone = starters > size ? "text-danger" : starters < size ? "text-ink" : "text-green";
  return (
    <View className={`min-w-0 flex-1 gap-1.5 ${short ? "flex-row" : ""}`}>
      {!short && (
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="text-body font-semibold text-ink"
        >
          {team.name}
        </Text>
      )}
      <View className={`flex-row items-center gap-2 ${short ? "grow" : ""}`}>
        <Badge text={team.code} color={kit} />
        <Text
          maxFontSizeMultiplier={1.3}
          className={`font-condensed text-title ${tone}`}
          testID={`starters-${side}`}
        >
          {`${starters}/${size}`}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={1} className="flex-1 text-fine text-muted">
          {t("match.lineup.starters")}
        </Text>
      </View>
      <Pill
        label={t("match.lineup.restToBench")}
        spoken={`${t("match.lineup.restToBench")}: ${team.name}`}
        disabled={withStatus(squad, "out").length === 0}
        onPress={() => sendRestToBench(side)}
        fitted
        testID={`bench-${side}`}
      />
    </View>
  );
}
