import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Icon } from "@/component/ui/Icon";
import { Pill } from "@/component/ui/Pill";
import { dotted } from "@/i18n/describe";
import { findRow } from "@/rules/core/change";
import type { Player } from "@/rules/core/model";
import { startersOf, type Picked } from "@/rules/match/sheetLineup";
import type { Plan } from "@/rules/match/sheetPlan";
import { isUnnamed } from "@/rules/teams/names";
import { suggestShirtName } from "@/rules/teams/shirtNames";
import { useTables } from "@/state/core/tables";
import type { Preview } from "@/state/teams/teamSheet";
import { colors } from "@/theme/tokens";

const MOST_NAMED = 8;

const shortName = ({ name, shirtName }: Player): string => shirtName ?? suggestShirtName(name);

function countsOf(t: TFunction, { rows, players, side, inMatch, saved }: Plan): string {
  const lineup = inMatch ?? saved;
  const leftOut = rows.length - players.size;
  return dotted(
    t("teams.playerCount", { count: players.size }),
    lineup && t("teams.sheet.starters", { count: startersOf(lineup.after).length }),
    lineup && side?.shape,
    leftOut > 0 && t("teams.sheet.leftOut", { count: leftOut }),
  );
}

/** Who is new, renumbered, renamed, in or out: a line for each that anybody is. */
function changesOf(t: TFunction, plan: Plan, stored: readonly Player[]): string[] {
  const changed = [...plan.players.values(), ...plan.displaced];
  const kept = changed.flatMap((now) => {
    const was = findRow(stored, now.id);
    return was ? { was, now } : [];
  });
  const { before = [], after = [] } = plan.inMatch ?? plan.saved ?? {};
  const startingOnlyIn = (one: Picked[], other: Picked[]): string[] =>
    startersOf(one)
      .filter(({ id }) => !findRow(startersOf(other), id))
      .flatMap(({ id }) => findRow(changed, id) ?? findRow(stored, id) ?? [])
      .map(shortName);
  const lists = {
    added: changed.filter(({ id }) => !findRow(stored, id)).map(shortName),
    renumbered: kept
      .filter(({ was, now }) => was.number !== now.number)
      .map(({ was, now }) =>
        t("teams.sheet.change.number", { name: shortName(was), from: was.number, to: now.number }),
      ),
    renamed: kept
      .filter(({ was, now }) => was.name !== now.name && !isUnnamed(now))
      .map(({ was, now }) => t("teams.sheet.change.name", { from: was.name, to: now.name })),
    // A first lineup needs no list of who comes into it.
    comeIn: startersOf(before).length > 0 ? startingOnlyIn(after, before) : [],
    goOut: startingOnlyIn(before, after),
  };
  return (["added", "renumbered", "renamed", "comeIn", "goOut"] as const).flatMap((what) => {
    const named = lists[what].slice(0, MOST_NAMED).join(", ");
    const more = lists[what].length - MOST_NAMED;
    const list = more > 0 ? t("teams.sheet.change.andMore", { list: named, more }) : named;
    return list ? t(`teams.sheet.change.${what}`, { list }) : [];
  });
}

type Props = { preview: Preview; onOtherTeam?: (teamId: string) => void };

/** What saving the sheet will change, with the gravest first. */
export function SheetSummary({ preview, onOtherTeam }: Props): ReactElement {
  const { t } = useTranslation();
  const { plan, mistake, warnings } = preview;
  const stored = useTables((tables) => tables.players);
  const grave = [mistake?.text, plan.isCut && t("teams.sheet.cut"), ...warnings].filter(Boolean);
  const opponent = mistake?.opponent;
  return (
    <View className="gap-2">
      {grave.length > 0 && (
        <View className="gap-2 rounded-lg bg-blush p-3" testID="sheet-warning">
          <View className="flex-row gap-2">
            <Icon name="warning" color={colors.danger} />
            <Text role="alert" className="flex-1 text-body text-ink">
              {grave.join("\n")}
            </Text>
          </View>
          {opponent && onOtherTeam && (
            <Pill
              label={t("teams.sheet.useFor", { team: opponent.name })}
              onPress={() => onOtherTeam(opponent.id)}
              testID="sheet-other-team"
            />
          )}
        </View>
      )}
      <View
        accessible
        aria-live="polite"
        className="gap-1 rounded-lg border border-edge p-3"
        testID="sheet-summary"
      >
        <Text className="text-body font-semibold text-ink">{countsOf(t, plan)}</Text>
        {changesOf(t, plan, stored).map((line) => (
          <Text key={line} className="text-caption text-ink">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}
