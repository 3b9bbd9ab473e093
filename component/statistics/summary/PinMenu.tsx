import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PillGroup } from "@/component/library/ActionChoices";
import { MenuPill } from "@/component/log/menuPills";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import type { Tables } from "@/rules/core/model";
import { selectStatistics } from "@/rules/statistics/statistics";
import { pinnedActions } from "@/rules/statistics/summary";
import { groupsOf } from "@/rules/statistics/tally";
import { pinAction } from "@/state/statistics/statistics";

function Choices({ tables }: { tables: Tables }): ReactElement[] {
  const { t } = useTranslation();
  const pinned = pinnedActions(tables);
  const { actions: counted } = selectStatistics(tables, null).all;
  const offered = tables.actionTypes.filter(
    (action) => !action.hidden || counted.has(action.id) || pinned.includes(action),
  );
  return groupsOf(offered, tables.categories).map(({ category, actions }) => (
    <PillGroup key={category.id} title={nameOf.category(t, category)}>
      {actions.map((action) => (
        <Pill
          key={action.id}
          label={nameOf.action(t, action)}
          selected={pinned.includes(action)}
          onPress={() => pinAction(action.id)}
          testID={`pin-${nameOf.action(t, action)}`}
        />
      ))}
    </PillGroup>
  ));
}

/** Chooses the actions that Summary always shows, in this match and the next. */
export function PinMenu({ tables }: { tables: Tables }): ReactElement {
  const { t } = useTranslation();
  const title = t("statistics.pin");
  return (
    <MenuPill icon="pin-outline" title={title} label={title} testID="summary-pin">
      <Choices tables={tables} />
    </MenuPill>
  );
}
