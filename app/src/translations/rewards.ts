import { defineWording } from '../i18n';
import de from './de/rewards.json';
import en from './en/rewards.json';

export const useRewardsText = defineWording('rewards', en, de);
