import { LIMITS } from "@/rules/core/model";
import type { Item } from "./item";
import { scanSheet } from "./scan";
import type { Group, Post } from "./words";

export const LONGEST_SHEET = 20_000;

/** Why a line may be no player, or may have been misread. It starts unticked. */
export type Doubt =
  | "notPlayer"
  | "remark"
  | "noNumber"
  | "manyNumbers"
  | "badNumber"
  | "noName"
  | "nameLong"
  | "lineLong"
  | "numberLast";

export type SheetLine = {
  /** Stays the same while other lines are edited. */
  key: string;
  text: string;
  number?: number;
  /** Empty for a shirt with only a number. */
  name: string;
  post?: Post;
  group?: Group;
  doubt?: Doubt;
};

/** `shape` is the formation that it names, such as `4-2-3-1`. */
export type Sheet = { lines: SheetLine[]; shape?: string; isCut: boolean };

function shirtOf({ numbers: [written] }: Item): number | undefined {
  // A spreadsheet may write 7 as `7.0`.
  const number = Number(written?.replace(",", "."));
  return Number.isInteger(number) && number >= 1 && number <= LIMITS.shirtNumber
    ? number
    : undefined;
}

const hasName = ({ name }: Item): boolean => /\p{L}/u.test(name);
const hasNumber = ({ numbers }: Item): boolean => numbers.length > 0;
const endsInLowerCase = ({ name }: Item): boolean => /(^| )\p{Ll}\S*$/u.test(name);

function ownDoubt(item: Item): Doubt | undefined {
  if (item.isUnread) return "lineLong";
  if (item.group === "others") return "notPlayer";
  if (item.name.length > LIMITS.playerName) return "nameLong";
  if (item.isRemark || !(hasName(item) || hasNumber(item))) return "remark";
  if (item.numbers.length > 1) return "manyNumbers";
  return hasNumber(item) && !shirtOf(item) ? "badNumber" : undefined;
}

/** A line is doubtful too if it is not written as the others are. */
function doubtsOf(items: readonly Item[]): (Doubt | undefined)[] {
  const sound = items.filter((item) => !ownDoubt(item));
  const share = (has: (item: Item) => boolean): number => sound.filter(has).length / sound.length;
  const numbered = share(hasNumber) >= 0.5;
  const named = share((item) => hasNumber(item) && hasName(item)) > share((item) => !hasName(item));
  const capitalised = share(endsInLowerCase) < 0.5;
  const numberLast = share((item) => item.numberLast === true) > 0.5;
  return items.map((item) => {
    const own = ownDoubt(item);
    if (own) return own;
    if (capitalised && endsInLowerCase(item)) return "remark";
    if (numbered && !hasNumber(item)) return "noNumber";
    if (!hasName(item) && (named || !numbered)) return "noName";
    // Among `7 Saka` and his like, `Under 15` is a title and `Rice, 25` has an age.
    return item.numberLast && !numberLast ? "numberLast" : undefined;
  });
}

/** Reads a team sheet as people send it: a list, a table, a message or a line of a report. */
export function readSheet(text: string): Sheet {
  const { items, ...rest } = scanSheet(text.length > LONGEST_SHEET ? "" : text);
  const doubts = doubtsOf(items);
  const seen = new Map<string, number>();
  const lines = items.map((item, at): SheetLine => {
    const { text: written, post, group } = item;
    const earlier = seen.get(written) ?? 0;
    seen.set(written, earlier + 1);
    const name = hasName(item) ? item.name.slice(0, LIMITS.playerName).trim() : "";
    const key = `${earlier} ${written}`;
    return { key, text: written, number: shirtOf(item), name, post, group, doubt: doubts[at] };
  });
  return { lines, ...rest };
}
