import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

type Buzz = () => Promise<void>;

/** Android's impacts all feel much alike, so there the system's own effects tell them apart. */
function feel(usual: Buzz, android = usual): () => void {
  const buzz = Platform.OS === "android" ? android : usual;
  // A phone with no vibration motor rejects these calls, which must not disturb tagging.
  return () => void buzz().catch(() => undefined);
}

/** The analyst is not looking, so each outcome feels different. */
export const haptics = {
  tagged: feel(() => Haptics.impactAsync(ImpactFeedbackStyle.Medium)),
  answered: feel(
    () => Haptics.selectionAsync(),
    () => Haptics.performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  ),
  success: feel(() => Haptics.notificationAsync(NotificationFeedbackType.Success)),
  failure: feel(
    () => Haptics.impactAsync(ImpactFeedbackStyle.Heavy),
    () => Haptics.performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  ),
  refused: feel(() => Haptics.notificationAsync(NotificationFeedbackType.Error)),
};
