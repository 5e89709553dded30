import { defineWording } from '../i18n';
import de from './de/checkout.json';
import en from './en/checkout.json';

export const useCheckoutText = defineWording('checkout', en, de);
