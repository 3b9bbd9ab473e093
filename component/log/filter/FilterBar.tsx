import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { selectionParts } from "@/component/log/selectionWords";
import { useWhileFocused } from "@/component/log/useWhileFocused";
import { ChoiceSheet } from "@/component/ui/ChoiceSheet";
import { Pill } from "@/component/ui/Pill";
import { ScrollView } from "@/component/ui/ScrollView";
import { periodCode } from "@/i18n/periods";
import { selectFormat } from "@/rules/core/currentMatch";
import { SIDES } from "@/rules/core/model";
import type { Selection } from "@/rules/log/selection";
import { findMember, selectSquads, shirtLabel } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { changeSelection, useSelection } from "@/state/log/selection";
import { colors } from "@/theme/tokens";
import { ActionFilter, OutcomeFilter, PlayerFilter, TimeFilter } from "./filterChoices";
import {
  CategoryPill,
  MenuPill,
  SidePill,
  StarredPill,
  UnfinishedPill,
  type Menu,
} from "./filterPills";

/** The filters that open a sheet of choices, and the parts of the selection that each shows. */
const MENUS = {
  player: { Choices: PlayerFilter, shows: ["playerId"] },
  time: { Choices: TimeFilter, shows: ["span"] },
  action: { Choices: ActionFilter, shows: ["actionId"] },
  outcome: { Choices: OutcomeFilter, shows: ["outcome", "adjective"] },
} as const;

/** Whether a pill shows this part. What Statistics alone can select, such as a zone, gets a chip. */
function hasPill(part: string, { side }: Selection): boolean {
  if (part === "side") return side !== "none";
  return [
    "categoryIds",
    "unfinished",
    "starred",
    ...Object.values(MENUS).flatMap(({ shows }) => shows),
  ].includes(part);
}

/** The filters over the one selection. `compact` puts them on one line, for where height is short. */
export function FilterBar({ compact }: { compact?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const tables = useWhileFocused(useTables);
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
    const shown = parts.filter(({ key }) => MENUS[name].shows.some((part) => part === key));
    const value = shown.map(({ label }) => label).join(" · ");
    return <MenuPill menu={name} value={value} short={short} onOpen={setOpen} />;
  }

  const chips = parts
    .filter(({ key }) => !hasPill(key, selection))
    .map(({ key, label, cleared }) => (
      <Pill
        key={key}
        selected
        icon="close"
        label={label}
        spoken={t("log.selection.remove", { part: label })}
        color={colors.ink}
        onPress={() => changeSelection(cleared)}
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
            {SIDES.map((side) => (
              <SidePill key={side} side={side} team={squads[side].team} />
            ))}
            {menu("player", player && shirtLabel(squads, player))}
            {menu(
              "time",
              span?.kind === "period"
                ? periodCode(t, span.period, selectFormat(tables))
                : undefined,
            )}
            <UnfinishedPill />
          </View>
          <View className="flex-row gap-1.5">
            <StarredPill />
            {menu("action")}
            {menu("outcome")}
            {tables.categories.map((category) => (
              <CategoryPill key={category.id} category={category} />
            ))}
          </View>
        </View>
      </ScrollView>
      {!compact && chips.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 px-4">{chips}</View>
      )}
      {Choices && (
        <ChoiceSheet title={t(`log.selection.${open}`)} onClose={() => setOpen(null)}>
          <Choices squads={squads} />
        </ChoiceSheet>
      )}
    </View>
  );
}
