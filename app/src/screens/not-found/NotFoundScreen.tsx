import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { Notice } from '../../components/design-system';
import { Screen } from '../../components/layout';
import { goInstead } from '../../navigation/go';
import { useCommonText } from '../../translations/common';

export function NotFoundScreen(): ReactElement {
  const t = useCommonText();
  return (
    <Screen title={t('notFound.title')} testID="not-found-screen">
      <Notice
        icon={Compass}
        title={t('notFound.heading')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => goInstead('Shop') }}
      />
    </Screen>
  );
}
