import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Button } from "@/component/ui/Button";
import { IconButton } from "@/component/ui/IconButton";
import { ScrollView } from "@/component/ui/ScrollView";
import { periodName } from "@/i18n/periods";
import { SECOND } from "@/rules/core/time";
import { selectFootage } from "@/rules/video/footage";
import { isInAddedTime } from "@/rules/video/missingSync";
import { useTables } from "@/state/core/tables";
import { usePlayback } from "@/state/video/playback";
import { dismissKickoffQuestion, type KickoffWanted } from "@/state/video/videoClock";
import { markFrame } from "@/state/video/videoSync";
import { colors } from "@/theme/tokens";
import { FrameFinder, type FinderProps } from "./PlayerOptions";

/** The question takes the grid's place, so a thumb may be on its way to a button that has gone. */
const DEAF_MS = SECOND;

const HINTS = {
  chosen: "video.kickoffHint",
  unsynced: "video.kickoffHint",
  beforeLater: "video.beforeLaterHint",
  newFile: "video.overrunHint",
  overrun: "video.overrunHint",
  lateStart: "video.startHint",
} as const;

/** It has the controls that the answer is found with, and needs the height of three buttons. */
export function KickoffQuestion({
  period,
  sign,
  scrubber,
}: KickoffWanted & FinderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footage = useTables(selectFootage);
  const late = sign === "lateStart";
  const ranLong = usePlayback(({ atMs }) => sign !== "chosen" && isInAddedTime(footage, atMs));
  const otherwise = sign === "beforeLater" ? "video.notInVideo" : "common.cancel";
  const [deaf, setDeaf] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDeaf(false), DEAF_MS);
    return () => clearTimeout(timer);
  }, []);
  const text = (
    <ScrollView className="flex-1" contentContainerClassName="grow justify-center">
      <Text
        role="alert"
        maxFontSizeMultiplier={1.2}
        className="text-center text-body font-bold text-amber"
      >
        {t(late ? "video.startQuestion" : "video.question", {
          period: periodName(t, period, footage.format),
        })}
      </Text>
      <Text className="text-center text-caption text-white">{t(HINTS[sign])}</Text>
    </ScrollView>
  );
  return (
    <View
      pointerEvents={deaf ? "box-only" : "auto"}
      className="flex-1 justify-evenly px-1"
      testID="kickoff-question"
    >
      {scrubber && text}
      <FrameFinder scrubber={scrubber}>{!scrubber && text}</FrameFinder>
      <View className="flex-row gap-1.5">
        <IconButton
          icon="ellipsis-horizontal"
          color={colors.white}
          label={t("video.otherWays")}
          disabled={deaf}
          onPress={() => navigation.navigate("Video", { sync: period }, { pop: true })}
          className="rounded-lg bg-dusk"
          testID="kickoff-other"
        />
        {sign !== "unsynced" && (
          <Button
            compact
            grow
            tone="quiet"
            label={t(ranLong ? "video.stillAddedTime" : otherwise)}
            disabled={deaf}
            onPress={dismissKickoffQuestion}
            testID="kickoff-dismiss"
          />
        )}
        <Button
          compact
          grow
          label={t(late ? "video.startsHere" : "video.kickoffHere")}
          disabled={deaf}
          onPress={() => void markFrame(period, late ? "start" : "kickoff")}
          testID="kickoff-here"
        />
      </View>
    </View>
  );
}
