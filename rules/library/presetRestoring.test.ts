import { findRow, type Rule } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { selectScore } from "@/rules/match/score";
import { undoOf } from "@/rules/safety/undo";
import { selectFollowed } from "@/rules/tagging/follow";
import { shownNames as names } from "@/state/library/shownNames";
import { withReceptions } from "@/tests/libraryMatch";
import { after, creation, freshInstall, sampleMatch } from "@/tests/support/matches";
import { clearCell, moveCell } from "./cellEdits";
import { changedPresets } from "./changedPresets";
import { cellsOf, removeGrid, renameGrid } from "./gridEdits";
import { selectActiveGrid } from "./library";
import {
  actionDraftOf,
  blankDraft,
  putAction,
  putCategory,
  removeAction,
  type ActionDraft,
} from "./libraryEdits";
import { restorePreset, restorePresets, type PresetId } from "./presetRestoring";
import { GOAL, RECEPTION } from "./presets";

const action = (tables: Tables, id: string) => findRow(tables.actionTypes, id)!;
const edit =
  (id: string, change: (draft: ActionDraft) => unknown): Rule =>
  (now) => {
    const draft = actionDraftOf(action(now, id), names);
    change(draft);
    return putAction(now, id, draft, names);
  };
const all: Rule = (now) => restorePresets(now, names, creation());
const only =
  (of: PresetId["of"], id: string): Rule =>
  (now) =>
    restorePreset(now, { of, id }, names, creation());
const changed = (tables: Tables) =>
  changedPresets(tables, names).map(({ name, state }) => `${name}: ${state}`);
const layout = (tables: Tables, gridId: string) =>
  cellsOf(tables, gridId).map(({ row, col, actionTypeId }) => [row, col, actionTypeId]);

test("a fresh install has nothing to restore", () => {
  expect(changed(freshInstall())).toEqual([]);
  expect(after(freshInstall(), all)).toEqual(freshInstall());
});

test.each([
  ["alone", only("actionTypes", "shot")],
  ["with the others", all],
])("a renamed action stays with its events when its preset is restored %s", (_, restore) => {
  const renamed = after(
    sampleMatch(),
    edit("shot", (draft) => (draft.name = "Header")),
  );
  const tables = after(renamed, restore);
  const titles = (now: Tables) =>
    now.events.map((event) => names.action(action(now, event.actionTypeId)));
  expect(titles(tables)).toEqual(titles(renamed));
  expect(selectScore(tables)).toEqual({ home: 4, away: 2 });
  expect(action(tables, "shot")).toEqual(action(freshInstall(), "shot"));
});

test("Follow stays with a renamed action", () => {
  const rename = edit("pass", (draft) => (draft.name = "Kick"));
  const followed = { actionTypeId: "pass", adjective: null };
  const tables = after(freshInstall(), (now) => changeSettings(now, { followed }), rename, all);
  expect(selectFollowed(tables)?.action.name).toBe("Kick");
});

test("marks that events use stay, and the others go back", () => {
  const unmark = edit("shot", (draft) => {
    draft.asksLocation = false;
    for (const adjective of draft.adjectives) adjective.goal = null;
  });
  const tables = after(sampleMatch(), unmark, all);
  expect(selectScore(tables)).toEqual({ home: 2, away: 0 });
  expect(action(tables, "shot").asksLocation).toBe(true);
  expect(changed(tables)).toEqual(["Shot: held"]);
  expect(after(freshInstall(), unmark, all)).toEqual(freshInstall());
});

test.each([
  ["Derby", (now: Tables) => renameGrid(now, "essentials", "Derby", names)],
  ["Essentials (2)", () => ({})],
])("a rebuilt grid stays in use as %s", (name, rename) => {
  const swap: Rule = (now) => moveCell(now, "essentials", { row: 1, col: 1 }, { row: 3, col: 4 });
  const rebuilt = after(freshInstall(), swap, rename);
  const tables = after(rebuilt, all);
  const own = selectActiveGrid(tables)!;
  expect(own.name).toBe(name);
  expect(layout(tables, own.id)).toEqual(layout(rebuilt, "essentials"));
  expect(layout(tables, "essentials")).toEqual(layout(freshInstall(), "essentials"));
});

test("each preset comes back alone, with what it needs", () => {
  let tables = after(
    freshInstall(),
    (now) => putCategory(now, "attack", { name: "Front", color: "#000000" }, names),
    (now) => removeAction(now, "pass"),
    (now) => removeAction(now, "carry"),
    (now) => removeGrid(now, "simple"),
    () => clearCell("essentials", { row: 1, col: 1 }),
  );
  tables = after(tables, only("actionTypes", "carry"), only("categories", "attack"));
  expect(findRow(tables.gridCells, "full:2:3")?.actionTypeId).toBe("carry");
  expect(changed(tables).slice(0, 2)).toEqual(["Pass: deleted", "Simple: deleted"]);
  tables = after(tables, only("grids", "simple"));
  expect(changed(tables)).toEqual(["Essentials: edited", "Full: edited", "One tap: edited"]);
  expect(after(tables, all).grids).toHaveLength(4);
});

test("a preset whose name one of the user's own has taken is numbered, once", () => {
  const tables = after(
    freshInstall(),
    (now) => removeAction(now, "shot"),
    (now) => putAction(now, "own", { ...blankDraft("attack"), name: "shot" }, names),
    edit("penalty", ({ adjectives }) => {
      adjectives[0]!.name = "scored";
      adjectives.push({ key: "own", name: "Goal", outcome: null, goal: null });
    }),
    all,
  );
  expect(["own", "shot"].map((id) => action(tables, id).name)).toEqual(["shot", "Shot (2)"]);
  expect(action(tables, "penalty").adjectives.map(names.adjective)).toEqual([
    "goal (2)",
    "saved",
    "missed",
    "Goal",
  ]);
  expect(after(tables, all)).toEqual(tables);
});

test.each([
  ["alone", only("actionTypes", RECEPTION), ["Goal: edited"]],
  ["with the others", all, []],
])("a renamed Reception gets its name back %s, and keeps its events", (_, restore, left) => {
  const renamed = after(
    withReceptions(),
    edit(RECEPTION, (draft) => (draft.name = "On the ball")),
    edit(GOAL, (draft) => (draft.name = "Scored")),
  );
  const tables = after(renamed, restore);
  expect(changed(tables)).toEqual(left);
  expect(tables.actionTypes).toHaveLength(renamed.actionTypes.length);
  expect(tables.events).toEqual(renamed.events);
});

test("an adjective that receptions are read as keeps its name", () => {
  const rename = edit("pass", ({ adjectives }) => (adjectives[0]!.name = "complete"));
  expect(changed(after(withReceptions(), rename, all))).toEqual(["Pass: held"]);
});

test("every edit that restoring takes back is named, and undoing brings all of them back", () => {
  const edited = after(
    sampleMatch(),
    (now) => putCategory(now, "attack", { name: "Front", color: "#000000" }, names),
    edit("shot", (draft) => (draft.name = "Header")),
    edit(GOAL, (draft) => (draft.name = "Scored")),
    edit("looseBall", (draft) => {
      Object.assign(draft, {
        categoryId: "attack",
        kind: "loss",
        asksLocation: false,
        hidden: true,
      });
      draft.adjectives.reverse()[0]!.name = "easy";
    }),
    (now) => removeAction(now, "carry"),
    (now) => renameGrid(now, "essentials", "Derby", names),
  );
  const lost = changedPresets(edited, names).flatMap(({ name, loses }) =>
    loses ? `${name}: ${loses.map((each) => each.name ?? each.of).join(" ")}` : [],
  );
  expect(lost).toEqual([
    "Attack: Front color",
    "Loose ball: easy category marks order location hidden",
    "Goal: Scored",
  ]);

  const change = all(edited);
  const undone = after(edited, () => change, undoOf(edited, change));
  for (const part of [
    "categories",
    "actionTypes",
    "grids",
    "gridCells",
    "events",
    "settings",
  ] as const) {
    expect(new Set<unknown>(undone[part])).toEqual(new Set<unknown>(edited[part]));
  }
});
