import { memo, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { asSlider } from "@/component/touch/activation";
import { useSize } from "@/component/ui/useSize";
import type { Tables } from "@/rules/core/model";
import { formatClock, MINUTE, SECOND } from "@/rules/core/time";
import { selectFootage, type Marked } from "@/rules/video/footage";
import { markedSlices, nearestMarker } from "@/rules/video/markers";
import { useTables } from "@/state/core/tables";
import { seekTo, skipBy, usePlayback } from "@/state/video/playback";
import { colors, TOUCH } from "@/theme/tokens";
import { SKIP_MS } from "./Transport";

const SLICES = 360;
const LULL_MS = 800;
const KNOB = { width: 12, height: 20 };
/** How far from a marker a tap still means it. */
const REACH = 12;

/** Picks the moments to mark. */
type Marks = (tables: Tables) => readonly Marked[];

/** The seams of the files, and all the markers as one path, no longer for 10,000 than for 360. */
const Markers = memo(function Markers({ moments }: { moments: readonly Marked[] }): ReactElement {
  const footage = useTables(selectFootage);
  const path = markedSlices(footage, moments, SLICES)
    .map((slice) => `M${slice + 0.5} 0v1`)
    .join("");
  const { files, durationMs } = footage;
  const seams = files
    .slice(1)
    .map(({ startMs }) => `M${(startMs / durationMs) * SLICES} 0v1`)
    .join("");
  return (
    <Svg width="100%" height={12} viewBox={`0 0 ${SLICES} 1`} preserveAspectRatio="none">
      <Path d={seams} stroke={colors.night} strokeWidth={3} />
      <Path d={path} stroke={colors.amber} strokeWidth={2} testID="video-markers" />
    </Svg>
  );
});

/** The markers wait for a lull, so that no tag's next step waits for them. */
function SettledMarkers({ marks }: { marks: Marks }): ReactElement {
  const latest = useTables(marks);
  const [moments, setMoments] = useState(latest);
  useEffect(() => {
    if (latest === moments) return;
    const timer = setTimeout(() => setMoments(latest), LULL_MS);
    return () => clearTimeout(timer);
  }, [latest, moments]);
  return <Markers moments={moments} />;
}

/** It carries the slider's role, so that playback redraws nothing but this, once a second. */
function Playhead({ durationMs, width }: { durationMs: number; width: number }): ReactElement {
  const { t } = useTranslation();
  const positionMs = usePlayback(({ atMs }) => atMs - (atMs % SECOND));
  const left = Math.min(1, positionMs / durationMs) * width;
  return (
    <View
      {...asSlider(t("video.position"), (way) => skipBy(way * SKIP_MS))}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationMs / SECOND)}
      aria-valuenow={Math.floor(positionMs / SECOND)}
      aria-valuetext={formatClock(positionMs)}
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.knob, { transform: [{ translateX: left - KNOB.width / 2 }] }]} />
    </View>
  );
}

type Props = { marks?: Marks; onScrubbed?: () => void };

const allEvents: Marks = (tables) => tables.events;

/** The whole reel with its markers. A drag goes anywhere; a tap goes to the marker that it is near. */
export function Scrubber({ marks = allEvents, onScrubbed }: Props): ReactElement {
  const footage = useTables(selectFootage);
  const [size, onLayout] = useSize();
  const width = size?.width ?? 1;
  const timeAcross = (points: number): number => (points / width) * footage.durationMs;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ x }) => seekTo(timeAcross(x)))
    .onEnd(() => onScrubbed?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId("video-scrubber")
    .maxDuration(MINUTE)
    .onStart(({ x }) => {
      const atMs = timeAcross(x);
      const marker = nearestMarker(footage, marks(useTables.getState()), atMs);
      const isNear = marker && Math.abs(marker.atMs - atMs) <= timeAcross(REACH);
      seekTo(isNear ? marker.atMs : atMs);
      onScrubbed?.();
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        collapsable={false}
        pointerEvents="box-only"
        onLayout={onLayout}
        style={styles.scrubber}
        testID="video-scrubber"
      >
        <View style={styles.line}>
          <View aria-hidden style={styles.track}>
            <SettledMarkers marks={marks} />
          </View>
          <Playhead durationMs={footage.durationMs} width={width} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, height: TOUCH, justifyContent: "center", marginHorizontal: KNOB.width / 2 },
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
