import { applyChange, findRow, mergeChanges, type Change } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import {
  collectionOf,
  ENTRY_COLLECTIONS,
  isEvent,
  lastEntryId,
  playersIn,
  type EntryCollection,
} from "@/rules/core/entries";
import {
  LIMITS,
  type Booking,
  type Entry,
  type Substitution,
  type Tables,
} from "@/rules/core/model";
import { outcomeOf, Refusal, required } from "@/rules/core/refusal";
import { compareMoments } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import { checkHistory } from "./lineup";
import { matchPlayerOf } from "./lineupEdits";
import { findMember, selectSquads, sideOfTeam } from "./squads";

/** A note's text as it is stored. */
export function cleanNote(typed: string): string {
  const text = typed.trim();
  if (text === "") throw new Refusal("refusal.noteEmpty");
  if (text.length > LIMITS.noteLength) {
    throw new Refusal("refusal.noteTooLong", { length: text.length, limit: LIMITS.noteLength });
  }
  return text;
}

function checkSubjects(tables: Tables, entry: Entry): void {
  if (entry.matchId !== selectMatch(tables)?.id) throw new Refusal("refusal.gone");
  const squads = required(selectSquads(tables));
  const members = playersIn(entry).map((playerId) => required(findMember(squads, playerId)));
  if (entry.kind === "event" || entry.kind === "substitution") {
    if (entry.teamId !== null) required(sideOfTeam(squads, entry.teamId));
    if (members[0] && members[0].teamId !== entry.teamId) throw new Refusal("refusal.gone");
  }
  if (entry.kind === "note" && entry.text === "" && !entry.starred) {
    throw new Refusal("refusal.noteEmpty");
  }
  if (!isEvent(entry)) return;
  const action = required(findRow(tables.actionTypes, entry.actionTypeId));
  if (entry.adjective) required(findAdjective(action, entry.adjective));
}

/** Whether a card's id is also another entry's. */
function isShared(tables: Tables, id: number): boolean {
  return ENTRY_COLLECTIONS.filter((name) => findRow<Entry>(tables[name], id)).length > 1;
}

function yellowsOf(bookings: readonly Booking[], playerId: string): Booking[] {
  return bookings
    .filter((booking) => booking.playerId === playerId && booking.card === "yellow")
    .sort(compareMoments);
}

/** The entry to edit or delete in place of this one: an automatic red stands for its second yellow. */
export function sourceOf(tables: Tables, entry: Entry): Entry {
  if (entry.kind !== "booking" || !entry.automatic) return entry;
  return yellowsOf(tables.bookings, entry.playerId)[1] ?? entry;
}

/**
 * Gives each player with two yellows one automatic red, just after the second, and nobody else. A red
 * takes the next id, and gives it up if the entry that it was meant for is restored or retried.
 */
function automaticReds(tables: Tables): Change {
  const { bookings } = tables;
  let lastId = lastEntryId(tables);
  const put: Booking[] = [];
  const remove: number[] = [];
  for (const playerId of new Set(bookings.map((booking) => booking.playerId))) {
    const second = yellowsOf(bookings, playerId)[1];
    const reds = bookings.filter((booking) => booking.automatic && booking.playerId === playerId);
    const kept = second && reds.find((red) => red.id > second.id && !isShared(tables, red.id));
    remove.push(...reds.filter((red) => red !== kept).map((red) => red.id));
    if (second && (kept?.period !== second.period || kept.clockMs !== second.clockMs)) {
      const { id = (lastId += 1), starred, caption } = kept ?? {};
      put.push({ ...second, id, starred, caption, card: "red", automatic: true });
    }
  }
  return { bookings: { put, remove } };
}

function concernsCards({ bookings }: Tables, change: Change): boolean {
  const takesCardId = (name: EntryCollection): unknown =>
    change[name]?.put?.some(({ id }) => findRow(bookings, id));
  return change.bookings !== undefined || ENTRY_COLLECTIONS.some(takesCardId);
}

/** Adds the automatic reds that follow from a change, and refuses an impossible history. */
export function withConsequences(tables: Tables, change: Change): Change {
  const reds = concernsCards(tables, change) ? automaticReds(applyChange(tables, change)) : {};
  return checkHistory(tables, mergeChanges(change, reds));
}

/** One who is brought on must be a reserve, so one who was `out` becomes that. */
function callUp(tables: Tables, entry: Entry): Change {
  if (entry.kind !== "substitution") return {};
  const row = matchPlayerOf(tables, entry.inPlayerId);
  return row.status === "out" ? { matchPlayers: { put: [{ ...row, status: "reserve" }] } } : {};
}

/** The rows that saving these entries writes, before any check. */
export function writing(tables: Tables, entries: readonly Entry[]): Change {
  const puts = entries.map((entry): Change => ({ [collectionOf(entry)]: { put: [entry] } }));
  return mergeChanges(...puts, ...entries.map((entry) => callUp(tables, entry)));
}

/** The rows that deleting these entries removes, before any check. */
export function removing(entries: readonly Entry[]): Change {
  return mergeChanges(
    ...entries.map((entry) => ({ [collectionOf(entry)]: { remove: [entry.id] } })),
  );
}

/**
 * Adds entries, or replaces those with the same ids. Every entry is saved through this rule. The
 * substitutions `displaced` go in the same change.
 */
export function putEntries(
  tables: Tables,
  entries: readonly Entry[],
  displaced: readonly Substitution[] = [],
): Change {
  for (const entry of entries) checkSubjects(tables, entry);
  const added = entries.filter((entry) => isEvent(entry) && !findRow(tables.events, entry.id));
  if (tables.events.length + added.length > LIMITS.events) {
    throw new Refusal("refusal.eventLimit", { limit: LIMITS.events });
  }
  const change = mergeChanges(removing(displaced), writing(tables, entries));
  // A plain tag is spared the work.
  const isPlain = !change.substitutions && !concernsCards(tables, change);
  return isPlain ? change : withConsequences(tables, change);
}

/** Whether these entries could be saved. */
export function fit(tables: Tables, ...entries: Entry[]): boolean {
  return !(outcomeOf(() => putEntries(tables, entries)) instanceof Refusal);
}

export function removeEntry(
  tables: Tables,
  entry: Entry,
  along: readonly Substitution[] = [],
): Change {
  return withConsequences(tables, removing([sourceOf(tables, entry), ...along]));
}

/** The entries that a change takes away. */
export function removedBy(tables: Tables, change: Change): Entry[] {
  return ENTRY_COLLECTIONS.flatMap((collection) =>
    (change[collection]?.remove ?? []).flatMap(
      (id) => findRow<Entry>(tables[collection], id) ?? [],
    ),
  );
}
