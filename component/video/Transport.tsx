import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SECOND } from "@/rules/core/time";
import { togglePlaying } from "@/state/video/clips";
import { setSpeed, skipBy, SPEEDS, stepBy, usePlayback } from "@/state/video/playback";
import { PlayerButton } from "./PlayerButton";

const SKIP_S = 5;
export const SKIP_MS = SKIP_S * SECOND;
const STEP_MS = 100;

type Way = { way: "back" | "forward" };

export function PlayButton(): ReactElement {
  const { t } = useTranslation();
  const playing = usePlayback((playback) => playback.playing);
  return (
    <PlayerButton
      icon={playing ? "pause" : "play"}
      tone={playing ? "running" : "stopped"}
      label={t(playing ? "video.pause" : "video.play")}
      onTouch={togglePlaying}
      testID="video-toggle"
    />
  );
}

export function SkipButton({ way }: Way): ReactElement {
  const { t } = useTranslation();
  return (
    <PlayerButton
      text={t(`video.skipShort.${way}`, { seconds: SKIP_S })}
      label={t(`video.skip.${way}`, { seconds: SKIP_S })}
      repeats
      onTouch={() => skipBy(way === "back" ? -SKIP_MS : SKIP_MS)}
      testID={`video-${way}`}
    />
  );
}

export function StepButton({ way }: Way): ReactElement {
  const { t } = useTranslation();
  return (
    <PlayerButton
      text={t(`video.stepShort.${way}`)}
      label={t(`video.step.${way}`)}
      repeats
      onTouch={() => stepBy(way === "back" ? -STEP_MS : STEP_MS)}
      testID={`video-step-${way}`}
    />
  );
}

/** A button for each speed, to go in a row. */
export function SpeedButtons({ onChosen }: { onChosen?: () => void }): ReactElement[] {
  const { t } = useTranslation();
  const chosen = usePlayback((playback) => playback.speed);
  return SPEEDS.map((speed) => (
    <PlayerButton
      key={speed}
      text={t("video.speedShort", { speed })}
      label={t(speed === chosen ? "video.speedNow" : "video.speed", { speed })}
      tone={speed === chosen ? "lit" : "plain"}
      onTouch={() => {
        setSpeed(speed);
        onChosen?.();
      }}
      testID={`video-speed-${speed}`}
    />
  ));
}

/** Seven buttons, of which `children` is the last. The speeds take their place while one is chosen. */
export function Transport({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const speed = usePlayback((playback) => playback.speed);
  const [choosing, setChoosing] = useState(false);
  return (
    <View className="min-w-[308px] grow flex-row justify-evenly">
      {choosing ? (
        <SpeedButtons onChosen={() => setChoosing(false)} />
      ) : (
        <>
          <PlayerButton
            text={t("video.speedShort", { speed })}
            label={t("video.speedNow", { speed })}
            tone={speed === 1 ? "plain" : "lit"}
            onTouch={() => setChoosing(true)}
            testID="video-speed"
          />
          <SkipButton way="back" />
          <StepButton way="back" />
          <PlayButton />
          <StepButton way="forward" />
          <SkipButton way="forward" />
          {children}
        </>
      )}
    </View>
  );
}
