/** Typed text as it is stored: composed accents, no outer spaces, single spaces within. */
export function tidy(text: string): string {
  return text.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Whether two names are the same to a reader, whatever their case and spacing. */
export function sameName(a: string, b: string): boolean {
  return tidy(a).toLowerCase() === tidy(b).toLowerCase();
}

/** What a shirt shows: the name without its first word, as in "van Dijk". */
export function surname(name: string): string {
  const rest = name.slice(name.indexOf(" ") + 1);
  return /^\d+$/.test(rest) ? name : rest;
}
