import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { CheckRow } from "@/component/form/CheckRow";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { ActionTraits, CategoryField } from "@/component/library/ActionTraits";
import { AdjectiveList } from "@/component/library/AdjectiveList";
import { NameField } from "@/component/library/NameField";
import { Button } from "@/component/ui/Button";
import { randomId } from "@/device/ids";
import { findRow } from "@/rules/core/change";
import type { ActionType } from "@/rules/core/model";
import {
  actionDraftOf,
  actionForm,
  blankDraft,
  selectActionsByCategory,
} from "@/rules/library/libraryEdits";
import { isBuiltIn } from "@/rules/library/presets";
import { useTables } from "@/state/core/tables";
import { deleteAction, saveAction } from "@/state/library/library";
import { shownNames } from "@/state/library/shownNames";

/** With no `actionId` it adds an action, to `categoryId` unless another is chosen. */
type Props = StaticScreenProps<{ actionId?: string; categoryId?: string }>;

export function ActionEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { actionId, categoryId } = route.params;
  const [id] = useState(() => actionId ?? randomId());
  const action = useTables((tables) => findRow(tables.actionTypes, actionId ?? null));
  const firstCategoryId = useTables(
    (tables) => selectActionsByCategory(tables)[0]?.category.id ?? "",
  );
  const form = useZodForm(
    actionForm,
    action ? actionDraftOf(action, shownNames) : blankDraft(categoryId ?? firstCategoryId),
  );
  const { save, leave } = useSave(form, (draft) => saveAction(id, draft));
  const hidden = useController({ control: form.control, name: "hidden" }).field;

  // Two adjectives alike can be mended on either line, and only one of them shows the error.
  useEffect(
    () =>
      form.subscribe({
        name: "adjectives",
        formState: { values: true },
        callback: () => {
          if (form.getFieldState("adjectives").invalid) void form.trigger("adjectives");
        },
      }),
    [form],
  );

  async function remove(stored: ActionType): Promise<void> {
    const fate = await deleteAction(stored);
    if (fate === "deleted") leave();
    if (fate === "hidden") form.resetField("hidden", { defaultValue: true });
  }

  return (
    <PushedScreen
      title={t(actionId ? "library.editAction" : "library.newAction")}
      action={<SaveButton onPress={save} />}
    >
      <NameField control={form.control} name="name" autoFocus={!actionId} testID="action-name" />
      <CategoryField control={form.control} />
      {isBuiltIn(id) ? (
        <Text className="text-body text-muted">{`${t(`library.builtIn.${id}`)}. ${t("library.builtIn.fixed")}`}</Text>
      ) : (
        <>
          <ActionTraits control={form.control} />
          <AdjectiveList control={form.control} saved={action} />
        </>
      )}
      {action && !isBuiltIn(id) && (
        <>
          <CheckRow
            label={t("library.hiddenLabel")}
            value={hidden.value}
            onChange={hidden.onChange}
            testID="hide-action"
          />
          <Button
            compact
            tone="danger"
            label={t("common.delete")}
            onPress={() => void remove(action)}
            testID="delete-action"
          />
        </>
      )}
    </PushedScreen>
  );
}
