import type { Player } from "@/rules/core/model";
import { areAlike, isPartOf, isUnnamed, wordsOf, type Words } from "@/rules/teams/names";

/** A line as it is looked for. `playerId` is who the analyst says it is, or `null` for nobody. */
export type Sought = { number?: number; words: Words; playerId?: string | null };

/** A player with the names that he goes by: his own, and the one on his shirt. */
export type Known = { player: Player; names: Words[] };

export function knownAs(player: Player): Known {
  const names = isUnnamed(player) ? [] : [player.name, player.shirtName ?? ""];
  return { player, names: names.map(wordsOf).filter((words) => words.length > 0) };
}

/** A name on a shirt is short, so only a line that says no more than it does can be known by it. */
export function goesBy({ names: [name, onShirt] }: Known, words: Words): boolean {
  return (!!name && areAlike(words, name)) || (!!onShirt && isPartOf(words, onShirt));
}

type Test = (line: Sought, known: Known) => boolean;

const sameShirt: Test = ({ number }, { player }) => number === player.number;
const alike: Test = ({ words }, known) => goesBy(known, words);

/** From the surest sign to the least sure. A number alone tells only where a name is missing. */
const TESTS: Test[] = [
  (line, known) => sameShirt(line, known) && alike(line, known),
  ({ words }, { names: [name = []] }) => isPartOf(words, name) && isPartOf(name, words),
  alike,
];
const byNumberAlone: Test = (line, known) =>
  sameShirt(line, known) && (line.words.length === 0 || known.names.length === 0);

export type Matching<Line> = {
  /** The squad's player whom each line names. A new player has none. */
  found: Map<Line, Player>;
  /** Lines that fit several players, or one whom another line fits as well. */
  unsure: Set<Line>;
};

/** Finds the lines' players in the squad. A player is his name, not his shirt. */
export function matchSquad<Line extends Sought>(
  squad: readonly Known[],
  lines: readonly Line[],
): Matching<Line> {
  const found = new Map<Line, Player>();
  const left = new Set(squad);
  const open = (): Line[] => lines.filter((line) => !found.has(line) && line.playerId !== null);

  function pair(fits: Test, among: readonly Line[]): void {
    for (const line of among) {
      const [known, rival] = [...left].filter((each) => fits(line, each));
      if (!known || rival) continue;
      if (among.some((other) => other !== line && !found.has(other) && fits(other, known)))
        continue;
      found.set(line, known.player);
      left.delete(known);
    }
  }

  pair(({ playerId }, { player }) => playerId === player.id, open());
  for (const fits of TESTS) pair(fits, open());
  const unsure = new Set(open().filter((line) => [...left].some((known) => alike(line, known))));
  pair(
    byNumberAlone,
    open().filter((line) => !unsure.has(line)),
  );
  return { found, unsure };
}
