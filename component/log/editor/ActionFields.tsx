import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { ChoiceField } from "@/component/form/ChoiceField";
import { FoldingField } from "@/component/form/FoldingField";
import { ActionChoices } from "@/component/library/ActionChoices";
import { entryDetail, entryTitle } from "@/i18n/describe";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { withAction } from "@/rules/log/entryDraft";
import { readingOf, type Reading } from "@/rules/log/reading";
import { useTables } from "@/state/core/tables";
import type { EntryForm } from "./useEntryForm";

function readingOfDraft(tables: Tables, { origin, time, draft }: EntryForm): Reading | undefined {
  const { actionTypeId, adjective, teamId, playerId, x, y } = draft;
  if (actionTypeId === null) return undefined;
  const tag = { actionTypeId, adjective, teamId, playerId, x, y };
  return readingOf(tables, { ...origin, ...time, ...tag, kind: "event", createdAt: 0 });
}

/** The action and its adjective. A hidden one is offered only to the entry that already has it. */
export function ActionFields({ form }: { form: EntryForm }): ReactElement {
  const { t } = useTranslation();
  const { initial, squads } = form;
  const tables = useTables();
  const reading = readingOfDraft(tables, form);
  // The draft keeps the reception until the analyst chooses something here.
  const { actionTypeId, adjective } = reading?.read ?? form.draft;
  const draft = { ...form.draft, actionTypeId, adjective };
  const action = findRow(tables.actionTypes, actionTypeId);
  const category = findRow(tables.categories, action?.categoryId ?? null);
  const adjectives = (action?.adjectives ?? [])
    .filter(
      ({ key, hidden }) =>
        !hidden || (key === initial.adjective && action?.id === initial.actionTypeId),
    )
    .map((each) => {
      const label = nameOf.adjective(t, each);
      return { value: each.key, label, testID: `adjective-${label}` };
    });
  return (
    <>
      {reading && (
        <Text testID="entry-reading" className="rounded-lg bg-mint p-3 text-body text-ink">
          {t("log.readAs", {
            reading: entryTitle(t, reading.read, tables.actionTypes),
            who: entryDetail(t, reading.from, squads),
          })}
        </Text>
      )}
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
          onChange={(chosen) => form.change({ actionTypeId, adjective: chosen })}
        />
      )}
    </>
  );
}
