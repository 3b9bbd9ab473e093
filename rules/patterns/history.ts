import type { Pattern } from "@/rules/core/model";
import type { Drawing } from "./drawing";
import { viewOf } from "./views";

/** A drawing, and the steps that led to it. They are stored with it, so Undo outlasts the screen. */
export type History = Drawing & Pick<Pattern, "steps">;

type Edit<Mark> = { added: number[]; removed: [number, Mark][] };

/** Marks are told apart by identity, and those that stay must keep their order. */
function editOf<Mark>(before: readonly Mark[], after: readonly Mark[]): Edit<Mark> | undefined {
  const [had, has] = [new Set(before), new Set(after)];
  const added = after.flatMap((mark, at) => (had.has(mark) ? [] : [at]));
  const removed = [...before.entries()].filter(([, mark]) => !has.has(mark));
  return added.length + removed.length > 0 ? { added, removed } : undefined;
}

function reverted<Mark>(marks: Mark[], edit: Edit<Mark> | undefined): Mark[] {
  if (!edit) return marks;
  const earlier = marks.filter((_, at) => !edit.added.includes(at));
  for (const [at, mark] of edit.removed) earlier.splice(at, 0, mark);
  return earlier;
}

export function stepsTaken({ steps = [] }: History): number {
  return steps.length;
}

/** Changes the drawing as one step. An edit that changes nothing is no step. */
export function takeStep(before: History, edit: (drawing: Drawing) => Drawing): History {
  const after = edit(before);
  const strokes = editOf(before.strokes, after.strokes);
  const tokens = editOf(before.tokens, after.tokens);
  const view = viewOf(after) !== viewOf(before) && viewOf(before);
  if (!strokes && !tokens && !view) return before;
  const step = { ...(strokes && { strokes }), ...(tokens && { tokens }), ...(view && { view }) };
  return {
    strokes: strokes ? after.strokes : before.strokes,
    tokens: tokens ? after.tokens : before.tokens,
    view: after.view,
    steps: [...(before.steps ?? []), step],
  };
}

export function undoStep(history: History): History {
  const { strokes, tokens, view, steps = [] } = history;
  const last = steps.at(-1);
  if (!last) return history;
  return {
    strokes: reverted(strokes, last.strokes),
    tokens: reverted(tokens, last.tokens),
    view: last.view ?? view,
    steps: steps.slice(0, -1),
  };
}
