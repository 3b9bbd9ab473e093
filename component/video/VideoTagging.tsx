import { useFocusEffect } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ClockFace } from "@/component/clock/ClockFace";
import { PeriodChip } from "@/component/clock/PeriodChip";
import { ScoreLine } from "@/component/clock/ScoreLine";
import { TaggingScreen } from "@/component/tagging/screen/TaggingScreen";
import { useSize } from "@/component/ui/useSize";
import { useShownTime } from "@/state/clock/clock";
import { usePlayback } from "@/state/video/playback";
import { tagFromVideo, useKickoffQuestion } from "@/state/video/videoClock";
import { KickoffQuestion } from "./KickoffQuestion";
import { mediaLayout } from "./mediaLayout";
import { PlayerOptions } from "./PlayerOptions";
import { TaggingMedia } from "./TaggingMedia";
import { PlayButton } from "./Transport";
import type { Playable } from "./usePlayable";

/** What the picture is laid out for in the one frame before its box has been measured. */
const LIKELY_BOX = { width: 360, height: 260 };

function VideoClockBar({ footage, squads }: Playable): ReactElement {
  const { t } = useTranslation();
  const period = useShownTime((time) => time.period);
  const playing = usePlayback((playback) => playback.playing);
  return (
    <View className="h-11 flex-row items-center gap-1.5">
      <PeriodChip period={period} />
      <ClockFace format={footage.format} halted={playing ? null : t("video.paused")}>
        <ScoreLine squads={squads} />
      </ClockFace>
      <PlayButton />
    </View>
  );
}

/** The tagging screen with the video on it, and the clock taking its time from playback. */
export function VideoTagging(playable: Playable): ReactElement {
  const asked = useKickoffQuestion(({ question }) => question);
  const [optionsShown, showOptions] = useState(false);
  const [box, onLayout] = useSize();
  const layout = mediaLayout(box ?? LIKELY_BOX);
  const finder = { ...playable, scrubber: !layout.scrubber };
  useFocusEffect(tagFromVideo);
  return (
    <TaggingScreen
      squads={playable.squads}
      footer={0}
      clockBar={<VideoClockBar {...playable} />}
      media={
        <View className="flex-1 overflow-hidden" onLayout={onLayout}>
          <TaggingMedia
            {...playable}
            layout={layout}
            optionsShown={optionsShown}
            onOptions={() => showOptions(!optionsShown)}
          />
        </View>
      }
      question={
        optionsShown ? (
          <PlayerOptions {...finder} onClose={() => showOptions(false)} />
        ) : (
          asked && <KickoffQuestion key={asked.period} {...asked} finder={finder} />
        )
      }
    />
  );
}
