import {type HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticEffect, Haptics} from '../services/system';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
