import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PickingScope } from "@/component/chart/picking";
import { PlayerCounts } from "@/component/chart/PlayerCounts";
import { PlayerReport, ReportPick } from "@/component/chart/PlayerReport";
import { SaveButton } from "@/component/form/SaveButton";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { RoleFields, VerdictFields } from "@/component/player/CardFields";
import { PlayerHeading } from "@/component/player/PlayerHeading";
import { PlayerNotes } from "@/component/player/PlayerNotes";
import { PlayerRecord } from "@/component/player/PlayerRecord";
import { useCardForm } from "@/component/player/useCardForm";
import { Section } from "@/component/ui/Section";
import type { Tables } from "@/rules/core/model";
import { selectMatch } from "@/rules/match/match";
import { findMember, selectSquads, type Member, type Squads } from "@/rules/match/squads";
import { lastEntryId } from "@/rules/tagging/entries";
import { useTables } from "@/state/tables";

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
      title={t("playerCard.title")}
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
        <Section title={t("playerCard.events")}>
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
    <PushedScreen title={t("playerCard.title")}>
      <NoMatch />
    </PushedScreen>
  );
}
