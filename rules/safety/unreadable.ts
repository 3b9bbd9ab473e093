import { applyChange, patchesOf, type Change } from "@/rules/core/change";
import { MATCH_COLLECTIONS } from "@/rules/core/currentMatch";
import { COLLECTIONS, type Collection, type Tables } from "@/rules/core/model";
import { REFERENCES, targetsIn, type Target } from "@/rules/core/references";
import { Refusal } from "@/rules/core/refusal";

/** What is stored under one key: a collection, or the journal of a change to several. */
export type Part = Collection | "journal";
/** `dropped` is a failed read that the phone will not try again until the app is restarted. */
export const UNREADABILITIES = ["failed", "dropped", "damaged", "newer"] as const;
export type Unreadability = (typeof UNREADABILITIES)[number];
export type Unreadable = Partial<Record<Part, Unreadability>>;

/** The stored rows that failed their check, as they were found. */
export type SetAside = Partial<Record<Collection, readonly unknown[]>>;

/** What must be known to judge any change to a collection. */
const JUDGED_BY: Partial<Record<Collection, readonly Collection[]>> = {
  players: ["teams"],
  actionTypes: ["categories"],
  grids: ["gridCells"],
  gridCells: ["grids", "actionTypes"],
  matchPlayers: ["matches", "players", "substitutions"],
  events: ["matches", "actionTypes"],
  substitutions: ["matches", "players", "matchPlayers", "bookings"],
  bookings: ["matches", "players", "substitutions"],
  notes: ["matches"],
  noteDrafts: ["matches"],
  halfEntries: ["matches"],
  kicks: ["matches"],
  videos: ["matches"],
};

export function partsOf(unreadable: Unreadable): Part[] {
  return ["journal" as const, ...COLLECTIONS].filter((part) => unreadable[part]);
}

export function countSetAside(setAside: SetAside): number {
  return Object.values(setAside).reduce((count, rows) => count + rows.length, 0);
}

/** The collections that may refer to something that a change takes away. */
function referrersTo(tables: Tables, change: Change): Collection[] {
  const after = applyChange(tables, change);
  const withdraws = (target: Target): boolean => {
    const left = targetsIn(after, target);
    return [...targetsIn(tables, target)].some((id) => !left.has(id));
  };
  const sides = (now: Tables): string =>
    now.matches.map((match) => `${match.id} ${match.homeTeamId} ${match.awayTeamId}`).join();
  return [
    ...(sides(tables) === sides(after)
      ? []
      : (["teams", "players", ...MATCH_COLLECTIONS] as const)),
    ...REFERENCES.filter(({ to }) => withdraws(to)).map(({ from }) => from),
  ];
}

/** The parts that a change writes, relies on or could leave dangling. */
function partsAffected(tables: Tables, change: Change): Part[] {
  const written = patchesOf(change).flatMap(([collection]): Part[] => [
    // An unreadable journal may hold a later value of any collection.
    "journal",
    collection,
    ...(JUDGED_BY[collection] ?? []),
  ]);
  return [...written, ...referrersTo(tables, change)];
}

/** Passes a change through, or refuses it by naming the unreadable data that it concerns. */
export function checkReadable(tables: Tables, change: Change, unreadable: readonly Part[]): Change {
  if (unreadable.length === 0) return change;
  const part = partsAffected(tables, change).find((affected) => unreadable.includes(affected));
  if (part) throw new Refusal("safety.locked", { part });
  return change;
}
