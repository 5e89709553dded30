import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/design-system';
import { ShareButton } from '../../components/features/ShareButton';
import { Screen } from '../../components/layout';
import { go, useParams } from '../../navigation/go';
import { pathTo } from '../../navigation/links';
import { useShopText } from '../../translations/shop';
import { ProductGrid } from './components/ProductGrid';
import { listTitle } from './filter-labels';
import { useBrowsing } from './hooks/use-browsing';

export function ListingScreen(): ReactElement {
  const t = useShopText();
  const params = useParams<'Listing'>();
  const browsing = useBrowsing({});
  const title = listTitle(browsing.filters, browsing.summary?.facets);
  const actions = (
    <>
      <ShareButton title={title} path={pathTo('Listing', params)} />
      <IconButton
        icon={Search}
        label={t('search.label')}
        onPress={() => go('Search')}
        testID="list-button-search"
      />
    </>
  );
  return (
    <Screen title={title} right={actions} width="wide" scroll={false} testID="listing-screen">
      <ProductGrid browsing={browsing} />
    </Screen>
  );
}
