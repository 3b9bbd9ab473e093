import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { findRow } from "@/rules/core/change";
import type { GridCell } from "@/rules/core/model";
import { UNBOUND, type Binding, type CellContent } from "@/rules/library/cellEdits";
import { useTables } from "@/state/core/tables";
import { ActionPalette } from "./ActionPalette";
import { BindingField } from "./BindingField";

/** What every button placed from now on is given, so that even a one-tap grid is one tap a cell. */
export type Brush = { binding: Binding; skipsLocation: boolean; variants: boolean };

export const PLAIN_BRUSH: Brush = { binding: UNBOUND, skipsLocation: false, variants: false };

type Props = {
  width: number;
  cells: readonly GridCell[];
  brush: Brush;
  onBrush: (brush: Brush) => void;
  onFill: (content: CellContent) => void;
};

/** Fills the selected empty cell. */
export function FillPanel({ width, cells, brush, onBrush, onFill }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosingWho, setChoosingWho] = useState(false);
  const { binding, skipsLocation, variants } = brush;
  const player = useTables((tables) => findRow(tables.players, binding.boundPlayerId));
  const team = useTables((tables) => findRow(tables.teams, player?.teamId ?? binding.boundTeamId));
  const shirt = [team?.code, player?.number].filter(Boolean).join(" ");
  const who = binding.boundSide
    ? t(`library.grids.side.${binding.boundSide}`)
    : shirt || t("library.grids.who");
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        <Pill
          label={t("library.grids.variants")}
          selected={variants}
          onPress={() => onBrush({ ...brush, variants: !variants })}
          grow
          testID="fill-variants"
        />
        <Pill
          icon={choosingWho ? "chevron-up" : "chevron-down"}
          label={who}
          spoken={t("library.grids.whoOfNew", { who })}
          onPress={() => setChoosingWho(!choosingWho)}
          grow
          testID="fill-who"
        />
        <Pill
          label={t("library.grids.noLocation")}
          selected={skipsLocation}
          onPress={() => onBrush({ ...brush, skipsLocation: !skipsLocation })}
          grow
          testID="fill-no-location"
        />
      </View>
      {choosingWho && (
        <BindingField
          value={binding}
          onChange={(next) => {
            onBrush({ ...brush, binding: next });
            // It stays open on a new team, as its players have only just appeared.
            setChoosingWho(next.boundTeamId !== null && next.boundTeamId !== team?.id);
          }}
        />
      )}
      <ActionPalette
        width={width}
        variants={variants}
        placed={cells}
        onPick={(choice) => {
          setChoosingWho(false);
          onFill({ ...choice, ...binding, skipsLocation });
        }}
      />
      <Button
        compact
        tone="outline"
        label={t("library.newAction")}
        onPress={() => navigation.navigate("ActionEditor", {})}
        testID="add-action"
      />
    </>
  );
}
