import { defineWording } from '../i18n';
import de from './de/join.json';
import en from './en/join.json';

export const useJoinText = defineWording('join', en, de);
