import * as fc from "fast-check";
import { applyChange, findRow, type Rule } from "@/rules/core/change";
import { schemas, type Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { selectScore } from "@/rules/match/score";
import { shownNames as names } from "@/state/library/shownNames";
import { after, creation, freshInstall, madeUpId, sampleMatch } from "@/tests/support/matches";
import { moveCell, nextEmptyPlace, putCell, UNBOUND } from "./cellEdits";
import { changedPresets } from "./changedPresets";
import {
  addGrid,
  cellsOf,
  copyGrid,
  removeGrid,
  renameGrid,
  resizeGrid,
  shapeRefusal,
  shiftGrid,
} from "./gridEdits";
import { cellId, findAdjective, selectActiveGrid } from "./library";
import { actionDraftOf, blankDraft, putAction, removeAction, shiftAction } from "./libraryEdits";
import { restorePreset, restorePresets } from "./presetRestoring";
import { PRESET_ACTIONS } from "./presets";

test("exactly 27 shapes are allowed, and a refusal names its cause", () => {
  const sizes = [0, 1, 2, 3, 4, 5, 6, 7, 8];
  const shapes = sizes.flatMap((rows) => sizes.map((cols) => ({ rows, cols })));
  expect(shapes.filter((shape) => !shapeRefusal(shape))).toHaveLength(27);
  const resize = (rows: number, cols: number) => () =>
    resizeGrid(freshInstall(), "full", { rows, cols });
  expect(resize(5, 7)).toThrow("library.grids.refusal.rows");
  expect(resize(4, 8)).toThrow("library.grids.refusal.cols");
  expect(resize(1, 1)).toThrow("library.grids.refusal.tooSmall");
});

test("the next empty place goes on from the last one, and round", () => {
  const shape = { rows: 2, cols: 2 };
  const at = (row: number, col: number) => ({ row, col });
  expect(nextEmptyPlace(shape, [at(1, 1)])).toEqual(at(1, 2));
  expect(nextEmptyPlace(shape, [at(2, 1)], at(1, 2))).toEqual(at(2, 2));
  expect(nextEmptyPlace(shape, [at(1, 1)], at(2, 2))).toEqual(at(1, 2));
  expect(nextEmptyPlace(shape, [at(1, 1), at(1, 2), at(2, 2)], at(2, 1))).toBeNull();
});

test("a button moved onto itself stays, and a swap made twice changes nothing", () => {
  const tables = freshInstall();
  const corner = { row: 1, col: 1 };
  const swap: Rule = (now) => moveCell(now, "oneTap", corner, { row: 4, col: 6 });
  expect(after(tables, (now) => moveCell(now, "oneTap", corner, corner))).toEqual(tables);
  expect(after(tables, swap)).not.toEqual(tables);
  expect(after(tables, swap, swap)).toEqual(tables);
});

test("a preset saved under its own name keeps following the language", () => {
  const tables = freshInstall();
  expect(after(tables, (now) => renameGrid(now, "full", "Full", names))).toEqual(tables);
});

describe("any series of edits to the library and the grids", () => {
  const NAMES = ["Shot", "shot", "Full", "goal", "GOAL", "won", "a:b", "Press"];
  const pick = <T>(items: readonly T[], n: number) => items[n % items.length]!;
  const place = (n: number) => ({ row: (n % 4) + 1, col: (n % 7) + 1 });

  function editAction(now: Tables, a: number, b: number) {
    const action = pick(now.actionTypes.slice(0, 3), a);
    const draft = actionDraftOf(action, names);
    const line = draft.adjectives[b % 5];
    if (a % 4 === 0) draft.name = pick(NAMES, b);
    else if (a % 4 === 1) draft.adjectives.splice(b % 5, 1);
    else if (a % 4 === 2 && line) line.name = pick(NAMES, b);
    else
      draft.adjectives.push({ key: madeUpId(), name: pick(NAMES, b), outcome: null, goal: null });
    return putAction(now, action.id, draft, names);
  }

  function fillCell(now: Tables, a: number, b: number) {
    const { id, adjectives } = pick(now.actionTypes, b % 3);
    const adjective = adjectives[b % 5]?.key ?? null;
    const content = { ...UNBOUND, actionTypeId: id, adjective, skipsLocation: false };
    return putCell(now, pick(now.grids, a).id, place(b), content);
  }

  const EDITS: ((now: Tables, a: number, b: number) => ReturnType<Rule>)[] = [
    editAction,
    editAction,
    fillCell,
    (now, a) =>
      putAction(now, madeUpId(), { ...blankDraft("attack"), name: pick(NAMES, a) }, names),
    (now, a) => removeAction(now, pick(now.actionTypes, a).id),
    (now, a, b) => shiftAction(now, pick(now.actionTypes, a).id, b % 2 ? 1 : -1),
    (now, a) => addGrid(now, madeUpId(), { name: pick(NAMES, a), rows: 2, cols: 3 }, names),
    (now, a, b) => renameGrid(now, pick(now.grids, a).id, pick(NAMES, b), names),
    (now, a, b) => resizeGrid(now, pick(now.grids, a).id, { rows: b % 6, cols: b % 9 }),
    (now, a) => copyGrid(now, pick(now.grids, a).id, madeUpId(), names),
    (now, a, b) => shiftGrid(now, pick(now.grids, a).id, b % 2 ? 1 : -1),
    (now, a) => removeGrid(now, pick(now.grids, a).id),
    (now, a, b) => moveCell(now, pick(now.grids, a).id, place(a), place(b)),
    (now) => restorePresets(now, names, creation()),
    (now, a) => {
      const changed = changedPresets(now, names);
      return changed.length > 0 ? restorePreset(now, pick(changed, a), names, creation()) : {};
    },
  ];
  const start = sampleMatch();
  const reachable = fc
    .array(fc.tuple(fc.constantFrom(...EDITS), fc.nat(999), fc.nat(999)), {
      maxLength: 40,
      size: "max",
    })
    .map((steps) =>
      steps.reduce((now, [edit, a, b]) => {
        const change = outcomeOf(() => edit(now, a, b));
        return change instanceof Refusal ? now : applyChange(now, change);
      }, start),
    );
  const states = fc.sample(reachable, { seed: 3, numRuns: 60 });
  const always = (check: (tables: Tables) => void) => states.forEach(check);

  test("leaves nothing dangling, and the score as it was", () => {
    always((tables) => {
      const dangling = [...tables.events, ...tables.gridCells].filter((use) => {
        const action = findRow(tables.actionTypes, use.actionTypeId);
        return !action || (use.adjective !== null && !findAdjective(action, use.adjective));
      });
      const misplaced = tables.gridCells.filter(({ id, gridId, row, col }) => {
        const grid = findRow(tables.grids, gridId);
        return !grid || row > grid.rows || col > grid.cols || id !== cellId(gridId, row, col);
      });
      expect([...dangling, ...misplaced]).toEqual([]);
      expect(selectActiveGrid(tables)?.id).toBe(tables.settings[0]!.activeGridId);
      expect(selectScore(tables)).toEqual({ home: 4, away: 2 });
    });
  });

  test("keeps names unique and every row storable", () => {
    always(({ actionTypes, grids, gridCells }) => {
      const lists = [
        actionTypes.map(names.action),
        grids.map(names.grid),
        ...actionTypes.map(({ adjectives }) => adjectives.map(names.adjective)),
        ...actionTypes.map(({ adjectives }) => adjectives.map(({ key }) => key)),
      ];
      const repeats = (list: string[]) =>
        new Set(list.map((name) => name.toLowerCase())).size < list.length;
      expect(lists.filter(repeats)).toEqual([]);
      expect(schemas.actionTypes.array().parse(actionTypes)).toEqual(actionTypes);
      expect(schemas.grids.array().parse(grids)).toEqual(grids);
      expect(schemas.gridCells.array().parse(gridCells)).toEqual(gridCells);
    });
  });

  test("can be followed by Restore presets, which loses nothing of the user's", () => {
    const told = (tables: Tables, use: { actionTypeId: string; adjective: string | null }) => {
      const action = findRow(tables.actionTypes, use.actionTypeId)!;
      const { hidden, ...adjective } = findAdjective(action, use.adjective) ?? { hidden: false };
      return [names.action(action), action.kind, action.goal, adjective];
    };
    const ownGrids = (tables: Tables) =>
      tables.grids
        .filter(({ id }) => !findRow(start.grids, id))
        .map((grid) => [
          grid,
          cellsOf(tables, grid.id).map(({ id, adjective }) => [id, adjective]),
        ]);
    const own = (tables: Tables) => [
      ...tables.actionTypes.filter(({ preset }) => !preset),
      ...tables.actionTypes
        .flatMap(({ adjectives }) => adjectives)
        .filter(({ key }) => key.startsWith("0")),
      ...ownGrids(tables),
    ];
    const events = (tables: Tables) => tables.events.map((event) => told(tables, event));
    always((tables) => {
      const restored = after(tables, (now) => restorePresets(now, names, creation()));
      expect(own(restored)).toEqual(expect.arrayContaining(own(tables)));
      expect(events(restored)).toEqual(events(tables));
      expect(restored.actionTypes.filter(({ preset }) => preset)).toHaveLength(
        PRESET_ACTIONS.length,
      );
      expect(restored.gridCells).toEqual(expect.arrayContaining([...start.gridCells]));
      expect(changedPresets(restored, names).filter(({ state }) => state !== "held")).toEqual([]);
    });
  });
});
