import { create } from "zustand";
import type { Point } from "@/rules/core/pitch";
import { editToken, markNear, type Token } from "@/rules/patterns/drawing";
import { stepsTaken, takeStep, undoStep, type History } from "@/rules/patterns/history";
import { changeDraft, selectSketch, type Sketch } from "@/rules/patterns/patterns";
import {
  beginTouch,
  endTouch,
  moveTouch,
  type Finger,
  type Tool,
  type Touch,
} from "@/rules/patterns/touch";
import type { BoardView } from "@/rules/patterns/views";
import { perform, useTables } from "@/state/core/tables";
import { swatches } from "@/theme/tokens";

/** The player whose label is open. All that is done to him after step `since` is one step. */
type Labelling = { index: number; since: number };

type Board = {
  tool: Tool;
  color: string;
  /** It reaches the draft, and the disk, only when the finger lifts. */
  touch: Touch | null;
  labelling: Labelling | null;
};

export const useBoard = create<Board>(() => ({
  tool: "line",
  color: swatches.yellow,
  touch: null,
  labelling: null,
}));

function sketchOf(id: string): Sketch {
  return selectSketch(useTables.getState(), id);
}

function redraw(id: string, edit: (history: History) => History): void {
  perform((tables) => changeDraft(tables, id, edit(selectSketch(tables, id))));
}

export function resetBoard(): void {
  useBoard.setState(useBoard.getInitialState());
}

export function closeLabel(): void {
  useBoard.setState({ labelling: null });
}

/** Changes the player whose label is open, if there is one. */
export function editPlayer(id: string, fields: Partial<Pick<Token, "label" | "color">>): void {
  const { labelling } = useBoard.getState();
  const player = labelling && sketchOf(id).tokens[labelling.index];
  if (!player) return;
  redraw(id, (history) =>
    takeStep(stepsTaken(history) > labelling.since ? undoStep(history) : history, (drawing) =>
      editToken(drawing, labelling.index, { ...player, ...fields }),
    ),
  );
}

export function chooseTool(tool: Tool): void {
  useBoard.setState({ tool, labelling: null });
}

export function chooseColor(id: string, color: string): void {
  useBoard.setState({ color });
  editPlayer(id, { color });
}

export function chooseView(id: string, view: BoardView): void {
  closeLabel();
  redraw(id, (history) => takeStep(history, (drawing) => ({ ...drawing, view })));
}

export function undoLastStep(id: string): void {
  closeLabel();
  redraw(id, undoStep);
}

export function landFinger(id: string, at: Point, finger: Finger): void {
  const { tool, color } = useBoard.getState();
  const sketch = sketchOf(id);
  if (tool !== "label") {
    return useBoard.setState({ touch: beginTouch(sketch, { tool, color }, at, finger) });
  }
  const players = sketch.tokens.filter(({ isBall }) => !isBall);
  const player = markNear(players, at, finger.reach);
  if (!player) return closeLabel();
  const labelling = { index: sketch.tokens.indexOf(player), since: stepsTaken(sketch) };
  useBoard.setState({ labelling, color: player.color });
}

export function moveFinger(id: string, to: Point): void {
  const { touch } = useBoard.getState();
  if (touch) useBoard.setState({ touch: moveTouch(sketchOf(id), touch, to) });
}

export function liftFinger(id: string): void {
  const { touch } = useBoard.getState();
  if (!touch) return;
  redraw(id, (history) => takeStep(history, (drawing) => endTouch(drawing, touch)));
  useBoard.setState({ touch: null });
}
