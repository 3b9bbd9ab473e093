import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { Button } from "@/component/ui/Button";
import { locatedFrom } from "@/rules/match/ends";
import { useTables } from "@/state/core/tables";
import { eventOfStep, useSheet } from "@/state/tagging/sheet";
import { answerSwap } from "@/state/tagging/swapEnds";

export function SwapQuestion(): ReactElement {
  const { t } = useTranslation();
  const step = useSheet((sheet) => sheet.step);
  const count = useTables(
    (tables) => locatedFrom(tables, eventOfStep(tables, step)?.period ?? 1).length,
  );
  return (
    <>
      <Text className="py-4 text-center text-card font-semibold text-ink">
        {t("tagging.swapQuestion", { count })}
      </Text>
      <Button label={t("tagging.swapTurn")} onPress={() => answerSwap(true)} testID="confirm" />
      <Button
        tone="outline"
        label={t("tagging.swapKeep")}
        onPress={() => answerSwap(false)}
        testID="cancel"
      />
    </>
  );
}
