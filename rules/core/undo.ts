import { MATCH_COLLECTIONS, selectMatch } from "@/rules/match/match";
import { findRow, patchesOf, type Change, type Keyed, type Patch, type Rule } from "./change";
import type { Tables } from "./model";
import { Refusal } from "./refusal";

/** `now`, with each field that differs between `was` and `became` as it was. */
function reverted(
  now: Keyed,
  was: Record<string, unknown>,
  became: Record<string, unknown>,
): Keyed {
  const row: Record<string, unknown> = { ...now };
  for (const field of Object.keys({ ...was, ...became })) {
    if (was[field] === became[field]) continue;
    if (field in was) row[field] = was[field];
    else delete row[field];
  }
  return row as Keyed;
}

function undoPatch(
  now: readonly Keyed[],
  before: readonly Keyed[],
  patch: Patch<Keyed>,
): Patch<Keyed> {
  const { put = [], remove = [] } = patch;
  const written = new Set(put.map(({ id }) => id));
  const deleted = remove.flatMap((id) => (written.has(id) ? [] : (findRow(before, id) ?? [])));
  const edited = put.flatMap((became) => {
    const [row, was] = [findRow(now, became.id), findRow(before, became.id)];
    return row && was ? [reverted(row, was, became)] : [];
  });
  return {
    put: [...deleted, ...edited],
    remove: [...written].filter((id) => !findRow(before, id)),
  };
}

/**
 * The rule that takes back `change`, which was made to `before`. It goes field by field, so it keeps
 * whatever else has been done to the same rows since.
 */
export function undoOf(before: Tables, change: Change): Rule {
  const patches = patchesOf(change);
  const inMatch = patches.some(([collection]) => MATCH_COLLECTIONS.includes(collection));
  return (tables): Change => {
    if (inMatch && selectMatch(tables)?.id !== selectMatch(before)?.id)
      throw new Refusal("refusal.gone");
    return Object.fromEntries(
      patches.map(([collection, patch]) => [
        collection,
        undoPatch(tables[collection], before[collection], patch),
      ]),
    );
  };
}
