import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import type { SquadGroup } from "@/component/match/SquadGroups";
import { entryDetail } from "@/i18n/describe";
import { formatMinute } from "@/rules/core/time";
import { othersLike, uncrossed, type SubstitutionEnd } from "@/rules/log/crossing";
import { withPlayer } from "@/rules/log/entryDraft";
import { playersOnBench, playersOnPitch } from "@/rules/match/candidates";
import { sideOfTeam, type Member, type Squad } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { squadsInOrder } from "./PeopleFields";
import { PlayerField } from "./PlayerField";
import type { EntryForm } from "./useEntryForm";

/** Says beforehand that saving will hand a player to another substitution. */
function TradeNotice({ form }: { form: EntryForm }): ReactElement | null {
  const { t } = useTranslation();
  const tables = useTables();
  const { stored, time, squads, match } = form;
  const { playerId: outPlayerId, inPlayerId } = form.draft;
  if (stored?.kind !== "substitution" || !outPlayerId || !inPlayerId) return null;
  const other = uncrossed(tables, stored, { ...stored, ...time, outPlayerId, inPlayerId });
  if (!other) return null;
  return (
    <Text
      aria-live="polite"
      testID="entry-trade"
      className="rounded-lg bg-mint p-3 text-body text-ink"
    >
      {t("log.trade", {
        minute: formatMinute(other, match),
        players: entryDetail(t, other, squads),
      })}
    </Text>
  );
}

export function SubstitutionFields({ form }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation();
  const tables = useTables();
  const { draft, stored, squads, lineup } = form;
  const { errors } = form.formState;
  const side = sideOfTeam(squads, draft.teamId);
  const others = stored?.kind === "substitution" ? othersLike(tables, stored) : [];

  /** Those who are free at that moment, then those who could be traded with another substitution. */
  function groups(squad: Squad, end: SubstitutionEnd, free: Member[]): SquadGroup[] {
    const taken = squad.members.filter(
      (member) => !free.includes(member) && others.some((other) => other[end] === member.id),
    );
    return [
      { title: squad.team.name, members: free },
      { title: t("log.tradeWith"), members: taken },
    ];
  }

  return (
    <>
      <PlayerField
        label={t("tagging.whoLeaves")}
        squads={squads}
        playerId={draft.playerId}
        offered={squadsInOrder(form).flatMap((squad) =>
          groups(squad, "outPlayerId", playersOnPitch(squad, lineup)),
        )}
        emptyHint={t("log.noStarters")}
        onPick={(member) => form.change(withPlayer(draft, member))}
        startsOpen={draft.playerId === null}
        error={errors.playerId?.message}
        testID="entry-leaves"
      />
      {side && (
        <PlayerField
          key={side}
          label={t("tagging.whoEnters")}
          squads={squads}
          playerId={draft.inPlayerId}
          offered={groups(squads[side], "inPlayerId", playersOnBench(squads[side], lineup))}
          emptyHint={t("log.nobodyToEnter")}
          onPick={({ id }) => form.change({ inPlayerId: id })}
          startsOpen={draft.inPlayerId === null}
          error={errors.inPlayerId?.message}
          testID="entry-enters"
        />
      )}
      <TradeNotice form={form} />
    </>
  );
}
