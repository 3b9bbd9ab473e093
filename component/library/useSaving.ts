import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { useLeaveGuard } from "@/component/form/useLeaveGuard";
import { explain } from "@/i18n";
import { FieldRefusal } from "@/rules/naming";
import type { Refusal } from "@/rules/refusal";
import { showRefusal } from "@/state/toast";

type Saving = { save: () => void; leave: () => void };

/**
 * Saves a form and then leaves it: by going back, or by `onSaved`. A refusal goes under its field,
 * and what was typed stays.
 */
export function useSaving<Draft extends FieldValues>(
  form: UseFormReturn<Draft, unknown, Draft>,
  store: (draft: Draft) => Promise<Refusal | null>,
  onSaved?: () => void,
): Saving {
  const leave = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (draft) => {
    const refusal = await store(draft);
    if (refusal instanceof FieldRefusal) {
      form.setError(
        refusal.field as Path<Draft>,
        { message: explain(refusal) },
        { shouldFocus: true },
      );
    } else if (refusal) showRefusal(refusal);
    else leave(onSaved);
  });

  return { save: () => void submit(), leave: () => leave() };
}
