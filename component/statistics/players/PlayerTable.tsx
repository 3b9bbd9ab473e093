import { groups as grouped } from "d3-array";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { periodsName } from "@/component/log/selectionWords";
import { AloneNote, MoreNote, Note } from "@/component/statistics/CoverageNotes";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import type { Review } from "@/component/statistics/review";
import { useWidth } from "@/component/statistics/useWidth";
import { useLater } from "@/component/touch/useLater";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { PillChoice } from "@/component/ui/PillChoice";
import { ScrollView } from "@/component/ui/ScrollView";
import type { Side } from "@/rules/core/model";
import { NONE } from "@/rules/log/subject";
import { selectCoverage } from "@/rules/statistics/coverage";
import { leadsOf } from "@/rules/statistics/leaders";
import {
  columnGroups,
  playerLines,
  readingsOf,
  sortPlayers,
  tableFigures,
} from "@/rules/statistics/players";
import { selectStatistics } from "@/rules/statistics/statistics";
import { showInStatistics, useStatisticsView } from "@/state/statistics/statistics";
import { GUTTER, TOUCH } from "@/theme/tokens";
import { Leaders } from "./Leaders";
import { PlayerRow, TotalRow } from "./PlayerRow";
import { TableHead } from "./TableHead";

/** The page opens with these, and draws the rows under the fold just after. */
const FIRST_ROWS = 4;
/** The name takes the width of three columns, and the rating that of one. */
const FIXED_COLUMNS = 4;

type Props = { review: Review; side: Side; onRate: (playerId: string) => void };

/** One team's best and weakest, and its players' figures in a table that sorts. */
export function PlayerTable({ review, side, onRate }: Props): ReactElement {
  const { t } = useTranslation();
  const { tables, kits, span, now } = review;
  const view = useStatisticsView();
  const [width] = useWidth();
  const { alone } = selectCoverage(tables)[side];
  const { all, players, team } = useMemo(() => {
    const [figures, whose] = [tableFigures(tables, side), { side, span }];
    return {
      all: figures,
      players: playerLines(tables, whose, now, figures).filter(
        ({ member }) => !alone || member.id === alone.id,
      ),
      team: readingsOf(tables, figures, whose),
    };
  }, [tables, side, span, now, alone]);
  const groups = columnGroups(all, Math.floor((width + 2 * GUTTER) / TOUCH) - FIXED_COLUMNS);
  const group = groups.find(({ name }) => name === view.columns) ?? groups[0];
  const figures = group?.figures ?? all;
  const rowsDrawn = useLater(Infinity, FIRST_ROWS);

  const tallies = selectStatistics(tables, span)[side];
  const hasNoPlayer = tallies.noPlayer.actions.size > 0;
  if (players.length === 0 && !hasNoPlayer)
    return <EmptyNote text={t("statistics.nobodyPlayed")} />;
  const namesNobody =
    hasNoPlayer && [...tallies.players.values()].every(({ actions }) => actions.size === 0);
  const partial = grouped(all, (figure) => {
    const periods = team[figure]?.selection.periods;
    return periods && periodsName(t, tables, periods);
  }).flatMap(([periods, some]) =>
    periods ? `${periods}: ${some.map((figure) => t(`statistics.row.${figure}`)).join(", ")}.` : [],
  );
  return (
    <ScrollView testID="player-figures" stickyHeaderIndices={[1]}>
      <View>
        <AloneNote review={review} sides={[side]} />
        <Note testID="no-players-note" text={namesNobody ? t("statistics.namesNobody") : ""} />
        {!alone && <Leaders tables={tables} leads={leadsOf(players, team)} />}
        <Note testID="players-periods" text={partial.join(" ")} />
        {groups.length > 0 && (
          <View className="px-4 pb-1.5">
            <PillChoice
              name="columns"
              values={groups.map(({ name }) => name)}
              labelOf={(name) => t(`statistics.columns.${name}`)}
              chosen={group?.name}
              onChoose={(columns) => showInStatistics({ columns })}
            />
          </View>
        )}
      </View>
      <TableHead figures={figures} order={view.order} />
      {sortPlayers(players, view.order)
        .slice(0, rowsDrawn)
        .map((line) => (
          <PlayerRow
            key={line.member.id}
            {...{ line, figures, onRate }}
            kit={kits[side]}
            span={view.span}
          />
        ))}
      {rowsDrawn > FIRST_ROWS && (
        <>
          {hasNoPlayer && !alone && (
            <TotalRow
              figures={figures}
              readings={readingsOf(tables, figures, { side, span, playerId: NONE })}
              name={t("statistics.noPlayer")}
              id={`${side}-none`}
            />
          )}
          {!alone && (
            <TotalRow figures={figures} readings={team} name={t("statistics.team")} id={side} />
          )}
          <MoreNote review={review} sides={[side]} />
          <View className="p-4">
            <PageListAndWatch selection={{ span, side }} />
          </View>
        </>
      )}
    </ScrollView>
  );
}
