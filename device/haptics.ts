import * as Haptics from "expo-haptics";

// A phone with no vibration motor rejects these calls, which must not disturb tagging.
const ignore = (): void => undefined;

/** The analyst is not looking, so each outcome feels different. */
export const haptics = {
  tagged: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignore),
  answered: (): void => void Haptics.selectionAsync().catch(ignore),
  refused: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
