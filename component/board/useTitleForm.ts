import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { explain } from "@/i18n";
import type { Refusal } from "@/rules/core/refusal";
import { titleForm } from "@/rules/patterns/patterns";

type Typed = { title: string };
export type TitleForm = UseFormReturn<Typed, unknown, Typed>;

export function useTitleForm(title: string): TitleForm {
  return useForm({ resolver: zodResolver(titleForm), defaultValues: { title } });
}

/** Saves under the typed title and then leaves. A refusal shows under the field. */
export function submitTitle(
  form: TitleForm,
  save: (title: string) => Promise<Refusal | null>,
  leave: () => void,
): Promise<void> {
  return form.handleSubmit(async ({ title }) => {
    const refusal = await save(title);
    if (refusal) form.setError("title", { message: explain(refusal) });
    else leave();
  })();
}
