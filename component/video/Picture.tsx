import { useIsFocused } from "@react-navigation/native";
import { useVideoPlayer, VideoView } from "expo-video";
import { memo, useLayoutEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchDown } from "@/component/touch/TouchDown";
import { locateCopy } from "@/device/videoFiles";
import { togglePlaying } from "@/state/video/clips";
import { connectPlayer, useShownCopy } from "@/state/video/playback";
import { colors } from "@/theme/tokens";

const Surface = memo(function Surface({ localUri }: { localUri: string }): ReactElement {
  const native = useVideoPlayer(locateCopy(localUri));
  // A layout effect, because it must end before the hook above releases the player.
  useLayoutEffect(() => connectPlayer(localUri, native), [localUri, native]);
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
export function Picture(): ReactElement {
  const { t } = useTranslation();
  const localUri = useShownCopy();
  const focused = useIsFocused();
  return (
    <TouchDown
      label={t("video.picture")}
      onTouch={togglePlaying}
      style={styles.picture}
      testID="video-picture"
    >
      <View pointerEvents="none" style={styles.fill}>
        {focused && localUri && <Surface key={localUri} localUri={localUri} />}
      </View>
    </TouchDown>
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute", inset: 0, backgroundColor: colors.band },
  fill: { width: "100%", height: "100%" },
});
