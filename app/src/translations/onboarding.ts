import { defineWording } from '../i18n';
import de from './de/onboarding.json';
import en from './en/onboarding.json';

export const useOnboardingText = defineWording('onboarding', en, de);
