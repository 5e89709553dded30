import { ApiFailure } from '../services/api-failure';
import { useCommonText } from '../translations/common';
import { i18n } from '.';

/** What to tell the user about a failed call. The refusal's facts fill the message's blanks. */
export function describeProblem(error: unknown): string {
  if (!(error instanceof ApiFailure)) return useCommonText.t('problems.internal');
  // A code that nobody has worded still explains itself, in the server's English.
  return i18n.t(error.code, { ns: 'problems', replace: error.facts, defaultValue: error.message });
}
