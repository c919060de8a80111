import { trigger, triggerPattern } from 'react-native-haptic-feedback';
import { playHaptic } from '../../src/platform/haptics';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
  triggerPattern: jest.fn(),
}));

const SILENT_RINGER_OVERRIDE = { ignoreAndroidSystemSettings: true };

test.each([
  ['decode', 'impactMedium'],
  ['success', 'notificationSuccess'],
])('plays %s as %s', (effect, feedbackType) => {
  playHaptic(effect);

  expect(trigger).toHaveBeenLastCalledWith(
    feedbackType,
    SILENT_RINGER_OVERRIDE,
  );
});

test('plays warning as one continuous vibration', () => {
  playHaptic('warning');

  expect(triggerPattern).toHaveBeenCalledWith(
    [expect.objectContaining({ type: 'continuous' })],
    SILENT_RINGER_OVERRIDE,
  );
});
