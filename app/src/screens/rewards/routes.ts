import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type RewardsParams = {
  Rewards: undefined;
};

export const rewardsScreens: ScreenTable<RewardsParams> = {
  Rewards: { link: 'rewards', place: 'docked', load: unbuilt },
};
