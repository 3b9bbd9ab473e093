import { parse } from "papaparse";
import { tidy } from "@/rules/core/text";
import { numbersIn, readItem, type Item } from "./item";
import { columnOf, firstPostOf, groupOf, isCaptainMark, postInColumn, type Column } from "./words";

const DELIMITERS = ["\t", ";", "|", ","];

export type Header = { delimiter: string; columns: (Column | undefined)[] };

/** Line by line, so that one stray quotation mark cannot swallow the players below it. */
function cellsOf(line: string, delimiter: string): string[] {
  if (!line.includes(delimiter)) return [tidy(line)];
  const padded = new RegExp(` *[${delimiter}] *(?=")`, "g");
  const [cells = []] = parse<string[]>(line.replace(padded, delimiter), { delimiter }).data;
  return cells.map(tidy);
}

const isNumber = (cell: string): boolean => /^([#(]|n[or]?\W*)?-?\d+([.,]\d+)?[.)]?$/i.test(cell);

/**
 * The header of a table, if this line names a column of names and any other. Its empty cells keep
 * what the header `above` says, as when `First` and `Last` stand under `Name`.
 */
export function readHeader(line: string, above?: Header): Header | undefined {
  for (const delimiter of DELIMITERS) {
    const cells = cellsOf(line, delimiter);
    const own = cells.map(columnOf);
    const hasNames = own.includes("name") || own.includes("surname");
    if (!hasNames || own.filter(Boolean).length < 2) continue;
    return { delimiter, columns: own.map((it, at) => (cells[at] ? it : above?.columns[at])) };
  }
  return undefined;
}

/** Whether a line only names columns, as `No Name Pos` does. */
export function namesColumns(line: string): boolean {
  return columnOf(line) !== undefined || tidy(line).split(" ").every(columnOf);
}

const textOf = (cells: string[]): string => cells.filter(Boolean).join(" ");

/** A row under a header. A line with no delimiter is not one, and is read as free text. */
export function readRow(line: string, { delimiter, columns }: Header): Item | undefined {
  const cells = cellsOf(line, delimiter);
  if (cells.filter(Boolean).length < 2) return undefined;
  const cell = (column: Column): string => cells[columns.indexOf(column)] ?? "";
  const names = readItem(textOf([cell("firstName") || cell("name"), cell("surname")]));
  const number = cell("number");
  return {
    text: textOf(cells),
    numbers: isNumber(number) && number.startsWith("-") ? [number] : numbersIn(number),
    name: names.numbers.length > 0 ? cell("name") || names.name : names.name,
    post: cell("post") === "" ? names.post : postInColumn(cell("post")),
    group: groupOf(cell("group")),
  };
}

/** A row of a table with no header: a number has a cell to itself, and the rest tell what they are. */
export function readBareRow(line: string): Item | undefined {
  const spaced = line.trim().split(/ {2,}/);
  const rows = DELIMITERS.map((delimiter) => cellsOf(line, delimiter).filter(Boolean));
  const cells = [...rows, spaced.length > 2 ? spaced : []].find(
    (row) => row.length > 1 && row.some(isNumber),
  );
  const isName = (cell: string): boolean =>
    !isNumber(cell) && !firstPostOf(cell) && !groupOf(cell) && !isCaptainMark(cell);
  const at = cells?.findIndex(isName) ?? -1;
  if (!cells || at < 0) return undefined;
  // A name may be split over two cells, but a full name is followed by something else.
  const [first = "", second = ""] = cells.slice(at);
  const goesOn = !first.includes(" ") && isName(second) && !/\d/.test(second);
  const named = readItem(goesOn ? `${first} ${second}` : first);
  // Numbers after the name are ages or caps, unless they take turns with names.
  const takeTurns = cells.length > 3 && cells.every((cell, to) => isName(cell) === (to % 2 === 1));
  const leading = cells.slice(0, at).filter(isNumber);
  const numbers = leading.length > 0 && !takeTurns ? leading : cells.filter(isNumber);
  const details = cells.filter((cell) => !isName(cell) && !isCaptainMark(cell));
  return {
    text: textOf(cells),
    numbers: [...numbers.flatMap(numbersIn), ...named.numbers],
    name: named.name,
    numberLast: leading.length === 0,
    post: details.map(firstPostOf).find(Boolean) ?? named.post,
    group: details.map(groupOf).find(Boolean) ?? named.group,
  };
}
