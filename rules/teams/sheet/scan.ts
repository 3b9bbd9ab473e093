import { tidy } from "@/rules/core/text";
import { numbersIn, readItem, splitPeople, type Item } from "./item";
import { readBareRow, readHeader, readRow, type Header } from "./table";
import { endsInDay, groupOf, isAboutMatch, postOf, type Group, type Post } from "./words";

/** Everyone whom a sheet names, with the heading that each stands under. */
export type Scan = { items: Item[]; shape?: string };

const SHAPE = /(?:^|[^\d-])(?:1-)?([1-6](?:-[1-6]){2,3})(?![\d-])/;
/** What a messenger puts before a message that is copied with others. */
const SENDER = /^(?:\[[\d/.,: apm-]{8,}\]|[\d/.]{6,}, [\d:. apm]{4,} -) [^:]+: ?/i;

/** Longer than any line that lists a squad. A longer one is not read, so that no paste can stall. */
const LONGEST_LINE = 1500;

/** The lines of a message, without its emoji, emphasis and invisible marks. */
function linesOf(text: string): string[] {
  return text
    .replace(/🔟/gu, "10")
    .replace(/🧤/gu, " (GK) ")
    .replace(/[©Ⓒⓒ]/gu, " ")
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufe0f\u20e3\u00ad]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[*_~\u2190-\u2bff\u{1f000}-\u{1faff}\u{e0000}-\u{e007f}]/gu, " ")
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(SENDER, ""))
    .flatMap(splitAtHeadings)
    .filter((line) => /[\p{L}\d]/u.test(line));
}

/** A report runs on: `… 10 Mbappé. Subs: 12 Tolisso. Coach: Deschamps`. */
function splitAtHeadings(line: string): string[] {
  return line
    .replace(/[.;,] +(?=([\p{L} .]{2,20}):)/gu, (gap, label: string) =>
      (groupOf(label) ?? postOf(label)) ? "\n" : gap,
    )
    .split("\n");
}

/** Where the scan has got to: the headings and the table that the next line stands under. */
type Context = { group?: Group; post?: Post; header?: Header; begun: boolean };

/** Takes in a heading, and tells whether the text was one. */
function takeHeading(context: Context, text: string): boolean {
  const group = groupOf(text);
  const post = postOf(text);
  if (group) Object.assign(context, { group, post: undefined });
  else if (post) context.post = post;
  return Boolean(group ?? post);
}

function freeItems(line: string, context: Context): Item[] {
  const [, label = "", listed = ""] = /^([^:]+):(.*)$/.exec(line) ?? [];
  const under = { ...context };
  const headed = takeHeading(under, label);
  if (!headed && (numbersIn(label).length > 0 || numbersIn(listed).length < 2)) {
    return splitPeople(line, false).map(readItem);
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
  const day = endsInDay(line) && (!context.begun || /\d{4}/.test(line));
  const bare = readBareRow(line);
  if (day || (!bare && isAboutMatch(line) && numbersIn(line).length < MANY))
    return [notPlayer(line)];
  return bare ? [bare] : freeItems(line, context);
}

export function scanSheet(text: string): Scan {
  const scan: Scan = { items: [] };
  const context: Context = { begun: false };
  for (const written of linesOf(text)) {
    if (written.length > LONGEST_LINE) {
      scan.items.push(notPlayer(written.slice(0, LONGEST_LINE)));
      continue;
    }
    const shape = context.header && context.begun ? undefined : SHAPE.exec(written)?.[1];
    scan.shape ??= shape;
    const line = shape ? written.replace(new RegExp(`[([]?(1-)?${shape}[)\\]]?`), "") : written;
    const header = readHeader(line);
    if (header) context.header = header;
    if (header || takeHeading(context, line) || (shape && !/\d|[,;]/.test(line))) continue;
    for (const item of itemsOn(line, context)) {
      const { group = context.group, post = context.post } = item;
      scan.items.push({ ...item, text: tidy(item.text), group, post });
      context.begun ||= item.numbers.length > 0;
    }
  }
  return scan;
}
