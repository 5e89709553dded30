import { sizeValue, type Product, type ProductCard, type Variant } from '@shop/contract';
import { useState } from 'react';
import { useParams, useSetParams } from '../../../navigation/go';
import { shoppingFor, usePeople } from '../../../services/sizes';
import { useStore } from '../../../services/store';
import { savedFits, suggestedVariant, type SavedFit } from '../size-choice';

export interface Selection {
  colourwayId: string;
  /** The chosen colourway's sizes; none until the product has loaded. */
  variants: Variant[];
  /** The chosen size. It may be sold out in this colourway. */
  variant: Variant | undefined;
  fits: SavedFit[];
  chooseColourway: (colourwayId: string) => void;
  chooseVariant: (variant: Variant) => void;
}

/** The colourway is part of the link. The size stays chosen from one colourway to the next. */
export function useSelection(card: ProductCard, product: Product | undefined): Selection {
  const { colourwayId: linked } = useParams<'Product'>();
  const setParams = useSetParams<'Product'>();
  const [size, setSize] = useState<string>();
  const personId = useStore(shoppingFor);
  const colourwayId = card.colourways.find(({ id }) => id === linked)?.id ?? card.colourwayId;
  const variants = product?.variants.filter(variant => variant.colourwayId === colourwayId) ?? [];
  const fits = savedFits(usePeople(), variants);
  return {
    colourwayId,
    variants,
    fits,
    variant:
      variants.find(variant => sizeValue(variant) === size) ??
      suggestedVariant(variants, size ? [] : fits, personId),
    chooseColourway: id => setParams({ colourwayId: id }),
    chooseVariant: variant => setSize(sizeValue(variant)),
  };
}
