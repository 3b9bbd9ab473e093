import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { PillChoice } from "@/component/ui/PillChoice";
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

/** A period's kickoff as a time of the reel, which is negative if the recording began late. */
function kickoffTime(footage: Footage, period: Period): string | undefined {
  const stretch = stretchOf(footage, period);
  return stretch && (stretch.kickoffMs < 0 ? "−" : "") + formatClock(Math.abs(stretch.kickoffMs));
}

/** Where each period is on the reel. */
export function KickoffForm({ footage, period, onPeriod, onAddFile, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const { format } = footage;
  return (
    <KeyboardAwareScrollView
      {...STILL_IF_IT_FITS}
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-2 pb-32">
        <PillChoice
          name="kickoff"
          values={PERIODS}
          labelOf={(one) => `${periodCode(t, one, format)}\n${kickoffTime(footage, one) ?? "–"}`}
          spokenOf={(one) =>
            `${periodName(t, one, format)}, ${kickoffTime(footage, one) ?? t("video.notSynced")}`
          }
          chosen={period}
          onChoose={onPeriod}
        />
        <SyncFields key={period} ref={ref} footage={footage} period={period} />
        <Text className="pt-2 text-caption text-muted">{t("video.filesHint")}</Text>
        <AddFilesPill onPress={onAddFile} />
      </View>
    </KeyboardAwareScrollView>
  );
}
