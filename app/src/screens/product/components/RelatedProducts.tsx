import type { ReactElement } from 'react';
import { ProductRail } from '../../../components/features/ProductRail';
import { useRelatedProducts } from '../../../services/product-page';
import { useProductText } from '../../../translations/product';

export function RelatedProducts({ productId }: { productId: string }): ReactElement | null {
  const t = useProductText();
  const { data } = useRelatedProducts(productId);
  if (!data) return null;
  return (
    <>
      {data.collection && (
        <ProductRail
          title={t('related.collection', { title: data.collection.title })}
          cards={data.collection.items}
        />
      )}
      <ProductRail title={t('related.similar')} cards={data.similar} />
    </>
  );
}
