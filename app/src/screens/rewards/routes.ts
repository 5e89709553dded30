import type { ScreenTable } from '../../navigation/screen-entry';

export type RewardsParams = {
  Rewards: undefined;
};

export const rewardsScreens: ScreenTable<RewardsParams> = {
  Rewards: {
    link: 'rewards',
    place: 'docked',
    load: () => import('./RewardsScreen').then(m => m.RewardsScreen),
  },
};
