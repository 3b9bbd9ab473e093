import { findRow } from "@/rules/core/change";
import type { ActionType, Category, Grid, Tables } from "@/rules/core/model";
import { hasOwnName, type Names } from "@/rules/core/naming";
import { cellsOf } from "./gridEdits";
import { restoredCategory, type PresetId } from "./presetRestoring";
import { PRESET_ACTIONS, PRESET_CATEGORIES, PRESET_GRIDS } from "./presets";
import { restoredAction } from "./restoredAction";
import { holdsOwnWork, ownGridName, presetCellsOf } from "./restoredGrid";

export type ChangedPreset = PresetId & {
  name: string;
  /** `held`: events depend on all that differs, so there is nothing to restore. */
  state: "deleted" | "renamed" | "edited" | "held";
  /** The name under which the user's version will stay beside the preset. */
  keptAs?: string;
  heldByEvents?: boolean;
};

/** Whether two rows hold the same values, in whatever order their fields were written. */
function alike(a: unknown, b: unknown): boolean {
  if (!a || !b || typeof a !== "object" || typeof b !== "object") return a === b;
  const fields = Object.keys({ ...a, ...b });
  return fields.every((field) => alike(Reflect.get(a, field), Reflect.get(b, field)));
}

function changedCategory(tables: Tables, preset: Category, names: Names): ChangedPreset[] {
  const { id } = preset;
  if (alike(findRow(tables.categories, id), restoredCategory(tables, preset, names))) return [];
  return [{ of: "categories", id, name: names.category(preset), state: "edited" }];
}

function changedAction(tables: Tables, preset: ActionType, names: Names): ChangedPreset[] {
  const row = { of: "actionTypes", id: preset.id, name: names.action(preset) } as const;
  const now = findRow(tables.actionTypes, preset.id);
  if (!now) return [{ ...row, state: "deleted" }];
  if (alike({ ...now, sortIndex: preset.sortIndex }, preset)) return [];
  if (hasOwnName(now, names.action))
    return [{ ...row, state: "renamed", keptAs: names.action(now) }];
  const installed = restoredAction(tables, preset, names, []);
  if (alike(now, installed)) return [];
  const restored = restoredAction(tables, preset, names, tables.events);
  const state = alike(now, restored) ? "held" : "edited";
  return [{ ...row, state, heldByEvents: !alike(restored, installed) }];
}

function changedGrid(tables: Tables, preset: Grid, names: Names): ChangedPreset[] {
  const row = { of: "grids", id: preset.id, name: names.grid(preset) } as const;
  const now = findRow(tables.grids, preset.id);
  if (!now) return [{ ...row, state: "deleted" }];
  if (holdsOwnWork(tables, preset, names)) {
    const state = hasOwnName(now, names.grid) ? "renamed" : "edited";
    return [{ ...row, state, keptAs: ownGridName(tables, now, names) }];
  }
  const full = cellsOf(tables, preset.id).length === presetCellsOf(preset.id).length;
  return full ? [] : [{ ...row, state: "edited" }];
}

/** The presets that are not as they were installed. */
export function changedPresets(tables: Tables, names: Names): ChangedPreset[] {
  return [
    ...PRESET_CATEGORIES.flatMap((preset) => changedCategory(tables, preset, names)),
    ...PRESET_ACTIONS.flatMap((preset) => changedAction(tables, preset, names)),
    ...PRESET_GRIDS.flatMap((preset) => changedGrid(tables, preset, names)),
  ];
}
