import * as fc from "fast-check";
import { schemas } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import {
  dropToken,
  extendTrace,
  newToken,
  startTrace,
  strokeOf,
  tokenNear,
  withoutLast,
  type Stroke,
} from "./drawing";

const [WHITE, BLACK] = ["#FFFFFF", "#000000"];
const CENTRE = { x: 0.5, y: 0.5 };

const traced = (tool: Stroke["tool"], first: Point, ...later: Point[]) =>
  later.reduce(extendTrace, startTrace(tool, WHITE, first));

test("a long line keeps every point, while the part that grows stays short", () => {
  const points = Array.from({ length: 3000 }, (_, at) => ({ x: (at % 100) / 100, y: 0.5 }));
  const trace = traced("line", points[0]!, ...points.slice(1));
  expect(trace.tail.length).toBeLessThanOrEqual(50);
  expect(strokeOf(trace)!.points).toEqual(points.map(({ x, y }) => [x, y]));
});

test("an arrow is its two ends", () => {
  expect(strokeOf(traced("arrow", CENTRE, { x: 0.1, y: 0.9 }, { x: 2, y: -1 }))!.points).toEqual([
    [0.5, 0.5],
    [1, 0],
  ]);
});

test.each(["line", "arrow"] as const)("a tap draws no %s", (tool) => {
  expect(strokeOf(traced(tool, CENTRE, { x: 0.501, y: 0.5 }))).toBeNull();
});

test("whatever a finger does, on or off the pitch, can be stored", () => {
  const along = fc.double({ min: -1, max: 2, noNaN: true });
  const point = fc.record({ x: along, y: along });
  const tool = fc.constantFrom("line" as const, "arrow" as const);
  fc.assert(
    fc.property(tool, point, fc.array(point, { maxLength: 200 }), (kind, first, later) => {
      const stroke = strokeOf(traced(kind, first, ...later));
      const drawing = { strokes: stroke ? [stroke] : [], tokens: [] };
      const draft = {
        id: "a",
        title: "",
        ...dropToken(drawing, newToken([], WHITE, first), first),
      };
      expect(schemas.patternDrafts.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
    }),
    { seed: 6 },
  );
});

test("each colour numbers its own tokens, and fills its gaps", () => {
  const tokens = ["1", "3"].map((label) => ({ label, ...CENTRE, color: WHITE }));
  expect(newToken(tokens, WHITE, CENTRE).label).toBe("2");
  expect(newToken(tokens, BLACK, CENTRE).label).toBe("1");
});

test("the nearest token within reach is picked up", () => {
  const tokens = [0.5, 0.52].map((x, at) => ({ label: String(at + 1), x, y: 0.5, color: WHITE }));
  expect(tokenNear(tokens, { x: 0.515, y: 0.5 }, 4)?.label).toBe("2");
  expect(tokenNear(tokens, { x: 0.6, y: 0.5 }, 4)).toBeUndefined();
});

test("a token dropped just outside stands on the line, and one dropped far outside goes", () => {
  const token = newToken([], WHITE, CENTRE);
  const drawing = { strokes: [], tokens: [token] };
  expect(dropToken(drawing, token, { x: 1.02, y: 1.02 }).tokens).toMatchObject([{ x: 1, y: 1 }]);
  expect(dropToken(drawing, token, { x: 0.5, y: 1.1 }).tokens).toEqual([]);
});

test("with no history, undo takes the strokes and then the tokens", () => {
  const tokens = [newToken([], WHITE, CENTRE)];
  const once = withoutLast({
    strokes: [strokeOf(traced("line", CENTRE, { x: 0, y: 0 }))!],
    tokens,
  });
  expect(once).toEqual({ strokes: [], tokens });
  expect(withoutLast(once)).toEqual({ strokes: [], tokens: [] });
});
