import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SaveButton } from "@/component/form/SaveButton";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { RoleFields, VerdictFields } from "@/component/match/player/CardFields";
import { PlayerHeading } from "@/component/match/player/PlayerHeading";
import { PlayerNotes } from "@/component/match/player/PlayerNotes";
import { PlayerRecord } from "@/component/match/player/PlayerRecord";
import { useCardForm } from "@/component/match/player/useCardForm";
import { PickedBar } from "@/component/statistics/PickedBar";
import { PickingScope } from "@/component/statistics/picking";
import { PlayerCounts } from "@/component/statistics/report/PlayerCounts";
import { PlayerGoals } from "@/component/statistics/report/PlayerGoals";
import { PlayerReport } from "@/component/statistics/report/PlayerReport";
import { usePlayTables, useReview } from "@/component/statistics/review";
import { Section } from "@/component/ui/Section";
import { hasBegun } from "@/rules/match/lineupEdits";
import { findMember, selectSquads, type Member, type Squads } from "@/rules/match/squads";
import type { SpanChoice } from "@/rules/statistics/spans";
import { useTables } from "@/state/core/tables";

type Props = { squads: Squads; member: Member; span: SpanChoice };

/** It opens on the report or, before there is anything to report, on the role. */
function MemberCard({ squads, member, span }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, finish } = useCardForm(member.id);
  const begun = useTables(hasBegun);
  const [chosen, setChosen] = useState(span);
  const review = useReview(usePlayTables(), squads, chosen);
  return (
    <PushedScreen
      title={t("match.card.title")}
      action={<SaveButton label={t("common.done")} onPress={finish} />}
      footer={<PickedBar review={review} />}
    >
      <View className="gap-2">
        <PlayerHeading member={member} squads={squads} />
        <PlayerGoals tables={review.tables} playerId={member.id} />
        {begun && (
          <PlayerReport review={review} member={member} offered={span} onSpan={setChosen} />
        )}
      </View>
      {!begun && <RoleFields control={control} />}
      <PlayerRecord squads={squads} member={member} />
      <PlayerNotes playerId={member.id} />
      <VerdictFields control={control} />
      {begun && <RoleFields control={control} folded />}
      {begun && (
        <Section title={t("match.card.events")}>
          <PlayerCounts review={review} playerId={member.id} />
        </Section>
      )}
    </PushedScreen>
  );
}

type Params = { playerId: string; span?: SpanChoice };

export function PlayerCardScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { t } = useTranslation();
  const { playerId, span = "match" } = route.params;
  const squads = useTables(selectSquads);
  const events = useTables((tables) => tables.events);
  const member = squads && findMember(squads, playerId);
  return squads && member ? (
    <PickingScope scope={events}>
      <MemberCard key={member.id} {...{ squads, member, span }} />
    </PickingScope>
  ) : (
    <PushedScreen title={t("match.card.title")}>
      <NoMatch />
    </PushedScreen>
  );
}
