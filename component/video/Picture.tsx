import { useIsFocused } from "@react-navigation/native";
import { useVideoPlayer, VideoView } from "expo-video";
import { memo, useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { drivePlayer } from "@/device/videoPlayer";
import { connectPlayer, reportProgress, usePlayback } from "@/state/playback";

export type PictureProps = { uri: string; onFailure: (uri: string) => void };

function Surface({ uri, onFailure }: PictureProps): ReactElement {
  const native = useVideoPlayer(uri);

  // A layout effect, because it must end before the hook above releases the player.
  useLayoutEffect(() => {
    const player = drivePlayer(native, usePlayback.getState().positionMs, {
      onProgress: reportProgress,
      onFailure: () => onFailure(uri),
    });
    const disconnect = connectPlayer(player);
    return () => {
      disconnect();
      player.stop();
    };
  }, [native, uri, onFailure]);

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
}

/** The video, in the room that it is given. Only the screen in front holds a player. */
export const Picture = memo(function Picture(props: PictureProps): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  return (
    <View
      role="img"
      aria-label={t("video.picture")}
      pointerEvents="none"
      className="absolute inset-0 bg-band"
      testID="video-picture"
    >
      {focused && <Surface key={props.uri} {...props} />}
    </View>
  );
});

const styles = StyleSheet.create({ fill: { width: "100%", height: "100%" } });
