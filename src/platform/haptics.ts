import { trigger } from 'react-native-haptic-feedback';
import type { HapticEffect } from './app-dependencies';

/** One, two and three pulses. `notificationWarning` has two, like `notificationSuccess`. */
const FEEDBACK_TYPES = {
  decode: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationError',
} as const;

export function playHaptic(effect: HapticEffect): void {
  // Without this option, Android does not vibrate while the ringer is silenced.
  trigger(FEEDBACK_TYPES[effect], { ignoreAndroidSystemSettings: true });
}
