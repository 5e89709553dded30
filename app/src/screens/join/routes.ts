import type { ScreenTable } from '../../navigation/screen-entry';

export type JoinParams = {
  /** A sign-in provider sends the shopper back to `join/return?answer=`. */
  Join: { step?: 'return'; answer?: string } | undefined;
};

export const joinScreens: ScreenTable<JoinParams> = {
  Join: {
    link: 'join/:step?',
    place: 'modal',
    load: () => import('./JoinScreen').then(m => m.JoinScreen),
  },
};
