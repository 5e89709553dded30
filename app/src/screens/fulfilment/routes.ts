import type { ScreenTable } from '../../navigation/screen-entry';

export type FulfilmentParams = {
  StaffPickups: undefined;
  StaffWarehouse: undefined;
};

export const fulfilmentScreens: ScreenTable<FulfilmentParams> = {
  StaffPickups: {
    link: 'staff/pickups',
    place: 'docked',
    tab: 'Staff',
    onDemand: true,
    load: () => import('./PickupsScreen').then(m => m.PickupsScreen),
  },
  StaffWarehouse: {
    link: 'staff/warehouse',
    place: 'docked',
    tab: 'Staff',
    onDemand: true,
    load: () => import('./WarehouseScreen').then(m => m.WarehouseScreen),
  },
};
