import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/ui/Pill";
import type { Period } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { formatClock } from "@/rules/core/time";
import type { Footage } from "@/rules/video/footage";
import { fileMeant, parseOffset } from "@/rules/video/syncing";

const READINGS = ["file", "reel"] as const;
export type OffsetReading = (typeof READINGS)[number];

type Props = {
  footage: Footage;
  period: Period;
  typed: string;
  reading: OffsetReading | null;
  onChoose: (reading: OffsetReading) => void;
};

/** A typed kickoff that could be a later file's own time, or the reel's, is offered both ways. */
export function OffsetReadings(props: Props): ReactElement | null {
  const { footage, period, typed, reading, onChoose } = props;
  const { t } = useTranslation();
  const typedMs = outcomeOf(() => parseOffset(typed));
  if (typedMs instanceof Refusal) return null;
  const file = fileMeant(footage, period, typedMs);
  if (!file) return null;
  const values = { time: formatClock(typedMs), number: footage.files.indexOf(file) + 1 };
  return (
    <View className="flex-row gap-2">
      {READINGS.map((choice) => (
        <Pill
          key={choice}
          label={t(`video.offsetIn.${choice}`, values)}
          selected={choice === reading}
          onPress={() => onChoose(choice)}
          fitted
          testID={`kickoff-in-${choice}`}
        />
      ))}
    </View>
  );
}
