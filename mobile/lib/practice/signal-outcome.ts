import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** Vibrates once when an answer is marked. A device without haptics stays silent. */
export function signalOutcome(isSuccess: boolean): void {
  const { Success, Warning } = NotificationFeedbackType;
  notificationAsync(isSuccess ? Success : Warning).catch(() => undefined);
}
