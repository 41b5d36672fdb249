import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../haptics';

/** Feedback is optional, so its failure must not fail the action. */
const ignoreFailure = () => undefined;

export const deviceHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreFailure),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure),
};
