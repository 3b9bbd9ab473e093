import { tidy } from "@/rules/core/text";
import { firstPostOf, groupOf, isAlsoName, isCaptainMark, isRemarkWord, postOf } from "./words";
import type { Group, Post } from "./words";

/** What a sheet says of one person, before it is checked. `numbers` are as they were written. */
export type Item = {
  text: string;
  numbers: string[];
  name: string;
  post?: Post;
  group?: Group;
  /** Whether the number came after the name. */
  numberLast?: boolean;
  /** It reads like a sentence or a title. */
  isRemark?: boolean;
  /** Its line was too long to read. */
  isUnread?: boolean;
};

const BRACKETS = /[([{]([^()[\]{}]*)[)\]}]/g;
/** A number that stands by itself, with what may announce it: `#7`, `No. 7`, `n°7`. Not `1st`. */
const NUMBER =
  /(?:\b(?:no|nr|num)\.? ?|\bn[.°] ?|#)?(\d+(?:\.\d+|,0\b)?)(?!\d|(?:st|nd|rd|th|er|o|a)(?:\W|$))/gi;
const FIRST_NUMBER = new RegExp(NUMBER.source, "i");
/** What sets a name off from what else is said of him: a dash, a colon, or the gap between columns. */
const BREAK = /\s-+\s|:\s|\n/;
const GAP = /(\p{L} \p{L}+)(?:\t| {3})/u;
const LONGEST_NAME = 5;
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

/** The text without its brackets, and what they held. `(7)` is the shirt, if nothing else is. */
function unbracket(text: string): { open: string; asides: string[] } {
  const asides: string[] = [];
  const numbered = numbersIn(text.replace(BRACKETS, " ")).length > 0;
  const open = text.replace(BRACKETS, (_, inside: string, at: number) => {
    const isShirt = /^\W*(n[or]?\W*)?\d+[.)]?$/i.test(inside.trim());
    if (isShirt && (!numbered || text.slice(0, at).trim() === "")) return ` ${inside} `;
    asides.push(inside, ...inside.split(/[\s,/]+/).filter((part) => !groupOf(part)));
    return " ";
  });
  return { open, asides: asides.map((aside) => (/^[gp]$/i.test(aside) ? "gk" : aside)) };
}

const isDetail = (part: string): boolean =>
  Boolean(postOf(part) ?? postOf(part.split("/")[0] ?? "") ?? groupOf(part)) || isCaptainMark(part);

/** Reads free text about one person, such as `1. LLORIS (gk) (c)` or `Varane, CB, #4`. */
export function readItem(text: string): Item {
  const { open, asides } = unbracket(text.replace(GAP, "$1\n"));
  const shirt = FIRST_NUMBER.exec(open);
  const partsOf = (side: string): string[] => side.split(BREAK).map(trimmed).filter(Boolean);
  const before = partsOf(open.slice(0, shirt?.index));
  const after = shirt ? partsOf(open.slice(shirt.index + shirt[0].length)) : [];
  const parts = [...before, ...after];
  const named = parts.find((part) => !isDetail(part)) ?? parts.find(isAlsoName) ?? "";
  const details = [...asides, ...parts.filter((part) => part !== named)];
  const numberLast = shirt !== null && before.includes(named);

  const all = named.split(" ");
  const remarkAt = all.findIndex((word) => /^[\p{Ll}\d]/u.test(word) && isRemarkWord(word));
  const words = all
    .slice(0, remarkAt > 0 ? remarkAt : undefined)
    .filter((word, at) => at === 0 || word.length < 3 || !isCaptainMark(word));
  const found = splitPost(words);
  const name = trimmed(found.rest.join(" ").replace(NUMBER, ""));
  // With no number before it, only its words tell a name from a sentence.
  const isSentence =
    all.some(isRemarkWord) ||
    found.rest.length > LONGEST_NAME ||
    /[?!]|:\s*$/.test(open) ||
    (numberLast ? !after.every(isDetail) : open.includes(":"));
  const others = numberLast ? parts.join(" ") : words.join(" ");
  return {
    text,
    numbers: shirt ? [shirt[1] ?? "", ...numbersIn(others)] : [],
    name,
    post: details.map(firstPostOf).find(Boolean) ?? found.post,
    group: details.map(groupOf).find(Boolean),
    numberLast,
    isRemark: shirt && !numberLast ? remarkAt === 0 : isSentence,
  };
}
