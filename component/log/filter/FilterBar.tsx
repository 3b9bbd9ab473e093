import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { categoryInk } from "@/component/library/categoryInk";
import { MenuPill, PartPill } from "@/component/log/menuPills";
import { selectionParts } from "@/component/log/selectionWords";
import { TeamPills } from "@/component/log/TeamPills";
import { useWhileFocused } from "@/component/log/useWhileFocused";
import { Pill } from "@/component/ui/Pill";
import { ScrollView } from "@/component/ui/ScrollView";
import { dotted } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { periodCode } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import { EVERYTHING } from "@/rules/log/selection";
import { findMember, selectSquads, shirtLabel } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { toggleCategory, toggleSide, toggleStarred, toggleUnfinished } from "@/state/log/filters";
import { changeSelection, useSelection } from "@/state/log/selection";
import { colors, swatches } from "@/theme/tokens";
import { ActionFilter, OutcomeFilter, PlayerFilter, TimeFilter } from "./filterChoices";

/** The filters that open a sheet of choices, and the parts of the selection that each shows. */
const MENUS = {
  player: { Choices: PlayerFilter, shows: ["playerId"] },
  time: { Choices: TimeFilter, shows: ["span"] },
  action: { Choices: ActionFilter, shows: ["actionId"] },
  outcome: { Choices: OutcomeFilter, shows: ["outcome", "adjective"] },
};
/** Any other part, which only Statistics can select, gets a chip. */
const WITH_PILL = Object.values(MENUS)
  .flatMap(({ shows }) => shows)
  .concat("categoryIds", "unfinished", "starred");

const CategoryPills = memo(function CategoryPills(): ReactElement[] {
  const { t } = useTranslation();
  const categories = useTables((tables) => tables.categories);
  const chosen = useSelection(({ categoryIds }) => categoryIds);
  return categories.map((category) => (
    <Pill
      key={category.id}
      label={nameOf.category(t, category)}
      color={categoryInk(category)}
      selected={chosen.includes(category.id)}
      onPress={() => toggleCategory(category.id)}
      testID={`filter-category-${category.id}`}
    />
  ));
});

/** The filters over the one selection. `compact` puts them on one line, for where height is short. */
export function FilterBar({ compact }: { compact?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const tables = useWhileFocused(useTables);
  const selection = useSelection();
  const squads = selectSquads(tables);
  if (!squads) return null;
  const parts = selectionParts(t, tables, selection);
  const player = findMember(squads, selection.playerId);
  const { span } = selection;
  const period = span?.kind === "period" && periodCode(t, span.period, selectFormat(tables));

  /** `short` says what is chosen in fewer letters. */
  function menu(name: keyof typeof MENUS, short?: string | false): ReactElement {
    const { Choices, shows } = MENUS[name];
    const title = t(`log.selection.${name}`);
    const value = dotted(...parts.map(({ key, label }) => shows.includes(key) && label));
    return (
      <MenuPill
        title={title}
        label={short || value || title}
        spoken={value ? `${title}: ${value}` : title}
        selected={value !== ""}
        answeredBy={useSelection}
        testID={`filter-${name}`}
      >
        {squads && <Choices squads={squads} />}
      </MenuPill>
    );
  }

  const chips = parts
    .filter(({ key }) => (key === "side" ? selection.side === "none" : !WITH_PILL.includes(key)))
    .map(({ key, label }) => (
      <PartPill
        key={key}
        label={label}
        onPress={() => changeSelection({ [key]: EVERYTHING[key] })}
        testID={`filter-${key}`}
      />
    ));

  return (
    <View
      role="group"
      aria-label={t("log.selection.filters")}
      className={compact ? "" : "gap-1.5 pt-3"}
    >
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className={`gap-1.5 px-4 ${compact ? "flex-row" : ""}`}>
          <View className="flex-row gap-1.5">
            {compact && chips}
            <TeamPills squads={squads} chosen={selection.side} onChoose={toggleSide} id="filter" />
            {menu("player", player && shirtLabel(squads, player))}
            {menu("time", period)}
            <Pill
              label={t("log.selection.unfinished")}
              color={colors.danger}
              selected={selection.unfinished}
              onPress={toggleUnfinished}
              testID="filter-unfinished"
            />
          </View>
          <View className="flex-row gap-1.5">
            <Pill
              icon="star"
              label={t("common.star.filter")}
              color={swatches.orange}
              selected={selection.starred}
              onPress={toggleStarred}
              testID="filter-starred"
            />
            {menu("action")}
            {menu("outcome")}
            <CategoryPills />
          </View>
        </View>
      </ScrollView>
      {!compact && chips.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 px-4">{chips}</View>
      )}
    </View>
  );
}
