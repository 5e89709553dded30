import { defineWording } from '../i18n';
import de from './de/card.json';
import en from './en/card.json';

export const useCardText = defineWording('card', en, de);
