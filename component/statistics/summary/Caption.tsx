import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { rangeName } from "@/component/log/selectionWords";
import { Note } from "@/component/statistics/CoverageNotes";
import type { Review } from "@/component/statistics/review";
import { turnText } from "@/component/statistics/SpanMenu";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Side } from "@/rules/core/model";
import { compareMoments, compareTimes, formatMinute, isWithin } from "@/rules/core/time";
import { rangeOf, spanBefore } from "@/rules/log/span";
import { selectCoverage } from "@/rules/statistics/coverage";
import { turnsOf } from "@/rules/statistics/spans";

type Props = { review: Review; sides: readonly Side[] };

/** Whose the figures are, unless they are the two teams'. */
export function Whose({ review: { tables, squads }, sides }: Props): ReactElement | null {
  const coverage = selectCoverage(tables);
  if (sides.length !== 1 && !sides.some((side) => coverage[side].alone)) return null;
  return (
    <Text
      role="heading"
      testID="summary-heading"
      className="text-center text-card font-bold text-ink"
    >
      {sides.map((side) => coverage[side].alone?.name ?? squads[side].team.name).join(" – ")}
    </Text>
  );
}

/** The minutes that are compared, what they turn on, and who came on during them. */
export function Comparison({ review }: { review: Review }): ReactElement | null {
  const { t } = useTranslation();
  const { tables, span } = review;
  if (span?.kind !== "last" && span?.kind !== "after") return null;
  const range = rangeOf(tables, span);
  const before = spanBefore(tables, span);
  const minutes = rangeName(t, tables, range);
  const turns =
    span.kind === "after"
      ? turnsOf(tables).filter((turn) => compareTimes(turn, span.at) === 0)
      : [];
  const told = [...turns, ...tables.substitutions.filter((made) => isWithin(made, range))]
    .sort(compareMoments)
    .map((turn) => `${formatMinute(turn, selectFormat(tables))} ${turnText(t, review, turn)}`);
  const alone = span.kind === "after" ? t("statistics.nothingToCompare") : minutes;
  return (
    <>
      <Text
        testID="summary-caption"
        className="pt-1 text-center text-caption font-semibold text-ink"
      >
        {before
          ? t("statistics.compared", {
              span: minutes,
              before: rangeName(t, tables, rangeOf(tables, before)),
            })
          : alone}
      </Text>
      <Note testID="summary-substitutions" text={told.join("\n")} />
    </>
  );
}
