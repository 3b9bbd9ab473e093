import { findRow, patchBetween, patchRows, type Keyed } from "./change";

/**
 * Keeps the rows of a collection that pass a test. After one change it tests only the rows of that
 * change, so a tag costs the same in a match of any length. The same rows are the same array.
 */
export function sieve<R extends Keyed>(
  passes: (row: R) => boolean,
): (rows: readonly R[]) => readonly R[] {
  let seen: readonly R[] = [];
  let kept: readonly R[] = [];

  function sift(rows: readonly R[]): readonly R[] {
    const patch = patchBetween(seen, rows);
    if (!patch) return rows.filter(passes);
    const touched = [...(patch.remove ?? []), ...(patch.put ?? []).map(({ id }) => id)];
    const remove = touched.filter((id) => findRow(kept, id));
    const put = touched.flatMap((id) => findRow(rows, id) ?? []).filter(passes);
    return put.length + remove.length > 0 ? patchRows(kept, { put, remove }) : kept;
  }

  return (rows) => {
    if (rows !== seen) [kept, seen] = [sift(rows), rows];
    return kept;
  };
}
