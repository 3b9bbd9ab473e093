import { fold } from "@/rules/core/text";

/** Words that many clubs' names have, and that tell none apart. */
const COMMON = new Set("fc afc cf sc ac as ss us asd ssc cd ud sv the de del of".split(" "));
const ALPHABET = [..."bcdefghijklmnopqrstuvwxyza"];

/** Three letters for a team of this name that none of `taken` has; fewer while the name is shorter. */
export function suggestCode(name: string, taken: readonly string[]): string {
  // A code is three UTF-16 units, so letters that take two are left out.
  const words: string[] =
    fold(name)
      .normalize("NFC")
      .replace(/[\u{10000}-\u{10ffff}]/gu, "")
      .match(/\p{L}+/gu) ?? [];
  const telling = words.filter((word) => !COMMON.has(word));
  const chosen = telling.join("").length >= 3 ? telling : words;
  const letters = chosen.join("");
  if (letters.length < 3) return letters.toUpperCase();
  const thirds = [
    letters.charAt(2),
    ...chosen.slice(1).map((word) => word.charAt(0)),
    ...letters.slice(3).replace(/[aeiou]/g, ""),
    ...ALPHABET,
  ];
  const codes = thirds.map((third) => (letters.slice(0, 2) + third).toUpperCase());
  return codes.find((code) => !taken.includes(code)) ?? letters.slice(0, 3).toUpperCase();
}

/** The away team's code as a match shows it: its own, unless the home team has the same. */
export function awayCode(home: { code: string }, away: { name: string; code: string }): string {
  if (away.code !== home.code) return away.code;
  const fromName = suggestCode(away.name, [home.code]);
  return fromName.length === 3 ? fromName : suggestCode(away.code, [home.code]);
}
