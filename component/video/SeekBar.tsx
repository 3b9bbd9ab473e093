import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { periodCode } from "@/i18n/periods";
import { formatClock } from "@/rules/core/time";
import { fileAfter, timeAt } from "@/rules/video/footage";
import { showFile, usePlayback } from "@/state/video/playback";
import { colors, fonts, STEADY_DIGITS, textSizes } from "@/theme/tokens";
import { PlayerButton } from "./PlayerButton";
import { Scrubber } from "./Scrubber";
import type { Playable } from "./usePlayable";

type Shown = Pick<Playable, "footage" | "file">;

function Times({ footage, file }: Shown): ReactElement {
  const { t } = useTranslation();
  const videoTime = usePlayback(({ atMs }) => formatClock(atMs));
  const matchTime = usePlayback((spot) => {
    const time = timeAt(footage, spot);
    return time && `${periodCode(t, time.period, footage.format)} ${formatClock(time.clockMs)}`;
  });
  return (
    <View style={styles.times}>
      <Text allowFontScaling={false} style={styles.matchTime} testID="video-match-time">
        {matchTime ?? t("video.notSynced")}
      </Text>
      <Text allowFontScaling={false} style={styles.videoTime} testID="video-time">
        {`${videoTime} / ${formatClock(file.durationMs)}`}
      </Text>
    </View>
  );
}

/** Goes to the next file, if there are several. */
export function FileButton({ footage, file }: Shown): ReactElement | null {
  const { t } = useTranslation();
  const [number, total] = [footage.files.indexOf(file) + 1, footage.files.length];
  if (total === 1) return null;
  return (
    <PlayerButton
      icon="film-outline"
      text={String(number)}
      label={t("video.nextFile", { number, total })}
      onTouch={() => showFile(fileAfter(footage, file.id))}
      testID="video-file"
    />
  );
}

/** The file, the scrubber and the times, to go in a row. */
export function SeekBar(props: ComponentProps<typeof Scrubber>): ReactElement {
  return (
    <>
      <FileButton {...props} />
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
