import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Text, View } from "react-native";
import { NoMatch } from "@/component/frame/NoMatch";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { openSettings } from "@/device/videoLibrary";
import { explain } from "@/i18n";
import { attachVideo, reattachVideo, useAttaching } from "@/state/video";
import { colors } from "@/theme/tokens";
import type { VideoProblem } from "./useFootage";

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

export function AttachBusy(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="videocam-outline" title={t("video.busy")} hint={t("video.busyHint")}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t("video.busy")}
        testID="video-busy"
      />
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
        onPress={() => void (first ? attachVideo() : reattachVideo())}
        testID={first ? "video-attach" : "video-reattach"}
      />
    </EmptyState>
  );
}
