import { AppState } from "react-native";

let wake: (() => void) | undefined;

// An app that is out of sight draws no more frames, and may be killed at any moment.
AppState.addEventListener("change", () => wake?.());

/** Resolves once the next frame has been drawn, or as the app leaves the screen. One caller at a time. */
export async function afterPaint(): Promise<void> {
  if (AppState.currentState !== "active") return;
  await new Promise<void>((resolve) => {
    wake = resolve;
    requestAnimationFrame(() => setTimeout(resolve));
  });
}
