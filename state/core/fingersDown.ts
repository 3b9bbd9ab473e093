/** Longer than any slide, and short enough that a resting palm holds nothing up. */
const LONGEST_GESTURE_MS = 2000;

let isTouched = false;
let lifted: (() => void) | undefined;

export function noteFingersDown(count: number): void {
  isTouched = count > 0;
  // The gesture hears of the lift in its own time, and has its say first.
  if (!isTouched && lifted) setTimeout(lifted, 50);
}

/** Resolves once a flick or a slide that is under way has ended. One caller at a time. */
export async function afterGesture(): Promise<void> {
  if (!isTouched) return;
  await new Promise<void>((resolve) => {
    lifted = resolve;
    setTimeout(resolve, LONGEST_GESTURE_MS);
  });
  lifted = undefined;
}
