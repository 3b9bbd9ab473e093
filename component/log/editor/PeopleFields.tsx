import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/component/form/ChoiceField";
import { SIDES } from "@/rules/core/model";
import { withPlayer, withTeam } from "@/rules/log/entryDraft";
import { likelyPlayers } from "@/rules/match/candidates";
import { otherSide, sideOfTeam, type Squad } from "@/rules/match/squads";
import { PlayerField } from "./PlayerField";
import type { EntryForm } from "./useEntryForm";

type Props = { form: EntryForm };

/** Both squads, with the entry's own first. */
export function squadsInOrder({ squads, draft }: EntryForm): Squad[] {
  const first = sideOfTeam(squads, draft.teamId) ?? "home";
  return [squads[first], squads[otherSide(first)]];
}

/** Any player of either squad, with those who were playing first. */
export function AnyPlayerField(
  props: Props & { optional: boolean; startsOpen: boolean },
): ReactElement {
  const { form, optional, startsOpen } = props;
  const { t } = useTranslation();
  const { draft, squads, lineup } = form;
  const teams = squadsInOrder(form).map((squad) => ({
    ...squad,
    likely: likelyPlayers(squad, lineup),
  }));
  return (
    <PlayerField
      label={t("log.player")}
      squads={squads}
      playerId={draft.playerId}
      offered={teams.map(({ team, likely }) => ({ title: team.name, members: likely }))}
      others={teams.map(({ team, members, likely }) => ({
        title: t("log.offPitch", { team: team.name }),
        members: members.filter((member) => !likely.includes(member)),
      }))}
      emptyHint={t("log.noSquads")}
      onPick={(member) => form.change(withPlayer(draft, member))}
      onClear={optional ? () => form.change({ playerId: null }) : undefined}
      startsOpen={startsOpen}
      error={form.formState.errors.playerId?.message}
      testID="entry-player"
    />
  );
}

export function CreditFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, squads } = form;
  const teams = SIDES.map((side) => ({
    value: squads[side].team.id,
    label: squads[side].team.name,
    testID: `entry-team-${side}`,
  }));
  return (
    <>
      <ChoiceField<string | null>
        label={t("log.team")}
        choices={[...teams, { value: null, label: t("log.noTeam"), testID: "entry-no-team" }]}
        value={draft.teamId}
        onChange={(teamId) => form.change(withTeam(draft, teamId))}
      />
      <AnyPlayerField form={form} optional startsOpen={draft.teamId === null} />
    </>
  );
}

export function BookingFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t("log.card")}
        choices={(["yellow", "red"] as const).map((card) => ({
          value: card,
          label: t(`common.card.${card}`),
          testID: `card-${card}`,
        }))}
        value={form.draft.card}
        onChange={(card) => form.change({ card })}
      />
      <AnyPlayerField form={form} optional={false} startsOpen={form.draft.playerId === null} />
    </>
  );
}
