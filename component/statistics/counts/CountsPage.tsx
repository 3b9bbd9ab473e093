import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { AloneNote } from "@/component/statistics/CoverageNotes";
import { PageListAndWatch } from "@/component/statistics/ListAndWatch";
import type { Review } from "@/component/statistics/review";
import { useLater } from "@/component/touch/useLater";
import { EmptyNote } from "@/component/ui/EmptyNote";
import { List } from "@/component/ui/List";
import { Pill } from "@/component/ui/Pill";
import { pillRow } from "@/component/ui/PillRow";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { SIDES, type ActionType } from "@/rules/core/model";
import { playerCountLines, teamLines } from "@/rules/statistics/counts";
import { selectStatistics } from "@/rules/statistics/statistics";
import { countedActions } from "@/rules/statistics/tally";
import { showInStatistics, useStatisticsView } from "@/state/statistics/statistics";
import { PlayerCountRow } from "./PlayerCountRow";
import { TeamCountRow } from "./TeamCountRow";

const keyOf = ({ key }: { key: string }): string => key;
const kindOf = ({ kind }: { kind: string }): string => kind;
const LIST = {
  keyExtractor: keyOf,
  getItemType: kindOf,
  drawDistance: 60,
};

/** The page opens with these as plain rows, since a recycled list lays itself out several times. */
const FIRST_LINES = 8;

type Choice = "teams" | "players" | ActionType;

/** By team, by player, and then by player for each action. */
function Choices({ choices, chosen }: { choices: Choice[]; chosen: Choice }): ReactElement {
  const { t } = useTranslation();

  function pill(choice: Choice): ReactElement {
    const actionId = typeof choice === "string" ? null : choice.id;
    const [label, testID] =
      typeof choice !== "string"
        ? [nameOf.action(t, choice), `players-by-${nameOf.action(t, choice)}`]
        : choice === "teams"
          ? [t("statistics.byTeam"), "counts-teams"]
          : [t("statistics.byPlayer"), "players-all"];
    return (
      <Pill
        label={label}
        selected={choice === chosen || (choice === "players" && chosen !== "teams")}
        onPress={() => showInStatistics({ byPlayer: choice === "teams" ? null : { actionId } })}
        testID={testID}
      />
    );
  }

  return (
    <FlatList
      horizontal
      data={choices}
      extraData={chosen}
      keyExtractor={(choice) => (typeof choice === "string" ? choice : `action ${choice.id}`)}
      renderItem={({ item }) => pill(item)}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={pillRow.frame}
      contentContainerStyle={pillRow.content}
    />
  );
}

/** Every action and adjective that has an event, by team or by player, in a recycled list. */
export const CountsPage = memo(function CountsPage({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { tables, squads, span } = review;
  const byPlayer = useStatisticsView((view) => view.byPlayer);
  const statistics = selectStatistics(tables, span);
  const actions = countedActions(selectStatistics(tables, null).all, tables.categories);
  const action = findRow(actions, byPlayer?.actionId ?? null);
  const lines = useMemo(() => teamLines(statistics, tables.categories), [statistics, tables]);
  const isOpening = useLater(false, !byPlayer);
  const footer = (
    <View className="p-4">
      <PageListAndWatch selection={{ span, figure: "events", actionId: action?.id ?? null }} />
    </View>
  );
  return (
    <View className="flex-1 pt-1.5">
      <Choices
        choices={["teams", "players", ...actions.slice(0, isOpening ? 2 : undefined)]}
        chosen={byPlayer ? (action ?? "players") : "teams"}
      />
      <AloneNote review={review} sides={SIDES} />
      {isOpening ? (
        lines
          .slice(0, FIRST_LINES)
          .map((line) => <TeamCountRow key={line.key} {...{ review, statistics, line }} />)
      ) : byPlayer ? (
        <List
          {...LIST}
          key={action?.id ?? "players"}
          data={playerCountLines(statistics, squads, { actionId: action?.id })}
          renderItem={({ item }) => <PlayerCountRow review={review} line={item} action={action} />}
          ListEmptyComponent={<EmptyNote text={t("statistics.nothingInSpan")} />}
          ListFooterComponent={footer}
          testID="player-table"
        />
      ) : (
        <List
          {...LIST}
          key="teams"
          data={lines}
          renderItem={({ item }) => (
            <TeamCountRow review={review} statistics={statistics} line={item} />
          )}
          ListFooterComponent={footer}
          testID="count-list"
        />
      )}
    </View>
  );
});
