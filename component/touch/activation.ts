import { Platform, type ViewProps } from "react-native";

type ButtonProps = ViewProps & { onClick(event: { nativeEvent: { detail?: number } }): void };

const ACTIVATE = [{ name: "activate" }];
const STEPS = [{ name: "increment" }, { name: "decrement" }];
/** A phone knows no `aria-pressed`, and a browser allows no `aria-selected` on a button. */
const CHOSEN = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/**
 * Makes a view a button for those who do not touch it: TalkBack, VoiceOver and keyboards, in turn.
 * `chosen` is for one that is on or off.
 */
export function asButton(
  label: string | undefined,
  activate: () => void,
  chosen?: boolean,
): ButtonProps {
  return {
    [CHOSEN]: chosen,
    accessible: true,
    role: "button",
    "aria-label": label,
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
    // A browser's click has a `detail` of 0 when no pointer made it. A phone's pointer events always do.
    onClick: ({ nativeEvent }) => Platform.OS === "web" && nativeEvent.detail === 0 && activate(),
  };
}

/** Makes a view a slider that a screen reader steps. A phone takes `role="slider"` for no control. */
export function asSlider(label: string, step: (way: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    "aria-label": label,
    accessibilityActions: STEPS,
    onAccessibilityAction: ({ nativeEvent }) =>
      step(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
