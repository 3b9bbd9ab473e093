import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import type { Grid } from "@/rules/core/model";
import { selectActiveGrid } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";
import { chooseGrid } from "@/state/library/activeGrid";
import { colors } from "@/theme/tokens";

/** Makes this the grid that Scouting shows, and is filled while it is. */
export function UseGridPill({ grid }: { grid: Grid }): ReactElement {
  const { t } = useTranslation();
  const inUse = useTables((tables) => selectActiveGrid(tables)?.id === grid.id);
  const label = t(inUse ? "library.grids.inUse" : "library.grids.use");
  const name = nameOf.grid(t, grid);
  return (
    <Pill
      label={label}
      spoken={`${label}: ${name}`}
      color={colors.green}
      selected={inUse}
      onPress={() => chooseGrid(grid.id)}
      className="min-w-16"
      testID={`use-${name}`}
    />
  );
}
