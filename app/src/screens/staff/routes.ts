import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type StaffParams = {
  Staff: undefined;
};

export const staffScreens: ScreenTable<StaffParams> = {
  Staff: { link: 'staff', onDemand: true, load: unbuilt },
};
