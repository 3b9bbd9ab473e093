import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { TeamFinder } from "@/component/teams/TeamFinder";
import { TeamRow } from "@/component/teams/TeamRow";
import { selectTeamListings, type TeamListing } from "@/rules/teams/teams";
import { useTables } from "@/state/core/tables";

function renderTeam({ team, playerCount }: TeamListing): ReactElement {
  return <TeamRow team={team} playerCount={playerCount} />;
}

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const current = useTables(selectTeamListings);
  // The list rests while another screen covers it, so that it does not slow an import.
  const [listings, setListings] = useState(current);
  if (useIsFocused() && listings !== current) setListings(current);
  return (
    <PushedScreen title={t("teams.title")} scrolls={false}>
      <TeamFinder listings={listings} renderTeam={renderTeam} />
    </PushedScreen>
  );
}
