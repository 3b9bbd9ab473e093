import type { Player } from "@/rules/core/model";
import { fold } from "@/rules/core/text";

/** Words that belong to the surname that follows them. */
const PARTICLES = new Set(
  "al da dal das de del della den der di dos du el la le lo mac mc st ten ter van von".split(" "),
);
const SUFFIXES = new Set("jr junior sr filho ii iii".split(" "));
/** Korean family names, which come before a hyphenated given name. */
const FAMILY_FIRST = new Set(
  "bae cho choi han hong hwang jeong jung kang ki kim kwon lee oh paik park seol son yang".split(
    " ",
  ),
);

const isCapitals = (word: string): boolean => /^\p{Lu}[\p{Lu}'’-]{2,}$/u.test(word);
const isInitial = (word: string): boolean => /^(\p{Lu}\.)+$|^\p{Lu}$/u.test(word);

function familyComesFirst([first = "", second = "", ...more]: string[]): boolean {
  if (more.length > 0 || !/^\p{L}{1,6}-\p{L}{1,6}$/u.test(second)) return false;
  return /-\p{Ll}/u.test(second) || FAMILY_FIRST.has(fold(first));
}

/** What a shirt would show for this name: "De Bruyne", "van Dijk", "Son", "Neymar Jr". */
export function suggestShirtName(name: string): string {
  const [beforeComma = ""] = name.split(",");
  if (name.includes(",") && beforeComma.trim() !== "") return beforeComma.trim();
  const words = name.split(" ");
  const last = words.at(-1) ?? "";
  if (words.length === 1 || /\d/.test(last) || isInitial(last)) return name;
  const capitals = words.filter((word) => isCapitals(word) && !SUFFIXES.has(fold(word)));
  const particle = words.slice(0, -1).findIndex((word) => PARTICLES.has(fold(word)));
  if (capitals.length > 0 && words.some((word) => /^\p{Lu}\p{Ll}/u.test(word))) {
    return words.filter((word, at) => capitals.includes(word) || at === particle).join(" ");
  }
  if (familyComesFirst(words)) return words[0] ?? name;
  if (particle >= 0) return words.slice(particle).join(" ");
  return words.slice(SUFFIXES.has(fold(last)) ? -2 : 1).join(" ");
}

type Named = Pick<Player, "id" | "number" | "name" | "shirtName">;

function withInitial({ name }: Named, shown: string): string {
  const initial = /\p{L}/u.exec(name.replace(shown, ""))?.[0];
  return initial && name.includes(shown) ? `${initial}. ${shown}` : shown;
}

/** Ever longer ways to tell teammates apart. The last cannot fail, as shirt numbers are unique. */
const DISTINCTIONS: ((player: Named, shown: string) => string)[] = [
  withInitial,
  ({ name }) => name,
  ({ number }, shown) => `${shown} ${number}`,
];

/** Each teammate's shirt name, by id. Two who would read the same become "B. Silva" and "D. Silva". */
export function shirtNamesOf(squad: readonly Named[]): Map<string, string> {
  const plain = (player: Named): string => player.shirtName ?? suggestShirtName(player.name);
  const shown = new Map(squad.map((player) => [player.id, plain(player)]));
  for (const distinguish of DISTINCTIONS) {
    const keys = squad.map(({ id }) => fold(shown.get(id) ?? ""));
    const alike = squad.filter((_, at) => keys.some((key, to) => to !== at && key === keys[at]));
    if (alike.length === 0) break;
    for (const player of alike) shown.set(player.id, distinguish(player, plain(player)));
  }
  return shown;
}
