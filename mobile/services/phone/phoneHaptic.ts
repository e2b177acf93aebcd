import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics"

export function phoneHaptic(moment: "press" | "success"): void {
	const felt =
		moment === "press" ? impactAsync(ImpactFeedbackStyle.Medium) : notificationAsync(NotificationFeedbackType.Success)
	// Some tablets have no motor.
	felt.catch(() => {})
}
