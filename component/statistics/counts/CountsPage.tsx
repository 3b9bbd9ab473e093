import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { AloneNote } from "@/component/statistics/CoverageNotes";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import { PageList } from "@/component/statistics/PageList";
import type { Review } from "@/component/statistics/review";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { Pill } from "@/component/ui/Pill";
import { pillRow } from "@/component/ui/PillRow";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { SIDES, type ActionType } from "@/rules/core/model";
import { playerCountLines, teamLines, type CountLine } from "@/rules/statistics/counts";
import { selectStatistics } from "@/rules/statistics/statistics";
import { countedActions } from "@/rules/statistics/tally";
import { showInStatistics, useStatisticsView, type ByPlayer } from "@/state/statistics/statistics";
import { PlayerCountRow } from "./PlayerCountRow";
import { TeamCountRow } from "./TeamCountRow";

type Choice = { key: string; label: string; id: string; byPlayer: ByPlayer };
type ChoicesProps = { actions: ActionType[]; chosen: readonly (string | undefined)[] };

/** By team, by player, and then by player for each action. `chosen` are their keys. */
function Choices({ actions, chosen }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const all = { actionId: null };
  const choices: Choice[] = [
    { key: "teams", label: t("statistics.byTeam"), id: "counts-teams", byPlayer: null },
    { key: "players", label: t("statistics.byPlayer"), id: "players-all", byPlayer: all },
    ...actions.map((action) => {
      const [key, label] = [action.id, nameOf.action(t, action)];
      return { key, label, id: `players-by-${label}`, byPlayer: { actionId: key } };
    }),
  ];
  return (
    <FlatList
      horizontal
      data={choices}
      renderItem={({ item: { key, label, id, byPlayer } }) => (
        <Pill
          label={label}
          selected={chosen.includes(key)}
          onPress={() => showInStatistics({ byPlayer })}
          testID={id}
        />
      )}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={pillRow.frame}
      contentContainerStyle={pillRow.content}
    />
  );
}

/** Every action and adjective that has an event, by team or by player, in a recycled list. */
export function CountsPage({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { tables, squads, span } = review;
  const byPlayer = useStatisticsView((view) => view.byPlayer);
  const statistics = selectStatistics(tables, span);
  const actions = countedActions(selectStatistics(tables, null).all, tables.categories);
  const action = findRow(actions, byPlayer?.actionId ?? null);
  const lines: CountLine[] = byPlayer
    ? playerCountLines(statistics, squads, { actionId: action?.id })
    : teamLines(statistics, tables.categories);
  const row = (line: CountLine): ReactElement =>
    "tally" in line ? (
      <PlayerCountRow {...{ review, line, action }} />
    ) : (
      <TeamCountRow {...{ review, statistics, line }} />
    );
  const chosen = byPlayer ? ["players", action?.id] : ["teams"];
  return (
    <View className="flex-1 pt-1.5">
      <Choices actions={actions} chosen={chosen} />
      <AloneNote review={review} sides={SIDES} />
      <PageList
        key={chosen.join()}
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        firstRows={8}
        row={row}
        ListEmptyComponent={<EmptyNote text={t("statistics.nothingInSpan")} />}
        ListFooterComponent={
          <View className="p-4">
            <PageListAndWatch selection={{ span, figure: "events", actionId: action?.id }} />
          </View>
        }
        testID={byPlayer ? "player-table" : "count-list"}
      />
    </View>
  );
}
