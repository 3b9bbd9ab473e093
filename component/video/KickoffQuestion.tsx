import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, Text, View } from "react-native";
import { Button } from "@/component/ui/Button";
import { periodName } from "@/i18n/periods";
import type { Period } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import { useTables } from "@/state/tables";
import { answerKickoffHere, dismissKickoffQuestion, useKickoffQuestion } from "@/state/videoClock";

/** It leaves the video's controls free, since the answer is found with them. */
export function KickoffQuestion({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const overrun = useKickoffQuestion((question) => question.overrun);
  return (
    <View className="flex-1 gap-2 rounded-lg bg-white p-3" testID="kickoff-question">
      <ScrollView contentContainerClassName="grow justify-center gap-1">
        <Text role="alert" className="text-center text-card font-semibold text-ink">
          {t("video.question", { period: periodName(t, period, format) })}
        </Text>
        <Text className="text-center text-caption text-muted">
          {t(overrun ? "video.overrunHint" : "video.kickoffHint")}
        </Text>
      </ScrollView>
      <View className="flex-row gap-2">
        <Button
          compact
          grow
          tone="quiet"
          label={t(overrun ? "video.stillAddedTime" : "common.cancel")}
          onPress={dismissKickoffQuestion}
          testID="kickoff-dismiss"
        />
        <Button
          compact
          grow
          label={t("video.kickoffHere")}
          onPress={() => void answerKickoffHere()}
          testID="kickoff-here"
        />
      </View>
    </View>
  );
}
