import type { RecordKind } from '@shop/contract';
import type { ScreenTable } from '../../navigation/screen-entry';

export type StaffParams = {
  Staff: undefined;
  StaffList: { kind: RecordKind };
  /** Without an id it adds a record. */
  StaffRecord: { kind: RecordKind; id?: string };
  StaffImport: undefined;
};

export const staffScreens: ScreenTable<StaffParams> = {
  Staff: {
    link: 'staff',
    onDemand: true,
    load: () => import('./StaffScreen').then(m => m.StaffScreen),
  },
  StaffList: {
    link: 'staff/list/:kind',
    place: 'docked',
    tab: 'Staff',
    onDemand: true,
    load: () => import('./StaffListScreen').then(m => m.StaffListScreen),
  },
  StaffImport: {
    link: 'staff/import',
    onDemand: true,
    load: () => import('./StaffImportScreen').then(m => m.StaffImportScreen),
  },
  StaffRecord: {
    link: 'staff/edit/:kind/:id?',
    onDemand: true,
    load: () => import('./StaffRecordScreen').then(m => m.StaffRecordScreen),
  },
};
