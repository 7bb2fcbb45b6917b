import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** The light tap that says "saved". Not every device has one to give. */
export function signalSaved(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
