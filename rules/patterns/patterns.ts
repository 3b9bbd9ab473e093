import { createSelector } from "reselect";
import { z } from "zod";
import { findRow, type Change } from "@/rules/core/change";
import type { Pattern, Row, Tables } from "@/rules/core/model";
import { freeName } from "@/rules/core/naming";
import { required } from "@/rules/core/refusal";
import { typedLine } from "@/rules/teams/typedText";
import { stepsTaken } from "./history";
import { viewOf } from "./views";

/** What is on the board: a title as typed, a drawing, and the steps that made it. */
export type Sketch = Omit<Row<"patternDrafts">, "id">;

const TITLE_LENGTH = 60;
/** How many steps Undo can still take back once a pattern is saved. */
const STEPS_SAVED = 50;
const BLANK: Sketch = { title: "", strokes: [], tokens: [] };

export const titleForm = z.object({
  title: typedLine(TITLE_LENGTH, "patterns.titleTooLong", "patterns.titleEmpty"),
});

/** Last saved first. */
export const selectPatterns: (tables: Tables) => Pattern[] = createSelector(
  [(tables: Tables) => tables.patterns],
  (patterns) => [...patterns].sort((a, b) => b.updatedAt - a.updatedAt),
);

export function selectSketch(tables: Tables, id: string): Sketch {
  return findRow(tables.patternDrafts, id) ?? savedSketch(tables, id);
}

function savedSketch(tables: Tables, id: string): Sketch {
  return findRow(tables.patterns, id) ?? BLANK;
}

function looksSame(a: Sketch, b: Sketch): boolean {
  const marks = ({ strokes, tokens }: Sketch): string => JSON.stringify([strokes, tokens]);
  return (
    a.title === b.title &&
    viewOf(a) === viewOf(b) &&
    a.strokes.length === b.strokes.length &&
    marks(a) === marks(b)
  );
}

/** A draft may have none, and be kept only so that its steps can be undone. */
export function hasChanges(tables: Tables, id: string): boolean {
  const draft = findRow(tables.patternDrafts, id);
  return draft !== undefined && !looksSame(draft, savedSketch(tables, id));
}

/** The draft of a pattern that has never been saved. */
export function selectNewDraft(tables: Tables): Row<"patternDrafts"> | undefined {
  return tables.patternDrafts.find(({ id }) => !findRow(tables.patterns, id));
}

export function discardDraft(id: string): Change {
  return { patternDrafts: { remove: [id] } };
}

/** Keeps work in progress apart from the saved pattern. A draft that changes nothing is dropped. */
export function changeDraft(tables: Tables, id: string, fields: Partial<Sketch>): Change {
  const { title, strokes, tokens, view, steps } = { ...selectSketch(tables, id), ...fields };
  const draft = { id, title, strokes, tokens, view, steps };
  const saved = savedSketch(tables, id);
  return stepsTaken(draft) === stepsTaken(saved) && looksSame(draft, saved)
    ? discardDraft(id)
    : { patternDrafts: { put: [draft] } };
}

export function savePattern(tables: Tables, id: string, title: string, now: number): Change {
  const sketch = selectSketch(tables, id);
  const steps = sketch.steps?.slice(-STEPS_SAVED);
  return {
    patterns: { put: [{ ...sketch, id, title, steps, updatedAt: now }] },
    ...discardDraft(id),
  };
}

/** "Corner (2)" for a copy of "Corner", and "Corner (3)" for a copy of that. */
export function copyTitle({ patterns }: Tables, title: string): string {
  return freeName(title, [title, ...patterns.map((pattern) => pattern.title)], TITLE_LENGTH);
}

/** Copies a pattern as it was saved. The copy has no steps to undo. */
export function copyPattern(
  tables: Tables,
  id: string,
  copy: Pick<Pattern, "id" | "title" | "updatedAt">,
): Change {
  const { strokes, tokens, view } = required(findRow(tables.patterns, id));
  return { patterns: { put: [{ ...copy, strokes, tokens, view }] } };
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
