import { defineWording } from '../i18n';
import de from './de/fulfilment.json';
import en from './en/fulfilment.json';

export const useFulfilmentText = defineWording('fulfilment', en, de);
