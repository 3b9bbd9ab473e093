import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { explain } from "@/i18n";
import type { MatchTime } from "@/rules/clock/time";
import type { Entry } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { lineupMetBy } from "@/rules/match/candidates";
import type { Lineup } from "@/rules/match/lineup";
import type { Squads } from "@/rules/match/squads";
import {
  entryDraftOf,
  draftSchema,
  readTime,
  type Draft,
  type Origin,
} from "@/rules/tagging/entryDraft";
import { useTables } from "@/state/tables";

/** What the editor's fields share. */
export type EntryForm = Pick<
  UseFormReturn<Draft, unknown, Entry>,
  "control" | "formState" | "handleSubmit" | "setError"
> & {
  draft: Draft;
  /** The draft as the editor opened it. */
  initial: Draft;
  change: (fields: Partial<Draft>) => void;
  /** The time as typed; `null` while it cannot be read. */
  time: MatchTime | null;
  squads: Squads;
  /** Who was where at that time. */
  lineup: Lineup;
};

export function useEntryForm(origin: Origin, entry: Entry | undefined, squads: Squads): EntryForm {
  const initial = useMemo(() => entryDraftOf(origin, entry, squads), [origin, entry, squads]);
  const resolver = useMemo(() => zodResolver(draftSchema(origin, explain)), [origin]);
  const { control, formState, handleSubmit, setError, clearErrors, setValue, trigger } = useForm({
    defaultValues: initial,
    resolver,
  });
  const draft = useWatch({ control, compute: (values: Draft) => ({ ...values }) });
  const { period } = draft;
  const typedMs = outcomeOf(() => readTime(draft.time, origin.clockMs));
  const time = typedMs instanceof Refusal ? null : { period, clockMs: typedMs };
  const clockMs = time?.clockMs ?? origin.clockMs;
  const tables = useTables();
  const lineup = useMemo(
    () => lineupMetBy(tables, { id: origin.id, period, clockMs }),
    [tables, origin.id, period, clockMs],
  );
  const { isSubmitted } = formState;

  function change(fields: Partial<Draft>): void {
    for (const name of Object.keys(fields) as (keyof Draft)[]) {
      setValue(name, fields[name] ?? null, { shouldDirty: true });
    }
    clearErrors("root");
    if (isSubmitted) void trigger();
  }

  return {
    control,
    formState,
    handleSubmit,
    setError,
    draft,
    initial,
    change,
    time,
    squads,
    lineup,
  };
}
