import { isPayLater, type PaymentMethod, type Region } from '@shop/contract';
import type { Shop } from '../shop';

/** Those that the region lists and that can be taken, in the region's order. */
export function paymentMethodsIn({ gateway }: Shop, region: Region): PaymentMethod[] {
  const offered = gateway?.methods(region) ?? [];
  return region.paymentMethods.flatMap((id): PaymentMethod[] => {
    if (isPayLater(id)) {
      return [{ id, kind: 'later', label: id, tokenUrl: null, test: false, testCards: [] }];
    }
    const method = offered.find(candidate => candidate.id === id);
    if (!method) return [];
    const { label, tokenUrl = null, testCards = [] } = method;
    const test = gateway?.test ?? false;
    return [{ id, kind: tokenUrl ? 'card' : 'page', label, tokenUrl, test, testCards }];
  });
}

/** The other hosts to which the web app must be allowed to post cards. */
export function tokenOrigins({ gateway, regions }: Shop): string[] {
  const origins = regions
    .all()
    .flatMap(region => gateway?.methods(region) ?? [])
    .flatMap(({ tokenUrl = '' }) => (URL.canParse(tokenUrl) ? new URL(tokenUrl).origin : []));
  return [...new Set(origins)];
}
