import type { Feel } from './haptics';

const PATTERNS: Record<Feel, number[]> = {
  tap: [10],
  success: [10, 60, 20],
  warning: [30, 60, 30],
};

export function haptic(feel: Feel): void {
  // Safari has no vibration.
  navigator.vibrate?.(PATTERNS[feel]);
}
