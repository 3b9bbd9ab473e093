import { findRow } from "@/rules/core/change";
import type { ActionType, Category, Grid, Tables } from "@/rules/core/model";
import { hasOwnName, type Names } from "@/rules/core/naming";
import { cellsOf } from "./gridEdits";
import { findAdjective } from "./library";
import { restoredCategory, type PresetId } from "./presetRestoring";
import { PRESET_ACTIONS, PRESET_CATEGORIES, PRESET_GRIDS } from "./presets";
import { restoredAction, staysAsOwn } from "./restoredAction";
import { holdsOwnWork, ownGridName, presetCellsOf } from "./restoredGrid";

/** One of the user's edits that restoring takes back. `name` is a name that he gave. */
export type Edit = {
  of: "name" | "color" | "category" | "marks" | "location" | "hidden" | "order";
  name?: string;
};

export type ChangedPreset = PresetId & {
  name: string;
  /** `held`: events depend on all that differs, so there is nothing to restore. */
  state: "deleted" | "renamed" | "edited" | "held";
  /** The name under which the user's version will stay beside the preset. */
  keptAs?: string;
  heldByEvents?: boolean;
  loses?: Edit[];
};

/** Whether two rows hold the same values, in whatever order their fields were written. */
export function alike(a: unknown, b: unknown): boolean {
  if (!a || !b || typeof a !== "object" || typeof b !== "object") return a === b;
  const fields = Object.keys({ ...a, ...b });
  return fields.every((field) => alike(Reflect.get(a, field), Reflect.get(b, field)));
}

function editIf(differs: boolean, of: Edit["of"], name?: string): Edit[] {
  return differs ? [{ of, name }] : [];
}

function changedCategory(tables: Tables, preset: Category, names: Names): ChangedPreset[] {
  const now = findRow(tables.categories, preset.id) ?? preset;
  const isRenamed = now.name !== restoredCategory(tables, preset, names).name;
  const loses = [
    ...editIf(isRenamed, "name", names.category(now)),
    ...editIf(now.color !== preset.color, "color"),
  ];
  if (loses.length === 0) return [];
  return [{ of: "categories", id: now.id, name: names.category(preset), state: "edited", loses }];
}

function editsLost(now: ActionType, restored: ActionType, names: Names): Edit[] {
  const pairs = now.adjectives.map((was) => ({
    was,
    back: findAdjective(restored, was.key) ?? was,
  }));
  const remarked = pairs.some(
    ({ was, back }) => was.outcome !== back.outcome || was.goal !== back.goal,
  );
  const order = restored.adjectives.filter(({ key }) => findAdjective(now, key));
  const reordered = order.some(({ key }, at) => key !== now.adjectives[at]?.key);
  return [
    ...editIf(now.name !== restored.name, "name", names.action(now)),
    ...pairs.flatMap(({ was, back }) =>
      editIf(was.name !== back.name, "name", names.adjective(was)),
    ),
    ...editIf(now.categoryId !== restored.categoryId, "category"),
    ...editIf(remarked || now.kind !== restored.kind || now.goal !== restored.goal, "marks"),
    ...editIf(reordered, "order"),
    ...editIf(now.asksLocation !== restored.asksLocation, "location"),
    ...editIf(now.hidden, "hidden"),
  ];
}

function changedAction(tables: Tables, preset: ActionType, names: Names): ChangedPreset[] {
  const row = { of: "actionTypes", id: preset.id, name: names.action(preset) } as const;
  const now = findRow(tables.actionTypes, preset.id);
  if (!now) return [{ ...row, state: "deleted" }];
  if (alike({ ...now, sortIndex: preset.sortIndex }, preset)) return [];
  if (staysAsOwn(now, names)) return [{ ...row, state: "renamed", keptAs: names.action(now) }];
  const installed = restoredAction(tables, preset, names, []);
  if (alike(now, installed)) return [];
  const restored = restoredAction(tables, preset, names);
  const state = alike(now, restored) ? "held" : "edited";
  const heldByEvents = !alike(restored, installed);
  return [{ ...row, state, heldByEvents, loses: editsLost(now, restored, names) }];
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
