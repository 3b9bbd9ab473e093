/** Widths in the condensed font, in ems, rounded up. */
const GLYPHS: [width: number, glyphs: string][] = [
  [0.22, " ,.;'|lijíìI"],
  [0.34, '!()1ftr"-:'],
  [0.44, "zsvxyFLZ/7235689ESabcdeghknouáàéèóòúùñ"],
  [0.48, "04ACJPQTXYpqBDGHKORUV"],
  [0.68, "NMWmw&"],
];
const WIDTHS = new Map(
  GLYPHS.flatMap(([width, glyphs]) => [...glyphs].map((g) => [g, width] as const)),
);
/** Anything else may come from a wider fallback font. */
const UNKNOWN = 0.8;

export const SMALLEST_LABEL = 9;
export const LINE_HEIGHT = 1.1;

const SPACE = 0.22;
const STEP = 0.5;

/** The width of each word, in ems. */
export function wordWidths(text: string): number[] {
  return text.split(" ").map((word) => {
    let ems = 0;
    for (const glyph of word) ems += WIDTHS.get(glyph) ?? UNKNOWN;
    return ems;
  });
}

/** Lines needed at `room` ems a line; infinite if a word would have to be broken. */
export function linesFor(words: readonly number[], room: number): number {
  let lines = 1;
  let used = -SPACE;
  for (const word of words) {
    if (word > room) return Infinity;
    used += SPACE + word;
    if (used > room) [lines, used] = [lines + 1, word];
  }
  return lines;
}

/** The largest font size up to `largest` at which these texts fit the box, one below the other. */
export function fitWords(
  texts: readonly (readonly number[])[],
  width: number,
  height: number,
  largest: number,
): number {
  for (let size = largest; size > SMALLEST_LABEL; size -= STEP) {
    let lines = 0;
    for (const words of texts) lines += linesFor(words, width / size);
    if (lines * size * LINE_HEIGHT <= height) return size;
  }
  return SMALLEST_LABEL;
}

/** The largest font size up to `largest` at which `text` fits the box with every word whole. */
export function fitLabel(text: string, width: number, height: number, largest: number): number {
  return fitWords([wordWidths(text)], width, height, largest);
}
