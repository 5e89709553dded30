import { defineWording } from '../i18n';
import de from './de/product.json';
import en from './en/product.json';

export const useProductText = defineWording('product', en, de);
