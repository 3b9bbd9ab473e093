import { tidy } from "@/rules/core/text";
import { numbersIn, readItem, type Item } from "./item";
import { joinRows, linesOf } from "./lines";
import { listsNames, splitPeople } from "./people";
import { namesColumns, readBareRow, readHeader, readRow, type Header } from "./table";
import { endsInDay, groupOf, isAboutMatch, postOf, type Group, type Post } from "./words";

/** Everyone whom a sheet names, with the heading that each stands under. `isCut` if its end was not read. */
export type Scan = { items: Item[]; shape?: string; isCut: boolean };

const SHAPE = /(?:^|[^\d-])(?:1-)?([1-6](?:-[1-6]){2,3})(?![\d-])/;

/** Longer than any line that lists a squad. A longer one is not read, so that no paste can stall. */
export const LONGEST_LINE = 1500;
/** Enough for a large squad with each cell on its own line. The rest is not read, for the same reason. */
export const MOST_LINES = 500;

/** Where the scan has got to: the headings and the table that the next line stands under. */
type Context = {
  group?: Group;
  post?: Post;
  header?: Header;
  begun: boolean;
  /** Some line lists names, so `Pogba, Kanté` is two people too. */
  inLists: boolean;
};

/** Takes in a heading, and tells whether the text was one. */
function takeHeading(context: Context, text: string): boolean {
  const group = groupOf(text);
  const post = postOf(text);
  if (group) Object.assign(context, { group, post: undefined });
  else if (post) context.post = post;
  return Boolean(group ?? post);
}

/** `Subs: …`, `Subs - …` or `Subs 12 …`. Only a colon sets off a label that is no heading. */
function splitLabel(line: string): [label: string, listed: string] {
  const [, label = "", listed = ""] = /^([^:]+):(.*)$/.exec(line) ?? [];
  const [, word = "", rest = ""] = /^(\D+?)(?:\s-\s|\s(?=#?\d))(.*)$/.exec(line) ?? [];
  return !groupOf(label) && groupOf(word) ? [word, rest] : [label, listed];
}

function freeItems(line: string, context: Context): Item[] {
  const [label, listed] = splitLabel(line);
  const under = { ...context };
  const headed = takeHeading(under, label);
  const isList = numbersIn(listed).length > 1 || listsNames(listed);
  if (!headed && (numbersIn(label).length > 0 || !isList)) {
    const inList = context.inLists && numbersIn(line).length === 0 && label === "";
    return splitPeople(line, inList).map(readItem);
  }
  const people = splitPeople(listed, true).map(readItem);
  // "GK: 1 Lloris" and "Coach: Deschamps" speak for their own line, and "Subs: …" for the rest too.
  if (under.group !== "others") context.group = under.group;
  if (groupOf(label)) context.post = undefined;
  return people.map((item) => ({
    ...item,
    group: item.group ?? under.group,
    post: item.post ?? under.post,
  }));
}

/** More numbers than a date and a time have: the players follow on the same line. */
const MANY = 7;

const notPlayer = (text: string): Item => ({ text, numbers: [], name: "", group: "others" });

function itemsOn(line: string, context: Context): Item[] {
  const row = context.header && readRow(line, context.header);
  if (row) return [row];
  // A time or a date in a remark about a player does not make his line one about the match.
  const head = /^\W*\d\d?[^\p{L}\d]+\p{L}.*?(?= - |\()/u.exec(line)?.[0] ?? line;
  const bare = /^[\p{L} ]+:/u.test(line) ? undefined : readBareRow(line);
  const day = endsInDay(bare ? bare.name : head) && (!context.begun || /\d{4}/.test(head));
  if (day || (!bare && isAboutMatch(head) && numbersIn(line).length < MANY))
    return [notPlayer(line)];
  return bare ? [bare] : freeItems(line, context);
}

export function scanSheet(text: string): Scan {
  const all = linesOf(text);
  const scan: Scan = { items: [], isCut: all.length > MOST_LINES };
  const lines = joinRows(all.slice(0, MOST_LINES));
  const inLists = lines.some((line) => line.length <= LONGEST_LINE && listsNames(line));
  const context: Context = { begun: false, inLists };
  for (const written of lines) {
    if (scan.items.length >= MOST_LINES) return { ...scan, isCut: true };
    if (written.length > LONGEST_LINE) {
      scan.items.push({ ...notPlayer(written.slice(0, LONGEST_LINE)), isUnread: true });
      continue;
    }
    const shape = context.header && context.begun ? undefined : SHAPE.exec(written)?.[1];
    scan.shape ??= shape;
    const line = shape ? written.replace(new RegExp(`[([]?(1-)?${shape}[)\\]]?`), "") : written;
    const header = readHeader(line, context.begun ? undefined : context.header);
    if (header) context.header = header;
    const isTitle = namesColumns(line) || (shape && !/\d|[,;]/.test(line) && !listsNames(line));
    if (header || takeHeading(context, line) || isTitle) continue;
    for (const item of itemsOn(line, context)) {
      const { group = context.group, post = context.post } = item;
      scan.items.push({ ...item, text: tidy(item.text), group, post });
      context.begun ||= item.numbers.length > 0;
    }
  }
  return scan;
}
