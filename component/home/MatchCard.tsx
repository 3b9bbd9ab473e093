import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useTicking } from "@/component/clock/useTicking";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { formatDay } from "@/i18n/dates";
import { dotted } from "@/i18n/describe";
import { periodCode } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Match } from "@/rules/core/model";
import { formatClock } from "@/rules/core/time";
import { scoreText } from "@/rules/match/score";
import type { Squads } from "@/rules/match/squads";
import { continuesOnVideo } from "@/rules/video/continuing";
import { countStars } from "@/rules/video/playlist";
import { useShownTime } from "@/state/clock/clock";
import { useTables } from "@/state/core/tables";
import { tagSampleAgain } from "@/state/match/match";

function Fixture({ match }: { match: Match }): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useTables(selectFormat);
  const { period, clockMs } = useShownTime();
  useTicking(match.runningSince);
  const underWay = match.status === "live" || match.status === "paused";
  const parts = [
    match.competition,
    formatDay(match.date, i18n.language),
    underWay && `${periodCode(t, period, format)} ${formatClock(clockMs)}`,
  ];
  return <Text className="flex-1 text-caption text-muted">{dotted(...parts)}</Text>;
}

export function MatchCard({ match, squads }: { match: Match; squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const score = useTables(scoreText);
  const stars = useTables(countStars);
  // Tagging from video never starts the clock.
  const tagged = useTables((tables) => tables.events.length > 0);
  const status = match.status === "setup" && tagged ? "paused" : match.status;
  const scout = (): void => {
    if (continuesOnVideo(useTables.getState())) navigation.navigate("VideoScouting");
    else navigation.navigate("Tabs", { screen: "Scouting" });
  };
  const review = (): void => navigation.navigate("Tabs", { screen: "Statistics" });
  const retag = async (): Promise<void> => {
    if (await tagSampleAgain()) scout();
  };
  return (
    <View testID="match-card" className="gap-2 rounded-lg border border-edge bg-white p-4">
      <Text role="heading" maxFontSizeMultiplier={1.2} className="text-card font-bold text-ink">
        {`${squads.home.team.name} `}
        <Text className="text-primary">{score}</Text>
        {` ${squads.away.team.name}`}
      </Text>
      <View className="flex-row items-center gap-2">
        <Fixture match={match} />
        <View className={`rounded-full px-3 py-1 ${status === "live" ? "bg-green" : "bg-muted"}`}>
          <Text maxFontSizeMultiplier={1.3} className="text-caption font-medium text-white">
            {t(`home.status.${status}`)}
          </Text>
        </View>
      </View>
      {match.isSample && status === "finished" ? (
        <Button label={t("home.retag")} onPress={retag} testID="retag-sample" />
      ) : status === "finished" ? (
        <Button label={t("home.review")} onPress={review} testID="open-match" />
      ) : (
        <Button
          label={t(status === "setup" ? "home.start" : "home.continue")}
          onPress={scout}
          testID="open-match"
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Pill
          icon="shirt-outline"
          label={t("home.lineup")}
          onPress={() => navigation.navigate("Lineup")}
          className="grow"
          testID="open-lineup"
        />
        <Pill
          icon="calendar-outline"
          label={t("home.details")}
          onPress={() => navigation.navigate("MatchSetup", { editing: true })}
          className="grow"
          testID="edit-match"
        />
        {stars > 0 && (
          <Pill
            icon="star"
            label={t("video.playlist.open", { count: stars })}
            onPress={() => navigation.navigate("Starred")}
            className="grow"
            testID="open-starred"
          />
        )}
        {match.isSample && status !== "finished" && (
          <Pill label={t("home.retag")} onPress={retag} className="grow" testID="retag-sample" />
        )}
      </View>
    </View>
  );
}
