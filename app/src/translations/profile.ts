import { defineWording } from '../i18n';
import de from './de/profile.json';
import en from './en/profile.json';

export const useProfileText = defineWording('profile', en, de);
