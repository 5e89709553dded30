import { trigger } from 'react-native-haptic-feedback';

const PATTERNS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export type Feel = keyof typeof PATTERNS;

export function haptic(feel: Feel): void {
  trigger(PATTERNS[feel]);
}
