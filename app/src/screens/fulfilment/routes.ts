import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type FulfilmentParams = {
  StaffPickups: undefined;
  StaffWarehouse: undefined;
};

export const fulfilmentScreens: ScreenTable<FulfilmentParams> = {
  StaffPickups: { link: 'staff/pickups', place: 'docked', onDemand: true, load: unbuilt },
  StaffWarehouse: { link: 'staff/warehouse', place: 'docked', onDemand: true, load: unbuilt },
};
