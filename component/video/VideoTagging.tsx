import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ClockFace } from "@/component/clock/ClockFace";
import { PeriodChip } from "@/component/clock/PeriodChip";
import { ScoreLine } from "@/component/clock/ScoreLine";
import { TaggingScreen } from "@/component/tagging/TaggingScreen";
import { IconButton } from "@/component/ui/IconButton";
import { useShownTime } from "@/state/clock";
import { usePlayback } from "@/state/playback";
import { followVideo, useKickoffQuestion } from "@/state/videoClock";
import { colors } from "@/theme/tokens";
import { KickoffQuestion } from "./KickoffQuestion";
import { Picture } from "./Picture";
import { Scrubber } from "./Scrubber";
import { PlayButton, SkipButton } from "./Transport";
import type { Footage } from "./useFootage";

function VideoClockBar({ match, squads }: Footage): ReactElement {
  const { t } = useTranslation();
  const period = useShownTime((time) => time.period);
  const playing = usePlayback((playback) => playback.playing);
  return (
    <View className="h-11 flex-row items-center gap-1.5">
      <PeriodChip period={period} />
      <ClockFace format={match} halted={playing ? null : t("video.paused")} />
      <ScoreLine squads={squads} />
      <PlayButton />
    </View>
  );
}

/** There is no height to spare, so the controls lie over the picture's corners and foot. */
function Media({ video, uri, onFailure }: Footage): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-1 justify-between">
      <Picture uri={uri} onFailure={onFailure} />
      <IconButton
        icon="chevron-back"
        color={colors.white}
        label={t("common.back")}
        onPress={() => navigation.goBack()}
        className="ml-2 mt-1 rounded-xl bg-dusk"
        testID="back"
      />
      <View className="flex-row gap-1 px-2">
        <SkipButton way="back" />
        <Scrubber low video={video} />
        <SkipButton way="forward" />
      </View>
    </View>
  );
}

/** The tagging desk with the video on it, and the clock following playback. */
export function VideoTagging({ footage }: { footage: Footage }): ReactElement {
  const asked = useKickoffQuestion((question) => question.period);
  useFocusEffect(followVideo);
  return (
    <TaggingScreen
      squads={footage.squads}
      footer={0}
      clockBar={<VideoClockBar {...footage} />}
      media={<Media {...footage} />}
      question={asked && <KickoffQuestion period={asked} />}
    />
  );
}
