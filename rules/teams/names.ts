import type { Player } from "@/rules/core/model";
import { fold } from "@/rules/core/text";

/** What a shirt with only a number is called, in each language of the app. */
const UNNAMED = /^(player|jugador|giocatore) \d+$/i;

export function isUnnamed({ name }: Pick<Player, "name">): boolean {
  return UNNAMED.test(name);
}

/** The player in another shirt. "Player 2" is called after it. */
export function inShirt<P extends Pick<Player, "name" | "number">>(player: P, number: number): P {
  const name = isUnnamed(player) ? player.name.replace(/\d+$/, String(number)) : player.name;
  return { ...player, number, name };
}

/** A name as it is compared, whatever its case, accents and word order. */
export type Words = readonly string[];

export function wordsOf(name: string): Words {
  return fold(name.replaceAll(".", " "))
    .split(/[ ,-]+/)
    .filter(Boolean);
}

const isInitial = (word: string): boolean => /^[a-zа-яα-ω]$/.test(word);

/** Whether `short` is `full` or a part of it, as "K. Mbappé" is of "Mbappé, Kylian". */
export function isPartOf(short: Words, full: Words): boolean {
  const left = [...full];
  const take = (fits: (own: string) => boolean): boolean => {
    const at = left.findIndex(fits);
    return at >= 0 && left.splice(at, 1).length > 0;
  };
  const spelled = short.filter((word) => !isInitial(word));
  if (spelled.length === 0) return short.length > 0 && short.join() === full.join();
  return (
    spelled.every((word) => take((own) => own === word)) &&
    short.filter(isInitial).every((initial) => take((own) => own.startsWith(initial)))
  );
}

/** Whether two names can be one person's. */
export function areAlike(one: Words, other: Words): boolean {
  return isPartOf(one, other) || isPartOf(other, one);
}
