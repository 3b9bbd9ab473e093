import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow } from "@/component/form/CheckRow";
import { ChoiceField } from "@/component/form/ChoiceField";
import { FormText } from "@/component/form/FormText";
import { ENTRY_KINDS, withKind } from "@/rules/log/entryDraft";
import { useTables } from "@/state/core/tables";
import { ActionFields } from "./ActionFields";
import { LocationField } from "./LocationField";
import { AnyPlayerField, BookingFields, CreditFields } from "./PeopleFields";
import { SubstitutionFields } from "./SubstitutionFields";
import { ReturnFields, TimeFields } from "./TimeFields";
import type { EntryForm } from "./useEntryForm";

/** Only a missed entry `choosesKind`. */
type Props = { form: EntryForm; choosesKind: boolean };

/** When, then what, who and where. */
export function EntryFields({ form, choosesKind }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, time } = form;
  const { kind } = draft;
  return (
    <>
      {choosesKind && (
        <ChoiceField
          label={t("log.whatWasMissed")}
          choices={ENTRY_KINDS.map((value) => ({
            value,
            label: t(`log.kind.${value}`),
            testID: `entry-kind-${value}s`,
          }))}
          value={kind}
          onChange={(chosen) => form.change(withKind(draft, chosen, useTables.getState(), time))}
        />
      )}
      <TimeFields form={form} />
      {kind === "event" && (
        <>
          <ActionFields form={form} />
          <CreditFields form={form} />
          <LocationField form={form} />
        </>
      )}
      {kind === "substitution" && <SubstitutionFields form={form} />}
      {kind === "substitution" && !form.stored && <ReturnFields form={form} />}
      {kind === "booking" && <BookingFields form={form} />}
      {kind === "note" && (
        <>
          <FormText
            control={form.control}
            name="text"
            label={t("tagging.noteField")}
            multiline
            testID="note-text"
          />
          <AnyPlayerField form={form} optional startsOpen={false} />
        </>
      )}
      <CheckRow
        label={t("common.star.filter")}
        value={draft.starred}
        onChange={(starred) => form.change({ starred })}
        testID="entry-starred"
      />
      {draft.starred && kind !== "note" && (
        <FormText
          control={form.control}
          name="caption"
          label={t("log.caption")}
          testID="entry-caption"
        />
      )}
    </>
  );
}
