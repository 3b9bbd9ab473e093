import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { titleForm } from "@/rules/patterns/patterns";

type Typed = { title: string };

export function useTitleForm(title: string): UseFormReturn<Typed, unknown, Typed> {
  return useForm({ resolver: zodResolver(titleForm), defaultValues: { title } });
}
