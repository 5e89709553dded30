import { motion } from '../../theme';

export const EFFECTS = {
  sweep: {
    duration: motion.shimmer,
    repeats: true,
    frames: {
      '0%': { transform: [{ translateX: '-100%' }] },
      '100%': { transform: [{ translateX: '100%' }] },
    },
  },
  pulse: {
    duration: motion.slowest * 2,
    repeats: true,
    frames: { '0%': { opacity: 0.3 }, '40%': { opacity: 1 }, '100%': { opacity: 0.3 } },
  },
  tick: {
    duration: motion.standard,
    repeats: false,
    frames: {
      '0%': { transform: [{ translateY: -4 }] },
      '100%': { transform: [{ translateY: 0 }] },
    },
  },
  rise: {
    duration: motion.slow,
    repeats: false,
    frames: {
      '0%': { opacity: 0, transform: [{ translateY: 12 }] },
      '100%': { opacity: 1, transform: [{ translateY: 0 }] },
    },
  },
};

export type Effect = keyof typeof EFFECTS;
