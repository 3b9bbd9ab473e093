import { Platform, type ViewProps } from "react-native";

type ButtonProps = ViewProps & { onClick(event: { nativeEvent: { detail?: number } }): void };

const ACTIVATE = [{ name: "activate" }];

/** Makes a view a button for those who do not touch it: TalkBack, VoiceOver and keyboards, in turn. */
export function asButton(label: string | undefined, activate: () => void): ButtonProps {
  return {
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
