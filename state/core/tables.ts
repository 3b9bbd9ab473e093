import { create } from "zustand";
import { afterPaint } from "@/device/paint";
import {
  applyChange,
  EMPTY_TABLES,
  mergeChanges,
  patchesOf,
  type Change,
  type Rule,
} from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { checkReadable, type Part } from "@/rules/safety/unreadable";
import type { Repository } from "@/storage/repository";
import { afterGesture } from "./fingersDown";
import { dismissToast, showRefusal } from "./toast";

/** What the screens show: everything saved, plus the changes still being written. */
export const useTables = create<Tables>(() => EMPTY_TABLES);

/** The changes that a failed write took back, as they were made and in order. No other is made meanwhile. */
export const useUnsaved = create<{ changes: readonly Change[] }>(() => ({ changes: [] }));

/** `settle` tells a form the outcome. */
type Pending = { change: Change; after: Tables; settle?: (refusal: Refusal | null) => void };

type Connection = {
  unreadable: readonly Part[];
  /** What the start made but could not write, such as a first install's presets. It goes out with the next change. */
  unwritten: Change;
};

type Writer = Connection & {
  repository: Repository;
  saved: Tables;
  pending: Pending[];
  writing: Promise<void> | null;
};

let writer: Writer | undefined;

function connected(): Writer {
  if (!writer) throw new Error("The stored data has not been opened.");
  return writer;
}

/** Shows `tables`, and from now on writes every change to `repository`. */
export function connect(repository: Repository, tables: Tables, connection: Connection): void {
  writer = { ...connection, repository, saved: tables, pending: [], writing: null };
  useUnsaved.setState({ changes: [] });
  useTables.setState(tables, true);
}

/** Resolves once no write is under way, to whether every change is on disk. */
export async function whenWritten(): Promise<boolean> {
  await writer?.writing;
  return useUnsaved.getState().changes.length === 0;
}

/** Writes these changes as one. If the disk fails, it spends the reserve and tries once more. */
async function write(to: Writer, changes: readonly Change[]): Promise<Refusal | null> {
  const failure = new Refusal("refusal.writeFailed");
  const commit = (): Promise<Refusal | null> =>
    to.repository.commit(mergeChanges(to.unwritten, ...changes)).then(
      () => null,
      (error: unknown) => (error instanceof Refusal ? error : failure),
    );
  let refusal = await commit();
  if (refusal === failure && (await to.repository.spendReserve())) {
    refusal = await commit();
    if (!refusal) showRefusal(new Refusal("safety.nearlyFull"));
  }
  if (!refusal) to.unwritten = {};
  return refusal;
}

/** Returns the screen to the last good value. A form keeps what was typed, and the other changes wait. */
function stop(from: Writer, refusal: Refusal): void {
  const lost = from.pending.splice(0);
  const performed = lost.filter(({ settle }) => !settle);
  // One that the store refuses, as too large say, would only be refused again.
  const hopeless = refusal.key === "refusal.writeFailed" ? undefined : lost[0];
  const changes = performed.flatMap((item) => (item === hopeless ? [] : item.change));
  useUnsaved.setState({ changes });
  useTables.setState(from.saved, true);
  for (const { settle } of lost) settle?.(refusal);
  // The toast comes last, since a change of match dismisses any toast.
  if (performed.length > 0) showRefusal(refusal);
}

async function drain(from: Writer): Promise<void> {
  await afterPaint();
  // Changes that pile up behind a slow write go out as one or, if that fails, one by one.
  for (let most = Infinity; from.pending.length > 0;) {
    const batch = from.pending.slice(0, most).map(({ change }) => change);
    const refusal = await write(from, batch);
    if (!refusal) {
      for (const { after, settle } of from.pending.splice(0, batch.length)) {
        from.saved = after;
        settle?.(null);
      }
    } else if (batch.length > 1) most = 1;
    else {
      // So that a tag waits with its flick or its place.
      await afterGesture();
      stop(from, refusal);
    }
  }
  from.writing = null;
}

async function writeUnsaved(to: Writer, changes: readonly Change[]): Promise<void> {
  const refusal = await write(to, changes);
  to.writing = null;
  if (refusal) return;
  to.saved = changes.reduce(applyChange, to.saved);
  useUnsaved.setState({ changes: [] });
  dismissToast();
  useTables.setState(to.saved, true);
}

/** Tries to write the changes that wait, and resolves to whether they are back. */
export function retryUnsaved(): Promise<boolean> {
  const [to, { changes }] = [connected(), useUnsaved.getState()];
  if (changes.length > 0) to.writing ??= writeUnsaved(to, changes);
  return whenWritten();
}

function enqueue(rule: Rule, settle?: Pending["settle"]): Change | Refusal {
  if (useUnsaved.getState().changes.length > 0) return new Refusal("safety.unsaved.first");
  const [to, before] = [connected(), useTables.getState()];
  const change = outcomeOf(() => checkReadable(before, rule(before), to.unreadable));
  if (change instanceof Refusal) return change;
  if (!settle && patchesOf(change).length === 0) return change;
  const after = applyChange(before, change);
  to.pending.push({ change, after, settle });
  to.writing ??= drain(to);
  useTables.setState(after, true);
  return change;
}

/** Shows a change at once, and writes it after the paint. A refusal is a toast, and gives `null`. */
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
