import { EXCHANGE_HOLD_DAYS, type Language } from '@shop/contract';

const en = {
  title: (number: string) => `Return ${number}`,
  requested: (number: string) => `Your label for return ${number}`,
  withdrawn: (number: number) => `Your withdrawal from order ${number} is confirmed`,
  sendTo: 'Pack these items, attach the label and send them to:',
  getLabel: 'Get your label',
  held: `We are keeping your new size for ${EXCHANGE_HOLD_DAYS} days.`,
  forRefund: 'Refund',
  forSize: (size: string) => `Exchange for ${size}`,
  goods: 'Items',
  delivery: 'Delivery',
  fee: 'Return fee',
  total: 'Money back',
  voucher: 'Back as a voucher',
  pointsBack: 'Spent points back',
  pointsRemoved: 'Earned points removed',
  received: (number: string) => `We have received return ${number}`,
  rejected: (number: string) => `We could not accept return ${number}`,
  notAccepted: (email: string) =>
    `Some items were missing or could not be accepted, and are not refunded. Write to ${email} if that seems wrong.`,
  soldOut: 'The size that you asked for is no longer available, so we have refunded the item.',
  sent: 'Your new size is on its way.',
  sentToStore: (store: string) =>
    `Your new size is on its way to ${store}. Give this return's number there to collect it.`,
  from: 'From',
  to: 'To',
  contents: 'Contents',
  cutOut: 'Cut along the frame and attach the label to the parcel. Put the list below inside.',
};

const de: typeof en = {
  title: number => `Rücksendung ${number}`,
  requested: number => `Dein Etikett für Rücksendung ${number}`,
  withdrawn: number => `Dein Widerruf zu Bestellung ${number} ist bestätigt`,
  sendTo: 'Pack diese Artikel ein, kleb das Etikett auf und schick sie an:',
  getLabel: 'Etikett herunterladen',
  held: `Wir reservieren deine neue Größe ${EXCHANGE_HOLD_DAYS} Tage lang.`,
  forRefund: 'Erstattung',
  forSize: size => `Umtausch in ${size}`,
  goods: 'Artikel',
  delivery: 'Versand',
  fee: 'Rücksendegebühr',
  total: 'Geld zurück',
  voucher: 'Als Gutschein zurück',
  pointsBack: 'Eingelöste Punkte zurück',
  pointsRemoved: 'Gesammelte Punkte abgezogen',
  received: number => `Rücksendung ${number} ist angekommen`,
  rejected: number => `Wir konnten Rücksendung ${number} nicht annehmen`,
  notAccepted: email =>
    `Einige Artikel fehlten oder konnten nicht angenommen werden. Sie werden nicht erstattet. Schreib an ${email}, falls das nicht stimmt.`,
  soldOut: 'Die gewünschte Größe ist nicht mehr verfügbar. Wir erstatten den Artikel deshalb.',
  sent: 'Deine neue Größe ist unterwegs.',
  sentToStore: store =>
    `Deine neue Größe ist unterwegs zu ${store}. Nenn dort zur Abholung die Nummer dieser Rücksendung.`,
  from: 'Absender',
  to: 'Empfänger',
  contents: 'Inhalt',
  cutOut: 'Am Rahmen ausschneiden und auf das Paket kleben. Die Liste unten bitte ins Paket legen.',
};

export const RETURN_WORDS: Record<Language, typeof en> = { en, de };
