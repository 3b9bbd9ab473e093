import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/component/ui/IconButton";
import { SECOND } from "@/rules/clock/time";
import { skipBy, togglePlayback, usePlayback } from "@/state/playback";
import { colors } from "@/theme/tokens";

const SKIP_S = 5;
export const SKIP_MS = SKIP_S * SECOND;

export function PlayButton(): ReactElement {
  const { t } = useTranslation();
  const playing = usePlayback((playback) => playback.playing);
  return (
    <IconButton
      icon={playing ? "pause" : "play"}
      color={playing ? colors.white : colors.night}
      label={t(playing ? "video.pause" : "video.play")}
      onPress={togglePlayback}
      className={`min-w-14 rounded-full ${playing ? "bg-primary" : "bg-amber"}`}
      testID="video-toggle"
    />
  );
}

export function SkipButton({ way }: { way: "back" | "forward" }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={`play-${way}`}
      color={colors.white}
      label={t(`video.skip.${way}`, { seconds: SKIP_S })}
      repeats
      onPress={() => skipBy(way === "back" ? -SKIP_MS : SKIP_MS)}
      className="rounded-full bg-dusk"
      testID={`video-${way}`}
    />
  );
}
