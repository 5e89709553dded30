import type { ProductCard } from '@shop/contract';

const MOST_REMEMBERED = 20;
const opened = new Map<string, ProductCard>();

/** Keeps a tapped card, so that its product's page can draw before the server answers. */
export function rememberCard(card: ProductCard): void {
  if (opened.size >= MOST_REMEMBERED) opened.clear();
  opened.set(card.id, card);
}

export function rememberedCard(id: string): ProductCard | undefined {
  return opened.get(id);
}
