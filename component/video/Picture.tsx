import { useIsFocused } from "@react-navigation/native";
import { useVideoPlayer, VideoView } from "expo-video";
import { memo, useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { drivePlayer } from "@/device/videoPlayer";
import { togglePlaying } from "@/state/video/clips";
import {
  connectPlayer,
  reportEnd,
  reportPlaying,
  reportProgress,
  timeInFile,
} from "@/state/video/playback";
import { colors } from "@/theme/tokens";
import type { Playable } from "./usePlayable";

type Props = Pick<Playable, "localUri" | "uri" | "onFailure">;

const Surface = memo(function Surface({ localUri, uri, onFailure }: Props): ReactElement {
  const native = useVideoPlayer(uri);

  // A layout effect, because it must end before the hook above releases the player.
  useLayoutEffect(() => {
    const player = drivePlayer(native, timeInFile(), {
      onProgress: (ms) => reportProgress(localUri, ms),
      onPlaying: (playing) => reportPlaying(localUri, playing),
      onEnded: () => reportEnd(localUri),
      onFailure: () => onFailure(uri),
    });
    const disconnect = connectPlayer(localUri, player);
    return () => {
      disconnect();
      player.stop();
    };
  }, [native, localUri, uri, onFailure]);

  return (
    <VideoView
      player={native}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.fill}
    />
  );
});

/**
 * The video, in the room that it is given. A tap anywhere on it plays or pauses. Only the screen in
 * front holds a player.
 */
export function Picture({ localUri, uri, onFailure }: Props): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  return (
    <TouchDown
      label={t("video.picture")}
      onTouch={togglePlaying}
      style={styles.picture}
      testID="video-picture"
    >
      <View pointerEvents="none" style={styles.fill}>
        {focused && <Surface key={uri} localUri={localUri} uri={uri} onFailure={onFailure} />}
      </View>
    </TouchDown>
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute", inset: 0, backgroundColor: colors.band },
  fill: { width: "100%", height: "100%" },
});
