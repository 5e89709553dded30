import type { Language } from '@shop/contract';

const en = {
  confirmed: (number: number) => `Order ${number} is confirmed`,
  thanks: (number: number) => `Thank you. Your order number is ${number}.`,
  arrives: (day: string) => `It should arrive on ${day} at:`,
  collectAt: 'We will tell you when it is ready to collect from:',
  showCode: 'Show this code in the store:',
  subtotal: 'Subtotal',
  code: 'Code',
  voucher: 'Voucher',
  points: 'Points',
  delivery: 'Delivery',
  pickup: 'Store pickup',
  free: 'Free',
  paid: 'Total paid',
  toPay: { delivery: 'To pay on delivery', pickup: 'To pay on collection' },
  taxIncluded: 'Tax included',
  earned: (points: number) => `You earned ${points} ${points === 1 ? 'point' : 'points'}.`,
  willEarn: (points: number) =>
    `You earn ${points} ${points === 1 ? 'point' : 'points'} when you pay.`,
  freeReturns: 'Returns are free for 30 days.',
  returnFee: (fee: string) => `You can return items within 30 days, for a fee of ${fee}.`,
  withdrawal: 'You can withdraw from the contract on the order page until 14 days after delivery.',
  viewOrder: 'View your order',
  refunding: (number: number) => `We are refunding your payment for order ${number}`,
  paidLate: (total: string) =>
    `Your payment arrived after this order had been closed, so nothing will be sent. We are refunding the full ${total} the way you paid. You are welcome to order again.`,
};

const de: typeof en = {
  confirmed: number => `Bestellung ${number} ist bestätigt`,
  thanks: number => `Vielen Dank. Deine Bestellnummer ist ${number}.`,
  arrives: day => `Sie kommt voraussichtlich am ${day} an bei:`,
  collectAt: 'Wir sagen dir Bescheid, sobald du sie hier abholen kannst:',
  showCode: 'Zeig im Store diesen Code:',
  subtotal: 'Zwischensumme',
  code: 'Code',
  voucher: 'Gutschein',
  points: 'Punkte',
  delivery: 'Versand',
  pickup: 'Abholung im Store',
  free: 'Kostenlos',
  paid: 'Bezahlt',
  toPay: { delivery: 'Bei Lieferung zu zahlen', pickup: 'Bei Abholung zu zahlen' },
  taxIncluded: 'Enthaltene MwSt.',
  earned: points => `Du hast ${points} ${points === 1 ? 'Punkt' : 'Punkte'} gesammelt.`,
  willEarn: points => `Mit der Zahlung sammelst du ${points} ${points === 1 ? 'Punkt' : 'Punkte'}.`,
  freeReturns: 'Rücksendungen sind 30 Tage lang kostenlos.',
  returnFee: fee => `Du kannst Artikel innerhalb von 30 Tagen zurücksenden. Das kostet ${fee}.`,
  withdrawal:
    'Auf der Bestellseite kannst du den Vertrag bis 14 Tage nach der Lieferung widerrufen.',
  viewOrder: 'Bestellung ansehen',
  refunding: number => `Wir erstatten deine Zahlung für Bestellung ${number}`,
  paidLate: total =>
    `Deine Zahlung kam an, als diese Bestellung schon geschlossen war. Es wird deshalb nichts versendet. Wir erstatten die vollen ${total} auf demselben Weg. Du kannst gern neu bestellen.`,
};

export const ORDER_MAIL_WORDS: Record<Language, typeof en> = { en, de };
