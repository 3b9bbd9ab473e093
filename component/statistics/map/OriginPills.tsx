import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { periodsName } from "@/component/log/selectionWords";
import { Note } from "@/component/statistics/CoverageNotes";
import { Pill } from "@/component/ui/Pill";
import type { Tables } from "@/rules/core/model";
import { mappable } from "@/rules/statistics/mapSubjects";
import { ORIGINS } from "@/rules/statistics/moves";
import { supportedPart, type Question } from "@/rules/statistics/support";
import { showSubject } from "@/state/statistics/statistics";

type Props = { tables: Tables; question: Question };

/** The shots by origin, each of which narrows the list; nothing unless the record supports them. */
export function OriginPills({ tables, question }: Props): ReactElement | null {
  const { t } = useTranslation();
  const part = supportedPart(tables, { ...question, figure: "openPlay" });
  if (!part) return null;
  const periods = part.periods && periodsName(t, tables, part.periods);
  return (
    <View className="gap-1 pb-1.5">
      <View className="flex-row gap-1.5">
        {ORIGINS.map((figure) => {
          const count = mappable(tables, { ...question, figure })?.count ?? 0;
          const selected = question.figure === figure;
          return (
            <Pill
              key={figure}
              label={`${t(`statistics.pitchView.origin.${figure}`)} ${count}`}
              selected={selected}
              disabled={count === 0 && !selected}
              fitted
              onPress={() => showSubject({ figure: selected ? "shots" : figure }, true)}
              testID={`origin-${figure}`}
            />
          );
        })}
      </View>
      {periods ? <Note text={t("statistics.pitchView.originsOf", { periods })} /> : null}
    </View>
  );
}
