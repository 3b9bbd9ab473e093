import { z } from "zod";
import { color, fraction, id } from "@/rules/core/fields";

const drawing = {
  strokes: z.array(
    z.object({
      tool: z.enum(["line", "arrow"]),
      color,
      points: z.array(z.tuple([fraction, fraction])),
    }),
  ),
  tokens: z.array(z.object({ label: z.string(), x: fraction, y: fraction, color })),
};

export const patternRows = {
  patterns: z.object({ id, title: z.string().min(1), ...drawing, updatedAt: z.int() }),
  /** A drawing in progress. `id` is the id that its pattern has, or will have once saved. */
  patternDrafts: z.object({ id, title: z.string(), ...drawing }),
};
