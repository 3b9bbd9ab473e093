import { MATCH_COLLECTIONS, selectMatch } from "@/rules/match/match";
import {
  fieldsChanged,
  findRow,
  patchesOf,
  type Change,
  type Fields,
  type Keyed,
  type Patch,
  type Rule,
} from "./change";
import type { Tables } from "./model";
import { checkReferences } from "./references";
import { Refusal } from "./refusal";

/** `now`, with each field that differs between `was` and `became` as it was. */
function reverted(now: Keyed, was: Fields, became: Fields): Keyed {
  const row: Record<string, unknown> = { ...now };
  for (const field of fieldsChanged(was, became)) {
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

/** Whether a change touches anything that goes with the match. */
export function concernsMatch(change: Change): boolean {
  return patchesOf(change).some(([collection]) => MATCH_COLLECTIONS.includes(collection));
}

/**
 * The rule that takes back `change`, which was made to `before`. It goes field by field, so it keeps
 * whatever else has been done to the same rows since, and is refused if that would be left dangling.
 */
export function undoOf(before: Tables, change: Change): Rule {
  return (tables): Change => {
    if (concernsMatch(change) && selectMatch(tables)?.id !== selectMatch(before)?.id) {
      throw new Refusal("refusal.gone");
    }
    const patches = patchesOf(change).map(([collection, patch]) => [
      collection,
      undoPatch(tables[collection], before[collection], patch),
    ]);
    return checkReferences(tables, Object.fromEntries(patches), before);
  };
}
