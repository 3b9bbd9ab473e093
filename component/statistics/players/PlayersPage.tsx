import { memo, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, Text, View } from "react-native";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import { readingText } from "@/component/statistics/readingWords";
import type { Review } from "@/component/statistics/review";
import { TeamPills } from "@/component/statistics/TeamPills";
import { useShownSide } from "@/component/statistics/useShownSide";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { List } from "@/component/ui/List";
import { Pill } from "@/component/ui/Pill";
import { PillRow } from "@/component/ui/PillRow";
import { sortPlayers, squadFigures, weakestOf, type PlayerLine } from "@/rules/statistics/players";
import { showTeam, useStatisticsView } from "@/state/statistics/statistics";
import { PlayerRow, TotalRow } from "./PlayerRow";
import { RatingRow } from "./RatingRow";
import { TableHead } from "./TableHead";

/** Lets the last marks scroll clear of a toast. */
const FOOT = { paddingBottom: 72 };

/** The page opens with these, and draws the rows under the fold just after. */
const FIRST_ROWS = 8;

function Weakest({ players }: { players: PlayerLine[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-4 pb-1.5">
      {weakestOf(players).map(({ figure, line }) => (
        <Text key={figure} testID={`weakest-${figure}`} className="text-caption text-muted">
          {`${t(`statistics.weakest.${figure}`)}: `}
          <Text className="font-semibold text-ink">
            {`${line.member.shirtName} ${readingText(line[figure])}`}
          </Text>
        </Text>
      ))}
    </View>
  );
}

/** One team's players: a table to sort, or all their marks to give. */
export const PlayersPage = memo(function PlayersPage({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { tables, squads, kits, span, now } = review;
  const side = useShownSide(review);
  const order = useStatisticsView((view) => view.order);
  // The place in the list of the player to rate first; `null` while the table shows.
  const [ratesFrom, setRatesFrom] = useState<number | null>(null);
  const { figures, players, noPlayer, team } = useMemo(
    () => squadFigures(tables, side, span, now),
    [tables, side, span, now],
  );
  const rowsDrawn = useDeferredValue(Infinity, FIRST_ROWS);
  return (
    <View className="flex-1">
      <PillRow>
        <TeamPills squads={squads} chosen={side} onChoose={showTeam} id="players" />
        <Pill
          label={t("statistics.rate")}
          icon={ratesFrom === null ? "star-outline" : "checkmark"}
          selected={ratesFrom !== null}
          onPress={() => setRatesFrom(ratesFrom === null ? 0 : null)}
          testID="players-rate"
        />
      </PillRow>
      {players.length === 0 && !noPlayer ? (
        <EmptyNote text={t("statistics.nobodyPlayed")} />
      ) : ratesFrom === null ? (
        <ScrollView testID="player-figures" stickyHeaderIndices={[1]}>
          <Weakest players={players} />
          <TableHead figures={figures} order={order} />
          {sortPlayers(players, order)
            .slice(0, rowsDrawn)
            .map((line) => (
              <PlayerRow
                key={line.member.id}
                line={line}
                kit={kits[side]}
                figures={figures}
                place={players.indexOf(line)}
                onRate={setRatesFrom}
              />
            ))}
          {noPlayer && (
            <TotalRow
              figures={figures}
              readings={noPlayer}
              name={t("statistics.noPlayer")}
              id={`${side}-none`}
            />
          )}
          <TotalRow figures={figures} readings={team} name={t("statistics.team")} id={side} />
          <View className="p-4">
            <PageListAndWatch selection={{ span, side }} />
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">
          {/* In shirt order whatever the table's is, so that no row moves when it is rated. */}
          <List
            key={side}
            data={players}
            keyExtractor={({ member }) => member.id}
            renderItem={({ item }) => <RatingRow line={item} kit={kits[side]} />}
            initialScrollIndex={ratesFrom > 0 && ratesFrom < players.length ? ratesFrom : undefined}
            contentContainerStyle={FOOT}
            testID="rating-list"
          />
        </View>
      )}
    </View>
  );
});
