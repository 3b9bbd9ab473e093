import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { GridWorkbench } from "@/component/library/gridEditor/GridWorkbench";
import { NewGridForm } from "@/component/library/gridEditor/NewGridForm";
import { UseGridPill } from "@/component/library/gridEditor/UseGridPill";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { useTables } from "@/state/core/tables";

/** With no `gridId` it starts a new grid. */
export function GridEditorScreen({ route }: StaticScreenProps<{ gridId?: string }>): ReactElement {
  const { t } = useTranslation();
  const grid = useTables((tables) => findRow(tables.grids, route.params.gridId ?? null));
  if (!grid) return <NewGridForm />;
  return (
    <PushedScreen title={nameOf.grid(t, grid)} action={<UseGridPill grid={grid} />} scrolls={false}>
      <GridWorkbench key={grid.id} grid={grid} />
    </PushedScreen>
  );
}
