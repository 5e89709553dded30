import { FIELD_FAULTS, type FieldFault } from '@shop/contract';
import type { z } from 'zod';
import { hasProblem } from '../../../services/api-failure';
import { useStaffText } from '../../../translations/staff';
import { Unread } from '../typed-values';

const { t } = useStaffText;

/** Messages by dotted path. */
export type Faults = Record<string, string>;

function wordFault(message: string, facts?: Record<string, unknown>): string | undefined {
  const fault = (Object.keys(FIELD_FAULTS) as FieldFault[]).find(
    key => FIELD_FAULTS[key] === message,
  );
  return fault && t(`faults.${fault}`, { replace: facts });
}

function wordIssue(issue: z.core.$ZodIssue): string {
  const input = issue.input instanceof Unread ? issue.input.text : issue.input;
  if (input == null || input === '') return t('invalid.missing');
  if (issue.code === 'too_small')
    return t(issue.origin === 'number' ? 'invalid.small' : 'invalid.missing');
  if (issue.code === 'too_big') {
    return issue.origin === 'number'
      ? t('invalid.large')
      : t('invalid.long', { most: Number(issue.maximum) });
  }
  return wordFault(issue.message) ?? t('invalid.unreadable');
}

export function faultsOfIssues(issues: z.core.$ZodIssue[]): Faults {
  // Reversed, so that a field keeps its first fault.
  return Object.fromEntries(
    issues.map(issue => [issue.path.join('.'), wordIssue(issue)]).reverse(),
  );
}

export function faultsOfRefusal(error: unknown): Faults {
  if (!hasProblem(error, 'invalid_request')) return {};
  return Object.fromEntries(
    error.fields.map(({ path, message }) => [path, wordFault(message, error.facts) ?? message]),
  );
}

export const isWithin = (path: string, parent: string): boolean =>
  `${path}.`.startsWith(`${parent}.`);

export function faultWithin(faults: Faults, parent: string): string | undefined {
  return Object.entries(faults).find(([path]) => isWithin(path, parent))?.[1];
}
