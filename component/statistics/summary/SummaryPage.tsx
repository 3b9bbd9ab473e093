import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { MoreNote, Note } from "@/component/statistics/CoverageNotes";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import { Pickable } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { useLater } from "@/component/touch/useLater";
import { Pill } from "@/component/ui/Pill";
import { ScrollView } from "@/component/ui/ScrollView";
import { SIDES } from "@/rules/core/model";
import { selectStatistics } from "@/rules/statistics/statistics";
import { summarise, type Row } from "@/rules/statistics/summary";
import { countOf } from "@/rules/statistics/tally";
import { showInStatistics } from "@/state/statistics/statistics";
import { Comparison, Whose } from "./Caption";
import { PairedBar } from "./PairedBar";
import { PinMenu } from "./PinMenu";
import { ScoreCard } from "./ScoreCard";
import { Standouts } from "./Standouts";
import { Timeline } from "./Timeline";
import { XgRun } from "./XgRun";

/** The page opens with these, and draws what is under the fold just after. */
const FIRST_ROWS = 3;

type Props = { review: Review };

function Heading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" className="pt-2 text-card font-semibold text-ink">
      {title}
    </Text>
  );
}

function bars(review: Review, rows: readonly Row[]): ReactElement[] {
  const { sides } = summarise(review.tables);
  return rows.flatMap((row) => [
    <PairedBar
      key={"action" in row ? `${row.key} ${row.action.id}` : row.key}
      {...{ review, sides, row }}
    />,
    ...(row.key === "xg" ? [<XgRun key="run" {...{ review, sides }} />] : []),
  ]);
}

function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useLater(children, null);
}

function UnderTheFold({ review }: Props): ReactElement {
  const { t } = useTranslation();
  const { tables, span } = review;
  const summary = summarise(tables);
  const teamless = countOf(selectStatistics(tables, span).none.team, { figure: "events" });
  const teamlessText = t("statistics.teamless", { count: teamless.count });
  return (
    <>
      {bars(review, summary.rows.slice(FIRST_ROWS))}
      {summary.own.length > 0 && <Heading title={t("statistics.ownActions")} />}
      {bars(review, summary.own)}
      <View className="gap-1 pt-2">
        <View className="flex-row flex-wrap justify-center gap-2">
          {summary.moreOwn > 0 && (
            <Pill
              label={t("statistics.moreActions", { count: summary.moreOwn })}
              onPress={() => showInStatistics({ page: "counts", byPlayer: null })}
            />
          )}
          {summary.sides.length > 0 && <PinMenu tables={tables} />}
        </View>
        <MoreNote review={review} sides={SIDES} />
        {teamless.count > 0 && (
          <Pickable selection={teamless.selection} label={teamlessText} testID="summary-no-team">
            <Text className="my-auto text-center text-caption font-medium text-blue">
              {teamlessText}
            </Text>
          </Pickable>
        )}
        {tables.events.length > 0 && (
          <>
            <Heading title={t("statistics.timeline")} />
            <Timeline review={review} />
            <Note text={t("statistics.tapANumber")} />
          </>
        )}
        <PageListAndWatch selection={{ span }} />
      </View>
    </>
  );
}

export function SummaryPage({ review }: Props): ReactElement {
  const { tables, squads, kits } = review;
  const summary = summarise(tables);
  return (
    <ScrollView contentContainerClassName="px-4 pb-4 pt-2">
      <View className="gap-1">
        <ScoreCard {...{ tables, squads, kits }} />
        <Whose review={review} sides={summary.sides} />
        <Comparison review={review} />
        <Standouts review={review} />
      </View>
      {bars(review, summary.rows.slice(0, FIRST_ROWS))}
      <AfterPaint>
        <UnderTheFold review={review} />
      </AfterPaint>
    </ScrollView>
  );
}
