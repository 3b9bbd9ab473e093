import type { ViewProps } from "react-native";

const ACTIVATE = [{ name: "activate" }];

/** Makes a view a button for those who do not touch it: TalkBack, VoiceOver and keyboards, in turn. */
export function asButton(label: string | undefined, activate: () => void): ViewProps {
  return {
    accessible: true,
    role: "button",
    "aria-label": label,
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
    // A browser's click has a `detail` of 0 when no pointer made it.
    onClick: ({ nativeEvent }) => (nativeEvent as { detail?: number }).detail === 0 && activate(),
  };
}
