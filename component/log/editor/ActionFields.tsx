import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceField } from "@/component/form/ChoiceField";
import { FoldingField } from "@/component/form/FoldingField";
import { ActionChoices } from "@/component/library/ActionChoices";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import { withAction } from "@/rules/log/entryDraft";
import { useTables } from "@/state/core/tables";
import type { EntryForm } from "./useEntryForm";

/** The action and its adjective. A hidden one is offered only to the entry that already has it. */
export function ActionFields({ form }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation();
  const { draft, initial } = form;
  const action = useTables((tables) => findRow(tables.actionTypes, draft.actionTypeId));
  const category = useTables((tables) => findRow(tables.categories, action?.categoryId ?? null));
  const adjectives = (action?.adjectives ?? [])
    .filter(
      ({ key, hidden }) =>
        !hidden || (key === initial.adjective && action?.id === initial.actionTypeId),
    )
    .map((adjective) => {
      const label = nameOf.adjective(t, adjective);
      return { value: adjective.key, label, testID: `adjective-${label}` };
    });
  return (
    <>
      <FoldingField
        label={t("log.action")}
        value={action && nameOf.action(t, action)}
        placeholder={t("log.choose")}
        leading={
          category && (
            <View className="h-6 w-2 rounded-sm" style={{ backgroundColor: category.color }} />
          )
        }
        startsOpen={!action}
        error={form.formState.errors.actionTypeId?.message}
        testID="entry-action"
      >
        {(close) => (
          <ActionChoices
            offers={({ id, hidden }) => !hidden || id === initial.actionTypeId}
            chosenId={draft.actionTypeId}
            onPick={(picked) => {
              form.change(withAction(draft, picked));
              close();
            }}
          />
        )}
      </FoldingField>
      {adjectives.length > 0 && (
        <ChoiceField<string | null>
          label={t("log.adjective")}
          choices={[
            ...adjectives,
            { value: null, label: t("log.noAdjective"), testID: "entry-no-adjective" },
          ]}
          value={draft.adjective}
          onChange={(adjective) => form.change({ adjective })}
        />
      )}
    </>
  );
}
