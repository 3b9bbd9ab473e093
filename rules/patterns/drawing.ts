import type { Pattern } from "@/rules/core/model";
import { clampToPitch, PITCH, type Point } from "@/rules/core/pitch";

export type Drawing = Pick<Pattern, "strokes" | "tokens">;
export type Stroke = Drawing["strokes"][number];
export type Token = Drawing["tokens"][number];
export type Points = Stroke["points"];
/** A stroke under the finger. Only `tail` grows, so a point costs the same however long the stroke. */
export type Trace = Pick<Stroke, "tool" | "color"> & { pieces: Points[]; tail: Points };

const PIECE_POINTS = 50;
/** In metres. A smaller step is a trembling finger, and a shorter arrow has no direction. */
const LEAST_STEP = { line: 0.3, arrow: 2 };
/** In metres beyond the lines. */
const OFF_BOARD = 5;

function metresBetween(a: Point, b: Point): number {
  return Math.hypot((a.x - b.x) * PITCH.length, (a.y - b.y) * PITCH.width);
}

export function startTrace(tool: Stroke["tool"], color: string, at: Point): Trace {
  const { x, y } = clampToPitch(at);
  return { tool, color, pieces: [], tail: [[x, y]] };
}

/** A line follows the finger; an arrow runs straight from where the finger landed. */
export function extendTrace(trace: Trace, to: Point): Trace {
  const { tool, pieces, tail } = trace;
  const from = tail.at(tool === "arrow" ? 0 : -1);
  const next = clampToPitch(to);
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
export function newToken(tokens: readonly Token[], color: string, at: Point): Token {
  const taken = new Set(tokens.filter((token) => token.color === color).map(({ label }) => label));
  let number = 1;
  while (taken.has(String(number))) number += 1;
  return { label: String(number), ...clampToPitch(at), color };
}

/** The token nearest to a point, if one is within `reach` metres. */
export function tokenNear(tokens: readonly Token[], at: Point, reach: number): Token | undefined {
  return tokens
    .filter((token) => metresBetween(token, at) <= reach)
    .sort((a, b) => metresBetween(a, at) - metresBetween(b, at))[0];
}

/** Whether a token dropped here leaves the board. Just outside the lines counts as on them. */
export function isOffBoard(at: Point): boolean {
  return metresBetween(at, clampToPitch(at)) > OFF_BOARD;
}

export function isSameToken(a: Token, b: Token): boolean {
  return a.label === b.label && a.color === b.color;
}

/** Adds the token or moves it to `at`, or takes it away if that is off the board. */
export function dropToken({ strokes, tokens }: Drawing, token: Token, at: Point): Drawing {
  const others = tokens.filter((other) => !isSameToken(other, token));
  return {
    strokes,
    tokens: isOffBoard(at) ? others : [...others, { ...token, ...clampToPitch(at) }],
  };
}

export function isBlank({ strokes, tokens }: Drawing): boolean {
  return strokes.length + tokens.length === 0;
}

/** Undo for a drawing whose history is not known: its strokes go, last first, and then its tokens. */
export function withoutLast({ strokes, tokens }: Drawing): Drawing {
  return strokes.length > 0
    ? { strokes: strokes.slice(0, -1), tokens }
    : { strokes, tokens: tokens.slice(0, -1) };
}
