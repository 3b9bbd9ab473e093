import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Pill } from "@/component/ui/Pill";
import { periodCode, periodName } from "@/i18n/periods";
import { PERIODS, type Period } from "@/rules/core/model";
import { formatClock } from "@/rules/core/time";
import { MOST_FILES } from "@/rules/video/files";
import { stretchOf, type Footage } from "@/rules/video/footage";
import { FilePills } from "./FilePills";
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
  const { files, format } = footage;
  const stretch = stretchOf(footage, period);
  const time =
    stretch && (stretch.kickoffMs < 0 ? "−" : "") + formatClock(Math.abs(stretch.kickoffMs));
  const number = stretch && files.length > 1 && files.indexOf(stretch.file) + 1;
  const where = number ? [t("video.fileShort", { number })] : [];
  return (
    <Pill
      label={`${[periodCode(t, period, format), ...where].join(" · ")}\n${time ?? "–"}`}
      spoken={[
        periodName(t, period, format),
        ...(number ? [t("video.fileNumber", { number })] : []),
        time ?? t("video.notSynced"),
      ].join(", ")}
      fitted
      testID={`kickoff-${period}`}
      {...pill}
    />
  );
}

/** Where each period is in the files, and the files themselves. */
export function KickoffForm({ footage, period, onPeriod, onAddFile, ref }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyboardAwareScrollView bottomOffset={48} keyboardShouldPersistTaps="handled">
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
        <View className="flex-row flex-wrap gap-1.5">
          {footage.files.length < MOST_FILES && (
            <Pill
              icon="add"
              label={t("video.addFile")}
              onPress={onAddFile}
              testID="video-add-file"
            />
          )}
          <FilePills />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
