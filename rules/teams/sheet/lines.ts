import { numbersIn } from "./item";
import { withoutMarkup } from "./markup";
import { columnOf, groupOf, isCaptainMark, postOf } from "./words";

/** What a messenger puts before a message that is copied with others. */
const SENDER = /^(?:\[[\d/.,: apm-]{8,}\]|[\d/.]{6,}, [\d:. apm]{4,} -) [^:]+: ?/i;

/** What a spreadsheet or its author writes for a value that is missing. */
const NO_VALUE =
  /(^|[^\p{L}'’-])(?:#?[Nn]\/[AaDd]|n\.[ad]\.|NULL|null|NaN|TB[ACD]|tb[acd])(?![\p{L}'’-])/gu;

/** A spreadsheet quotes a cell that has a line break. */
const BROKEN_CELL = /((?:^|[\t;,])"[^"\t\r\n]*)\r?\n([^"\t\r\n]*"(?=[\t;,]|$))/gm;

/** A report runs on: `… 10 Mbappé. Subs: 12 Tolisso. Coach: Deschamps`. */
function splitAtHeadings(line: string): string[] {
  return line
    .replace(/[.;,] +(?=([\p{L} .]{2,20}):)/gu, (gap, label: string) =>
      (groupOf(label) ?? postOf(label)) ? "\n" : gap,
    )
    .split("\n");
}

/** Cells on their own lines are a Number, a Position, Words or something else. */
function kindOf(line: string): "N" | "P" | "W" | "-" {
  if (/^\W*\d{1,3}\W*$/.test(line)) return "N";
  if (postOf(line) ?? isCaptainMark(line)) return "P";
  return numbersIn(line).length > 0 || groupOf(line) || columnOf(line) ? "-" : "W";
}

/** A table that is copied from a web page has each cell on its own line. This joins its rows again. */
function joinCells(lines: readonly string[]): string[] {
  const kinds = lines.map(kindOf).join("");
  const [numberFirst = [], nameFirst = []] = [/NP*W/g, /WP*N/g].map((row) => [
    ...kinds.matchAll(row),
  ]);
  const rows = nameFirst.length > numberFirst.length ? nameFirst : numberFirst;
  if (rows.length < 2) return [...lines];
  const joined = [...lines];
  for (const { 0: row, index } of rows) {
    const cells = (kind: string): string[] =>
      lines.slice(index, index + row.length).filter((_, at) => row[at] === kind);
    const posts = cells("P").map((post) => `(${post})`);
    joined.fill("", index, index + row.length);
    joined[index] = [...cells("N"), ...cells("W"), ...posts].map((cell) => cell.trim()).join(" ");
  }
  return joined.filter(Boolean);
}

/** `Goalkeeper` below `1 Hugo Lloris` is his position if every player has one, and else a heading. */
function joinPosts(lines: string[]): string[] {
  const kinds = lines.map((line) => (/^\W*\d+\W+\p{L}/u.test(line) ? "F" : kindOf(line))).join("");
  if (!/^[^FP]*(FP+[^FP]*){2,}$/.test(kinds)) return lines;
  const joined: string[] = [];
  for (const [at, line] of lines.entries()) {
    joined.push(kinds[at] === "P" ? `${joined.pop()} (${line})` : line);
  }
  return joined;
}

/** One line for each player, however many his cells took. */
export function joinRows(lines: readonly string[]): string[] {
  return joinPosts(joinCells(lines));
}

/** The lines of a message, without its markup, emoji, emphasis, invisible marks and rules. */
export function linesOf(text: string): string[] {
  return withoutMarkup(text)
    .replace(/🔟/gu, "10")
    .replace(/🧤/gu, " (GK) ")
    .replace(/[©Ⓒⓒ]/gu, " ")
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufe0f\u20e3\u00ad]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[*_~\u2190-\u2bff\u{1f000}-\u{1faff}\u{e0000}-\u{e007f}]/gu, " ")
    .replace(NO_VALUE, "$1")
    .replace(BROKEN_CELL, "$1 $2")
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/[^\p{L}\d]{40,}/gu, "\t").replace(SENDER, ""))
    .map((line) => line.replace(/\s(?:##|\/\/)\s.*/, ""))
    .flatMap(splitAtHeadings)
    .filter((line) => /[\p{L}\d]/u.test(line));
}
