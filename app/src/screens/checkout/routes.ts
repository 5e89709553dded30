import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type CheckoutParams = {
  Checkout: undefined;
  Confirmation: { orderId: string };
};

export const checkoutScreens: ScreenTable<CheckoutParams> = {
  Checkout: { link: 'checkout', load: unbuilt },
  Confirmation: { link: 'confirmation/:orderId', load: unbuilt },
};
