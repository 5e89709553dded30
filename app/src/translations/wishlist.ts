import { defineWording } from '../i18n';
import de from './de/wishlist.json';
import en from './en/wishlist.json';

export const useWishlistText = defineWording('wishlist', en, de);
