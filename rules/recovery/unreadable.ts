import { applyChange, findRow, patchesOf, type Change } from "@/rules/core/change";
import { COLLECTIONS, type Collection, type Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { MATCH_COLLECTIONS } from "@/rules/match/match";

/** What is stored under one key: a collection, or the journal of a change to several. */
export type Part = Collection | "journal";
export type Unreadability = "failed" | "damaged" | "newer";
export type Unreadable = Partial<Record<Part, Unreadability>>;

type Links = Partial<Record<Collection, readonly Collection[]>>;

const REFERRED_TO_BY: Links = {
  teams: ["players", "matches", "gridCells", "settings"],
  players: ["matchPlayers", "events", "substitutions", "bookings", "gridCells", "settings"],
  matches: MATCH_COLLECTIONS,
  actionTypes: ["events", "gridCells"],
  grids: ["gridCells", "settings"],
};

/** What must be known to judge any change to a collection. */
const JUDGED_BY: Links = {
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
  videos: ["matches"],
};

export function partsOf(unreadable: Unreadable): Part[] {
  return ["journal" as const, ...COLLECTIONS].filter((part) => unreadable[part]);
}

/** Everything in a collection that a row elsewhere can refer to. */
function targetsIn(tables: Tables, collection: Collection): (string | number)[] {
  const ids = tables[collection].map(({ id }) => id);
  if (collection === "matches") {
    return [...ids, ...tables.matches.flatMap((match) => [match.homeTeamId, match.awayTeamId])];
  }
  if (collection !== "actionTypes") return ids;
  const adjectives = tables.actionTypes.flatMap((action) =>
    action.adjectives.map(({ key }) => `${action.id}:${key}`),
  );
  return [...ids, ...adjectives];
}

function withdrawsFrom(tables: Tables, change: Change, collection: Collection): boolean {
  const left = new Set(targetsIn(applyChange(tables, change), collection));
  return targetsIn(tables, collection).some((target) => !left.has(target));
}

/** The parts that a change writes, relies on or could leave dangling. */
function partsAffected(tables: Tables, change: Change): Part[] {
  const parts = patchesOf(change).flatMap(([collection]): Part[] => {
    const referrers = REFERRED_TO_BY[collection];
    return [
      // An unreadable journal may hold a later value of any collection.
      "journal",
      collection,
      ...(JUDGED_BY[collection] ?? []),
      ...(referrers && withdrawsFrom(tables, change, collection) ? referrers : []),
    ];
  });
  const addsMatch = change.matches?.put?.some(({ id }) => !findRow(tables.matches, id));
  return addsMatch ? [...parts, "teams", "players", ...MATCH_COLLECTIONS] : parts;
}

/** Passes a change through, or refuses it by naming the unreadable data that it concerns. */
export function checkReadable(tables: Tables, change: Change, unreadable: readonly Part[]): Change {
  if (unreadable.length === 0) return change;
  const part = partsAffected(tables, change).find((affected) => unreadable.includes(affected));
  if (part) throw new Refusal("safety.locked", { part });
  return change;
}
