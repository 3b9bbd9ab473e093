import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Text, View } from "react-native";
import { NoMatch } from "@/component/frame/NoMatch";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { bytesCopied } from "@/device/videoFiles";
import { openSettings } from "@/device/videoLibrary";
import { explain } from "@/i18n";
import { formatClock, SECOND } from "@/rules/core/time";
import { attachVideo, reattach, useAttaching } from "@/state/video/video";
import { colors, STEADY_DIGITS } from "@/theme/tokens";
import type { VideoProblem } from "./useVideoProblem";

const MEGABYTE = 1_000_000;

/** Why the last video was not attached, with the way to Settings if it was the permission. */
export function AttachProblem(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useAttaching((attaching) => attaching.problem);
  if (!problem) return null;
  return (
    <View className="mb-2 gap-3 rounded-lg bg-blush p-3" testID="video-problem">
      <Text role="alert" className="text-body text-ink">
        {problem === "denied" ? t("video.denied") : explain(problem)}
      </Text>
      {problem === "denied" && (
        <Button
          compact
          label={t("video.openSettings")}
          onPress={() => void openSettings()}
          testID="video-settings"
        />
      )}
    </View>
  );
}

/** The picker reports no progress, so this shows the time taken and the size of its copy so far. */
export function AttachBusy(): ReactElement {
  const { t } = useTranslation();
  const [{ takenMs, megabytes }, setProgress] = useState({ takenMs: 0, megabytes: 0 });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    const since = performance.now();
    const timer = setInterval(() => {
      const megabytes = Math.round(bytesCopied() / MEGABYTE);
      setProgress({ takenMs: performance.now() - since, megabytes });
    }, SECOND);
    return () => clearInterval(timer);
  }, []);
  return (
    <EmptyState icon="videocam-outline" title={t("video.busy")} hint={t("video.busyHint")}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t("video.busy")}
        testID="video-busy"
      />
      <Text
        className="text-body font-semibold text-ink"
        style={STEADY_DIGITS}
        testID="video-copied"
      >
        {formatClock(takenMs) + (megabytes > 0 ? ` · ${t("video.copied", { megabytes })}` : "")}
      </Text>
    </EmptyState>
  );
}

/** What is lacking for the video to play, and the button that mends it. */
export function AttachCard({ problem }: { problem: VideoProblem }): ReactElement {
  const { t } = useTranslation();
  if (problem === "noMatch") return <NoMatch />;
  const first = problem === "none";
  return (
    <EmptyState
      icon={first ? "videocam-outline" : "videocam-off-outline"}
      title={t(`video.problem.${problem}`)}
      hint={t(`video.lackHint.${problem}`)}
    >
      <Button
        label={t(first ? "video.attach" : "video.reattach")}
        onPress={() => void (first ? attachVideo() : reattach())}
        testID={first ? "video-attach" : "video-reattach"}
      />
    </EmptyState>
  );
}
