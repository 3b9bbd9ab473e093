import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { TeamFinder } from "@/component/teams/TeamFinder";
import { Badge } from "@/component/ui/Badge";
import { ListCard } from "@/component/ui/ListCard";
import type { Side } from "@/rules/core/model";
import { selectTeamListings, type TeamListing } from "@/rules/teams/teams";
import { useTables } from "@/state/core/tables";

/** Hands one side's team back to Match setup, whose form stays as it was underneath. */
export function TeamPickerScreen({ route }: StaticScreenProps<{ side: Side }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { side } = route.params;
  const listings = useTables(selectTeamListings);
  const [known] = useState(() => new Set(listings.map(({ team }) => team.id)));
  const justAddedFirst = useMemo(
    () => [...listings].sort((a, b) => Number(known.has(a.team.id)) - Number(known.has(b.team.id))),
    [listings, known],
  );

  function renderTeam({ team, playerCount }: TeamListing): ReactElement {
    const size = t("teams.playerCount", { count: playerCount });
    const saved = team.savedLineup.length > 0 && (team.formation || t("match.formation.kept"));
    const picked = { side, teamId: team.id };
    return (
      <View className="px-4 pb-2">
        <ListCard
          title={team.name}
          detail={saved ? `${size} · ${saved}` : size}
          leading={<Badge text={team.code} color={team.color} />}
          onPress={() => navigation.dispatch(StackActions.popTo("MatchSetup", { picked }))}
          testID={`pick-${team.name}`}
        />
      </View>
    );
  }

  return (
    <PushedScreen title={t(`match.team.${side}`)} scrolls={false}>
      <TeamFinder listings={justAddedFirst} renderTeam={renderTeam} chosenFor={side} />
    </PushedScreen>
  );
}
