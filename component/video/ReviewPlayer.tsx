import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { periodCode } from "@/i18n/periods";
import { formatClock } from "@/rules/clock/time";
import type { Match, VideoAttachment } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import { timeAt } from "@/rules/video/video";
import { usePlayback } from "@/state/playback";
import { useTables } from "@/state/tables";
import { STEADY_DIGITS } from "@/theme/tokens";
import { Picture, type PictureProps } from "./Picture";
import { Scrubber } from "./Scrubber";
import { PlayButton, SkipButton } from "./Transport";

type Timed = { video: VideoAttachment; match: Match };

function Times({ video, match }: Timed): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const positionMs = usePlayback((playback) => playback.positionMs);
  const { period, clockMs } = timeAt(video, positionMs, match);
  return (
    <View className="flex-1 items-end">
      <Text
        allowFontScaling={false}
        className="font-condensed text-section leading-6 text-sky"
        style={STEADY_DIGITS}
        testID="video-match-time"
      >
        {`${periodCode(t, period, format)} ${formatClock(clockMs)}`}
      </Text>
      <Text
        allowFontScaling={false}
        className="font-condensed text-body leading-5 text-white"
        style={STEADY_DIGITS}
        testID="video-time"
      >
        {`${formatClock(positionMs)} / ${formatClock(video.durationMs)}`}
      </Text>
    </View>
  );
}

type Props = Timed & PictureProps & { onScrubbed: () => void };

/** The picture with its controls under it. It gives up height before they do. */
export function ReviewPlayer({ video, match, onScrubbed, ...picture }: Props): ReactElement {
  return (
    <View className="shrink overflow-hidden rounded-lg bg-night">
      <View className="aspect-video w-full shrink">
        <Picture {...picture} />
      </View>
      <View className="flex-row px-2">
        <Scrubber video={video} onScrubbed={onScrubbed} />
      </View>
      <View className="flex-row items-center gap-2 px-3 pb-2">
        <SkipButton way="back" />
        <PlayButton />
        <SkipButton way="forward" />
        <Times video={video} match={match} />
      </View>
    </View>
  );
}
