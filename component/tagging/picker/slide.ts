import { makeMutable } from "react-native-reanimated";
import { fitPitch, type PitchFrame } from "@/component/pitch/PitchLines";
import { pointIn, TAP_MARGIN } from "@/component/pitch/PitchView";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import type { Finger } from "@/component/touch/fingers";
import { contains, type Size } from "@/component/ui/box";
import type { Point } from "@/rules/core/pitch";
import { isSlide } from "@/rules/tagging/gestures";
import { learn } from "@/state/tagging/hints";
import { answerLocation } from "@/state/tagging/tagging";

/** Where the sliding thumb is, in the pitch's box. Views move with it and are not drawn again. */
export const slidingAt = makeMutable<Point | null>(null);

/** The thumbs that are down on a shirt, in the order in which they landed, each with where it is. */
const thumbs = new Map<Finger, Point | null>();

function showLatest(): void {
  slidingAt.set([...thumbs.values()].findLast((at) => at !== null) ?? null);
}

/** The thumbs that are down give no place. Call it when the pitch moves from under them. */
export function dropSlides(): void {
  thumbs.clear();
  showLatest();
}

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
 * Tracks the thumb that has just picked a shirt at `from`, for this event. The place is where it
 * lifts. There is none if it never slid, lifts off the pitch, or is taken away by the system.
 */
export function slideFrom(from: Point, eventId: number, { shirts, pitch }: SheetLayout): Finger {
  let sliding = false;

  function onPitch(point: Point): Point | null {
    sliding ||= isSlide(from, point);
    const inSheet = { x: point.x + shirts.left, y: point.y + shirts.top };
    return sliding && contains(pitch, inSheet)
      ? { x: inSheet.x - pitch.left, y: inSheet.y - pitch.top }
      : null;
  }

  const thumb: Finger = {
    move(to) {
      const at = onPitch(to);
      if (!sliding || !thumbs.has(thumb)) return;
      thumbs.set(thumb, at);
      showLatest();
    },
    lift(point) {
      if (!thumbs.delete(thumb)) return;
      const at = point && onPitch(point);
      if (sliding) showLatest();
      if (!at) return;
      answerLocation(seenAt(pitch, at), eventId);
      learn("slide");
    },
  };
  thumbs.set(thumb, null);
  return thumb;
}
