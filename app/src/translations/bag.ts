import { defineWording } from '../i18n';
import de from './de/bag.json';
import en from './en/bag.json';

export const useBagText = defineWording('bag', en, de);
