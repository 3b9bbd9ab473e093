import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Mode,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

/** A form whose rules, and whose way from typed to clean values, are those of `schema`. */
export function useZodForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  mode?: Mode,
): UseFormReturn<Typed, unknown, Clean> {
  return useForm({ resolver: zodResolver(schema), defaultValues, mode });
}
