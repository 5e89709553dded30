import { describeProblem } from '../../i18n/describe-problem';
import { hasProblem } from '../../services/api-failure';
import { useJoinText } from '../../translations/join';

const { t } = useJoinText;

/** Adds what a shopper needs to know next: the tries that are left, or how long to wait. */
export function describeRefusal(error: unknown): string {
  if (hasProblem(error, 'wrong_code')) {
    const count = Number(error.facts.triesLeft);
    return count > 0 ? t('code.triesLeft', { count }) : t('problems.code_expired');
  }
  if (hasProblem(error, 'rate_limited')) {
    return t('waitMinutes', { count: Math.ceil(Number(error.facts.retryAfterSeconds ?? 60) / 60) });
  }
  return describeProblem(error);
}
