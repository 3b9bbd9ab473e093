import { LIMITS, type Player } from "@/rules/core/model";
import { areAlike, inShirt, isPartOf, wordsOf, type Words } from "@/rules/teams/names";
import { freeShirts } from "@/rules/teams/players";
import type { Choice } from "./form";
import { goesBy, knownAs, matchSquad, type Known, type Sought } from "./matching";
import type { Doubt, SheetLine } from "./sheet";

export type RowDoubt = Doubt | "usedTwice" | "repeated" | "namesakes" | "noRoom";

/** A line of the sheet beside the squad, with what the analyst said of it. */
export type Row = Sought & {
  line: SheetLine;
  ticked: boolean;
  /** Whether the analyst has ticked or unticked it himself. */
  decided: boolean;
  doubt?: RowDoubt;
  /** The earlier line that has the same number or name. */
  first?: string;
  /** The squad's player whom it names. */
  was?: Player;
};

/** Whether a line holds anything that a player could be made of. */
export function isUsable({ line, number, doubt }: Row): boolean {
  return doubt !== "noRoom" && (line.name !== "" || number !== undefined);
}

function doubting(row: Row, doubt: RowDoubt, first?: Row): void {
  Object.assign(row, { doubt, first: first?.line.text, ticked: row.decided && row.ticked });
}

/** The squad settles what the line alone could not: whether bare words are a player or a title. */
function doubtBeside(
  line: SheetLine,
  squad: readonly Known[],
  titles: readonly string[],
): Doubt | undefined {
  const isKnown = (words: Words): boolean =>
    squad.some(({ names }) => names.some((name) => isPartOf(words, name)));
  // Per Mertesacker begins as an Italian sentence does.
  if (line.doubt === "remark" && isKnown(wordsOf(line.text))) return undefined;
  if (line.number || (line.doubt && line.doubt !== "noNumber")) return line.doubt;
  const words = wordsOf(line.name);
  if (isKnown(words)) return undefined;
  return titles.some((title) => areAlike(words, wordsOf(title))) ? "notPlayer" : line.doubt;
}

/** One who is ticked in spite of a number that is used twice is taken to have no number. */
function markRepeats(rows: readonly Row[]): void {
  const kept: Row[] = [];
  const numberedFirst = [...rows].sort((a, b) => Number(!a.number) - Number(!b.number));
  for (const row of numberedFirst.filter(({ ticked }) => ticked)) {
    const wearer = row.number && kept.find(({ number }) => number === row.number);
    const isFull = kept.length >= LIMITS.shirtNumber;
    const same = !row.number && !isFull && kept.find(({ words }) => isPartOf(row.words, words));
    if (wearer) doubting(Object.assign(row, { number: undefined }), "usedTwice", wearer);
    else if (same) doubting(row, "repeated", same);
    else if (isFull) row.doubt = "noRoom";
    row.ticked &&= isUsable(row);
    if (row.ticked) kept.push(row);
  }
}

/** Decides which lines are taken, and who each is. `titles` are the names of teams. */
export function rowsOf(
  lines: readonly SheetLine[],
  players: readonly Player[],
  choices: readonly Choice[],
  titles: readonly string[],
): Row[] {
  const squad = players.map(knownAs);
  const rows = lines.map((line): Row => {
    const choice = choices.find(({ key }) => key === line.key);
    const doubt = doubtBeside(line, squad, titles);
    const sought = { number: line.number, words: wordsOf(line.name), playerId: choice?.playerId };
    return { ...sought, line, doubt, ticked: choice?.ticked ?? !doubt, decided: !!choice };
  });
  markRepeats(rows);
  const taken = rows.filter(({ ticked }) => ticked);
  const { found, unsure } = matchSquad(squad, taken);
  let room = LIMITS.shirtNumber - squad.length;
  for (const row of taken) {
    row.was = found.get(row);
    if (unsure.has(row)) doubting(row, "namesakes");
    if (row.ticked && !row.was && (room -= 1) < 0) {
      Object.assign(row, { doubt: "noRoom", ticked: false });
    }
  }
  return rows;
}

/** Whether the line gives one of the squad another person's name, because the analyst said so. */
export function renames({ was, words }: Row): boolean {
  return !!was && words.length > 0 && !goesBy(knownAs(was), words);
}

/** The name to store: the sheet's, unless the squad has all of that already. */
export function nameOf(row: Row): string {
  const { was, words, line } = row;
  const isKnown = was && knownAs(was).names.some((name) => isPartOf(words, name));
  return was && (isKnown || words.length === 0) ? was.name : line.name;
}

export type Numbering = {
  numbers: Map<Row, number>;
  /** Players who are not on the sheet and lose their number to a teammate who is, as they become. */
  displaced: Player[];
};

/** Gives each ticked line a shirt: the one that it names, or the player's own, or a free one. */
export function numbering(rows: readonly Row[], squad: readonly Player[]): Numbering {
  const taken = rows.filter(({ ticked }) => ticked);
  const claimed = taken.flatMap(({ number }) => number ?? []);
  const renumbered = taken.flatMap(({ was, number }) => (was && number ? was : []));
  const others = squad.filter((player) => !renumbered.includes(player));
  const free = freeShirts([...claimed.map((number) => ({ number })), ...others]);
  const takeFree = (wanted = free[0]): number => free.splice(free.indexOf(wanted ?? 0), 1)[0] ?? 0;
  const highest = Math.max(...claimed, ...squad.map(({ number }) => number));
  // He swaps with the teammate who takes his shirt, or else gets a number beyond those in use.
  const nextShirt = ({ number }: Player): number | undefined => {
    const vacated = taken.find((row) => row.number === number)?.was?.number;
    return free.find((it) => it === vacated) ?? free.find((it) => it > highest);
  };
  const moved = others
    .filter(({ number }) => claimed.includes(number))
    .map((player) => inShirt(player, takeFree(nextShirt(player))));
  const ownNumber = ({ was }: Row): number | undefined =>
    (moved.find(({ id }) => id === was?.id) ?? was)?.number;
  return {
    numbers: new Map(taken.map((row) => [row, row.number ?? ownNumber(row) ?? takeFree()])),
    displaced: moved.filter(({ id }) => !taken.some(({ was }) => was?.id === id)),
  };
}
