import { least } from "d3-array";
import type { Pattern } from "@/rules/core/model";
import { PITCH, type Point } from "@/rules/core/pitch";
import { clampToView, isOffBoard, metresBetween, viewOf } from "./views";

export type Drawing = Pick<Pattern, "strokes" | "tokens" | "view">;
export type Stroke = Drawing["strokes"][number];
export type Token = Drawing["tokens"][number];
export type Mark = Stroke | Token;
export type Points = Stroke["points"];
/** A stroke under the finger. Only `tail` grows, so a point costs the same however long the stroke. */
export type Trace = Pick<Stroke, "tool" | "color"> & { pieces: Points[]; tail: Points };

export const LABEL_LENGTH = 3;
const PIECE_POINTS = 50;
/** In metres. A smaller step is a trembling finger, and a shorter arrow has no direction. */
const LEAST_STEP = { line: 0.3, arrow: 2 };

export function startTrace(tool: Stroke["tool"], color: string, { x, y }: Point): Trace {
  return { tool, color, pieces: [], tail: [[x, y]] };
}

/** A line follows the finger; an arrow runs straight from where the finger landed. */
export function extendTrace(trace: Trace, next: Point): Trace {
  const { tool, pieces, tail } = trace;
  const from = tail.at(tool === "arrow" ? 0 : -1);
  if (!from || metresBetween({ x: from[0], y: from[1] }, next) < LEAST_STEP[tool]) return trace;
  const step: Points = [from, [next.x, next.y]];
  if (tool === "arrow") return { ...trace, tail: step };
  return tail.length < PIECE_POINTS
    ? { ...trace, tail: [...tail, [next.x, next.y]] }
    : { ...trace, pieces: [...pieces, tail], tail: step };
}

/** The finished stroke; `null` if the finger never moved. */
export function strokeOf({ tool, color, pieces, tail }: Trace): Stroke | null {
  const points = [...pieces.flatMap((piece) => piece.slice(0, -1)), ...tail];
  return points.length > 1 ? { tool, color, points } : null;
}

/** A player with the lowest number that is free in this colour. */
export function newPlayer(tokens: readonly Token[], color: string, { x, y }: Point): Token {
  const taken = new Set(tokens.filter((token) => token.color === color).map(({ label }) => label));
  let number = 1;
  while (taken.has(String(number))) number += 1;
  return { label: String(number), x, y, color };
}

export function newBall({ x, y }: Point): Token {
  return { label: "", x, y, color: "#FFFFFF", isBall: true };
}

/** In metres, from a point to the straight line between two others. */
function metresToSegment(at: Point, from: Point, to: Point): number {
  const [dx, dy] = [(to.x - from.x) * PITCH.length, (to.y - from.y) * PITCH.width];
  const along = (at.x - from.x) * PITCH.length * dx + (at.y - from.y) * PITCH.width * dy;
  const share = Math.min(1, Math.max(0, along / (dx ** 2 + dy ** 2) || 0));
  return metresBetween(at, pointBetween(from, to, share));
}

export function pointBetween(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** In metres, from a point to a token's centre or to the nearest part of a stroke. */
export function metresTo(mark: Mark, at: Point): number {
  if (!("points" in mark)) return metresBetween(mark, at);
  return mark.points.reduce((metres, [x, y], index) => {
    const [fromX, fromY] = mark.points[index - 1] ?? [x, y];
    return Math.min(metres, metresToSegment(at, { x: fromX, y: fromY }, { x, y }));
  }, Infinity);
}

/** The mark nearest to a point, if one is within `reach` metres. Of two as near, the upper one. */
export function markNear<M extends Mark>(
  marks: readonly M[],
  at: Point,
  reach: number,
): M | undefined {
  const nearest = least([...marks].reverse(), (mark) => metresTo(mark, at));
  return nearest && metresTo(nearest, at) <= reach ? nearest : undefined;
}

export function withoutMarks(drawing: Drawing, gone: readonly Mark[]): Drawing {
  const stays = (mark: Mark): boolean => !gone.includes(mark);
  const { strokes, tokens } = drawing;
  return { ...drawing, strokes: strokes.filter(stays), tokens: tokens.filter(stays) };
}

/** Adds the token or moves it to `at`, or takes it away if that is off the board. */
export function dropToken(drawing: Drawing, token: Token, at: Point): Drawing {
  const view = viewOf(drawing);
  if (isOffBoard(at, view)) return withoutMarks(drawing, [token]);
  const dropped = { ...token, ...clampToView(at, view) };
  if (dropped.x === token.x && dropped.y === token.y && drawing.tokens.includes(token)) {
    return drawing;
  }
  return { ...drawing, tokens: [...drawing.tokens.filter((other) => other !== token), dropped] };
}

export function editToken(
  drawing: Drawing,
  index: number,
  { label, color }: Pick<Token, "label" | "color">,
): Drawing {
  const tokens = drawing.tokens.map((token, at) =>
    at !== index || (token.label === label && token.color === color)
      ? token
      : { ...token, label, color },
  );
  return { ...drawing, tokens };
}
