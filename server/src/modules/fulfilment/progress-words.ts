import { PICKUP_DAYS, type Language } from '@shop/contract';

const en = {
  packed: (number: number) => `Order ${number} is packed`,
  leavesSoon: 'It will leave our warehouse soon.',
  shipped: (number: number) => `Order ${number} is on its way`,
  carrier: 'Carrier',
  trackingNumber: 'Tracking number',
  track: 'Track your parcel',
  readyForPickup: (number: number) => `Order ${number} is ready to collect`,
  keptFor: `We will keep it for ${PICKUP_DAYS} days at:`,
  delivered: (number: number) => `Order ${number} has been delivered`,
  collected: (number: number) => `You have collected order ${number}`,
  returnBy: (day: string) => `You can return or exchange items until ${day}.`,
  cancelled: (number: number) => `Order ${number} is cancelled`,
  because: {
    shopper: 'We have cancelled your order, as you asked.',
    withdrawal: 'Your order is cancelled.',
    staff: 'We are sorry: we had to cancel your order.',
    uncollected: `Your order was not collected within ${PICKUP_DAYS} days, so we have cancelled it.`,
  },
  withdrawn: (number: number, when: string) =>
    `We received your withdrawal from the contract for order ${number} on ${when}.`,
  refunding: (amount: string) => `We are refunding ${amount} the way you paid.`,
  owing: (amount: string) => `We owe you ${amount}. Our staff will pay it back to you.`,
  nothingCharged: 'You have not been charged.',
  benefitsBack: 'The points or voucher that you spent are back in your account.',
};

const de: typeof en = {
  packed: number => `Bestellung ${number} ist gepackt`,
  leavesSoon: 'Sie verlässt bald unser Lager.',
  shipped: number => `Bestellung ${number} ist unterwegs`,
  carrier: 'Paketdienst',
  trackingNumber: 'Sendungsnummer',
  track: 'Sendung verfolgen',
  readyForPickup: number => `Bestellung ${number} ist abholbereit`,
  keptFor: `Wir legen sie ${PICKUP_DAYS} Tage lang für dich zurück:`,
  delivered: number => `Bestellung ${number} wurde zugestellt`,
  collected: number => `Du hast Bestellung ${number} abgeholt`,
  returnBy: day => `Bis zum ${day} kannst du Artikel zurücksenden oder umtauschen.`,
  cancelled: number => `Bestellung ${number} ist storniert`,
  because: {
    shopper: 'Wir haben deine Bestellung wie gewünscht storniert.',
    withdrawal: 'Deine Bestellung ist storniert.',
    staff: 'Es tut uns leid: Wir mussten deine Bestellung stornieren.',
    uncollected: `Deine Bestellung wurde nicht innerhalb von ${PICKUP_DAYS} Tagen abgeholt. Wir haben sie deshalb storniert.`,
  },
  withdrawn: (number, when) =>
    `Dein Widerruf des Vertrags zu Bestellung ${number} ist am ${when} bei uns eingegangen.`,
  refunding: amount => `Wir erstatten ${amount} auf demselben Weg, auf dem du bezahlt hast.`,
  owing: amount => `Du bekommst ${amount} zurück. Unser Team zahlt dir den Betrag aus.`,
  nothingCharged: 'Dir wurde nichts berechnet.',
  benefitsBack: 'Eingelöste Punkte und Gutscheine sind wieder in deinem Konto.',
};

export const PROGRESS_WORDS: Record<Language, typeof en> = { en, de };
