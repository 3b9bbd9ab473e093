import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Period } from "@/rules/model";
import { toggleMenu } from "@/state/sheet";
import { Chip } from "./Chip";

export function PeriodChip({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const text = t(`common.periodShort.p${period}`);
  return (
    <Chip
      text={text}
      spoken={`${text}, ${t(`common.period.p${period}`)}`}
      onPress={() => toggleMenu("period")}
      testID="period"
    />
  );
}
