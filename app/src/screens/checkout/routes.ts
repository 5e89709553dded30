import type { ScreenTable } from '../../navigation/screen-entry';

export type CheckoutParams = {
  Checkout: undefined;
  Confirmation: { orderId: string };
};

export const checkoutScreens: ScreenTable<CheckoutParams> = {
  Checkout: {
    link: 'checkout',
    load: () => import('./CheckoutScreen').then(m => m.CheckoutScreen),
  },
  Confirmation: {
    link: 'confirmation/:orderId',
    load: () => import('./ConfirmationScreen').then(m => m.ConfirmationScreen),
  },
};
