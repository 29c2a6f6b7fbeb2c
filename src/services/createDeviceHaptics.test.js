import { trigger } from 'react-native-haptic-feedback';
import { createDeviceHaptics } from './createDeviceHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['drink', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('the kind %s triggers %s', (kind, expectedType) => {
  createDeviceHaptics().triggerFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
