import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { NameField } from "@/component/library/NameField";
import { Button } from "@/component/ui/Button";
import { randomId } from "@/device/ids";
import { freeName } from "@/rules/core/naming";
import { FIRST_SHAPE, newGridForm, type Shape } from "@/rules/library/gridEdits";
import { useTables } from "@/state/core/tables";
import { createGrid } from "@/state/library/grids";
import { shownNames } from "@/state/library/shownNames";
import { GridThumbnail } from "./GridThumbnail";
import { ShapeSteppers } from "./ShapeSteppers";

/** The first step of the Grid editor: a name and a size. Then the same screen edits the cells. */
export function NewGridForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [gridId] = useState(() => randomId());
  const grids = useTables((tables) => tables.grids);
  const form = useZodForm(newGridForm, {
    name: freeName(t("library.grids.firstName"), grids.map(shownNames.grid)),
    ...FIRST_SHAPE,
  });
  const rows = useController({ control: form.control, name: "rows" }).field;
  const cols = useController({ control: form.control, name: "cols" }).field;
  const shape = { rows: rows.value, cols: cols.value };
  const setShape = (next: Shape): void => {
    rows.onChange(next.rows);
    cols.onChange(next.cols);
  };
  const { save } = useSave(form, (draft) => createGrid(gridId, draft), {
    next: () => navigation.navigate("GridEditor", { gridId }),
  });
  return (
    <PushedScreen title={t("library.grids.newGrid")}>
      <NameField control={form.control} name="name" selectTextOnFocus testID="grid-name" />
      <ShapeSteppers shape={shape} onChange={setShape} />
      <GridThumbnail shape={shape} buttons={[]} width={286} height={166} />
      <Button label={t("library.grids.create")} onPress={save} testID="confirm" />
    </PushedScreen>
  );
}
