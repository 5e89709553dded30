import { defineWording } from '../i18n';
import de from './de/sizes.json';
import en from './en/sizes.json';

export const useSizesText = defineWording('sizes', en, de);
