import { create } from "zustand";
import type { Finger } from "@/component/touch/fingers";
import type { Box } from "@/component/ui/box";
import type { Outcome } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { adjectiveFor, type GridButton } from "@/rules/library/library";
import { readFlick } from "@/rules/tagging/gestures";
import { learn } from "@/state/tagging/hints";
import { tag } from "@/state/tagging/tagging";

/** `box` is the cell's, in the grid. `outcome` is what the thumb's flick says so far. */
export type HeldCell = { button: GridButton; box: Box; outcome: Outcome | null };

/** The cell under a thumb. */
export const useHeldCell = create<{ held: HeldCell | null }>(() => ({ held: null }));

/** Records the button's event as the thumb lands, and then reads its flick. */
export function holdCell(button: GridButton, box: Box, from: Point): Finger | undefined {
  const flick = tag(button);
  if (!flick) return undefined;
  let held: HeldCell = { button, box, outcome: null };
  useHeldCell.setState({ held });

  function move(to: Point): void {
    const read = readFlick(from, to, held.outcome);
    const outcome = read && adjectiveFor(button.action, read) ? read : null;
    if (outcome === held.outcome) return;
    useHeldCell.setState({ held: (held = { ...held, outcome }) });
    flick?.(outcome);
  }

  return {
    move,
    lift(at) {
      if (at) move(at);
      if (held.outcome) learn("flick");
      if (useHeldCell.getState().held === held) useHeldCell.setState({ held: null });
    },
  };
}
