import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/component/tagging/Chip";
import { periodCode, periodName } from "@/i18n/periods";
import type { Period } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import { toggleMenu } from "@/state/sheet";
import { useTables } from "@/state/tables";

export function PeriodChip({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const text = periodCode(t, period, format);
  return (
    <Chip
      text={text}
      spoken={`${text}, ${periodName(t, period, format)}`}
      onPress={() => toggleMenu("period")}
      testID="period"
    />
  );
}
