import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { categoryInk } from "@/component/selection/categoryInk";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import { SIDES } from "@/rules/core/model";
import { findMember, shirtLabel, type Squads } from "@/rules/match/squads";
import { toggleCategory, toggleSide, toggleUnfinished, useLogView } from "@/state/logFilter";
import { useTables } from "@/state/tables";
import { colors } from "@/theme/tokens";

type Props = {
  squads: Squads;
  choosingPlayer: boolean;
  onChoosingPlayer: (choosing: boolean) => void;
};

export function FilterBar({ squads, choosingPlayer, onChoosingPlayer }: Props): ReactElement {
  const { t } = useTranslation();
  const filter = useLogView((view) => view.filter);
  const categories = useTables((tables) => tables.categories);
  const player = findMember(squads, filter.playerId);
  const showingResult = (toggle: () => void) => (): void => {
    toggle();
    onChoosingPlayer(false);
  };
  return (
    <View role="group" aria-label={t("log.filters")}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="gap-1.5 px-4 pt-3 sm:flex-row">
          <View className="flex-row gap-1.5">
            {SIDES.map((side) => (
              <Pill
                key={side}
                label={squads[side].team.code}
                spoken={`${squads[side].team.code}, ${squads[side].team.name}`}
                selected={filter.side === side}
                onPress={showingResult(() => toggleSide(side))}
                testID={`filter-${side}`}
              />
            ))}
            <Pill
              icon={choosingPlayer ? "chevron-up" : "chevron-down"}
              label={player ? shirtLabel(squads, player) : t("log.player")}
              spoken={player && `${shirtLabel(squads, player)} ${player.name}`}
              selected={player !== undefined}
              onPress={() => onChoosingPlayer(!choosingPlayer)}
              testID="filter-player"
            />
            <Pill
              label={t("log.unfinished")}
              color={colors.danger}
              selected={filter.unfinished}
              onPress={showingResult(toggleUnfinished)}
              testID="filter-unfinished"
            />
          </View>
          <View className="flex-row gap-1.5">
            {categories.map((category) => (
              <Pill
                key={category.id}
                label={nameOf.category(t, category)}
                color={categoryInk(category)}
                selected={filter.categoryIds.includes(category.id)}
                onPress={showingResult(() => toggleCategory(category.id))}
                testID={`filter-category-${category.id}`}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
