import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MenuPill } from "@/component/log/menuPills";
import { selectionName } from "@/component/log/selectionWords";
import type { Review } from "@/component/statistics/review";
import { Pill } from "@/component/ui/Pill";
import { ShirtList } from "@/component/ui/ShirtList";
import { SIDES, type Side } from "@/rules/core/model";
import type { Subject } from "@/rules/log/subject";
import type { Member } from "@/rules/match/squads";
import { playerTally, selectStatistics } from "@/rules/statistics/statistics";
import { showInStatistics, showTeam, useStatisticsView } from "@/state/statistics/statistics";
import { SubjectChooser } from "./SubjectChooser";

/** A team with a longer name goes by its code, so that three menus fit one row. */
const LONGEST_NAME = 10;
const UNSQUEEZED = { flexShrink: 0, paddingLeft: 10 };

type Menu = "team" | "subject" | "player";
type Props = {
  review: Review;
  side: Side | null;
  member: Member | undefined;
  subject: Partial<Subject> | "moves";
};

function TeamChoices({ review: { squads }, side }: Props): ReactElement[] {
  const { t } = useTranslation();
  return [...SIDES, null].map((each) => (
    <Pill
      key={each ?? "both"}
      label={each ? squads[each].team.name : t("statistics.pitchView.bothTeams")}
      selected={each === side}
      onPress={() => showTeam(each)}
      testID={`map-team-${each ?? "both"}`}
    />
  ));
}

/** Offers those who have events. */
function PlayerChoices({ review: { tables, squads }, side, member }: Props): ReactElement {
  const { t } = useTranslation();
  const whole = selectStatistics(tables, null);
  const members = (side ? [side] : SIDES).flatMap((each) => squads[each].members);
  return (
    <>
      <Pill
        label={t("statistics.pitchView.allPlayers")}
        selected={!member}
        onPress={() => showInStatistics({ playerId: null })}
        testID="map-player-all"
      />
      <ShirtList
        squads={squads}
        members={members.filter(({ id }) => playerTally(whole, id).actions.size > 0)}
        chosenId={member?.id}
        onPick={(picked) => showTeam(picked.side, picked.id)}
      />
    </>
  );
}

/** Whose events the pitch shows, and which: one row of three menus. */
export function PitchMenus(props: Props): ReactElement {
  const { review, side, member, subject } = props;
  const { tables, squads, span } = review;
  const { t } = useTranslation();
  const whose = { span, side, playerId: member?.id };
  const team = side && squads[side].team;
  const teamName = team && (team.name.length > LONGEST_NAME ? team.code : team.name);
  const labels: Record<Menu, string> = {
    team: teamName ?? t("statistics.pitchView.bothTeams"),
    subject:
      subject === "moves" ? t("statistics.pitchView.moves") : selectionName(t, tables, subject),
    player: member ? `${member.number} ${member.shirtName}` : t("statistics.pitchView.allPlayers"),
  };
  return (
    <View className="flex-row gap-1.5">
      {(["team", "subject", "player"] as const).map((menu) => (
        <MenuPill
          key={menu}
          title={t(`statistics.pitchView.menu.${menu}`)}
          label={labels[menu]}
          filled={menu !== "player" || member !== undefined}
          fitted
          style={menu === "team" && UNSQUEEZED}
          answeredBy={useStatisticsView}
          testID={`map-${menu}`}
        >
          {menu === "team" && <TeamChoices {...props} />}
          {menu === "subject" && <SubjectChooser tables={tables} whose={whose} chosen={subject} />}
          {menu === "player" && <PlayerChoices {...props} />}
        </MenuPill>
      ))}
    </View>
  );
}
