import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { selectionParts } from "@/component/chart/selectionWords";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import { periodCode } from "@/i18n/periods";
import { SIDES } from "@/rules/core/model";
import { selectFormat } from "@/rules/match/match";
import { findMember, selectSquads, shirtLabel } from "@/rules/match/squads";
import type { Selection } from "@/rules/stats/selection";
import { toggleCategory, toggleSide, toggleUnfinished } from "@/state/filters";
import { changeSelection, useSelection } from "@/state/selection";
import { useTables } from "@/state/tables";
import { colors } from "@/theme/tokens";
import { categoryInk } from "./categoryInk";
import { ChoiceSheet } from "./ChoiceSheet";
import { ActionFilter, OutcomeFilter, PlayerFilter, TimeFilter } from "./filterChoices";

/** The filters that open a sheet of choices, and the parts of the selection that each shows. */
const MENUS = {
  player: { Choices: PlayerFilter, shows: ["playerId"] },
  time: { Choices: TimeFilter, shows: ["span"] },
  action: { Choices: ActionFilter, shows: ["actionId"] },
  outcome: { Choices: OutcomeFilter, shows: ["outcome", "adjective"] },
} as const;
type Menu = keyof typeof MENUS;

/** Whether a pill shows this part. What Statistics alone can select, such as a zone, gets a chip. */
function hasPill(part: string, { side }: Selection): boolean {
  if (part === "side") return side !== "none";
  return [
    "categoryIds",
    "unfinished",
    ...Object.values(MENUS).flatMap(({ shows }) => shows),
  ].includes(part);
}

/** The filters over the one selection. `compact` puts them on one line, for where height is short. */
export function FilterBar({ compact }: { compact?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const tables = useTables();
  const selection = useSelection();
  const [open, setOpen] = useState<Menu | null>(null);
  // Any choice answers the open sheet.
  useEffect(() => useSelection.subscribe(() => setOpen(null)), []);
  const squads = selectSquads(tables);
  if (!squads) return null;
  const parts = selectionParts(t, tables, selection);
  const player = findMember(squads, selection.playerId);
  const { span } = selection;
  const Choices = open && MENUS[open].Choices;

  function menu(name: Menu, short?: string): ReactElement {
    const title = t(`selection.${name}`);
    const shown = parts.filter(({ key }) => MENUS[name].shows.some((part) => part === key));
    const value = shown.map(({ label }) => label).join(" · ");
    return (
      <Pill
        icon="chevron-down"
        label={short ?? (value || title)}
        spoken={value ? `${title}: ${value}` : title}
        selected={value !== ""}
        onPress={() => setOpen(name)}
        testID={`filter-${name}`}
      />
    );
  }

  const chips = parts
    .filter(({ key }) => !hasPill(key, selection))
    .map(({ key, label, cleared }) => (
      <Pill
        key={key}
        selected
        icon="close"
        label={label}
        color={colors.ink}
        onPress={() => changeSelection(cleared)}
        testID={`filter-${key}`}
      />
    ));

  return (
    <View
      role="group"
      aria-label={t("selection.filters")}
      className={compact ? "" : "gap-1.5 pt-3"}
    >
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className={compact ? "flex-row gap-1.5" : "gap-1.5 px-4"}>
          <View className="flex-row gap-1.5">
            {compact && chips}
            {SIDES.map((side) => (
              <Pill
                key={side}
                label={squads[side].team.code}
                spoken={`${squads[side].team.code}, ${squads[side].team.name}`}
                selected={selection.side === side}
                onPress={() => toggleSide(side)}
                testID={`filter-${side}`}
              />
            ))}
            {menu("player", player && shirtLabel(squads, player))}
            {menu(
              "time",
              span?.kind === "period"
                ? periodCode(t, span.period, selectFormat(tables))
                : undefined,
            )}
            <Pill
              label={t("selection.unfinished")}
              color={colors.danger}
              selected={selection.unfinished}
              onPress={toggleUnfinished}
              testID="filter-unfinished"
            />
          </View>
          <View className="flex-row gap-1.5">
            {menu("action")}
            {menu("outcome")}
            {tables.categories.map((category) => (
              <Pill
                key={category.id}
                label={nameOf.category(t, category)}
                color={categoryInk(category)}
                selected={selection.categoryIds.includes(category.id)}
                onPress={() => toggleCategory(category.id)}
                testID={`filter-category-${category.id}`}
              />
            ))}
          </View>
        </View>
      </ScrollView>
      {!compact && chips.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 px-4">{chips}</View>
      )}
      {Choices && (
        <ChoiceSheet title={t(`selection.${open}`)} onClose={() => setOpen(null)}>
          <Choices squads={squads} />
        </ChoiceSheet>
      )}
    </View>
  );
}
