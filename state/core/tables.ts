import { create } from "zustand";
import {
  applyChange,
  EMPTY_TABLES,
  mergeChanges,
  type Change,
  type Rule,
} from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { lacksGround, rerun, type Attempt } from "@/rules/safety/retry";
import { checkReadable, type Part } from "@/rules/safety/unreadable";
import type { Repository } from "@/storage/repository";
import { createFailedChanges, type FailedChanges } from "./failedChanges";
import { showRefusal } from "./toast";

/** What the screens show: everything saved, plus the changes still being written. */
export const useTables = create<Tables>(() => EMPTY_TABLES);

type Pending = Attempt & {
  after: Tables;
  /** Tells a form the outcome. */
  settle?: (refusal: Refusal | null) => void;
  /** Set once it has failed together with others, any of which may have been the cause. */
  goesAlone?: boolean;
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
  failed: FailedChanges;
};

let writer: Writer | undefined;
let made = 0;

/** Shows `tables`, and from now on writes every change to `repository`. */
export function connect(
  repository: Repository,
  tables: Tables,
  connection: Connection = { unreadable: [], owed: {} },
): void {
  const failed = createFailedChanges(useTables.getState, perform);
  writer = { ...connection, repository, saved: tables, pending: [], draining: null, failed };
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

function guarded({ unreadable }: Writer, rule: Rule): Rule {
  return (tables) => checkReadable(tables, rule(tables), unreadable);
}

/** Takes back a change and those that rest on it, and works out the others again without them. */
function takeBack(from: Writer, failed: Pending, refusal: Refusal): void {
  const lost = [failed];
  let before = from.saved;
  from.pending = from.pending.flatMap((item) => {
    const change = lacksGround(item, before) ? refusal : rerun(guarded(from, item.rule), before);
    if (change instanceof Refusal) {
      lost.push(item);
      return [];
    }
    const redone = { ...item, before, change, after: applyChange(before, change) };
    before = redone.after;
    return redone;
  });
  useTables.setState(before, true);
  // A form keeps what was typed, and shows the refusal itself.
  for (const { settle } of lost) settle?.(refusal);
  const unattended = lost.filter(({ settle }) => !settle);
  if (unattended.length === 0) return;
  // The toast comes last, since those who watch the tables dismiss toasts when the match changes.
  const offered = refusal.key === "refusal.writeFailed" && from.failed.hold(unattended);
  if (!offered) showRefusal(refusal);
}

/** Changes that piled up behind a slow write go out as one. */
async function writeNext(from: Writer, first: Pending): Promise<void> {
  const batch = first.goesAlone ? [first] : [...from.pending];
  const merged = mergeChanges(from.owed, ...batch.map(({ change }) => change));
  const refusal = await from.repository.commit(merged).then(() => null, refusalOf);
  if (refusal && batch.length > 1) {
    for (const item of batch) item.goesAlone = true;
    return;
  }
  from.pending.splice(0, batch.length);
  if (refusal) return takeBack(from, first, refusal);
  from.owed = {};
  for (const item of batch) {
    from.saved = item.after;
    item.settle?.(null);
  }
  from.failed.noteSaved(merged);
}

async function drain(from: Writer): Promise<void> {
  try {
    while (from.pending[0]) await writeNext(from, from.pending[0]);
  } finally {
    from.draining = null;
  }
}

function enqueue(rule: Rule, settle?: Pending["settle"]): Change | Refusal {
  if (!writer) throw new Error("The stored data has not been opened.");
  const before = useTables.getState();
  const workOut = guarded(writer, rule);
  const change = outcomeOf(() => workOut(before));
  if (change instanceof Refusal) {
    return writer.failed.retryFor(rule) ? enqueue(rule, settle) : change;
  }
  const after = applyChange(before, change);
  writer.pending.push({ rule, before, change, after, settle, order: (made += 1) });
  writer.draining ??= drain(writer);
  useTables.setState(after, true);
  return change;
}

/**
 * Shows a change at once and writes it behind. A refusal is a toast, and gives `null`. If the write
 * fails, the change is taken back and a toast offers Retry, which runs `rule` again.
 */
export function perform(rule: Rule): Change | null {
  const change = enqueue(rule);
  if (!(change instanceof Refusal)) return change;
  showRefusal(change);
  return null;
}

/** For forms: resolves to `null` once the change is on disk, or to the refusal for the caller to show. */
export function submit(rule: Rule): Promise<Refusal | null> {
  return new Promise((settle) => {
    const change = enqueue(rule, settle);
    if (change instanceof Refusal) settle(change);
  });
}
