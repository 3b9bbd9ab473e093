import { create } from "zustand";
import type { Finger } from "@/component/touch/fingers";
import type { Box } from "@/component/ui/box";
import type { Adjective, Outcome } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { adjectiveFor, type GridButton } from "@/rules/library/library";
import { readFlick } from "@/rules/tagging/gestures";
import { learn } from "@/state/tagging/hints";
import { tag } from "@/state/tagging/tagging";

/** A plain tap is over sooner, and shows no labels. */
const LINGER_MS = 150;

/**
 * `box` is the cell's, in the grid. `outcome` is what the thumb's flick says so far, and `labelled`
 * whether it has flicked or lingered.
 */
export type HeldCell = { button: GridButton; box: Box; outcome: Outcome | null; labelled: boolean };

/** The cell under a thumb. */
export const useHeldCell = create<{ held: HeldCell | null }>(() => ({ held: null }));

/** What a flick answers with. It leaves alone a button that already fixes that outcome. */
export function flickAnswer(
  { action, variant }: GridButton,
  outcome: Outcome,
): Adjective | undefined {
  return variant?.outcome === outcome ? undefined : adjectiveFor(action, outcome);
}

/** Records the button's event as the thumb lands, and then reads its flick. */
export function holdCell(button: GridButton, box: Box, from: Point): Finger | undefined {
  const flick = tag(button);
  if (!flick) return undefined;
  let held: HeldCell = { button, box, outcome: null, labelled: false };
  useHeldCell.setState({ held });
  const label = (outcome = held.outcome): void =>
    useHeldCell.setState({ held: (held = { ...held, outcome, labelled: true }) });
  const lingering = setTimeout(() => label(), LINGER_MS);

  function move(to: Point): void {
    const read = readFlick(from, to, held.outcome);
    const outcome = read && flickAnswer(button, read) ? read : null;
    if (outcome === held.outcome) return;
    clearTimeout(lingering);
    label(outcome);
    flick?.(outcome);
  }

  return {
    move,
    lift(at) {
      clearTimeout(lingering);
      if (at) move(at);
      if (held.outcome) learn("flick");
      if (useHeldCell.getState().held === held) useHeldCell.setState({ held: null });
    },
  };
}
