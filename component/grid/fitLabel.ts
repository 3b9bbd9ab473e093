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

function ems(text: string): number {
  return [...text].reduce((sum, glyph) => sum + (WIDTHS.get(glyph) ?? UNKNOWN), 0);
}

/** Lines needed at `room` ems a line; infinite if a word would have to be broken. */
function linesFor(text: string, room: number): number {
  let lines = 1;
  let line = "";
  for (const word of text.split(" ")) {
    if (ems(word) > room) return Infinity;
    const longer = line === "" ? word : `${line} ${word}`;
    if (ems(longer) > room) lines += 1;
    line = ems(longer) > room ? word : longer;
  }
  return lines;
}

/** The largest font size up to `largest` at which `text` fits the box with every word whole. */
export function fitLabel(text: string, width: number, height: number, largest: number): number {
  for (let size = largest; size > SMALLEST_LABEL; size -= 0.5) {
    if (linesFor(text, width / size) * size * LINE_HEIGHT <= height) return size;
  }
  return SMALLEST_LABEL;
}
