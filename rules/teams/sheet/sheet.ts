import { LIMITS } from "@/rules/core/model";
import type { Item } from "./item";
import { scanSheet } from "./scan";
import type { Post } from "./words";

export const LONGEST_SHEET = 20_000;
export const USUAL_STARTERS = 11;

export type SheetPlayer = Post & {
  number: number;
  name: string;
  /** Left out if the sheet sets no lineup. */
  status?: "starter" | "reserve";
  /** The sheet gave a position that could not be read. */
  unclearPost: boolean;
};

export type Fault =
  | "notPlayer"
  | "noNumber"
  | "manyNumbers"
  | "badNumber"
  | "usedTwice"
  | "noName"
  | "nameLong"
  | "numberLast";

/** A player, or a line that is left out and why. `wearer` has the number that was used twice. */
export type SheetLine =
  | { text: string; player: SheetPlayer; fault?: undefined }
  | { text: string; player?: undefined; fault: Fault; wearer?: string };

export type Sheet = {
  lines: SheetLine[];
  players: SheetPlayer[];
  /** Whether the sheet itself says who starts. */
  namesStarters: boolean;
  /** The formation that it names, such as `4-2-3-1`. */
  shape?: string;
};

/** A spreadsheet may write 7 as `7.0`. */
const shirtOf = (written = ""): number => Number(written.replace(",", "."));

function faultOf({ numbers, name, group }: Item): Fault | undefined {
  const number = shirtOf(numbers[0]);
  if (group === "others") return "notPlayer";
  if (numbers.length === 0) return "noNumber";
  if (numbers.length > 1) return "manyNumbers";
  if (!Number.isInteger(number) || number < 1 || number > LIMITS.shirtNumber) return "badNumber";
  if (!/\p{L}/u.test(name)) return "noName";
  return name.length > LIMITS.playerName ? "nameLong" : undefined;
}

/** How many items come before the first player, where `Under 15` would pass for one. */
function titleLength(items: readonly Item[]): number {
  const sound = items.filter((item) => !faultOf(item));
  const numberFirst = sound.filter(({ numberLast }) => !numberLast);
  const first = numberFirst.length * 2 >= sound.length ? numberFirst[0] : sound[0];
  return first ? items.indexOf(first) : 0;
}

/** A line that is left out may still be one of the eleven, and must not let a substitute start. */
function firstEleven(items: readonly Item[], title: number): Set<Item> {
  const people = items.filter(
    ({ group, numbers, numberLast }, at) =>
      group !== "others" && (at >= title || (numbers.length > 0 && !numberLast)),
  );
  return new Set(people.slice(0, USUAL_STARTERS));
}

/**
 * Reads a team sheet as people send it: a list, a table or a line of a report. With
 * `firstElevenStart`, one that does not say who starts begins with its starters.
 */
export function readSheet(text: string, firstElevenStart = false): Sheet {
  const { items, shape } = scanSheet(text.length > LONGEST_SHEET ? "" : text);
  const title = titleLength(items);
  const sound = items.slice(title).filter((item) => !faultOf(item));
  const namesStarters =
    sound.some(({ group }) => group === "reserve") ||
    (sound.length <= USUAL_STARTERS && sound.some(({ group }) => group === "starter"));
  const eleven = firstEleven(items, title);
  const statusOf = (item: Item): SheetPlayer["status"] => {
    if (namesStarters) return item.group === "reserve" ? "reserve" : "starter";
    if (firstElevenStart) return eleven.has(item) ? "starter" : "reserve";
  };

  const wearers = new Map<number, string>();
  const lines = items.map((item, at): SheetLine => {
    const { text: written, name, post } = item;
    const number = shirtOf(item.numbers[0]);
    const fault = faultOf(item) ?? (at < title ? "numberLast" : undefined);
    const wearer = wearers.get(number);
    if (fault) return { text: written, fault };
    if (wearer) return { text: written, fault: "usedTwice", wearer };
    wearers.set(number, name);
    const unclearPost = post !== undefined && !post.position;
    return {
      text: written,
      player: { number, name, ...post, status: statusOf(item), unclearPost },
    };
  });
  return { lines, players: lines.flatMap(({ player }) => player ?? []), namesStarters, shape };
}
