import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { periodCode } from "@/i18n/periods";
import { formatClock } from "@/rules/core/time";
import { select } from "@/rules/log/selection";
import { selectFootage, timeAt } from "@/rules/video/footage";
import { useTables } from "@/state/core/tables";
import { useSelection } from "@/state/log/selection";
import { usePlayback } from "@/state/video/playback";
import { colors, fonts, STEADY_DIGITS, textSizes } from "@/theme/tokens";
import { Scrubber } from "./Scrubber";

function Times(): ReactElement {
  const footage = useTables(selectFootage);
  const { t } = useTranslation();
  const videoTime = usePlayback(({ atMs }) => formatClock(atMs));
  const matchTime = usePlayback(({ atMs }) => {
    const time = timeAt(footage, atMs);
    return time && `${periodCode(t, time.period, footage.format)} ${formatClock(time.clockMs)}`;
  });
  return (
    <View style={styles.times}>
      <Text allowFontScaling={false} style={styles.matchTime} testID="video-match-time">
        {matchTime ?? t("video.notSynced")}
      </Text>
      <Text allowFontScaling={false} style={styles.videoTime} testID="video-time">
        {`${videoTime} / ${formatClock(footage.durationMs)}`}
      </Text>
    </View>
  );
}

/** The scrubber with the selection's markers, and the times, to go in a row. */
export function SeekBar({ onScrubbed }: { onScrubbed?: () => void }): ReactElement {
  const selection = useSelection();
  return (
    <>
      <Scrubber marks={(tables) => select(tables, selection)} onScrubbed={onScrubbed} />
      <Times />
    </>
  );
}

const digits = { ...STEADY_DIGITS, fontFamily: fonts.condensed };

const styles = StyleSheet.create({
  times: { minWidth: 84, alignItems: "flex-end", paddingHorizontal: 4 },
  matchTime: { ...digits, fontSize: textSizes.card, lineHeight: 22, color: colors.sky },
  videoTime: { ...digits, fontSize: textSizes.caption, lineHeight: 16, color: colors.white },
});
