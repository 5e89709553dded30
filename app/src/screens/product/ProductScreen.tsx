import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Notice, QueryView, Skeleton, SkeletonRows, Stack } from '../../components/design-system';
import { Screen } from '../../components/layout';
import { goInstead, useParams } from '../../navigation/go';
import { hasProblem } from '../../services/api-failure';
import { useProduct } from '../../services/product-page';
import { rememberedCard } from '../../services/products';
import { useProductText } from '../../translations/product';
import { ProductPage } from './components/ProductPage';

export function ProductScreen(): ReactElement {
  const t = useProductText();
  const { productId } = useParams<'Product'>();
  const query = useProduct(productId);
  const card = query.data ?? rememberedCard(productId);
  if (card && !hasProblem(query.error, 'not_found'))
    return <ProductPage card={card} query={query} />;
  return (
    <Screen title={t('title')}>
      <QueryView
        query={query}
        missing={
          <Notice
            icon={SearchX}
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('missing.action'), onPress: () => goInstead('Shop') }}
            testID="product-missing"
          />
        }
        skeleton={
          <Stack>
            <Skeleton aspectRatio={1} />
            <SkeletonRows count={3} height={32} />
          </Stack>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
