import { applyChange, findRow, mergeChanges, type Change } from "./change";
import { collectionOf, ENTRY_COLLECTIONS, isEvent, playersIn } from "./entries";
import { findAdjective } from "./library";
import { checkHistory, hasLeft, lineupAt } from "./lineup";
import { selectMatch } from "./match";
import { LIMITS, type Booking, type Entry, type Tables } from "./model";
import { Refusal, required } from "./refusal";
import { changeSettings, defaultFields, selectSettings } from "./settings";
import { findMember, selectSquads, sideOfTeam } from "./squads";
import { compareMoments } from "./time";

/** Hands out the next entry id. */
export type NextId = () => number;

/** A note's text as it is stored. */
export function cleanNote(typed: string): string {
  const text = typed.trim();
  if (text === "") throw new Refusal("refusal.noteEmpty");
  if (text.length > LIMITS.noteLength) {
    throw new Refusal("refusal.noteTooLong", { length: text.length, limit: LIMITS.noteLength });
  }
  return text;
}

function checkReferences(tables: Tables, entry: Entry): void {
  if (entry.matchId !== selectMatch(tables)?.id) throw new Refusal("refusal.gone");
  const squads = required(selectSquads(tables));
  const members = playersIn(entry).map((playerId) => required(findMember(squads, playerId)));
  if ("teamId" in entry) {
    if (entry.teamId !== null) required(sideOfTeam(squads, entry.teamId));
    if (members[0] && members[0].teamId !== entry.teamId) throw new Refusal("refusal.gone");
  }
  if (!isEvent(entry)) return;
  const action = required(findRow(tables.actionTypes, entry.actionTypeId));
  if (entry.adjective) required(findAdjective(action, entry.adjective));
}

function yellowsOf(bookings: readonly Booking[], playerId: string): Booking[] {
  return bookings
    .filter((booking) => booking.playerId === playerId && booking.card === "yellow")
    .sort(compareMoments);
}

/** The entry to edit or delete in place of this one: an automatic red stands for its second yellow. */
export function sourceOf(tables: Tables, entry: Entry): Entry {
  if (!("card" in entry) || !entry.automatic) return entry;
  return yellowsOf(tables.bookings, entry.playerId)[1] ?? entry;
}

/** Gives each player with two yellows one automatic red, just after the second, and nobody else. */
function automaticReds(bookings: readonly Booking[], nextId: NextId): Change {
  const put: Booking[] = [];
  const remove: number[] = [];
  for (const playerId of new Set(bookings.map((booking) => booking.playerId))) {
    const second = yellowsOf(bookings, playerId)[1];
    const reds = bookings.filter((booking) => booking.automatic && booking.playerId === playerId);
    const kept = second && reds.find((red) => red.id > second.id);
    remove.push(...reds.filter((red) => red !== kept).map((red) => red.id));
    if (second && (kept?.period !== second.period || kept.clockMs !== second.clockMs)) {
      put.push({ ...second, id: kept?.id ?? nextId(), card: "red", automatic: true });
    }
  }
  return { bookings: { put, remove } };
}

/** Adds what follows from a change to substitutions or cards, and refuses an impossible history. */
function withConsequences(tables: Tables, change: Change, nextId: NextId): Change {
  if (!change.substitutions && !change.bookings) return change;
  const reds = automaticReds(applyChange(tables, change).bookings, nextId);
  const whole = checkHistory(tables, mergeChanges(change, reds));
  const { defaultPlayerId } = selectSettings(tables);
  const defaultLeaves =
    defaultPlayerId !== null &&
    !hasLeft(lineupAt(tables), defaultPlayerId) &&
    hasLeft(lineupAt(applyChange(tables, whole)), defaultPlayerId);
  return defaultLeaves ? mergeChanges(whole, changeSettings(tables, defaultFields(null))) : whole;
}

/** Adds entries, or replaces those with the same ids. Every entry is saved through this rule. */
export function putEntries(tables: Tables, entries: readonly Entry[], nextId: NextId): Change {
  for (const entry of entries) checkReferences(tables, entry);
  const added = entries.filter((entry) => isEvent(entry) && !findRow(tables.events, entry.id));
  if (tables.events.length + added.length > LIMITS.events) {
    throw new Refusal("refusal.eventLimit", { limit: LIMITS.events });
  }
  const puts = entries.map((entry): Change => ({ [collectionOf(entry)]: { put: [entry] } }));
  return withConsequences(tables, mergeChanges(...puts), nextId);
}

export function removeEntry(tables: Tables, entry: Entry, nextId: NextId): Change {
  const { id } = sourceOf(tables, entry);
  return withConsequences(tables, { [collectionOf(entry)]: { remove: [id] } }, nextId);
}

/** The entries that a change takes away, for `putEntries` to restore. */
export function removedBy(tables: Tables, change: Change): Entry[] {
  return ENTRY_COLLECTIONS.flatMap((collection) =>
    (change[collection]?.remove ?? []).flatMap(
      (id) => findRow<Entry>(tables[collection], id) ?? [],
    ),
  );
}
