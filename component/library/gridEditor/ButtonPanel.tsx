import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { ChoiceField } from "@/component/form/ChoiceField";
import { cellText, deadReason } from "@/component/library/cell/cellText";
import { useCellContext } from "@/component/library/cell/useCellContext";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import type { GridCell } from "@/rules/core/model";
import { questionsLeft, type CellContent } from "@/rules/library/cellEdits";
import { offeredAdjectives, type GridButton } from "@/rules/library/library";
import { saveButton } from "@/state/library/grids";
import { ActionPalette } from "./ActionPalette";
import { BindingField } from "./BindingField";
import { ClearPill } from "./HiddenCellPills";

/** What a tap on the button will do in Scouting. */
function TapSummary({ button }: { button: GridButton }): ReactElement {
  const { t } = useTranslation();
  const text = cellText(t, button, useCellContext());
  const left = questionsLeft(button).map((question) => t(`library.grids.question.${question}`));
  const usual =
    left.length > 0
      ? t("library.grids.asks", { list: left.join(", ") })
      : t("library.grids.oneTap");
  return (
    <Text
      testID="button-outcome"
      className={`rounded-lg p-2 text-caption text-ink ${text.dead ? "bg-blush" : "bg-mint"}`}
    >
      {text.dead ? deadReason(t, text) : usual}
    </Text>
  );
}

type Props = { width: number; button: GridButton; cells: readonly GridCell[]; onMove: () => void };

/** Edits the selected button. */
export function ButtonPanel({ width, button, cells, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const [changing, setChanging] = useState(false);
  const { cell, action, variant } = button;
  const adjectives = offeredAdjectives(action);
  const change = (fields: Partial<CellContent>): void =>
    saveButton(cell.gridId, cell, { ...cell, ...fields });

  const details = (
    <>
      <TapSummary button={button} />
      {adjectives.length > 0 && (
        <ChoiceField
          label={t("library.grids.adjective")}
          choices={[
            { value: null, label: t("library.grids.ask"), testID: "variant-none" },
            ...adjectives.map((adjective) => {
              const label = nameOf.adjective(t, adjective);
              return { value: adjective.key, label, testID: `variant-${label}` };
            }),
          ]}
          value={variant?.key ?? null}
          onChange={(adjective) => change({ adjective })}
        />
      )}
      {action.asksLocation && (
        <CheckRow
          label={t("library.grids.noLocation")}
          value={cell.skipsLocation}
          onChange={(skipsLocation) => change({ skipsLocation })}
          testID="no-location"
        />
      )}
      <BindingField value={cell} onChange={change} />
    </>
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        <Pill
          label={t("library.grids.changeAction")}
          selected={changing}
          onPress={() => setChanging(!changing)}
          grow
          testID="change-action"
        />
        <Pill label={t("library.grids.move")} onPress={onMove} grow testID="move-button" />
        <ClearPill cell={cell} />
      </View>
      {changing ? (
        <ActionPalette
          width={width}
          variants={false}
          placed={cells}
          onPick={(choice) => {
            if (choice.actionTypeId !== action.id) change(choice);
            setChanging(false);
          }}
        />
      ) : (
        details
      )}
    </>
  );
}
