import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Pill } from "@/component/ui/Pill";
import { STILL_IF_IT_FITS } from "@/component/ui/ScrollView";
import { periodCode, periodName } from "@/i18n/periods";
import { PERIODS, type Period } from "@/rules/core/model";
import { formatClock } from "@/rules/core/time";
import { stretchOf, type Footage } from "@/rules/video/footage";
import { AddFilesPill } from "./FileList";
import { SyncFields, type SyncFieldsHandle } from "./SyncFields";

type Props = {
  footage: Footage;
  period: Period;
  onPeriod: (period: Period) => void;
  onAddFile: () => void;
  ref: Ref<SyncFieldsHandle>;
};

function PeriodPill({
  footage,
  period,
  ...pill
}: Pick<Props, "footage" | "period"> & { selected: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { format } = footage;
  const stretch = stretchOf(footage, period);
  const time =
    stretch && (stretch.kickoffMs < 0 ? "−" : "") + formatClock(Math.abs(stretch.kickoffMs));
  return (
    <Pill
      label={`${periodCode(t, period, format)}\n${time ?? "–"}`}
      spoken={`${periodName(t, period, format)}, ${time ?? t("video.notSynced")}`}
      fitted
      testID={`kickoff-${period}`}
      {...pill}
    />
  );
}

/** Where each period is on the reel. */
export function KickoffForm({ footage, period, onPeriod, onAddFile, ref }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyboardAwareScrollView
      {...STILL_IF_IT_FITS}
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-2 pb-32">
        <View className="flex-row gap-1.5">
          {PERIODS.map((choice) => (
            <PeriodPill
              key={choice}
              footage={footage}
              period={choice}
              selected={choice === period}
              onPress={() => onPeriod(choice)}
            />
          ))}
        </View>
        <SyncFields key={period} ref={ref} footage={footage} period={period} />
        <Text className="pt-2 text-caption text-muted">{t("video.filesHint")}</Text>
        <AddFilesPill onPress={onAddFile} />
      </View>
    </KeyboardAwareScrollView>
  );
}
