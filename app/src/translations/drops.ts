import { defineWording } from '../i18n';
import de from './de/drops.json';
import en from './en/drops.json';

export const useDropsText = defineWording('drops', en, de);
