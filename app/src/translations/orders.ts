import { defineWording } from '../i18n';
import de from './de/orders.json';
import en from './en/orders.json';

export const useOrdersText = defineWording('orders', en, de);
