import { trigger } from 'react-native-haptic-feedback';
import { playHaptic } from '../../src/platform/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['decode', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationError'],
])('plays %s as %s, also with a silenced ringer', (effect, feedbackType) => {
  playHaptic(effect);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType, {
    ignoreAndroidSystemSettings: true,
  });
});
