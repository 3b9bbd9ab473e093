import type { Player } from "@/rules/core/model";
import { fold } from "@/rules/core/text";
import { freeShirts } from "@/rules/teams/players";
import type { SheetPlayer } from "./sheet";

const wordsOf = (name: string): string[] => fold(name.replaceAll(".", " ")).split(/[ ,-]+/);

/** Whether `short` is `full` or a part of it, as "K. Mbappé" is of "Mbappé, Kylian". */
function isPartOf(short: readonly string[], full: readonly string[]): boolean {
  const isInitial = (word: string): boolean => /^\D?$/.test(word);
  return (
    !short.every(isInitial) &&
    short.every((word) =>
      full.some((own) => (isInitial(word) ? own.startsWith(word) : own === word)),
    )
  );
}

function areAlike(one: readonly string[], other: readonly string[]): boolean {
  return isPartOf(one, other) || isPartOf(other, one);
}

export type Found = {
  /** The squad's player whom this line updates. A new player has none. */
  was?: Player;
  /** The name to store: the sheet's, unless the squad has more of it. */
  name: string;
  /** Whether that is another person's name altogether, on the same shirt. */
  renames: boolean;
};

export type Matching = {
  found: Map<SheetPlayer, Found>;
  /** Players who are not on the sheet, and lose their number to a teammate who is. */
  displaced: { player: Player; number: number }[];
};

/** Finds the sheet's players in the squad: by name and number, then by name, then by number. */
export function matchSquad(squad: readonly Player[], listed: readonly SheetPlayer[]): Matching {
  const words = new Map([...squad, ...listed].map((each) => [each, wordsOf(each.name)]));
  const of = (each: Player | SheetPlayer): string[] => words.get(each) ?? [];
  const alike = (line: SheetPlayer, player: Player): boolean => areAlike(of(line), of(player));
  const sameShirt = (line: SheetPlayer, player: Player): boolean => line.number === player.number;

  const pairs = new Map<SheetPlayer, Player>();
  const left = new Set(squad);
  const both: typeof alike = (line, player) => sameShirt(line, player) && alike(line, player);
  for (const fits of [both, alike, sameShirt]) {
    const open = listed.filter((line) => !pairs.has(line));
    for (const line of open) {
      const [player, rival] = [...left].filter((each) => fits(line, each));
      if (!player || rival || open.some((other) => other !== line && fits(other, player))) continue;
      pairs.set(line, player);
      left.delete(player);
    }
  }

  const matchOf = (line: SheetPlayer): Found => {
    const was = pairs.get(line);
    const fuller = was && isPartOf(of(line), of(was)) && !isPartOf(of(was), of(line));
    return { was, name: fuller ? was.name : line.name, renames: !!was && !alike(line, was) };
  };
  const vacated = [...pairs.values()].map(({ number }) => number);
  const free = freeShirts([...listed, ...left]).sort(
    (a, b) => Number(vacated.includes(b)) - Number(vacated.includes(a)),
  );
  return {
    found: new Map(listed.map((line) => [line, matchOf(line)])),
    displaced: [...left]
      .filter((player) => listed.some((line) => sameShirt(line, player)))
      .map((player, at) => ({ player, number: free[at] ?? player.number })),
  };
}
