import { groups } from "d3-array";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { CardIcon } from "@/component/statistics/CardIcon";
import { Pickable } from "@/component/statistics/picking";
import type { Review } from "@/component/statistics/review";
import { Badge } from "@/component/ui/Badge";
import { Icon } from "@/component/ui/Icon";
import { selectFormat } from "@/rules/core/currentMatch";
import { SIDES, type Booking, type Side } from "@/rules/core/model";
import { compareMoments, formatMinute, type MatchTime } from "@/rules/core/time";
import { ownerOf } from "@/rules/match/owner";
import { scoreText } from "@/rules/match/score";
import { findMember, otherSide } from "@/rules/match/squads";
import { selectScored, type ScoredGoal } from "@/rules/statistics/goals";

type Line = { kind: "goal" | Booking["card"]; text: string };
type Props = Pick<Review, "tables" | "squads" | "kits">;
type Timed = MatchTime & { playerId: string | null };

/** More scorers than this share one paragraph. */
const MOST_SCORER_LINES = 5;

function incidentsOf({ tables, squads }: Props, side: Side): [ScoredGoal[], Booking[]] {
  const cards = tables.bookings.filter((card) => ownerOf(card, squads) === side);
  return [selectScored(tables).filter((goal) => goal.side === side), cards.sort(compareMoments)];
}

/** A line for each scorer, one for all who were booked, and one for each who was sent off. */
function linesOf(t: TFunction, review: Props, side: Side): Line[] {
  const { tables, squads } = review;
  const [goals, bookings] = incidentsOf(review, side);
  const format = selectFormat(tables);
  const told = (entries: Timed[], team = side): string => {
    const name = findMember(squads, entries[0]?.playerId ?? null)?.shirtName;
    const minutes = entries.map((entry) => formatMinute(entry, format)).join(", ");
    return `${name ?? squads[team].team.code}\u00a0${minutes}`;
  };
  const yellows = groups(
    bookings.filter(({ card }) => card === "yellow"),
    ({ playerId }) => playerId,
  ).map(([, cards]) => told(cards));
  const scorers = groups(goals, ({ playerId, isOwnGoal }) => `${playerId} ${isOwnGoal}`).map(
    ([, scored]) =>
      scored[0]?.isOwnGoal
        ? `${told(scored, otherSide(side))} (${t("statistics.ownGoal")})`
        : told(scored),
  );
  const scorerLines = scorers.length > MOST_SCORER_LINES ? [scorers.join(" · ")] : scorers;
  return [
    ...scorerLines.map((text): Line => ({ kind: "goal", text })),
    ...(yellows.length > 0 ? [{ kind: "yellow" as const, text: yellows.join(", ") }] : []),
    ...bookings
      .filter(({ card }) => card === "red")
      .map((red): Line => ({ kind: "red", text: `${told([red])} (${t("statistics.sentOff")})` })),
  ];
}

function Incidents({ review, side }: { review: Props; side: Side }): ReactElement {
  const { t } = useTranslation();
  const lines = linesOf(t, review, side);
  if (lines.length === 0) return <View className="min-w-[20%] grow" />;
  const spoken = lines.map(
    ({ kind, text }) => `${t(kind === "goal" ? "statistics.goal" : `common.card.${kind}`)} ${text}`,
  );
  return (
    <Pickable
      selection={{
        ids: incidentsOf(review, side)
          .flat()
          .map(({ id }) => id),
      }}
      label={[review.squads[side].team.name, ...spoken].join(". ")}
      className="min-w-[43%] shrink grow p-0.5"
      testID={`incidents-${side}`}
    >
      {lines.map(({ kind, text }, at) => (
        <View key={at} className={`gap-1 ${side === "away" ? "flex-row-reverse" : "flex-row"}`}>
          <View className="h-[19px] w-3.5 items-center justify-center">
            {kind === "goal" ? <Icon name="football" size={14} /> : <CardIcon card={kind} />}
          </View>
          <Text
            testID={`${kind}-${side}`}
            numberOfLines={kind === "goal" ? MOST_SCORER_LINES : undefined}
            maxFontSizeMultiplier={1.2}
            className={`min-w-0 shrink text-caption leading-[19px] text-ink ${side === "away" ? "text-right" : ""}`}
          >
            {text}
          </Text>
        </View>
      ))}
    </Pickable>
  );
}

/** The score, scorers and cards are the whole match's in every span: they stand. */
export const ScoreCard = memo(function ScoreCard(review: Props): ReactElement {
  const { tables, squads, kits } = review;
  const score = scoreText(tables);
  const goals = selectScored(tables);
  return (
    <View className="rounded-lg border border-edge p-1">
      <View className="flex-row items-center justify-between px-1.5">
        <Badge text={squads.home.team.code} color={kits.home} />
        <Pickable
          selection={{ ids: goals.map(({ id }) => id) }}
          label={`${squads.home.team.name} ${score} ${squads.away.team.name}`}
        >
          <Text
            testID="statistics-score"
            allowFontScaling={false}
            className="px-2 font-condensed text-[40px] leading-[44px] text-ink"
          >
            {score}
          </Text>
        </Pickable>
        <Badge text={squads.away.team.code} color={kits.away} />
      </View>
      {goals.length + tables.bookings.length > 0 && (
        <View className="flex-row">
          {SIDES.map((side) => (
            <Incidents key={side} review={review} side={side} />
          ))}
        </View>
      )}
    </View>
  );
});
