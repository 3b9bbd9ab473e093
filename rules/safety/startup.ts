import { applyChange, difference, findRow, patchRows, type Change } from "@/rules/core/change";
import { lastEntryId } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { freelyNamed, type Names } from "@/rules/core/naming";
import { nextSortIndex } from "@/rules/core/ordering";
import {
  FIRST_INSTALL,
  isBuiltIn,
  PRESET_ACTIONS,
  PRESET_CATEGORIES,
  PRESET_CELLS,
  PRESET_GRIDS,
} from "@/rules/library/presets";

/** Fills whichever of the library, the grids and the settings is empty with what a new install has. */
export function withPresets(tables: Tables): Tables {
  const { actionTypes, settings } = FIRST_INSTALL;
  const categories = PRESET_CATEGORIES.map((one) => findRow(tables.categories, one.id) ?? one);
  // A preset grid whose buttons are left may have another shape by now, which they will tell.
  const unused = PRESET_GRIDS.filter(
    ({ id }) => !tables.gridCells.some(({ gridId }) => gridId === id),
  );
  const grids = tables.grids.length === 0 ? unused : [];
  const blank = tables.gridCells.length === 0 ? [...tables.grids, ...grids] : grids;
  const cells = PRESET_CELLS.filter(({ gridId, row, col }) =>
    blank.some((grid) => grid.id === gridId && row <= grid.rows && col <= grid.cols),
  );
  return applyChange(tables, {
    ...(tables.categories.length < categories.length && {
      categories: { remove: tables.categories.map(({ id }) => id), put: categories },
    }),
    ...(tables.actionTypes.length === 0 && { actionTypes }),
    ...(tables.settings.length === 0 && { settings }),
    grids: { put: grids },
    gridCells: { put: cells },
  });
}

/**
 * An entry made while another kind could not be read may share its id with one of those. Cards and
 * substitutions keep theirs where they can, since their order decides who is on the pitch.
 */
function withDistinctIds(tables: Tables): Tables {
  const { bookings, substitutions, events, notes } = tables;
  let last = lastEntryId(tables);
  function apart<E extends Entry>(rows: readonly E[], ...kept: (readonly Entry[])[]): readonly E[] {
    // Searching from the shorter side spares a long match a scan at every start.
    const clashes = kept.flatMap((others) =>
      rows.length < others.length
        ? rows.filter(({ id }) => findRow(others, id))
        : others.flatMap(({ id }) => findRow(rows, id) ?? []),
    );
    if (clashes.length === 0) return rows;
    const put = [...new Set(clashes)].map((row) => ({ ...row, id: (last += 1) }));
    return patchRows(rows, { remove: clashes.map(({ id }) => id), put });
  }
  return {
    ...tables,
    substitutions: apart(substitutions, bookings),
    events: apart(events, bookings, substitutions),
    notes: apart(notes, bookings, substitutions, events),
  };
}

/** The built-in actions that a library from before format 3 lacks, under names that are free. */
function withBuiltIns(tables: Tables, names: Names): Tables {
  const { actionTypes } = tables;
  const put = PRESET_ACTIONS.filter(({ id }) => isBuiltIn(id) && !findRow(actionTypes, id)).map(
    (preset, at) => ({
      ...freelyNamed(preset, actionTypes, names.action),
      sortIndex: nextSortIndex(actionTypes) + at,
    }),
  );
  return applyChange(tables, { actionTypes: { put } });
}

/** What wholly readable data needs before use. Nearly always nothing, but for a first install. */
export function startupChange(tables: Tables, names: Names): Change {
  const installed = tables.categories.length === 0 ? withPresets(tables) : tables;
  return difference(tables, withDistinctIds(withBuiltIns(installed, names)));
}
