import { numbersIn } from "./item";
import { isCaptainMark, postOf } from "./words";

const OUTSIDE_BRACKETS = /(?![^([]*[)\]])/.source;
const AND = "\\s(?:and|y|e|&|\\/)\\s";
const BETWEEN_NUMBERED = new RegExp(
  `(?:[;,|•·]|(?:${AND}|\\s-\\s)(?=#?\\d+\\W*\\p{L}))${OUTSIDE_BRACKETS}`,
  "u",
);
const BETWEEN_NAMES = new RegExp(`(?:[;,|•·]|${AND}|\\s-\\s)${OUTSIDE_BRACKETS}`);

/** Whether a piece of a list only adds to the person before it, as `GK` does in `1 Lloris, GK`. */
function isAddition(piece: string): boolean {
  return numbersIn(piece).length === 0 && (postOf(piece) !== undefined || isCaptainMark(piece));
}

function piecesOf(line: string, separator: RegExp): string[] {
  const people: string[] = [];
  for (const piece of line.split(separator).filter((each) => /[\p{L}\d]/u.test(each))) {
    const addsTo = isAddition(piece) ? people.pop() : undefined;
    people.push(addsTo === undefined ? piece.trim() : `${addsTo} (${piece.trim()})`);
  }
  return people;
}

/** The minute of a substitution, in brackets, is nobody's number. */
const shirtsIn = (line: string): number =>
  numbersIn(line.replace(/\([^()]*[\p{L}'’′][^()]*\)/gu, "")).length;

/** Whether a line with no numbers lists several people. `Lloris, Hugo` may be one. */
export function listsNames(line: string): boolean {
  const people = shirtsIn(line) === 0 ? piecesOf(line, BETWEEN_NAMES) : [];
  const areFull = people.every((name) => /^\p{Lu}[^\s(]* \p{Lu}/u.test(name));
  return people.length > 2 || (people.length === 2 && areFull && !line.includes(" - "));
}

/** The people on one line. A lone `1 Lloris, Hugo` is one person, unless the line `isList`. */
export function splitPeople(line: string, isList: boolean): string[] {
  const count = shirtsIn(line);
  if (!/\p{L}/u.test(line) && !/\d ?[-:/] ?\d/.test(line)) return line.match(/\d+(\.\d+)?/g) ?? [];
  const isOfNames = count === 0 && (isList || listsNames(line));
  if (isOfNames || (count < 2 && line.includes(";"))) return piecesOf(line, BETWEEN_NAMES);
  if (count < 2 && !isList) return [line];
  const people = piecesOf(line, BETWEEN_NUMBERED);
  // With no separators, it takes three numbers to tell a list from a player and his age.
  const runsOn = people.length === 1 && count > 2 && /^\W*\d/.test(line);
  return runsOn && !/\d\W+\d|\d\W*$/.test(line) ? line.split(/\s(?=#?\d)/) : people;
}
