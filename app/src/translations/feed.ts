import { defineWording } from '../i18n';
import de from './de/feed.json';
import en from './en/feed.json';

export const useFeedText = defineWording('feed', en, de);
