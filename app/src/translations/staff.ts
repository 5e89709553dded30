import { defineWording } from '../i18n';
import de from './de/staff.json';
import en from './en/staff.json';

export type StaffWords = typeof en;
export const useStaffText = defineWording('staff', en, de);
