import { mendingRestored } from "@/rules/clock/restoring";
import {
  applyChange,
  fieldsChanged,
  findRow,
  mergeChanges,
  patchesOf,
  patchRows,
  type Change,
  type Fields,
  type Keyed,
  type Patch,
  type Rule,
} from "@/rules/core/change";
import { MATCH_COLLECTIONS, selectMatch } from "@/rules/core/currentMatch";
import { LIMITS, type Collection, type Tables } from "@/rules/core/model";
import { checkReferences } from "@/rules/core/references";
import { Refusal, required } from "@/rules/core/refusal";
import { withConsequences } from "@/rules/match/recording";
import { wearerOf } from "@/rules/teams/players";
import { keepingFramesOnUndo } from "@/rules/video/undoing";

/** A running clock rewrites these by itself, so they are no sign of a later change. */
const CLOCK_ANCHOR = ["clockMs", "runningSince"];

/** `now`, with each field that differs between `was` and `became` as it was. */
function reverted(part: Collection, now: Keyed, was: Fields, became: Fields): Keyed {
  const row: Record<string, unknown> = { ...now };
  const since = fieldsChanged(became, now);
  for (const field of fieldsChanged(was, became)) {
    const runsOn = part === "matches" && CLOCK_ANCHOR.includes(field);
    if (since.includes(field) && !runsOn) throw new Refusal("refusal.changedSince", { part });
    if (field in was) row[field] = was[field];
    else delete row[field];
  }
  return row as Keyed;
}

function undoPatch(
  part: Collection,
  now: readonly Keyed[],
  before: readonly Keyed[],
  { put = [], remove = [] }: Patch<Keyed>,
): Patch<Keyed> {
  const written = new Set(put.map(({ id }) => id));
  const deleted = remove.flatMap((id) => (written.has(id) ? [] : (findRow(before, id) ?? [])));
  // A row that has been deleted since stays deleted.
  const kept = patchRows([], { put }).flatMap((became) => {
    const row = findRow(now, became.id);
    return row ? { row, became, was: findRow(before, became.id) } : [];
  });
  const added = kept.filter(({ was }) => !was);
  const losesWork =
    deleted.some(({ id }) => findRow(now, id)) ||
    added.some(({ row, became }) => fieldsChanged(became, row).length > 0);
  if (losesWork) throw new Refusal("refusal.changedSince", { part });
  const edited = kept.flatMap(({ row, was, became }) =>
    was ? reverted(part, row, was, became) : [],
  );
  return { put: [...deleted, ...edited], remove: added.map(({ row }) => row.id) };
}

/** The one check of an undo: the data that it leads to must be such as the app could have made. */
function checked(tables: Tables, change: Change, before: Tables): Change {
  checkReferences(tables, change, before);
  const after = applyChange(tables, change);
  if (after.events.length > LIMITS.events) {
    throw new Refusal("refusal.eventLimit", { limit: LIMITS.events });
  }
  for (const { gridId, row, col } of change.gridCells?.put ?? []) {
    const { rows, cols } = required(findRow(after.grids, gridId));
    if (row > rows || col > cols) throw new Refusal("refusal.changedSince", { part: "grids" });
  }
  for (const player of change.players?.put ?? []) {
    const { name, number } = wearerOf(after, player) ?? {};
    if (name && number) throw new Refusal("refusal.shirtTakenSince", { name, number });
  }
  for (const { id, bundledId } of change.teams?.put ?? []) {
    const isCopy = (team: Tables["teams"][number]): boolean =>
      team.id !== id && team.bundledId === bundledId;
    if (bundledId && after.teams.some(isCopy)) throw new Refusal("refusal.importedSince");
  }
  return withConsequences(tables, change);
}

/** The parts of `change` that can still come back: nothing of a replaced match does. */
export function undoableParts(
  tables: Tables,
  before: Tables,
  change: Change,
): [Collection, Patch<Keyed>][] {
  const isSameMatch = selectMatch(tables)?.id === selectMatch(before)?.id;
  return patchesOf(change).filter(([part]) => isSameMatch || !MATCH_COLLECTIONS.includes(part));
}

/**
 * The rule that takes back `change`, which was made to `before`. It goes field by field, so it keeps
 * whatever else has been done to the same rows, and is refused if those fields have changed since.
 * `realign` then brings in line what was entered meanwhile, such as a place tapped on a turned pitch.
 */
export function undoOf(before: Tables, change: Change, realign?: Rule): Rule {
  return (tables): Change => {
    const back: Change = Object.fromEntries(
      undoableParts(tables, before, change).map(([part, patch]) => [
        part,
        undoPatch(part, tables[part], before[part], patch),
      ]),
    );
    if (patchesOf(change).length > 0 && patchesOf(back).length === 0)
      throw new Refusal("refusal.gone");
    const whole = realign ? mergeChanges(back, realign(applyChange(tables, back))) : back;
    const timed = keepingFramesOnUndo(before, tables, mendingRestored(before, tables, whole));
    return checked(tables, timed, before);
  };
}

/** Whether a change takes rows away and adds none. */
export function isDeletion(before: Tables, change: Change): boolean {
  const patches = patchesOf(change);
  return (
    patches.some(([, { remove }]) => remove?.length) &&
    patches.every(([part, { put = [] }]) => put.every(({ id }) => findRow<Keyed>(before[part], id)))
  );
}
