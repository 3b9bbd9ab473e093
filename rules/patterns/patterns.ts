import { createSelector } from "reselect";
import { z } from "zod";
import { findRow, type Change } from "@/rules/core/change";
import type { MessageKey } from "@/rules/core/messages";
import type { Pattern, Row, Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { tidy } from "@/rules/core/text";
import type { Drawing } from "./drawing";

/** What is on the board: a title as typed, and a drawing. */
export type Sketch = Omit<Row<"patternDrafts">, "id">;

const TITLE_LENGTH = 60;
const BLANK: Sketch = { title: "", strokes: [], tokens: [] };

export const titleForm = z.object({
  title: z
    .string()
    .transform(tidy)
    .pipe(
      z
        .string()
        .min(1, "patterns.titleEmpty" satisfies MessageKey)
        .max(TITLE_LENGTH, "patterns.titleTooLong" satisfies MessageKey),
    ),
});

/** Last saved first. */
export const selectPatterns: (tables: Tables) => Pattern[] = createSelector(
  [(tables: Tables) => tables.patterns],
  (patterns) => [...patterns].sort((a, b) => b.updatedAt - a.updatedAt),
);

/** The draft of a pattern that has never been saved. */
export function selectNewDraft(tables: Tables): Row<"patternDrafts"> | undefined {
  return tables.patternDrafts.find(({ id }) => !findRow(tables.patterns, id));
}

export function hasDraft(tables: Tables, id: string): boolean {
  return findRow(tables.patternDrafts, id) !== undefined;
}

export function selectSketch(tables: Tables, id: string): Sketch {
  return findRow(tables.patternDrafts, id) ?? findRow(tables.patterns, id) ?? BLANK;
}

function isSameDrawing(a: Drawing, b: Drawing): boolean {
  return (
    a.strokes.length === b.strokes.length &&
    JSON.stringify([a.strokes, a.tokens]) === JSON.stringify([b.strokes, b.tokens])
  );
}

export function discardDraft(id: string): Change {
  return { patternDrafts: { remove: [id] } };
}

/** Keeps work in progress apart from the saved pattern. A draft that changes nothing is dropped. */
export function changeDraft(tables: Tables, id: string, fields: Partial<Sketch>): Change {
  const { title, strokes, tokens } = { ...selectSketch(tables, id), ...fields };
  const saved = findRow(tables.patterns, id) ?? BLANK;
  return title === saved.title && isSameDrawing({ strokes, tokens }, saved)
    ? discardDraft(id)
    : { patternDrafts: { put: [{ id, title, strokes, tokens }] } };
}

export function savePattern(tables: Tables, id: string, title: string, now: number): Change {
  const { strokes, tokens } = selectSketch(tables, id);
  return {
    patterns: { put: [{ id, title, strokes, tokens, updatedAt: now }] },
    ...discardDraft(id),
  };
}

/** Unsaved changes to the drawing stay unsaved, under the new title. */
export function renamePattern(tables: Tables, id: string, title: string): Change {
  const draft = findRow(tables.patternDrafts, id);
  return {
    patterns: { put: [{ ...required(findRow(tables.patterns, id)), title }] },
    patternDrafts: { put: draft ? [{ ...draft, title }] : [] },
  };
}

export function removePattern(id: string): Change {
  return { patterns: { remove: [id] }, ...discardDraft(id) };
}
