import { postOf } from "./words";

const NAMED: Record<string, string> = {
  nbsp: " ",
  amp: "&",
  quot: '"',
  apos: "'",
  rsquo: "’",
  szlig: "ß",
  oslash: "ø",
};
/** As in `&eacute;`. Each stands at the place of its combining mark in `MARKS`. */
const ACCENTS = ["grave", "acute", "circ", "tilde", "uml", "ring", "caron", "cedil"];
const MARKS = "\u0300\u0301\u0302\u0303\u0308\u030a\u030c\u0327";

function entityText(entity: string, name: string): string {
  const code = Number(name.replace("#", "0"));
  if (name.startsWith("#") && code <= 0x10ffff) return String.fromCodePoint(code);
  const mark = MARKS[ACCENTS.indexOf(name.slice(1))];
  return mark ? name.charAt(0) + mark : (NAMED[name.toLowerCase()] ?? entity);
}

/**
 * A web page's source as the page would be copied: a line for each row, with tabs between its cells.
 * `<GK>` is a position, and no tag.
 */
export function withoutMarkup(text: string): string {
  return text
    .replace(/<\/t[dh]>\s*/gi, "\t")
    .replace(/<td>/gi, "")
    .replace(/<\/?(?:tr|li|p|div|br|h\d)\b[^<>]*>/gi, "\n")
    .replace(/<([/!]?[a-z-][^<>]*)>/gi, (_, tag: string) => (postOf(tag) ? `(${tag})` : ""))
    .replace(/&(#?\w{2,7});/g, entityText);
}
