import { useLayoutEffect, type ReactElement } from "react";
import type { DetectorProps, Touch, Tracker } from "./fingers";
import { useFingers } from "./useFingers";

/** Feeds the tracker from the element's pointer events, until it is told to stop. */
function listen(element: HTMLElement, tracker: Tracker, touchAction: string): () => void {
  Object.assign(element.style, { touchAction, userSelect: "none" });
  const listening = new AbortController();
  function on<Type extends keyof HTMLElementEventMap>(
    type: Type,
    hear: (event: HTMLElementEventMap[Type]) => void,
  ): void {
    element.addEventListener(type, hear, { signal: listening.signal, passive: false });
  }
  let corner = { x: 0, y: 0 };
  function touchOf({ pointerId: id, clientX, clientY }: PointerEvent): Touch {
    const [x, y] = [clientX - corner.x, clientY - corner.y];
    return { id, x, y, absoluteX: clientX, absoluteY: clientY };
  }
  on("pointerdown", (event) => {
    if (event.button !== 0) return;
    // A finger stays with what it landed on, and a mouse must be told to.
    if (event.pointerType !== "touch") element.setPointerCapture(event.pointerId);
    corner = element.getBoundingClientRect();
    tracker.land(touchOf(event));
  });
  on("pointermove", (event) => tracker.move(touchOf(event)));
  on("pointerup", (event) => tracker.lift(touchOf(event)));
  on("pointercancel", (event) => tracker.cancel(touchOf(event)));
  // Or the browser would click on what the touch uncovered. A list must first be free to scroll.
  on(touchAction === "none" ? "touchstart" : "touchend", (event) => {
    if (event.cancelable) event.preventDefault();
  });
  return () => listening.abort();
}

/** In a browser Gesture Handler measures its view at every event, which forces a layout at each. */
export function FingerDetector(props: DetectorProps): ReactElement {
  const { view, rules, touchAction, children } = props;
  const tracker = useFingers(view, rules);
  useLayoutEffect(
    () => listen(view.current as unknown as HTMLElement, tracker, touchAction),
    [view, tracker, touchAction],
  );
  return children;
}
