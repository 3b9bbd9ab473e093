import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { creditName } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { selectSettings } from "@/rules/core/settings";
import { selectActiveGrid } from "@/rules/library/library";
import type { Squads } from "@/rules/match/squads";
import { toggleMenu } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { Chip } from "./Chip";

/** The default player or team, and the grid switcher. */
export function ChipBar({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const { defaultTeamId, defaultPlayerId } = useTables(selectSettings);
  const grid = useTables(selectActiveGrid);
  const credited = creditName(squads, defaultTeamId, defaultPlayerId);
  const who = credited || t("tagging.noDefault");
  const name = grid ? `${nameOf.grid(t, grid)} ${grid.rows}×${grid.cols}` : t("tagging.gridsTitle");
  return (
    <View className="flex-row gap-2">
      <Chip
        icon="person-outline"
        text={who}
        spoken={t("tagging.defaultLabel", { who })}
        lit={credited !== ""}
        onPress={() => toggleMenu("default")}
        testID="default-chip"
      />
      <Chip
        icon="grid-outline"
        text={name}
        spoken={t("tagging.gridLabel", { name })}
        onPress={() => toggleMenu("grids")}
        testID="grid-switcher"
      />
    </View>
  );
}
