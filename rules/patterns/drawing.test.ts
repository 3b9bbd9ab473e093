import type { Point } from "@/rules/core/pitch";
import {
  dropToken,
  extendTrace,
  markNear,
  newPlayer,
  startTrace,
  strokeOf,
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
  expect(strokeOf(traced("arrow", CENTRE, { x: 0.1, y: 0.9 }, { x: 1, y: 0 }))!.points).toEqual([
    [0.5, 0.5],
    [1, 0],
  ]);
});

test.each(["line", "arrow"] as const)("a tap draws no %s", (tool) => {
  expect(strokeOf(traced(tool, CENTRE, { x: 0.501, y: 0.5 }))).toBeNull();
});

test("each colour numbers its own tokens, and fills its gaps", () => {
  const tokens = ["1", "3"].map((label) => ({ label, ...CENTRE, color: WHITE }));
  expect(newPlayer(tokens, WHITE, CENTRE).label).toBe("2");
  expect(newPlayer(tokens, BLACK, CENTRE).label).toBe("1");
});

test("the nearest token within reach is picked up", () => {
  const tokens = [0.5, 0.52].map((x, at) => ({ label: String(at + 1), x, y: 0.5, color: WHITE }));
  expect(markNear(tokens, { x: 0.515, y: 0.5 }, 4)?.label).toBe("2");
  expect(markNear(tokens, { x: 0.6, y: 0.5 }, 4)).toBeUndefined();
});

test("a token dropped just outside stands on the line, and one dropped far outside goes", () => {
  const token = newPlayer([], WHITE, CENTRE);
  const drawing = { strokes: [], tokens: [token] };
  expect(dropToken(drawing, token, { x: 1.02, y: 1.02 }).tokens).toMatchObject([{ x: 1, y: 1 }]);
  expect(dropToken(drawing, token, { x: 0.5, y: 1.1 }).tokens).toEqual([]);
});

test("the penalty-area view keeps no token that it could not show", () => {
  const token = newPlayer([], WHITE, { x: 0.9, y: 0.5 });
  const drawing = { strokes: [], tokens: [token], view: "box" as const };
  expect(dropToken(drawing, token, { x: 0.6, y: 0.5 }).tokens).toMatchObject([{ x: 0.619 }]);
  expect(dropToken(drawing, token, CENTRE).tokens).toEqual([]);
});
