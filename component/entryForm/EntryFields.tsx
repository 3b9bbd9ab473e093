import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/component/form/ChoiceField";
import { FormText } from "@/component/form/FormText";
import type { Match } from "@/rules/core/model";
import { ENTRY_COLLECTIONS } from "@/rules/tagging/entries";
import { ActionFields } from "./ActionFields";
import { LocationField } from "./LocationField";
import { BookingFields, CreditFields, SubstitutionFields } from "./PeopleFields";
import { TimeFields } from "./TimeFields";
import type { EntryForm } from "./useEntryForm";

type Props = { form: EntryForm; match: Match; isNew: boolean };

/** When, then what, who and where. Only a new entry can choose its kind. */
export function EntryFields({ form, match, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind } = form.draft;
  return (
    <>
      {isNew && (
        <ChoiceField
          label={t("log.whatWasMissed")}
          choices={ENTRY_COLLECTIONS.map((value) => ({
            value,
            label: t(`log.kind.${value}`),
            testID: `entry-kind-${value}`,
          }))}
          value={kind}
          onChange={(chosen) => form.change({ kind: chosen })}
        />
      )}
      <TimeFields form={form} match={match} />
      {kind === "events" && (
        <>
          <ActionFields form={form} />
          <CreditFields form={form} />
          <LocationField form={form} match={match} />
        </>
      )}
      {kind === "substitutions" && <SubstitutionFields form={form} />}
      {kind === "bookings" && <BookingFields form={form} />}
      {kind === "notes" && (
        <FormText
          control={form.control}
          name="text"
          label={t("tagging.noteField")}
          multiline
          testID="note-text"
        />
      )}
    </>
  );
}
