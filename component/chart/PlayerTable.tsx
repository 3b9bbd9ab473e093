import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, Text, View } from "react-native";
import { Badge } from "@/component/ui/Badge";
import type { Kits } from "@/component/ui/kits";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import { SIDES, type ActionType } from "@/rules/core/model";
import type { Squads } from "@/rules/match/squads";
import type { Statistics } from "@/rules/stats/statistics";
import {
  countAction,
  countedActions,
  countVariant,
  variantsOf,
  type Tally,
} from "@/rules/stats/tally";
import { PlayerFigures } from "./PlayerFigures";
import { useLibrary } from "./useLibrary";
import { variantName } from "./variantName";

type Props = { squads: Squads; statistics: Statistics; kits: Kits };
type Part = { name: string; count: number };

const MOST_FREQUENT = 3;

function byAction(t: TFunction, tally: Tally, actions: ActionType[]): Part[] {
  return actions
    .filter((action) => countAction(tally, action) > 0)
    .sort((a, b) => countAction(tally, b) - countAction(tally, a))
    .slice(0, MOST_FREQUENT)
    .map((action) => ({ name: nameOf.action(t, action), count: countAction(tally, action) }));
}

function byAdjective(t: TFunction, tally: Tally, action: ActionType): Part[] {
  return variantsOf(tally, action)
    .map((variant) => ({
      name: variantName(t, variant),
      count: countVariant(tally, action, variant),
    }))
    .filter(({ count }) => count > 0);
}

/** Each player's events: all of them, or those of one action split by adjective. */
export function PlayerTable({ squads, statistics, kits }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenId, choose] = useState<string | null>(null);
  const actions = countedActions(statistics.all, useLibrary()).flatMap((group) => group.actions);
  const chosen = actions.find(({ id }) => id === chosenId);
  const countOf = (tally: Tally): number => (chosen ? countAction(tally, chosen) : tally.total);

  function cells(tally: Tally): { count: number; detail: string } {
    const parts = chosen ? byAdjective(t, tally, chosen) : byAction(t, tally, actions);
    const listed = parts.map(({ name, count }) => `${name}\u00a0${count}`).join(" · ");
    const more = !chosen && tally.actions.size > parts.length;
    return { count: countOf(tally), detail: more ? `${listed}\u00a0…` : listed };
  }

  return (
    <View testID="player-table" className="gap-3">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        <Pill
          label={t("statistics.allEvents")}
          selected={!chosen}
          onPress={() => choose(null)}
          testID="players-all"
        />
        {actions.map((action) => (
          <Pill
            key={action.id}
            label={nameOf.action(t, action)}
            selected={action === chosen}
            onPress={() => choose(action.id)}
            testID={`players-by-${nameOf.action(t, action)}`}
          />
        ))}
      </ScrollView>
      {SIDES.map((side) => {
        const { tally, players, noPlayer } = statistics[side];
        return (
          <View key={side}>
            <View accessible className="flex-row gap-3 rounded-lg bg-field py-2 pl-3 pr-7">
              <Text className="flex-1 text-body font-bold text-ink">{squads[side].team.name}</Text>
              <Text className="text-body font-bold text-ink">{countOf(tally)}</Text>
            </View>
            {squads[side].members.map(({ id, number, name, status }) => {
              const own = players.get(id);
              const listed = own && (countOf(own) > 0 || (!chosen && status === "starter"));
              return listed ? (
                <PlayerFigures
                  key={id}
                  id={`${side}-${number}`}
                  badge={<Badge text={number} color={kits[side]} />}
                  name={name}
                  onPress={() => navigation.navigate("PlayerCard", { playerId: id })}
                  {...cells(own)}
                />
              ) : null;
            })}
            {countOf(noPlayer) > 0 && (
              <PlayerFigures
                id={`${side}-none`}
                name={t("statistics.noPlayer")}
                {...cells(noPlayer)}
              />
            )}
          </View>
        );
      })}
      {countOf(statistics.none.tally) > 0 && (
        <PlayerFigures id="none" name={t("statistics.noTeam")} {...cells(statistics.none.tally)} />
      )}
    </View>
  );
}
