import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { selectionName } from "@/component/log/selectionWords";
import { EmptyState } from "@/component/ui/EmptyState";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import type { Figure } from "@/rules/log/subject";
import type { Question } from "@/rules/statistics/support";

type Need = "shots" | "follow" | "followBoth" | "losses" | "other";

const NEEDS: Partial<Record<Figure, Need>> = {
  shots: "shots",
  passes: "follow",
  ballKept: "follow",
  chancesCreated: "follow",
  passesReceived: "follow",
  intoFinalThird: "follow",
  losses: "losses",
  ballsWon: "followBoth",
  possession: "followBoth",
  lossesToShots: "followBoth",
  setPiece: "followBoth",
  afterLoss: "followBoth",
  openPlay: "followBoth",
};

type Props = { tables: Tables; question: Question };

/** In place of a map that the record does not support: what to tag to get it. */
export function NotTagged({ tables, question }: Props): ReactElement {
  const { t } = useTranslation();
  const need = NEEDS[question.figure ?? "events"] ?? "other";
  const isSample = selectMatch(tables)?.isSample;
  return (
    <View testID="map-empty">
      <EmptyState
        icon="map-outline"
        title={`${selectionName(t, tables, question)}: ${t("statistics.notTagged")}`}
        hint={t(isSample ? "statistics.moreOfSample" : `statistics.pitchView.needs.${need}`)}
      />
    </View>
  );
}
