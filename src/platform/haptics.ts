import { trigger, triggerPattern } from 'react-native-haptic-feedback';
import type { HapticEffect } from './app-dependencies';

/** Without this option, Android does not vibrate while the ringer is silenced. */
const OPTIONS = { ignoreAndroidSystemSettings: true };

const WARNING_DURATION_MS = 450;

export function playHaptic(effect: HapticEffect): void {
  switch (effect) {
    case 'decode':
      return trigger('impactMedium', OPTIONS);
    case 'success':
      return trigger('notificationSuccess', OPTIONS);
    case 'warning':
      // The built-in warning is two short pulses, like `notificationSuccess`.
      return triggerPattern(
        [
          {
            type: 'continuous',
            time: 0,
            duration: WARNING_DURATION_MS,
            intensity: 1,
          },
        ],
        OPTIONS,
      );
  }
}
