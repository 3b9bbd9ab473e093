import { AppState } from "react-native";

let painted: Promise<void> | undefined;
let wake: (() => void) | undefined;

function notePaint(): void {
  painted = undefined;
  wake?.();
}

// An app that is out of sight draws no more frames, and may be killed at any moment.
AppState.addEventListener("change", notePaint);

/** Resolves once the next frame has been drawn, or as the app leaves the screen. */
export function afterPaint(): Promise<void> {
  if (AppState.currentState !== "active") return Promise.resolve();
  return (painted ??= new Promise((resolve) => {
    wake = resolve;
    requestAnimationFrame(() => setTimeout(notePaint));
  }));
}
