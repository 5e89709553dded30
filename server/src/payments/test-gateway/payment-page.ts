import { formatMoney, type Language } from '@shop/contract';
import { escapeUTF8 as escape } from 'entities';
import type { TestPayment } from './test-gateway';

const WORDS = {
  en: {
    label: 'Test payment',
    wallet: 'Pay with the test wallet',
    challenge: 'Confirm with your bank',
    note: 'This page stands in for a bank or wallet. No money moves.',
    approve: 'Approve payment',
    decline: 'Decline',
    later: 'Back to the shop',
  },
  de: {
    label: 'Testzahlung',
    wallet: 'Mit dem Test-Wallet bezahlen',
    challenge: 'Bei deiner Bank bestätigen',
    note: 'Diese Seite steht für eine Bank oder ein Wallet. Es fließt kein Geld.',
    approve: 'Zahlung freigeben',
    decline: 'Ablehnen',
    later: 'Zurück zum Shop',
  },
};

const STYLE = `
  body { margin: 0; background: #F2EFEC; color: #1D1F23; font: 16px/1.5 system-ui, sans-serif }
  main { box-sizing: border-box; width: min(420px, 100% - 32px); margin: 10vh auto; padding: 24px;
    border-radius: 24px; background: #FFF }
  mark { padding: 4px 12px; border-radius: 99px; background: #FCF0DB; color: #983C00; font-size: 14px }
  h1 { margin: 16px 0 4px; font-size: 24px; line-height: 1.25 }
  p { margin: 0 0 24px; color: #40444D }
  strong { display: block; color: #1D1F23; font-size: 40px }
  button { width: 100%; min-height: 56px; margin-bottom: 12px; border: 1.5px solid #1D1F23;
    border-radius: 16px; background: #FFF; color: inherit; font: inherit; cursor: pointer }
  button:first-child { background: #1D1F23; color: #EFE9E3 }
  a { display: block; padding: 10px; color: #1465B4; text-align: center }`;

export interface PageFacts {
  payment: TestPayment;
  shopName: string;
  returnUrl: string;
}

export function paymentPage({ payment, shopName, returnUrl }: PageFacts): string {
  const [language, country] = payment.locale.split('-') as [Language, string];
  const words = WORDS[language];
  const title = payment.token === null ? words.wallet : words.challenge;
  const { amountMinor, currency, id } = payment;
  const amount = formatMoney(amountMinor, { language, countries: [country], currency });
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.label}</title>
<style>${STYLE}</style>
<main>
  <mark>${words.label}</mark>
  <h1>${title}</h1>
  <p>${words.note}</p>
  <p>${escape(shopName)} <strong>${escape(amount)}</strong></p>
  <form method="post">
    <button formaction="${id}/approve" data-testid="gateway-page-approve">${words.approve}</button>
    <button formaction="${id}/decline" data-testid="gateway-page-decline">${words.decline}</button>
  </form>
  <a href="${escape(returnUrl)}" data-testid="gateway-page-back">${words.later}</a>
</main>
</html>`;
}
