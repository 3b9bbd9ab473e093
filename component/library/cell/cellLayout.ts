import {
  fitLabel,
  fitWords,
  LINE_HEIGHT,
  linesFor,
  SMALLEST_LABEL,
  wordWidths,
} from "@/component/ui/fitLabel";
import type { CellText } from "./cellText";
import { SHORT_LINES } from "./shortLabel";

/** The outcome's mark follows the action's name as one more word, this many ems wide. */
export const MARK_EMS = 0.9;

export type TextBlock = { text: string; size: number; lines: number };
export type CellLayout = { action: TextBlock; variant?: TextBlock; binding?: TextBlock };

function linesIn(height: number, size: number): number {
  return Math.max(1, Math.floor(height / (size * LINE_HEIGHT) + 1e-6));
}

function heightOf(block: TextBlock | undefined): number {
  return block ? block.lines * block.size * LINE_HEIGHT : 0;
}

/** The variant takes the lines that it needs. Where they are few it is shortened, then the action is cut. */
function variantBlock(
  { variant, shortVariant = variant }: CellText,
  action: readonly number[],
  width: number,
  room: number,
  largest: number,
): TextBlock {
  const all = linesIn(room, SMALLEST_LABEL);
  const spare = all - linesFor(action, width / SMALLEST_LABEL);
  const most = Math.max(1, spare, Math.min(SHORT_LINES, all - 1));
  const whole = linesFor(wordWidths(variant), width / SMALLEST_LABEL) <= most;
  const text = whole ? variant : shortVariant;
  const words = wordWidths(text);
  const size = fitWords([action, words], width, room, largest);
  return { text, size, lines: Math.min(most, linesFor(words, width / size)) };
}

/** The size and the lines of each text on a grid button, so that together they fill the box. */
export function cellLayout(text: CellText, width: number, height: number): CellLayout {
  const largest = Math.round(Math.min(32, Math.max(13, Math.min(width / 4.2, height / 3))));
  const small = Math.max(SMALLEST_LABEL, Math.min(largest * 0.9, height / 4.4));
  const words = text.outcome ? [...wordWidths(text.action), MARK_EMS] : wordWidths(text.action);

  const binding = text.binding
    ? {
        text: text.binding,
        size: fitLabel(text.binding, width, small * LINE_HEIGHT, small),
        lines: 1,
      }
    : undefined;
  const shared = height - heightOf(binding);
  const variant = text.variant ? variantBlock(text, words, width, shared, small) : undefined;
  const room = shared - heightOf(variant);
  const size = fitWords([words], width, room, largest);
  return { action: { text: text.action, size, lines: linesIn(room, size) }, variant, binding };
}
