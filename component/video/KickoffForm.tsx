import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { FormText } from "@/component/form/FormText";
import { TIME_KEYBOARD } from "@/component/form/keyboards";
import { useLeaveGuard } from "@/component/form/useLeaveGuard";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { explain } from "@/i18n";
import { periodCode, periodName } from "@/i18n/periods";
import { formatClock } from "@/rules/clock/time";
import { PERIODS, type Period, type VideoAttachment } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { selectFormat } from "@/rules/match/match";
import { kickoffOf, parseOffset } from "@/rules/video/video";
import { readPosition } from "@/state/playback";
import { useTables } from "@/state/tables";
import { clearKickoff, saveKickoff } from "@/state/video";

type Props = { video: VideoAttachment; period: Period; onPeriod: (period: Period) => void };

function KickoffField({ video, period }: Omit<Props, "onPeriod">): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const kickoff = kickoffOf(video, period);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { offset: kickoff === null ? "" : formatClock(kickoff) },
  });
  const { isDirty } = formState;
  useLeaveGuard(isDirty);

  async function save(atMs: number | Refusal): Promise<void> {
    const refuse = (refusal: Refusal): void => setError("offset", { message: explain(refusal) });
    if (atMs instanceof Refusal) return refuse(atMs);
    const refusal = await saveKickoff(period, atMs);
    if (refusal) refuse(refusal);
    else reset({ offset: formatClock(atMs) });
  }

  // The field shows whole seconds, so saving it untouched must not round a kickoff set by eye.
  const saveTyped = handleSubmit(({ offset }) =>
    save(isDirty || kickoff === null ? outcomeOf(() => parseOffset(offset)) : kickoff),
  );

  function clear(): void {
    clearKickoff(period);
    reset({ offset: "" });
  }

  return (
    <>
      <Button
        label={t("video.kickoffHere")}
        onPress={() => void save(readPosition())}
        testID="kickoff-here"
      />
      <FormText
        control={control}
        name="offset"
        label={t("video.offsetField", { period: periodName(t, period, format) })}
        placeholder={t("video.offsetExample")}
        keyboardType={TIME_KEYBOARD}
        onSubmitEditing={() => void saveTyped()}
        testID="kickoff-text"
      />
      <View className="flex-row gap-2">
        {period > 1 && kickoff !== null && (
          <Button
            compact
            grow
            tone="quiet"
            label={t("video.clear")}
            onPress={clear}
            testID="kickoff-clear"
          />
        )}
        <Button
          compact
          grow
          tone="outline"
          label={t("common.save")}
          onPress={() => void saveTyped()}
          testID="confirm"
        />
      </View>
    </>
  );
}

/** Each period's kickoff in the video: taken from the playhead, or typed. */
export function KickoffForm({ video, period, onPeriod }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  return (
    <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled">
      <View className="gap-2.5 pb-20">
        <Text className="text-caption text-muted">{t("video.kickoffHint")}</Text>
        <View className="flex-row gap-1.5">
          {PERIODS.map((choice) => {
            const atMs = kickoffOf(video, choice);
            const time = atMs === null ? null : formatClock(atMs);
            return (
              <Pill
                key={choice}
                label={`${periodCode(t, choice, format)}\n${time ?? "–"}`}
                spoken={`${periodName(t, choice, format)}, ${time ?? t("video.notSet")}`}
                selected={choice === period}
                onPress={() => onPeriod(choice)}
                className="grow"
                testID={`kickoff-${choice}`}
              />
            );
          })}
        </View>
        <KickoffField key={`${video.localUri} ${period}`} video={video} period={period} />
      </View>
    </KeyboardAwareScrollView>
  );
}
