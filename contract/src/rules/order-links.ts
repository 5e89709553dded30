export const APP_LINK_PREFIX = 'sportswearshop://';

/** Opens an order for whoever holds the link, signed in or not. */
export function orderPath(order: { id: string; key: string }): string {
  return `orders/${order.id}?key=${order.key}`;
}

/** A return's PDF label, under `API_PREFIX`. */
export function labelPath(order: { id: string; key: string }, returnId: string): string {
  return `/orders/${order.id}/returns/${returnId}/label?key=${order.key}`;
}

/** Where a gateway's page sends the shopper back to. */
export function confirmationPath(orderId: string): string {
  return `confirmation/${orderId}`;
}
