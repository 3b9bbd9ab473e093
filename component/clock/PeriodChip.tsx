import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/component/ui/Chip";
import { periodCode, periodName } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Period } from "@/rules/core/model";
import { useTables } from "@/state/core/tables";
import { toggleMenu } from "@/state/tagging/sheet";

export function PeriodChip({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const text = periodCode(t, period, format);
  return (
    <Chip
      text={text}
      spoken={`${text}, ${periodName(t, period, format)}`}
      onTouch={() => toggleMenu("period")}
      testID="period"
    />
  );
}
