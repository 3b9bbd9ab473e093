import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, Text, View } from "react-native";
import { rangeName } from "@/component/log/selectionWords";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import { Pickable } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { Pill } from "@/component/ui/Pill";
import { entryDetail } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { selectFormat } from "@/rules/core/currentMatch";
import { compareMoments, formatMinute, isWithin } from "@/rules/core/time";
import { rangeOf } from "@/rules/log/span";
import { summarise, type Summary } from "@/rules/statistics/summary";
import { showInStatistics } from "@/state/statistics/statistics";
import { PairedBar } from "./PairedBar";
import { ScoreCard } from "./ScoreCard";
import { Timeline } from "./Timeline";

function Heading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" className="pt-2 text-card font-semibold text-ink">
      {title}
    </Text>
  );
}

/** Says what the figures are of, where the pills and the score do not. */
function Caption({ review, summary }: { review: Review; summary: Summary }): ReactElement | null {
  const { t } = useTranslation();
  const { tables, squads, span } = review;
  const [lone] = summary.sides.length === 1 ? summary.sides : [];
  const minutes = span?.kind === "last" && rangeName(t, tables, rangeOf(tables, span));
  const before = summary.spanBefore && rangeName(t, tables, rangeOf(tables, summary.spanBefore));
  const text = [
    lone && squads[lone].team.name,
    minutes && before ? t("statistics.compared", { span: minutes, before }) : minutes,
  ]
    .filter(Boolean)
    .join(" · ");
  return text ? (
    <Text testID="summary-caption" className="pt-1 text-center text-caption font-semibold text-ink">
      {text}
    </Text>
  ) : null;
}

/** In the last minutes, who came on is part of what changed. */
function Substitutions({
  review: { tables, squads, span },
}: {
  review: Review;
}): ReactElement | null {
  const { t } = useTranslation();
  if (span?.kind !== "last") return null;
  const range = rangeOf(tables, span);
  const told = tables.substitutions
    .filter((made) => isWithin(made, range))
    .sort(compareMoments)
    .map((made) => `${formatMinute(made, selectFormat(tables))} ${entryDetail(t, made, squads)}`);
  return told.length > 0 ? (
    <Text testID="summary-substitutions" className="text-center text-caption text-muted">
      {told.join("\n")}
    </Text>
  ) : null;
}

export const SummaryPage = memo(function SummaryPage({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const summary = summarise(review.tables, review.span);
  const { sides, figures, others, own, moreOwn, teamless } = summary;
  const teamlessText = t("statistics.teamless", { count: teamless.count });
  const actionBars = (lines: Summary["own"]): ReactElement[] =>
    lines.map((line) => {
      const name = nameOf.action(t, line.action);
      return <PairedBar key={line.action.id} {...{ review, sides, line }} label={name} id={name} />;
    });
  return (
    <ScrollView contentContainerClassName="gap-1 px-4 pb-4">
      <ScoreCard tables={review.tables} squads={review.squads} kits={review.kits} />
      <Caption review={review} summary={summary} />
      <Substitutions review={review} />
      <View>
        {figures.map((line) => (
          <PairedBar
            key={line.key}
            {...{ review, sides, line }}
            label={t(`statistics.row.${line.key}`)}
            id={line.key}
          />
        ))}
        {actionBars(others)}
        {own.length > 0 && <Heading title={t("statistics.ownActions")} />}
        {actionBars(own)}
      </View>
      {moreOwn > 0 && (
        <Pill
          label={t("statistics.moreActions", { count: moreOwn })}
          onPress={() => showInStatistics({ page: "counts", byPlayer: null })}
        />
      )}
      {teamless.count > 0 && (
        <Pickable selection={teamless.selection} label={teamlessText} testID="summary-no-team">
          <Text className="my-auto text-center text-caption font-medium text-blue">
            {teamlessText}
          </Text>
        </Pickable>
      )}
      {review.tables.events.length > 0 && (
        <>
          <Heading title={t("statistics.timeline")} />
          <Timeline review={review} />
          <Text className="py-1 text-center text-caption text-muted">
            {t("statistics.tapANumber")}
          </Text>
        </>
      )}
      <PageListAndWatch selection={{ span: review.span }} />
    </ScrollView>
  );
});
