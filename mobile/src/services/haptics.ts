import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export type TapForVerdict = (accepted: boolean) => void

export const tapForVerdict: TapForVerdict = (accepted) => {
  // A phone without a vibrator rejects, which is no reason to disturb the learner.
  impactAsync(accepted ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium).catch(() => null)
}
