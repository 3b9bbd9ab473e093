import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { categoryInk } from "@/component/library/categoryInk";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import type { Category } from "@/rules/core/model";
import type { Squad } from "@/rules/match/squads";
import { toggleCategory, toggleSide, toggleStarred, toggleUnfinished } from "@/state/log/filters";
import { useSelection } from "@/state/log/selection";
import { colors, swatches } from "@/theme/tokens";

// Each watches its own part of the selection, so that a tap redraws only the pills that it changes.

export const SidePill = memo(function SidePill({
  side,
  team,
}: Pick<Squad, "side" | "team">): ReactElement {
  return (
    <Pill
      label={team.code}
      spoken={`${team.code}, ${team.name}`}
      selected={useSelection((selection) => selection.side === side)}
      onPress={() => toggleSide(side)}
      testID={`filter-${side}`}
    />
  );
});

export const UnfinishedPill = memo(function UnfinishedPill(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      label={t("log.selection.unfinished")}
      color={colors.danger}
      selected={useSelection(({ unfinished }) => unfinished)}
      onPress={toggleUnfinished}
      testID="filter-unfinished"
    />
  );
});

export const StarredPill = memo(function StarredPill(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      icon="star"
      label={t("common.star.filter")}
      color={swatches.orange}
      selected={useSelection(({ starred }) => starred)}
      onPress={toggleStarred}
      testID="filter-starred"
    />
  );
});

export const CategoryPill = memo(function CategoryPill({
  category,
}: {
  category: Category;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill
      label={nameOf.category(t, category)}
      color={categoryInk(category)}
      selected={useSelection(({ categoryIds }) => categoryIds.includes(category.id))}
      onPress={() => toggleCategory(category.id)}
      testID={`filter-category-${category.id}`}
    />
  );
});

export type Menu = "player" | "time" | "action" | "outcome";

/** `value` is what is chosen, if anything, and `short` the same in fewer letters. */
type MenuProps = { menu: Menu; value: string; short?: string; onOpen: (menu: Menu) => void };

export const MenuPill = memo(function MenuPill({
  menu,
  value,
  short,
  onOpen,
}: MenuProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`log.selection.${menu}`);
  return (
    <Pill
      icon="chevron-down"
      label={short ?? (value || title)}
      spoken={value ? `${title}: ${value}` : title}
      selected={value !== ""}
      onPress={() => onOpen(menu)}
      testID={`filter-${menu}`}
    />
  );
});
