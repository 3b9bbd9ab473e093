import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ColorField } from "@/component/form/ColorField";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { CategoryBar } from "@/component/library/CategoryBar";
import { NameField } from "@/component/library/NameField";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { required } from "@/rules/core/refusal";
import { tidy } from "@/rules/core/text";
import { categoryForm } from "@/rules/library/libraryEdits";
import { useTables } from "@/state/core/tables";
import { saveCategory } from "@/state/library/library";

export function CategoryEditorScreen({
  route,
}: StaticScreenProps<{ categoryId: string }>): ReactElement {
  const { t } = useTranslation();
  const { categoryId } = route.params;
  const category = required(useTables((tables) => findRow(tables.categories, categoryId)));
  const savedName = nameOf.category(t, category);
  const form = useZodForm(categoryForm, { name: savedName, color: category.color });
  const { control } = form;
  const name = useWatch({ control, name: "name" });
  const color = useController({ control, name: "color" }).field;
  const { save } = useSave(form, (draft) => saveCategory(categoryId, draft));
  return (
    <PushedScreen title={t("library.category")} action={<SaveButton onPress={save} />}>
      <CategoryBar name={tidy(name) || savedName} color={color.value} />
      <NameField control={control} name="name" testID="category-name" />
      <ColorField label={t("library.color")} value={color.value} onChange={color.onChange} />
    </PushedScreen>
  );
}
