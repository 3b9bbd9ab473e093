import type { Point } from "@/rules/core/pitch";
import {
  dropToken,
  extendTrace,
  markNear,
  metresTo,
  newBall,
  newPlayer,
  pointBetween,
  startTrace,
  strokeOf,
  withoutMarks,
  type Drawing,
  type Mark,
  type Stroke,
  type Token,
  type Trace,
} from "./drawing";
import { clampToView, metresBetween, viewOf, VIEWS } from "./views";

export type Tool = Stroke["tool"] | "player" | "ball" | "label" | "eraser";

/** In metres at the board's scale: how far a finger reaches for a mark, and how far a tap may roll. */
export type Finger = { reach: number; roll: number };

/** What a finger on the board is doing. `lifted` are the marks that it has taken off the drawing. */
export type Touch = { lifted: readonly Mark[] } & (
  | { kind: "trace"; trace: Trace }
  /** The token moves by as much as the finger has since `from`. */
  | { kind: "hold"; token: Token; from: Point; at: Point }
  /** Beside a token: a tap adds `token` all the same, and a drag takes the one that is `near`. */
  | { kind: "beside"; token: Token; near: Token; from: Point; roll: number }
  /** `roll` is what is left of a tap's allowance: none, once the finger has begun to rub. */
  | { kind: "erase"; from: Point; roll: number }
);

export const NOTHING_LIFTED: readonly Mark[] = [];
/** In metres, between the points at which a rubbing finger erases. */
const RUB_STEP = 1;

export function drawsStrokes(tool: Tool): tool is Stroke["tool"] {
  return tool === "line" || tool === "arrow";
}

function hold(token: Token, from: Point): Touch {
  return { kind: "hold", token, from, at: { x: token.x, y: token.y }, lifted: [token] };
}

/** A tap erases one thing: the token that it is on, or else the nearest mark. */
function markTapped(drawing: Drawing, at: Point, reach: number): Mark | undefined {
  const { strokes, tokens } = drawing;
  const on = markNear(tokens, at, VIEWS[viewOf(drawing)].tokenRadius);
  return on ?? markNear<Mark>([...strokes, ...tokens], at, reach);
}

function marksRubbed(drawing: Drawing, from: Point, to: Point): Mark[] {
  const steps = Math.ceil(metresBetween(from, to) / RUB_STEP);
  const path = Array.from({ length: steps }, (_, at) => pointBetween(from, to, (at + 1) / steps));
  const within = (metres: number) => (mark: Mark) =>
    path.some((at) => metresTo(mark, at) <= metres);
  return [
    ...drawing.strokes.filter(within(RUB_STEP)),
    ...drawing.tokens.filter(within(VIEWS[viewOf(drawing)].tokenRadius)),
  ];
}

export function beginTouch(
  drawing: Drawing,
  { tool, color }: { tool: Exclude<Tool, "label">; color: string },
  from: Point,
  { reach, roll }: Finger,
): Touch {
  const { tokens } = drawing;
  const spot = clampToView(from, viewOf(drawing));
  if (drawsStrokes(tool)) {
    return { kind: "trace", trace: startTrace(tool, color, spot), lifted: NOTHING_LIFTED };
  }
  if (tool === "eraser") {
    const mark = markTapped(drawing, from, reach);
    return { kind: "erase", from, roll, lifted: mark ? [mark] : NOTHING_LIFTED };
  }
  if (tool === "ball") {
    const ball = tokens.find(({ isBall }) => isBall) ?? newBall(spot);
    return moveTouch(drawing, hold(ball, ball), spot);
  }
  const token = newPlayer(tokens, color, spot);
  const near = markNear(tokens, from, reach);
  return near
    ? { kind: "beside", token, near, from, roll, lifted: NOTHING_LIFTED }
    : hold(token, from);
}

export function moveTouch(drawing: Drawing, touch: Touch, to: Point): Touch {
  if (touch.kind === "trace") {
    return { ...touch, trace: extendTrace(touch.trace, clampToView(to, viewOf(drawing))) };
  }
  if (touch.kind === "hold") {
    const { token, from } = touch;
    return { ...touch, at: { x: token.x + (to.x - from.x), y: token.y + (to.y - from.y) } };
  }
  if (metresBetween(touch.from, to) <= touch.roll) return touch;
  if (touch.kind === "beside") return moveTouch(drawing, hold(touch.near, touch.from), to);
  const rubbed = marksRubbed(withoutMarks(drawing, touch.lifted), touch.from, to);
  const lifted = rubbed.length > 0 ? [...touch.lifted, ...rubbed] : touch.lifted;
  return { kind: "erase", from: to, roll: 0, lifted };
}

/** The drawing once the finger has lifted. */
export function endTouch(drawing: Drawing, touch: Touch): Drawing {
  switch (touch.kind) {
    case "trace": {
      const stroke = strokeOf(touch.trace);
      return stroke ? { ...drawing, strokes: [...drawing.strokes, stroke] } : drawing;
    }
    case "hold":
      return dropToken(drawing, touch.token, touch.at);
    case "beside":
      return dropToken(drawing, touch.token, touch.token);
    case "erase":
      return withoutMarks(drawing, touch.lifted);
  }
}
