import { useRef } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { explain } from "@/i18n";
import { FieldRefusal, type Refusal } from "@/rules/core/refusal";
import { showRefusal } from "@/state/core/toast";
import { useLeaveGuard } from "./useLeaveGuard";

/** `null` once the change is on disk; `"declined"` if the user said no to a question about it. */
export type Saved = Refusal | "declined" | null;

export type SaveOptions = {
  /** Where to go once saved. Back, if it is left out. */
  next?: () => void;
  /** Called when a field is wrong, to bring its error into view. */
  onInvalid?: () => void;
  /** Set by `useDraft`: whether all that was typed is stored, so that leaving needs no question. */
  keepsDraft?: boolean;
};

export type Save = {
  /** Saves, and leaves the form. */
  save: () => void;
  /** Saves, keeps the form open, and calls `then`. */
  saveAndStay: (then?: () => void) => void;
  /** Leaves with no question, as after a delete. */
  leave: () => void;
};

/**
 * How every form saves and fails. It saves once however often it is asked to, and asks before
 * unsaved changes are left. A refusal goes under its field or into a toast, and what was typed stays.
 */
export function useSave<Typed extends FieldValues, Clean>(
  form: Pick<
    UseFormReturn<Typed, unknown, Clean>,
    "formState" | "handleSubmit" | "setError" | "reset" | "getValues"
  >,
  store: (clean: Clean) => Promise<Saved>,
  { next, onInvalid, keepsDraft }: SaveOptions = {},
): Save {
  const leave = useLeaveGuard(
    form.formState.isDirty && !keepsDraft,
    keepsDraft === false ? "leavePart" : "leave",
  );
  const saving = useRef(false);

  function fail(refusal: Refusal): void {
    if (!(refusal instanceof FieldRefusal)) return showRefusal(refusal);
    const error = { message: explain(refusal) };
    form.setError(refusal.field as Path<Typed>, error, { shouldFocus: true });
    onInvalid?.();
  }

  function saveThen(onSaved: () => void): void {
    if (saving.current) return;
    saving.current = true;
    const submit = form.handleSubmit(async (clean) => {
      const outcome = await store(clean);
      if (outcome === null) onSaved();
      else if (outcome !== "declined") fail(outcome);
    }, onInvalid);
    void submit().finally(() => (saving.current = false));
  }

  return {
    save: () => saveThen(() => leave(next)),
    saveAndStay: (then) =>
      saveThen(() => {
        form.reset(form.getValues());
        then?.();
      }),
    leave: () => leave(),
  };
}
