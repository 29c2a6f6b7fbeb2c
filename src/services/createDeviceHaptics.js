import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  drink: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
};

/** @returns {import('./interfaces').Haptics} */
export function createDeviceHaptics() {
  return { triggerFeedback: kind => trigger(FEEDBACK_TYPES[kind]) };
}
