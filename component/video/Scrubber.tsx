import { useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { formatClock, MINUTE, SECOND } from "@/rules/clock/time";
import type { VideoAttachment } from "@/rules/core/model";
import { markedSlices } from "@/rules/video/markers";
import { seekNear, seekTo, skipBy, usePlayback } from "@/state/playback";
import { useTables } from "@/state/tables";
import { colors, TOUCH } from "@/theme/tokens";
import { SKIP_MS } from "./Transport";

const SLICES = 360;
const KNOB = { width: 12, height: 20 };
/** How far from a marker a tap still means it. */
const REACH = 12;
const STEPS = [{ name: "increment" }, { name: "decrement" }];

/** All the markers as one path, which is no longer for 10,000 of them than for 360. */
const Markers = memo(function Markers({ video }: { video: VideoAttachment }): ReactElement {
  // Deferred, so that a tag shows its next step before its marker is drawn.
  const events = useDeferredValue(useTables((tables) => tables.events));
  const path = useMemo(
    () =>
      markedSlices(video, events, SLICES)
        .map((slice) => `M${slice + 0.5} 0v1`)
        .join(""),
    [video, events],
  );
  return (
    <Svg width="100%" height={12} viewBox={`0 0 ${SLICES} 1`} preserveAspectRatio="none">
      <Path d={path} stroke={colors.amber} strokeWidth={2} testID="video-markers" />
    </Svg>
  );
});

/** It carries the slider's role, so that playback redraws nothing but this. */
function Playhead({ durationMs, width }: { durationMs: number; width: number }): ReactElement {
  const { t } = useTranslation();
  const positionMs = usePlayback((playback) => playback.positionMs);
  const left = Math.min(1, positionMs / durationMs) * width;
  return (
    <View
      accessible
      role="slider"
      aria-label={t("video.position")}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationMs / SECOND)}
      aria-valuenow={Math.floor(positionMs / SECOND)}
      aria-valuetext={formatClock(positionMs)}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent }) =>
        skipBy(nativeEvent.actionName === "increment" ? SKIP_MS : -SKIP_MS)
      }
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.knob, { transform: [{ translateX: left - KNOB.width / 2 }] }]} />
    </View>
  );
}

type Props = {
  video: VideoAttachment;
  /** Draws the track at the foot of its touch area, to cover less of a picture behind it. */
  low?: boolean;
  onScrubbed?: () => void;
};

/** The whole video with its markers. A drag goes anywhere; a tap goes to the marker that it is near. */
export const Scrubber = memo(function Scrubber({ video, low, onScrubbed }: Props): ReactElement {
  const navigation = useNavigation();
  const [width, setWidth] = useState(1);
  const timeAcross = (points: number): number => (points / width) * video.durationMs;

  // On iOS a drag to the right would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ x }) => seekTo(timeAcross(x)))
    .onEnd(() => onScrubbed?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId("video-scrubber")
    .maxDuration(MINUTE)
    .onStart(({ x }) => {
      seekNear(timeAcross(x), timeAcross(REACH));
      onScrubbed?.();
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        collapsable={false}
        pointerEvents="box-only"
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
        style={[styles.scrubber, low && styles.low]}
        testID="video-scrubber"
      >
        <View style={styles.line}>
          <View aria-hidden style={styles.track}>
            <Markers video={video} />
          </View>
          <Playhead durationMs={video.durationMs} width={width} />
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  scrubber: { flex: 1, height: TOUCH, justifyContent: "center", marginHorizontal: KNOB.width / 2 },
  low: { justifyContent: "flex-end" },
  line: { height: KNOB.height, justifyContent: "center" },
  track: { borderRadius: 3, overflow: "hidden", backgroundColor: colors.dusk },
  knob: {
    ...KNOB,
    borderRadius: KNOB.width / 2,
    borderWidth: 2,
    borderColor: colors.night,
    backgroundColor: colors.sky,
  },
});
