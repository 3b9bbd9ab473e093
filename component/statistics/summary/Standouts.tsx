import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { periodsName } from "@/component/log/selectionWords";
import { Pickable } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { standoutsOf } from "@/rules/statistics/standouts";

/** What stands out, in plain sentences that open their events. */
export function Standouts({ review }: { review: Review }): ReactElement | null {
  const { t } = useTranslation();
  const { tables, squads, span, now } = review;
  const standouts = standoutsOf(tables, span, now);
  if (standouts.length === 0) return null;
  return (
    <View role="group" aria-label={t("statistics.standsOut")} className="gap-1 pt-0.5">
      {standouts.map(({ kind, side, reading: { count, selection }, against, minutes = 0 }) => {
        const team = squads[side].team.name;
        const fact = t(`statistics.standout.${kind}`, { team, part: count, against, minutes });
        const text = selection.periods
          ? `${fact} (${periodsName(t, tables, selection.periods)})`
          : fact;
        return (
          <Pickable
            key={`${kind} ${side}`}
            selection={selection}
            label={text}
            className="justify-center bg-field px-2.5 py-0.5"
            testID={`standout-${side}-${kind}`}
          >
            <Text className="text-caption font-semibold text-ink">{text}</Text>
          </Pickable>
        );
      })}
    </View>
  );
}
