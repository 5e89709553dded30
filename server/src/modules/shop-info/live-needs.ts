import { isPayLater, type Region } from '@shop/contract';
import type { Settings } from '../../settings';

const SAFE_URL = /^https:|^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/;

/** What a live shop still lacks before it may be served, a line for each. */
export function unmetNeeds(settings: Settings, regions: Region[]): string[] {
  const { smtpUrl, mailFrom, publicUrl, paymentGateway } = settings;
  const unpaid = regions.filter(
    ({ paymentMethods: methods }) =>
      !paymentGateway && methods.length > 0 && !methods.some(isPayLater),
  );
  return [
    !smtpUrl && 'SMTP_URL: sign-in codes and receipts go by mail',
    !mailFrom && 'MAIL_FROM: the sender of that mail',
    !SAFE_URL.test(publicUrl ?? '') && 'PUBLIC_URL: the https address that links in mail lead to',
    ...unpaid.map(
      ({ code, paymentMethods }) =>
        `PAYMENT_GATEWAY: region ${code} has no payment method without one (${paymentMethods.join(', ')})`,
    ),
  ].filter(need => need !== false);
}

export function listNeeds(needs: string[]): string {
  return ['A live shop is served only once these are set:', ...needs].join('\n  ');
}
