import { create } from "zustand";
import {
  applyChange,
  EMPTY_TABLES,
  findRow,
  mergeChanges,
  patchesOf,
  type Change,
  type Rule,
} from "@/rules/core/change";
import type { MatchEvent, Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { MATCH_COLLECTIONS, selectMatch } from "@/rules/match/match";
import { checkReadable, type Part } from "@/rules/recovery/unreadable";
import type { Repository } from "@/storage/repository";
import { createTakenBack, type TakenBack } from "./failedChanges";
import { showRefusal } from "./toast";

/** What the screens show: everything saved, plus the changes still being written. */
export const useTables = create<Tables>(() => EMPTY_TABLES);

type Pending = {
  rule: Rule;
  change: Change;
  after: Tables;
  /** Tells a form the outcome. */
  settle?: (refusal: Refusal | null) => void;
};

type Connection = {
  unreadable: readonly Part[];
  /** What is shown as saved but could not be written yet. It goes out with the next change. */
  owed: Change;
};

type Writer = Connection & {
  repository: Repository;
  saved: Tables;
  pending: Pending[];
  draining: Promise<void> | null;
  takenBack: TakenBack;
};

let writer: Writer | undefined;

/** Shows `tables`, and from now on writes every change to `repository`. */
export function connect(
  repository: Repository,
  tables: Tables,
  connection: Connection = { unreadable: [], owed: {} },
): void {
  const takenBack = createTakenBack(perform);
  writer = { ...connection, repository, saved: tables, pending: [], draining: null, takenBack };
  useTables.setState(tables, true);
}

/** Resolves once every change made so far has been written or taken back. */
export async function whenWritten(): Promise<void> {
  await writer?.draining;
}

/** Why a write did not go through, as a message for the user. */
function refusalOf(error: unknown): Refusal {
  return error instanceof Refusal ? error : new Refusal("refusal.writeFailed");
}

function onlyEvents({ change }: Pending): boolean {
  return Object.keys(change).every((collection) => collection === "events");
}

/** Taps that piled up behind a slow write go out together; any other change goes alone. */
function batchSize(pending: readonly Pending[]): number {
  const other = pending.findIndex((item) => !onlyEvents(item));
  return other < 0 ? pending.length : Math.max(1, other);
}

function concernsMatch({ change }: Pending): boolean {
  return patchesOf(change).some(([collection]) => MATCH_COLLECTIONS.includes(collection));
}

/** Works out the waiting changes again on the last saved data, and returns the outcome. */
function redo(from: Writer, failed: readonly Pending[], refusal: Refusal): Tables {
  let tables = from.saved;
  // What was tagged in a new match that could not be saved must not land in the old one.
  const matchLost = failed.some(({ after }) => selectMatch(after)?.id !== selectMatch(tables)?.id);
  from.pending = from.pending.flatMap((item) => {
    try {
      if (matchLost && concernsMatch(item)) throw refusal;
      const change = checkReadable(tables, item.rule(tables), from.unreadable);
      tables = applyChange(tables, change);
      return [{ ...item, change, after: tables }];
    } catch (error) {
      item.settle?.(refusalOf(error));
      return [];
    }
  });
  return tables;
}

/** The events that these taps added and that are now gone, as far as each had been entered. */
function tagsLost(failed: readonly Pending[], shown: Tables, left: Tables): MatchEvent[] {
  const puts = failed.flatMap(({ change, settle }) => (settle ? [] : (change.events?.put ?? [])));
  return [...new Set(puts.map(({ id }) => id))]
    .filter((id) => !findRow(left.events, id))
    .flatMap((id) => findRow(shown.events, id) ?? [])
    .filter(({ matchId }) => matchId === selectMatch(left)?.id);
}

function takeBack(from: Writer, failed: readonly Pending[], refusal: Refusal): void {
  const tables = redo(from, failed, refusal);
  const tags = tagsLost(failed, useTables.getState(), tables);
  useTables.setState(tables, true);
  // The toast comes last, since those who watch the tables dismiss toasts when the match changes.
  if (tags.length > 0 && refusal.key === "refusal.writeFailed") from.takenBack.add(tags, tables);
  else showRefusal(refusal);
}

async function drain(from: Writer): Promise<void> {
  try {
    while (from.pending.length > 0) {
      const batch = from.pending.slice(0, batchSize(from.pending));
      const merged = mergeChanges(from.owed, ...batch.map(({ change }) => change));
      const refusal = await from.repository.commit(merged).then(() => null, refusalOf);
      from.pending.splice(0, batch.length);
      for (const item of batch) {
        if (!refusal) from.saved = item.after;
        item.settle?.(refusal);
      }
      if (refusal) takeBack(from, batch, refusal);
      else {
        from.owed = {};
        if (merged.events?.put?.length) from.takenBack.remind(useTables.getState());
      }
    }
  } finally {
    from.draining = null;
  }
}

function enqueue(rule: Rule, settle?: Pending["settle"]): Change | Refusal {
  if (!writer) throw new Error("The stored data has not been opened.");
  const { unreadable } = writer;
  const tables = useTables.getState();
  const change = outcomeOf(() => checkReadable(tables, rule(tables), unreadable));
  if (change instanceof Refusal) return change;
  const after = applyChange(tables, change);
  writer.pending.push({ rule, change, after, settle });
  writer.draining ??= drain(writer);
  useTables.setState(after, true);
  return change;
}

/** Shows a change at once and writes it behind. A refusal is a toast, and gives `null`. */
export function perform(rule: Rule): Change | null {
  const change = enqueue(rule);
  if (!(change instanceof Refusal)) return change;
  showRefusal(change);
  return null;
}

/** For forms: resolves to `null` once the change is on disk, or to the refusal to show. */
export function submit(rule: Rule): Promise<Refusal | null> {
  return new Promise((settle) => {
    const change = enqueue(rule, settle);
    if (change instanceof Refusal) settle(change);
  });
}
