import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TeamPills } from "@/component/log/TeamPills";
import type { Review } from "@/component/statistics/review";
import { useShownSide } from "@/component/statistics/useShownSide";
import { List } from "@/component/ui/List";
import { Pill } from "@/component/ui/Pill";
import type { Side } from "@/rules/core/model";
import { playersToRate } from "@/rules/statistics/players";
import { showTeam } from "@/state/statistics/statistics";
import { PlayerTable } from "./PlayerTable";
import { RatingRow } from "./RatingRow";

type Props = { review: Review; side: Side; firstId: string };

/** A mark is for the whole match, whatever the span. Shirt order keeps a row still when it is rated. */
function Ratings({ review: { tables, kits, now }, side, firstId }: Props): ReactElement {
  const players = playersToRate(tables, side, now);
  const first = players.findIndex(({ member }) => member.id === firstId);
  return (
    <List
      data={players}
      keyExtractor={({ member }) => member.id}
      renderItem={({ item }) => <RatingRow line={item} kit={kits[side]} />}
      initialScrollIndex={first > 0 ? first : undefined}
      testID="rating-list"
    />
  );
}

/** One team's players: a table to sort, or all their marks to give. */
export function PlayersPage({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const side = useShownSide(review);
  // The player to rate first, or empty for the top of the list; `null` while the table shows.
  const [firstId, setFirstId] = useState<string | null>(null);
  return (
    <View className="flex-1">
      <View className="flex-row gap-1.5 px-4 py-1.5">
        <TeamPills squads={review.squads} chosen={side} onChoose={showTeam} id="players-team" />
        <Pill
          label={t("statistics.rate")}
          icon={firstId === null ? "star-outline" : "checkmark"}
          selected={firstId !== null}
          onPress={() => setFirstId(firstId === null ? "" : null)}
          className="ml-auto shrink"
          testID="players-rate"
        />
      </View>
      {firstId === null ? (
        <PlayerTable review={review} side={side} onRate={setFirstId} />
      ) : (
        <Ratings key={side} {...{ review, side, firstId }} />
      )}
    </View>
  );
}
