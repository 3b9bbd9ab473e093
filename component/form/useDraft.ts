import { useEffect, useEffectEvent, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useSave, type Save, type Saved, type SaveOptions } from "./useSave";

type Draft<Typed, Clean> = Omit<SaveOptions, "keepsDraft"> & {
  /** Performs what is typed so far, and says whether all of it was kept. */
  keep: (typed: Typed) => boolean;
  store: (clean: Clean) => Promise<Saved>;
};

/** A form that is stored as it is typed. Leaving it asks only if the last change was not kept whole. */
export function useDraft<Typed extends FieldValues, Clean>(
  form: UseFormReturn<Typed, unknown, Clean>,
  { keep, store, ...options }: Draft<Typed, Clean>,
): Save {
  const [keepsDraft, setKeepsDraft] = useState(true);
  const onChange = useEffectEvent((typed: Typed) => setKeepsDraft(keep(typed)));
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === "change" && onChange(values),
      }),
    [subscribe],
  );
  return useSave(form, store, { ...options, keepsDraft });
}
