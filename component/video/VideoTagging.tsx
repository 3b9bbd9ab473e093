import { useFocusEffect } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ClockBar } from "@/component/clock/ClockBar";
import { TaggingScreen } from "@/component/tagging/screen/TaggingScreen";
import { useSize } from "@/component/ui/useSize";
import type { Squads } from "@/rules/match/squads";
import { usePlayback } from "@/state/video/playback";
import { tagFromVideo, useKickoffQuestion } from "@/state/video/videoClock";
import { KickoffQuestion } from "./KickoffQuestion";
import { mediaLayout } from "./mediaLayout";
import { PlayerOptions } from "./PlayerOptions";
import { TaggingMedia } from "./TaggingMedia";
import { PlayButton } from "./Transport";

/** What the picture is laid out for in the one frame before its box has been measured. */
const LIKELY_BOX = { width: 360, height: 260 };

function VideoClockBar({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const playing = usePlayback((playback) => playback.playing);
  return (
    <ClockBar squads={squads} halted={playing ? null : t("video.paused")}>
      <PlayButton />
    </ClockBar>
  );
}

/** The tagging screen with the video on it, and the clock taking its time from playback. */
export function VideoTagging({ squads }: { squads: Squads }): ReactElement {
  const asked = useKickoffQuestion(({ question }) => question);
  const [optionsShown, showOptions] = useState(false);
  const [box, onLayout] = useSize();
  const layout = mediaLayout(box ?? LIKELY_BOX);
  const scrubber = !layout.scrubber;
  useFocusEffect(tagFromVideo);
  return (
    <TaggingScreen
      squads={squads}
      footer={0}
      clockBar={<VideoClockBar squads={squads} />}
      media={
        <View className="flex-1 overflow-hidden" onLayout={onLayout}>
          <TaggingMedia
            layout={layout}
            optionsShown={optionsShown}
            onOptions={() => showOptions(!optionsShown)}
          />
        </View>
      }
      question={
        optionsShown ? (
          <PlayerOptions scrubber={scrubber} onClose={() => showOptions(false)} />
        ) : (
          asked && <KickoffQuestion key={asked.period} {...asked} scrubber={scrubber} />
        )
      }
    />
  );
}
