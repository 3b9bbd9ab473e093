import { Platform, type KeyboardTypeOptions } from "react-native";

/** Android's number pad has no colon, but its full stop reads the same: `7.05`. */
export const TIME_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad";
