import { create } from "zustand";
import type { Point } from "@/rules/core/pitch";
import {
  dropToken,
  extendTrace,
  newToken,
  startTrace,
  strokeOf,
  tokenNear,
  withoutLast,
  type Drawing,
  type Stroke,
  type Token,
  type Trace,
} from "@/rules/patterns/drawing";
import { changeDraft, selectSketch } from "@/rules/patterns/patterns";
import { swatches } from "@/theme/tokens";
import { perform, useTables } from "./tables";

export type Tool = Stroke["tool"] | "player";
/** A token under the finger. It moves by as much as the finger has since `from`. */
type Held = { token: Token; isNew: boolean; from: Point; at: Point };

type Board = {
  tool: Tool;
  color: string;
  /** What the finger is doing. It reaches the draft, and the disk, only when the finger lifts. */
  trace: Trace | null;
  held: Held | null;
  /** The drawing before each step taken since the board was opened. */
  history: Drawing[];
};

export const useBoard = create<Board>(() => ({
  tool: "line",
  color: swatches.yellow,
  trace: null,
  held: null,
  history: [],
}));

export function resetBoard(): void {
  useBoard.setState(useBoard.getInitialState());
}

export function chooseTool(tool: Tool): void {
  useBoard.setState({ tool });
}

export function chooseColor(color: string): void {
  useBoard.setState({ color });
}

function drawingOf(id: string): Drawing {
  const { strokes, tokens } = selectSketch(useTables.getState(), id);
  return { strokes, tokens };
}

function redraw(id: string, edit: (drawing: Drawing) => Drawing): void {
  perform((tables) => changeDraft(tables, id, edit(selectSketch(tables, id))));
}

function takeStep(id: string, edit: (drawing: Drawing) => Drawing): void {
  useBoard.setState(({ history }) => ({ history: [...history, drawingOf(id)] }));
  redraw(id, edit);
}

/** `reach` is how many metres from a token the finger may land and still pick it up. */
export function landFinger(id: string, at: Point, reach: number): void {
  const { tool, color } = useBoard.getState();
  if (tool !== "player") return useBoard.setState({ trace: startTrace(tool, color, at) });
  const { tokens } = drawingOf(id);
  const found = tokenNear(tokens, at, reach);
  const token = found ?? newToken(tokens, color, at);
  useBoard.setState({ held: { token, isNew: !found, from: at, at: { x: token.x, y: token.y } } });
}

export function moveFinger({ x, y }: Point): void {
  const { trace, held } = useBoard.getState();
  if (trace) useBoard.setState({ trace: extendTrace(trace, { x, y }) });
  if (held) {
    const { token, from } = held;
    useBoard.setState({
      held: { ...held, at: { x: token.x + (x - from.x), y: token.y + (y - from.y) } },
    });
  }
}

export function liftFinger(id: string): void {
  const { trace, held } = useBoard.getState();
  const stroke = trace && strokeOf(trace);
  if (stroke) takeStep(id, ({ strokes, tokens }) => ({ strokes: [...strokes, stroke], tokens }));
  if (held && (held.isNew || held.at.x !== held.token.x || held.at.y !== held.token.y)) {
    takeStep(id, (drawing) => dropToken(drawing, held.token, held.at));
  }
  useBoard.setState({ trace: null, held: null });
}

export function undoStep(id: string): void {
  const { history } = useBoard.getState();
  useBoard.setState({ history: history.slice(0, -1) });
  redraw(id, (drawing) => history.at(-1) ?? withoutLast(drawing));
}
