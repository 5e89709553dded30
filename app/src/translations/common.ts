import { defineWording } from '../i18n';
import de from './de/common.json';
import en from './en/common.json';

export const useCommonText = defineWording('common', en, de);
