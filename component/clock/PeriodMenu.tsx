import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { periodName } from "@/i18n/periods";
import { PERIODS } from "@/rules/core/model";
import { selectMatch, selectFormat } from "@/rules/match/match";
import { finishMatch, reopenMatch, switchPeriod, useShownTime } from "@/state/clock";
import { closeSheet } from "@/state/sheet";
import { useTables } from "@/state/tables";

export function PeriodMenu(): ReactElement {
  const { t } = useTranslation();
  const format = useTables(selectFormat);
  const navigation = useNavigation();
  const current = useShownTime((time) => time.period);
  const finished = useTables((tables) => selectMatch(tables)?.status === "finished");
  const closing = (command: () => void) => (): void => {
    command();
    closeSheet();
  };
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {PERIODS.map((period) => (
          <Pill
            key={period}
            label={periodName(t, period, format)}
            selected={period === current}
            onPress={closing(() => switchPeriod(period))}
            className="min-h-14 grow basis-2/5"
            testID={`period-${period}`}
          />
        ))}
      </View>
      <Button
        tone="outline"
        label={t("tagging.lineup")}
        onPress={() => navigation.navigate("Lineup")}
        testID="open-lineup"
      />
      <Button
        label={t(finished ? "tagging.reopen" : "tagging.finish")}
        onPress={closing(finished ? reopenMatch : finishMatch)}
        testID={finished ? "reopen-match" : "finish-match"}
      />
    </>
  );
}
