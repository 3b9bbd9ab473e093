/** Typed text as it is stored: composed accents, no outer spaces, single spaces within. */
export function tidy(text: string): string {
  return text.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Whether two names are the same to a reader, whatever their case and spacing. */
export function sameName(a: string, b: string): boolean {
  return tidy(a).toLowerCase() === tidy(b).toLowerCase();
}

/** Letters that Unicode does not split into a base and an accent, as a plain keyboard spells them. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
  ς: "σ",
};

/** Text for searching and sorting: lower case, with no accents, apostrophes or full stops. */
export function fold(text: string): string {
  return tidy(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’.]/g, "")
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Tests whether folded text holds every word of the query, in any order. */
export function matcher(query: string): (folded: string) => boolean {
  const words = fold(query).split(/[ -]/);
  return (folded) => words.every((word) => folded.includes(word));
}
