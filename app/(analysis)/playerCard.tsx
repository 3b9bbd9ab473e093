import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PlayerCounts } from "@/component/chart/PlayerCounts";
import { FormText } from "@/component/form/FormText";
import { useLeaveGuard } from "@/component/form/useLeaveGuard";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { PlayerHeading } from "@/component/player/PlayerHeading";
import { PlayerRecord } from "@/component/player/PlayerRecord";
import { RoleField } from "@/component/player/RoleField";
import { VerdictFields } from "@/component/player/VerdictFields";
import { Button } from "@/component/ui/Button";
import { Section } from "@/component/ui/Section";
import { listedRole, roleName } from "@/i18n/roles";
import { matchPlayerOf } from "@/rules/match/lineupEdits";
import { cardForm, typedCard, type Card, type TypedCard } from "@/rules/match/playerCard";
import { findMember, selectSquads, type Member, type Squads } from "@/rules/match/squads";
import { savePlayerCard } from "@/state/matchSetup";
import { useTables } from "@/state/tables";
import { dismissToast, showToast } from "@/state/toast";

function MemberCard({ squads, member }: { squads: Squads; member: Member }): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(cardForm),
    defaultValues: {
      ...typedCard(matchPlayerOf(useTables.getState(), member.id)),
      role: roleName(t, member.role),
    },
  });
  const leave = useLeaveGuard(formState.isDirty);

  async function save(card: Card): Promise<void> {
    dismissToast();
    const role = listedRole(t, card.role) ?? card.role;
    if (await savePlayerCard(member.id, { ...card, role })) leave();
  }

  // The card is longer than the screen, so the field at fault may be out of view.
  function announce(errors: FieldErrors<TypedCard>): void {
    const message = Object.values(errors)[0]?.message ?? "";
    showToast({ text: t(message, { defaultValue: message }), isError: true });
  }

  return (
    <PushedScreen
      title={t("playerCard.title")}
      action={
        <Button
          compact
          label={t("common.save")}
          onPress={handleSubmit(save, announce)}
          testID="confirm"
        />
      }
    >
      <PlayerHeading member={member} team={squads[member.side].team} />
      <RoleField control={control} />
      <FormText
        multiline
        control={control}
        name="notes"
        label={t("playerCard.notes")}
        testID="player-match-notes"
      />
      <PlayerRecord squads={squads} member={member} />
      <Section title={t("playerCard.events")}>
        <PlayerCounts playerId={member.id} />
      </Section>
      <VerdictFields control={control} />
    </PushedScreen>
  );
}

export function PlayerCardScreen({ route }: StaticScreenProps<{ playerId: string }>): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const member = squads && findMember(squads, route.params.playerId);
  return squads && member ? (
    <MemberCard key={member.id} squads={squads} member={member} />
  ) : (
    <PushedScreen title={t("playerCard.title")}>
      <NoMatch />
    </PushedScreen>
  );
}
