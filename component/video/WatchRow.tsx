import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { IconButton } from "@/component/ui/IconButton";
import { Pill } from "@/component/ui/Pill";
import { selectSettings } from "@/rules/core/settings";
import { SECOND } from "@/rules/core/time";
import { select } from "@/rules/log/selection";
import { BUILD_UP_MS, CLIP_SIDE_MS, clipLengthOf, type ClipLength } from "@/rules/video/clips";
import { countStars } from "@/rules/video/playlist";
import { useTables } from "@/state/core/tables";
import { useSelection } from "@/state/log/selection";
import { selectClips, setClipSide, useWatching, watchClips } from "@/state/video/clips";
import { colors } from "@/theme/tokens";

function LengthStepper({ side, ms }: { side: keyof ClipLength; ms: number }): ReactElement {
  const { t } = useTranslation();
  const label = t(`video.${side}`);
  const step = (by: -1 | 1): ReactElement => (
    <IconButton
      icon={by < 0 ? "remove" : "add"}
      color={colors.blue}
      label={`${label}: ${t(by < 0 ? "video.shorter" : "video.longer")}`}
      repeats
      disabled={by < 0 ? ms <= CLIP_SIDE_MS.least : ms >= CLIP_SIDE_MS.most}
      onPress={() => setClipSide(side, ms + by * SECOND)}
      className="rounded-full border-2 border-blue"
      testID={`clip-${side}-${by < 0 ? "less" : "more"}`}
    />
  );
  return (
    <View className="flex-1 flex-row items-center">
      {step(-1)}
      <Text maxFontSizeMultiplier={1.1} className="flex-1 text-center text-caption text-ink">
        {`${t("video.seconds", { seconds: ms / SECOND })}\n${label}`}
      </Text>
      {step(1)}
    </View>
  );
}

/** Starts the selection's clips, sets their length, and says how many entries have none. */
export function WatchRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useSelection();
  const stars = useTables(countStars);
  const selected = useTables((tables) => select(tables, selection).length);
  const clips = useTables((tables) => selectClips(tables, selection));
  const { beforeMs, afterMs } = clipLengthOf(useTables(selectSettings));
  const watching = useWatching(({ clip }) => clip !== null);
  const [adjusting, setAdjusting] = useState(false);
  const absent = clips.reduce((count, { entries }) => count - entries.length, selected);
  const seconds = { before: beforeMs / SECOND, after: afterMs / SECOND };
  return (
    <>
      {selected > 0 && (
        <View className="flex-row gap-1.5">
          <Pill
            icon={watching ? "refresh" : "play"}
            color={colors.primary}
            label={watching ? t("video.watchAgain") : t("video.watch", { count: clips.length })}
            disabled={clips.length === 0}
            onPress={() => watchClips()}
            fitted
            testID="video-watch"
          />
          <Pill
            icon="cut-outline"
            label={t("video.lengthShort", seconds)}
            spoken={t("video.length", seconds)}
            selected={adjusting}
            onPress={() => setAdjusting(!adjusting)}
            testID="clip-length"
          />
          {stars > 0 && (
            <Pill
              icon="star"
              label={String(stars)}
              spoken={t("video.playlist.open", { count: stars })}
              onPress={() => navigation.navigate("Starred", undefined, { pop: true })}
              testID="open-starred"
            />
          )}
        </View>
      )}
      {selected > 0 && adjusting && (
        <>
          <View className="flex-row gap-3">
            <LengthStepper side="beforeMs" ms={beforeMs} />
            <LengthStepper side="afterMs" ms={afterMs} />
          </View>
          <Text maxFontSizeMultiplier={1.2} className="text-caption text-muted">
            {t("video.buildUp", { seconds: BUILD_UP_MS.least / SECOND })}
          </Text>
        </>
      )}
      {absent > 0 && (
        <Text maxFontSizeMultiplier={1.2} className="text-caption text-muted" testID="clips-absent">
          {t("video.absent", { count: absent })}
        </Text>
      )}
    </>
  );
}
