import { tidy } from "@/rules/core/text";
import { firstPostOf, groupOf, isAlsoName, isCaptainMark, postOf } from "./words";
import type { Group, Post } from "./words";

/** What a sheet says of one person, before it is checked. `numbers` are as they were written. */
export type Item = {
  text: string;
  numbers: string[];
  name: string;
  post?: Post;
  group?: Group;
  /** In free text, whether the number came after the name. */
  numberLast?: boolean;
};

const BRACKETS = /[([{]([^()[\]{}]*)[)\]}]/g;
/** A number that stands by itself, with what may announce it: `#7`, `No. 7`, `n°7`. */
const NUMBER = /(?:\b(?:no|nr|num)\.? ?|\bn[.°] ?|#)?(\d+(?:[.,]\d+)?)/gi;
const LONGEST_POST = 3;

function trimmed(text: string): string {
  return tidy(text)
    .replace(/^[^\p{L}\d]+/u, "")
    .replace(/[^\p{L}\p{M}\d.'’]+$/u, "")
    .replace(/([\p{L}\p{M}]{3}| )\.+$/u, "$1")
    .trim();
}

export function numbersIn(text: string): string[] {
  return [...text.matchAll(NUMBER)].map(([, digits = ""]) => digits);
}

/** A position that opens or closes the words, and the words that are left. */
function splitPost(words: string[]): { post?: Post; rest: string[] } {
  for (let length = Math.min(LONGEST_POST, words.length - 1); length > 0; length -= 1) {
    const last = trimmed(words.slice(-length).join(" "));
    const closing = firstPostOf(last);
    const setOff = /[,:–—-]$/.test(words.at(-length - 1) ?? "");
    if (
      closing &&
      (setOff || !isAlsoName(last) || (last === last.toUpperCase() && last !== "LI"))
    ) {
      return { post: closing, rest: words.slice(0, -length) };
    }
    const first = words.slice(0, length).join(" ");
    const opening = postOf(first);
    const standsOut = first === first.toUpperCase() && /\p{Ll}/u.test(words[length] ?? "");
    if (opening && (standsOut || !isAlsoName(first)))
      return { post: opening, rest: words.slice(length) };
  }
  return { rest: words };
}

/** Reads free text about one person, such as `1. LLORIS (gk) (c)` or `Varane, CB, #4`. */
export function readItem(text: string): Item {
  let post: Post | undefined;
  let group: Group | undefined;
  const open = text.replace(BRACKETS, (_, inside: string) => {
    const parts = [inside, ...inside.split(/[\s,/]+/)];
    post ??= parts
      .map((part) => (/^[gp]$/i.test(part) ? postOf("gk") : postOf(part)))
      .find(Boolean);
    group ??= groupOf(inside);
    return /^\W*(n[or]?\W*)?\d+\W*$/i.test(inside) ? ` ${inside} ` : " ";
  });
  const [before = "", ...after] = open.replace(NUMBER, "\n").split("\n");
  // Before the number, even "DEL" and "POR" can only be positions.
  const announced = trimmed(after.join(" ")) === "" ? undefined : postOf(before);
  const words = trimmed([announced ? "" : before, ...after].join(" ")).split(" ");
  const uncapped = words.filter((word, at) => at === 0 || word.length < 3 || !isCaptainMark(word));
  const found = splitPost(uncapped);
  return {
    text,
    numbers: numbersIn(open),
    name: trimmed(found.rest.join(" ")),
    post: post ?? announced ?? found.post,
    group,
    numberLast: !announced && trimmed(before) !== "",
  };
}

/** Whether a piece of a list only adds to the person before it, as `GK` does in `1 Lloris, GK`. */
function isAddition(piece: string): boolean {
  return numbersIn(piece).length === 0 && (postOf(piece) !== undefined || isCaptainMark(piece));
}

const SEPARATOR = /[;,|•·](?![^([]*[)\]])|\s(?:and|y|e|&|\/)\s(?=#?\d)/;

/** The people on one line. A lone `1 Lloris, Hugo` is one person, unless the line `isList`. */
export function splitPeople(line: string, isList: boolean): string[] {
  const count = numbersIn(line).length;
  if (count < 2 && !isList) return [line];
  const pieces = line.split(SEPARATOR).filter((piece) => /[\p{L}\d]/u.test(piece));
  // With no separators, it takes three numbers to tell a list from a player and his age.
  if (pieces.length === 1 && count > 2 && /^\W*\d/.test(line) && !/\d\W+\d|\d\W*$/.test(line)) {
    return line.split(/\s(?=#?\d)/);
  }
  const people: string[] = [];
  for (const piece of pieces) {
    const addsTo = isAddition(piece) ? people.pop() : undefined;
    people.push(addsTo === undefined ? piece.trim() : `${addsTo} (${piece.trim()})`);
  }
  return people;
}
