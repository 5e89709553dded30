import type { ScreenTable } from '../../navigation/screen-entry';

const unbuilt = () => import('../../navigation/UnbuiltScreen').then(m => m.UnbuiltScreen);

export type OrdersParams = {
  Orders: undefined;
  Order: { orderId: string; key?: string };
  Return: { orderId: string; key?: string };
};

export const ordersScreens: ScreenTable<OrdersParams> = {
  Orders: { link: 'orders', place: 'docked', load: unbuilt },
  Order: { link: 'orders/:orderId', load: unbuilt },
  Return: { link: 'orders/:orderId/return', load: unbuilt },
};
