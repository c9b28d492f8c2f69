import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function tapForVerdict(accepted: boolean): void {
  // A phone without a vibrator rejects, which is no reason to disturb the learner.
  impactAsync(accepted ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium).catch(() => null)
}
