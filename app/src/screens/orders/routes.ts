import type { ScreenTable } from '../../navigation/screen-entry';

export type OrdersParams = {
  Orders: undefined;
  Order: { orderId: string; key?: string };
  Return: { orderId: string; key?: string; as?: 'withdrawal' };
};

export const ordersScreens: ScreenTable<OrdersParams> = {
  Orders: {
    link: 'orders',
    place: 'docked',
    load: () => import('./OrdersScreen').then(m => m.OrdersScreen),
  },
  Order: { link: 'orders/:orderId', load: () => import('./OrderScreen').then(m => m.OrderScreen) },
  Return: {
    link: 'orders/:orderId/return',
    load: () => import('./ReturnScreen').then(m => m.ReturnScreen),
  },
};
