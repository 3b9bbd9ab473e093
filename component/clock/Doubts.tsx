import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { doubtsAbout } from "@/rules/clock/doubts";
import type { Change } from "@/rules/core/change";
import { Refusal } from "@/rules/core/refusal";
import { useTables } from "@/state/core/tables";

/** Under the preview of a retiming: what a match from an earlier release leaves uncertain. */
export function Doubts({ change }: { change: Change | Refusal }): ReactElement[] {
  const { t } = useTranslation();
  const tables = useTables();
  return (change instanceof Refusal ? [] : doubtsAbout(tables, change)).map((doubt) => (
    <Text key={doubt} maxFontSizeMultiplier={1.2} className="text-caption text-ink">
      {t(doubt)}
    </Text>
  ));
}
