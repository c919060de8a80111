import { AccessibilityInfo } from 'react-native';
import { announceMessage } from '../../src/platform/screen-reader';

test('queues an announcement behind the current speech', () => {
  announceMessage('Lives in Oak Hall');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Lives in Oak Hall', { queue: true });
});
