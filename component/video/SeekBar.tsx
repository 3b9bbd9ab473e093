import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { periodCode } from "@/i18n/periods";
import { formatClock } from "@/rules/core/time";
import { timeAt } from "@/rules/video/footage";
import { usePlayback } from "@/state/video/playback";
import { colors, fonts, STEADY_DIGITS, textSizes } from "@/theme/tokens";
import { Scrubber } from "./Scrubber";
import type { Playable } from "./usePlayable";

function Times({ footage }: Pick<Playable, "footage">): ReactElement {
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

/** The scrubber and the times, to go in a row. */
export function SeekBar(props: ComponentProps<typeof Scrubber>): ReactElement {
  return (
    <>
      <Scrubber {...props} />
      <Times {...props} />
    </>
  );
}

const digits = { ...STEADY_DIGITS, fontFamily: fonts.condensed };

const styles = StyleSheet.create({
  times: { minWidth: 84, alignItems: "flex-end", paddingHorizontal: 4 },
  matchTime: { ...digits, fontSize: textSizes.card, lineHeight: 22, color: colors.sky },
  videoTime: { ...digits, fontSize: textSizes.caption, lineHeight: 16, color: colors.white },
});
