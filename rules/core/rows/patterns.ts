import { z } from "zod";
import { color, fraction, id } from "./fields";

const view = z.enum(["pitch", "box"]);
const stroke = z.object({
  tool: z.enum(["line", "arrow"]),
  color,
  points: z.array(z.tuple([fraction, fraction])),
});
const token = z.object({
  label: z.string(),
  x: fraction,
  y: fraction,
  color,
  isBall: z.literal(true).optional(),
});

/** The places in a list of the marks that a step added, and the marks that it removed, with theirs. */
function edit<Mark extends z.ZodType>(mark: Mark) {
  const place = z.int().min(0);
  return z.object({ added: z.array(place), removed: z.array(z.tuple([place, mark])) });
}

/** What Undo needs to take one step back. It names only what the step changed. */
const step = z.object({
  strokes: edit(stroke).optional(),
  tokens: edit(token).optional(),
  view: view.optional(),
});

const drawing = {
  strokes: z.array(stroke),
  tokens: z.array(token),
  /** The whole pitch, if it is absent. */
  view: view.optional(),
  /** Oldest first. */
  steps: z.array(step).optional(),
};

export const patternRows = {
  patterns: z.object({ id, title: z.string().min(1), ...drawing, updatedAt: z.int() }),
  /** A drawing in progress. `id` is the id that its pattern has, or will have once saved. */
  patternDrafts: z.object({ id, title: z.string(), ...drawing }),
};
