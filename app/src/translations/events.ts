import { defineWording } from '../i18n';
import de from './de/events.json';
import en from './en/events.json';

export const useEventsText = defineWording('events', en, de);
