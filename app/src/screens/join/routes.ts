import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type JoinParams = {
  Join: undefined;
};

export const joinScreens: ScreenTable<JoinParams> = {
  Join: { link: 'join', place: 'modal', load: unbuilt },
};
