import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { NameField } from "@/component/library/NameField";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { gridNameForm } from "@/rules/library/gridEdits";
import { useTables } from "@/state/core/tables";
import { saveGridName } from "@/state/library/grids";

export function GridNameScreen({ route }: StaticScreenProps<{ gridId: string }>): ReactElement {
  const { t } = useTranslation();
  const { gridId } = route.params;
  const grid = useTables((tables) => findRow(tables.grids, gridId));
  const form = useZodForm(gridNameForm, { name: grid ? nameOf.grid(t, grid) : "" });
  const { save } = useSave(form, (draft) => saveGridName(gridId, draft));
  return (
    <PushedScreen title={t("library.grids.rename")} action={<SaveButton onPress={save} />}>
      <NameField
        control={form.control}
        name="name"
        autoFocus
        onSubmitEditing={save}
        testID="grid-name"
      />
    </PushedScreen>
  );
}
