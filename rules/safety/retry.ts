import {
  applyChange,
  fieldsChanged,
  findRow,
  patchesOf,
  type Change,
  type Keyed,
  type Rule,
} from "@/rules/core/change";
import { MATCH_COLLECTIONS, selectMatch } from "@/rules/core/currentMatch";
import type { Collection, Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";

/** A rule, with the change that it made to `before`. `order` counts up as the user acts. */
export type Attempt = { rule: Rule; before: Tables; change: Change; order: number };

type Touched = { collection: Collection; id: Keyed["id"] };

export function rowsTouched(change: Change): Touched[] {
  return patchesOf(change).flatMap(([collection, { put = [], remove = [] }]) =>
    [...put.map(({ id }) => id), ...remove].map((id) => ({ collection, id })),
  );
}

const rowIn = (tables: Tables, { collection, id }: Touched): Keyed | undefined =>
  findRow<Keyed>(tables[collection], id);

/** Runs a rule on data that it was not made for. Whatever it throws must not stop the writing. */
export function rerun(rule: Rule, tables: Tables): Change | Refusal {
  try {
    return rule(tables);
  } catch (error) {
    return error instanceof Refusal ? error : new Refusal("refusal.gone");
  }
}

function isOfAnotherMatch({ before, change }: Attempt, tables: Tables): boolean {
  return concernsMatch(change) && selectMatch(before)?.id !== selectMatch(tables)?.id;
}

/** Whether an attempt was made in a match, or to a row, that `tables` does not have. */
export function lacksGround(attempt: Attempt, tables: Tables): boolean {
  const isGone = (row: Touched): unknown => rowIn(attempt.before, row) && !rowIn(tables, row);
  return isOfAnotherMatch(attempt, tables) || rowsTouched(attempt.change).some(isGone);
}

/**
 * Whether making an attempt again, which leads from `tables` to `again`, would change nothing, or
 * would put an old value over a later one: an earlier keystroke over the text typed since. A rule that
 * builds on the later value, as one that adds a stroke does, is not outdated.
 */
function isOutdated({ before, change }: Attempt, tables: Tables, again: Tables): boolean {
  const first = applyChange(before, change);
  const rows = rowsTouched(change);
  const differing = (row: Touched, a: Tables, b: Tables): string[] =>
    fieldsChanged(rowIn(a, row), rowIn(b, row));
  const overwrites = (row: Touched): boolean => {
    const [since, anew] = [differing(row, before, tables), differing(row, first, again)];
    const written = differing(row, tables, again);
    return differing(row, before, first).some(
      (field) => since.includes(field) && written.includes(field) && !anew.includes(field),
    );
  };
  return rows.every((row) => differing(row, tables, again).length === 0) || rows.some(overwrites);
}

/** The attempts that are still worth making, in order, and the data that they would lead to. */
export function stillWanted(
  attempts: readonly Attempt[],
  now: Tables,
): { wanted: Attempt[]; after: Tables } {
  let after = now;
  const wanted = [...attempts]
    .sort((a, b) => a.order - b.order)
    .filter((attempt) => {
      if (isOfAnotherMatch(attempt, after)) return false;
      const change = rerun(attempt.rule, after);
      // Any other refusal is kept for Retry to explain.
      if (change instanceof Refusal) return change.key !== "refusal.gone";
      const again = applyChange(after, change);
      if (isOutdated(attempt, after, again)) return false;
      after = again;
      return true;
    });
  return { wanted, after };
}

/** The attempts without which `rule` has nothing to work on, such as opening the note that it saves. */
export function neededBy(rule: Rule, attempts: readonly Attempt[], now: Tables): Attempt[] {
  const { wanted, after } = stillWanted(attempts, now);
  const change = rerun(rule, after);
  if (change instanceof Refusal) return [];
  const missing = rowsTouched(change).filter((row) => rowIn(after, row) && !rowIn(now, row));
  return wanted.filter((attempt) =>
    rowsTouched(attempt.change).some(({ collection, id }) =>
      missing.some((row) => row.collection === collection && row.id === id),
    ),
  );
}

export const concernsMatch = (change: Change): boolean =>
  patchesOf(change).some(([c]) => MATCH_COLLECTIONS.includes(c));
