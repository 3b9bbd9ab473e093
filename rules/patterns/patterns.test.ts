import { after, freshInstall } from "@/tests/support/matches";
import { changeDraft, renamePattern, savePattern, selectNewDraft, titleForm } from "./patterns";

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
