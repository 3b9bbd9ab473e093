import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SaveButton } from "@/component/form/SaveButton";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { RoleFields, VerdictFields } from "@/component/match/player/CardFields";
import { PlayerHeading } from "@/component/match/player/PlayerHeading";
import { PlayerNotes } from "@/component/match/player/PlayerNotes";
import { PlayerRecord } from "@/component/match/player/PlayerRecord";
import { useCardForm } from "@/component/match/player/useCardForm";
import { PickingScope } from "@/component/statistics/picking";
import { PlayerCounts } from "@/component/statistics/report/PlayerCounts";
import { PlayerReport, ReportPick } from "@/component/statistics/report/PlayerReport";
import { Section } from "@/component/ui/Section";
import { selectMatch } from "@/rules/core/currentMatch";
import { lastEntryId } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import { findMember, selectSquads, type Member, type Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

function hasBegun(tables: Tables): boolean {
  return selectMatch(tables)?.status !== "setup" || lastEntryId(tables) > 0;
}

/** It opens on the report or, before there is anything to report, on the role. */
function MemberCard({ squads, member }: { squads: Squads; member: Member }): ReactElement {
  const { t } = useTranslation();
  const { control, finish } = useCardForm(member.id);
  const begun = useTables(hasBegun);
  return (
    <PushedScreen
      title={t("match.card.title")}
      action={<SaveButton label={t("common.done")} onPress={finish} />}
      footer={<ReportPick />}
    >
      <PlayerHeading member={member} squads={squads} />
      {begun ? <PlayerReport playerId={member.id} /> : <RoleFields control={control} />}
      <PlayerRecord squads={squads} member={member} />
      <PlayerNotes playerId={member.id} />
      <VerdictFields control={control} />
      {begun && <RoleFields control={control} />}
      {begun && (
        <Section title={t("match.card.events")}>
          <PlayerCounts playerId={member.id} />
        </Section>
      )}
    </PushedScreen>
  );
}

export function PlayerCardScreen({ route }: StaticScreenProps<{ playerId: string }>): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const member = squads && findMember(squads, route.params.playerId);
  return squads && member ? (
    <PickingScope scope={member.id}>
      <MemberCard key={member.id} squads={squads} member={member} />
    </PickingScope>
  ) : (
    <PushedScreen title={t("match.card.title")}>
      <NoMatch />
    </PushedScreen>
  );
}
