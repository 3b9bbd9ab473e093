import type { Locale as DateLocale } from "date-fns";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { it } from "date-fns/locale/it";
import { parseISO } from "date-fns/parseISO";

const DATE_LOCALES: Record<string, DateLocale> = { en: enGB, es, it };

export function dateLocale(language: string): DateLocale {
  return DATE_LOCALES[language] ?? enGB;
}

/** A calendar day such as `2018-07-15` in words. It is the same day in every time zone. */
export function formatDay(day: string, language: string): string {
  return format(parseISO(day), "PPP", { locale: dateLocale(language) });
}
