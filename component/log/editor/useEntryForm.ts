import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useZodForm } from "@/component/form/useZodForm";
import { explain } from "@/i18n";
import { findEntry } from "@/rules/core/entries";
import type { Entry, Match } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import type { MatchTime } from "@/rules/core/time";
import { draftSchema, type Edit } from "@/rules/log/draftSchema";
import { editsIn, entryDraftOf, readTime, type Draft, type Origin } from "@/rules/log/entryDraft";
import { lineupMetBy } from "@/rules/match/candidates";
import type { Lineup } from "@/rules/match/lineup";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import type { Correction } from "@/state/log/corrections";

/** What the editor's fields share. */
export type EntryForm = UseFormReturn<Draft, unknown, Edit> & {
  /** The entry as it is stored; nothing for a missed one. */
  stored: Entry | undefined;
  /** The id and stamp that the entry has, or will have. */
  origin: Origin;
  draft: Draft;
  /** The draft of what is stored. */
  initial: Draft;
  change: (fields: Partial<Draft>) => void;
  /** The time as typed or, while that cannot be read, as it was. */
  time: MatchTime;
  match: Match;
  squads: Squads;
  /** Who was where at that time. */
  lineup: Lineup;
};

/** The form follows the stored entry, which a toast's Undo may change, in all that is not edited. */
export function useEntryForm(
  { origin: opened, half }: Correction,
  match: Match,
  squads: Squads,
): EntryForm {
  const tables = useTables();
  const [origin, setOrigin] = useState(opened);
  const initial = useMemo(() => entryDraftOf(origin, squads, half), [origin, squads, half]);
  const schema = useMemo(() => draftSchema(origin, match, explain), [origin, match]);
  const form = useZodForm(schema, initial);
  const draft = useWatch({ control: form.control, compute: (values: Draft) => ({ ...values }) });
  const { isSubmitted, isSubmitting } = form.formState;
  const { period } = draft;
  const typedMs = outcomeOf(() => readTime(draft, origin.clockMs, match));
  const clockMs = typedMs instanceof Refusal ? origin.clockMs : typedMs;
  const lineup = useMemo(
    () => lineupMetBy(tables, { id: origin.id, period, clockMs }),
    [tables, origin.id, period, clockMs],
  );

  function change(fields: Partial<Draft>): void {
    for (const name of Object.keys(fields) as (keyof Draft)[]) {
      form.setValue(name, fields[name] ?? null, { shouldDirty: true });
    }
    form.clearErrors("root");
    if (isSubmitted) void form.trigger();
  }

  const stored = "kind" in origin ? origin : undefined;
  // A save shows its change before it is written, and takes it back if the write fails.
  const latest = stored && !isSubmitting ? (findEntry(tables, stored.id) ?? stored) : origin;
  const [followed, setFollowed] = useState<Partial<Draft>>();
  if (latest !== origin) {
    setFollowed(editsIn(draft, initial));
    setOrigin(latest);
  }
  const restart = useEffectEvent((edits: Partial<Draft>) => {
    form.reset(initial);
    change(edits);
  });
  useEffect(() => followed && restart(followed), [followed]);

  const time = { period, clockMs };
  return { ...form, stored, origin, draft, initial, change, time, match, squads, lineup };
}
