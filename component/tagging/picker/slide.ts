import { create } from "zustand";
import { fitPitch, type PitchFrame } from "@/component/pitch/PitchLines";
import { pointIn, TAP_MARGIN } from "@/component/pitch/PitchView";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import type { Finger } from "@/component/touch/fingers";
import { contains, type Size } from "@/component/ui/box";
import type { Point } from "@/rules/core/pitch";
import { isSlide } from "@/rules/tagging/gestures";
import { learn } from "@/state/tagging/hints";
import { currentStep, isOpen } from "@/state/tagging/sheet";
import { answerLocation } from "@/state/tagging/tagging";

/** Where a sliding thumb is on the pitch's box, and the shirt that it came from. */
export const useSlide = create<{ slide: { at: Point; shirt: string } | null }>(() => ({
  slide: null,
}));

export function pitchFrameIn(box: Size): PitchFrame {
  return fitPitch(box, TAP_MARGIN);
}

/** The point of the field under a point of the box that it is centred in. */
export function seenAt(box: Size, { x, y }: Point): Point {
  const frame = pitchFrameIn(box);
  return pointIn(frame, {
    x: x - (box.width - frame.width) / 2 + TAP_MARGIN,
    y: y - (box.height - frame.height) / 2 + TAP_MARGIN,
  });
}

/**
 * Follows the thumb that has just picked a shirt at `from`, if the event still needs its place. The
 * place is where it lifts; if it never slid, or lifts off the pitch, the pitch stays open for a tap.
 */
export function slideFrom(
  from: Point,
  shirt: string,
  { shirts, pitch }: SheetLayout,
): Finger | undefined {
  const step = currentStep();
  if (!isOpen(step, "location")) return undefined;
  let sliding = false;

  function onPitch(point: Point): Point | null {
    sliding ||= isSlide(from, point);
    const inSheet = { x: point.x + shirts.left, y: point.y + shirts.top };
    return sliding && contains(pitch, inSheet)
      ? { x: inSheet.x - pitch.left, y: inSheet.y - pitch.top }
      : null;
  }

  return {
    move(to) {
      const at = onPitch(to);
      if (sliding) useSlide.setState({ slide: at && { at, shirt } });
    },
    lift(point) {
      const at = point && onPitch(point);
      if (sliding) useSlide.setState({ slide: null });
      if (!at) return;
      answerLocation(seenAt(pitch, at), step.id);
      learn("slide");
    },
  };
}
