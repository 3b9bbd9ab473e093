import { create } from "zustand";
import { applyChange, EMPTY_TABLES, mergeChanges, type Change, type Rule } from "@/rules/change";
import type { Tables } from "@/rules/model";
import { outcomeOf, Refusal } from "@/rules/refusal";
import type { Repository } from "@/storage/repository";
import { showRefusal } from "./toast";

/** What the screens show: everything saved, plus the changes still being written. */
export const useTables = create<Tables>(() => EMPTY_TABLES);

type Pending = {
  rule: Rule;
  change: Change;
  after: Tables;
  settle: (refusal: Refusal | null) => void;
};
type Writer = { repository: Repository; saved: Tables; pending: Pending[] };

let writer: Writer | undefined;

/** Shows `tables`, and from now on writes every change to `repository`. */
export function connect(repository: Repository, tables: Tables): void {
  writer = { repository, saved: tables, pending: [] };
  useTables.setState(tables, true);
}

function onlyEvents({ change }: Pending): boolean {
  return Object.keys(change).every((collection) => collection === "events");
}

/** Taps that piled up behind a slow write go out together; any other change goes alone. */
function batchSize(pending: readonly Pending[]): number {
  const other = pending.findIndex((item) => !onlyEvents(item));
  return other < 0 ? pending.length : Math.max(1, other);
}

/** Returns to the last saved data, and works out the later changes again on top of it. */
function rollBack(from: Writer): void {
  let tables = from.saved;
  from.pending = from.pending.flatMap((item) => {
    const change = outcomeOf(() => item.rule(tables));
    if (change instanceof Refusal) {
      item.settle(change);
      return [];
    }
    tables = applyChange(tables, change);
    return [{ ...item, change, after: tables }];
  });
  useTables.setState(tables, true);
}

async function drain(from: Writer): Promise<void> {
  while (from.pending.length > 0) {
    const batch = from.pending.slice(0, batchSize(from.pending));
    const refusal = await from.repository
      .commit(mergeChanges(...batch.map(({ change }) => change)))
      .then(
        () => null,
        (error) => (error instanceof Refusal ? error : new Refusal("refusal.writeFailed")),
      );
    from.pending.splice(0, batch.length);
    for (const item of batch) {
      if (!refusal) from.saved = item.after;
      item.settle(refusal);
    }
    if (refusal) {
      rollBack(from);
      showRefusal(refusal);
    }
  }
}

function enqueue(rule: Rule, settle: Pending["settle"]): Change | Refusal {
  if (!writer) throw new Error("The stored data has not been opened.");
  const change = outcomeOf(() => rule(useTables.getState()));
  if (change instanceof Refusal) return change;
  const after = applyChange(useTables.getState(), change);
  writer.pending.push({ rule, change, after, settle });
  if (writer.pending.length === 1) void drain(writer);
  useTables.setState(after, true);
  return change;
}

/** Shows a change at once and writes it behind. A refusal is a toast, and gives `null`. */
export function perform(rule: Rule): Change | null {
  const change = enqueue(rule, () => undefined);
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
