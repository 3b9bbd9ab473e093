import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SquadGroups } from "@/component/selection/SquadGroups";
import { Pill } from "@/component/ui/Pill";
import { findMember, otherSide, type Member, type Squads } from "@/rules/match/squads";
import { filterByPlayer, useLogView } from "@/state/logFilter";

/** Both squads, with the filtered team first. */
export function PlayerFilter(props: { squads: Squads; onDone: () => void }): ReactElement {
  const { squads, onDone } = props;
  const { t } = useTranslation();
  const { side, playerId } = useLogView((view) => view.filter);
  const first = side ?? findMember(squads, playerId)?.side ?? "home";
  const groups = [squads[first], squads[otherSide(first)]].map(({ team, members }) => ({
    title: team.name,
    members,
  }));

  function pick(member: Member | null): void {
    filterByPlayer(member);
    onDone();
  }

  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
      <Pill
        label={t("log.allPlayers")}
        selected={playerId === null}
        onPress={() => pick(null)}
        testID="filter-player-all"
      />
      <SquadGroups squads={squads} groups={groups} chosenId={playerId} onPick={pick} />
    </ScrollView>
  );
}
