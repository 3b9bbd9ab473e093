import type { Tables } from "@/rules/core/model";
import { after, freshInstall } from "@/tests/support/matches";
import { dropToken, newBall, withoutMarks, type Drawing } from "./drawing";
import { takeStep, undoStep } from "./history";
import {
  changeDraft,
  copyPattern,
  copyTitle,
  hasChanges,
  renamePattern,
  savePattern,
  selectNewDraft,
  selectSketch,
  titleForm,
} from "./patterns";

const tokens = [{ label: "1", x: 0.5, y: 0.5, color: "#FFFFFF" }];
const drafted = after(freshInstall(), (tables) => changeDraft(tables, "a", { tokens }));
const saved = after(drafted, (tables) => savePattern(tables, "a", "Overlap", 1));

test("saving turns the draft into a pattern, and saving again changes nothing", () => {
  expect(selectNewDraft(drafted)).toMatchObject({ id: "a", tokens });
  expect(saved.patternDrafts).toEqual([]);
  expect(saved.patterns).toEqual([
    { id: "a", title: "Overlap", strokes: [], tokens, updatedAt: 1 },
  ]);
  expect(after(saved, (tables) => savePattern(tables, "a", "Overlap", 1))).toEqual(saved);
});

test("a draft that is back to what was saved is dropped", () => {
  const edited = after(saved, (tables) => changeDraft(tables, "a", { tokens: [] }));
  expect(edited.patternDrafts).toHaveLength(1);
  expect(selectNewDraft(edited)).toBeUndefined();
  expect(after(edited, (tables) => changeDraft(tables, "a", { tokens }))).toEqual(saved);
});

test("renaming neither saves nor loses unsaved changes", () => {
  const renamed = after(
    saved,
    (tables) => changeDraft(tables, "a", { tokens: [] }),
    (tables) => renamePattern(tables, "a", "Underlap"),
  );
  expect(renamed.patterns).toMatchObject([{ title: "Underlap", tokens }]);
  expect(renamed.patternDrafts).toMatchObject([{ title: "Underlap", tokens: [] }]);
});

test("a title is tidied before it is checked", () => {
  const check = (title: string) => titleForm.safeParse({ title });
  expect(check(`  Co\u0301rner   corto${" ".repeat(60)}`).data).toEqual({ title: "Córner corto" });
  expect(check(" \n").error?.issues).toMatchObject([{ message: "patterns.titleEmpty" }]);
  expect(check("x".repeat(61)).error?.issues).toMatchObject([{ message: "patterns.titleTooLong" }]);
});

const step = (edit: (drawing: Drawing) => Drawing) => (tables: Tables) =>
  changeDraft(tables, "a", takeStep(selectSketch(tables, "a"), edit));
const undo = (tables: Tables) => changeDraft(tables, "a", undoStep(selectSketch(tables, "a")));
const ball = newBall({ x: 1, y: 0 });
const addBall = step((drawing) => dropToken(drawing, { ...ball }, ball));

test("steps that cancel out are no unsaved change, and can still be undone", () => {
  const removeBall = step((drawing) => withoutMarks(drawing, drawing.tokens.slice(-1)));
  const both = after(saved, addBall, removeBall);
  expect(hasChanges(both, "a")).toBe(false);
  expect(selectSketch(after(both, undo), "a").tokens).toEqual([...tokens, ball]);
  expect(after(both, undo, undo)).toEqual(saved);
});

test("a saved pattern keeps its last 50 steps", () => {
  const long = after(saved, ...Array(60).fill(addBall), (tables) =>
    savePattern(tables, "a", "Drill", 2),
  );
  expect(after(long, addBall, undo)).toEqual(long);
  expect(selectSketch(after(long, ...Array(60).fill(undo)), "a").tokens).toHaveLength(11);
});

test("a copy has the saved drawing, and a title that is free and not too long", () => {
  const copy = { id: "b", title: copyTitle(saved, "Overlap"), updatedAt: 2 };
  const copied = after(saved, addBall, (tables) => copyPattern(tables, "a", copy));
  expect(copied.patterns[1]).toEqual({ ...copy, title: "Overlap (2)", strokes: [], tokens });
  expect(copyTitle(copied, "Overlap (2)")).toBe("Overlap (3)");
  expect(copyTitle(saved, `x${"🥅".repeat(29)}`)).toBe(`x${"🥅".repeat(27)} (2)`);
});
