import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  // Without `queue`, VoiceOver's own announcement of a new screen interrupts `message`.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}
