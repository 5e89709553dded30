import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/design-system';
import { go } from '../../../navigation/go';
import { useShopText } from '../../../translations/shop';
import type { Browsing } from '../hooks/use-browsing';
import { useCountText } from '../hooks/use-count-text';
import { paramsFor, without } from '../list-filters';

/** Never a dead end: it says what to drop and how many products that gives. */
export function NoResults({ browsing }: { browsing: Browsing }): ReactElement {
  const t = useShopText();
  const counted = useCountText();
  const { scope, filters, change, summary } = browsing;
  const widen = summary?.widen;
  if (!widen || widen.drop.includes('q'))
    return (
      <Notice
        icon={SearchX}
        title={scope.q ? t('list.emptySearch', { words: scope.q }) : t('landing.empty')}
        message={t(scope.q ? 'list.emptySearchHint' : 'landing.emptyHint')}
        action={{ label: t('list.browse'), onPress: () => go('Listing') }}
        testID="list-empty"
      />
    );
  const { drop, total } = widen;
  const onPress = (): void =>
    drop.includes('collection')
      ? go('Listing', paramsFor({ ...filters, ...without(drop) }))
      : change(without(drop));
  const dropped = drop.map(name => t(`drop.${name}`)).join(t('list.and'));
  return (
    <Notice
      icon={SearchX}
      title={t('list.empty')}
      message={counted('list.widen', total, { filters: dropped })}
      action={{ label: counted('filter.show', total), onPress, testID: 'list-button-widen' }}
      testID="list-empty"
    />
  );
}
