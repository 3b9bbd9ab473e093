import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { ChoiceSheet } from "@/component/ui/ChoiceSheet";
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
    <View key={category.id} className="flex-row flex-wrap gap-1.5">
      <Text role="heading" className="w-full text-body font-semibold text-ink">
        {nameOf.category(t, category)}
      </Text>
      {actions.map((action) => (
        <Pill
          key={action.id}
          label={nameOf.action(t, action)}
          selected={pinned.includes(action)}
          onPress={() => pinAction(action.id)}
          testID={`pin-${nameOf.action(t, action)}`}
        />
      ))}
    </View>
  ));
}

/** Chooses the actions that Summary always shows, in this match and the next. */
export function PinMenu({ tables }: { tables: Tables }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        icon="pin-outline"
        label={t("statistics.pin")}
        onPress={() => setOpen(true)}
        testID="summary-pin"
      />
      {open && (
        <ChoiceSheet title={t("statistics.pin")} onClose={() => setOpen(false)}>
          <Choices tables={tables} />
        </ChoiceSheet>
      )}
    </>
  );
}
