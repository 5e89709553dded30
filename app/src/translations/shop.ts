import { defineWording } from '../i18n';
import de from './de/shop.json';
import en from './en/shop.json';

export const useShopText = defineWording('shop', en, de);
