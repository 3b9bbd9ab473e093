import { linesFor, wordWidths } from "@/component/ui/fitLabel";

/** What even the smallest cell has for its variant: two lines of this many ems. */
export const SHORT_LINES = 2;
const EMS = 5;
const SHORTEST_STEM = 4;

export function fitsSmallestCell(text: string): boolean {
  return linesFor(wordWidths(text), EMS) <= SHORT_LINES;
}

/** Where `mine` first differs from `other`; its last place if it only stops sooner. */
function firstDifference(mine: readonly string[], other: readonly string[]): number {
  const at = mine.findIndex((part, place) => part !== other[place]);
  return at < 0 ? mine.length - 1 : at;
}

/** A word cut down to what tells it from the rivals: its start or, where they share that, its end. */
function clipped(word: string, rivals: readonly string[]): string {
  const letters = [...word];
  const marks = rivals.map((rival) => firstDifference(letters, [...rival]));
  const end = Math.max(SHORTEST_STEM, ...marks.map((at) => at + 1));
  const start = end > 2 * SHORTEST_STEM ? Math.min(...marks) : 0;
  const kept = letters.slice(start, Math.max(end, start + SHORTEST_STEM)).join("");
  return `${start > 0 ? "…" : ""}${kept}${word.endsWith(kept) ? "" : "."}`;
}

/** `name` cut to fit the smallest cell. The words that tell it from `others` are the last to go. */
export function shortLabel(name: string, others: readonly string[]): string {
  const words = name.split(" ");
  const rivals = words.map((): string[] => []);
  for (const other of others.map((each) => each.split(" "))) {
    const at = firstDifference(words, other);
    rivals[at]?.push(other[at] ?? "");
  }
  const places = [...words.keys()];
  const telling = places.filter((at) => rivals[at]?.length);
  const kept = new Set(telling.length > 0 ? telling : [0]);
  const label = (): string => words.filter((_, at) => kept.has(at)).join(" ");
  if (!fitsSmallestCell(label())) {
    return words
      .flatMap((word, at) => (kept.has(at) ? clipped(word, rivals[at] ?? []) : []))
      .join(" ");
  }
  // The last telling word reads best with those that follow it, as in "own half".
  const last = Math.max(...kept);
  for (const at of places.slice(last + 1)) {
    if (!fitsSmallestCell(`${label()} ${words[at]}`)) break;
    kept.add(at);
  }
  const marked = `…${label()}`;
  return kept.has(0) || !fitsSmallestCell(marked) ? label() : marked;
}
