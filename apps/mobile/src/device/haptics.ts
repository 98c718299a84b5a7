import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from "expo-haptics";

/** A phone without a motor refuses, which nobody needs to hear about. */
export const buzzSuccess = () =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => {});

export const buzzLift = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
