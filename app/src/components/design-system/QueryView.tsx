import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { hasProblem } from '../../services/api-failure';
import { useOnline } from '../../services/online';
import { useCommonText } from '../../translations/common';
import { Banner } from './Banner';
import { ErrorNotice, OfflineNotice } from './Notice';
import { SkeletonRows } from './Skeleton';

interface QueryViewProps<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  isEmpty?: (data: T) => boolean;
  empty?: ReactNode;
  /** Shown when the server has no such thing. */
  missing?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Draws a query's data, or else its loading, offline, error or empty state. */
export function QueryView<T>({
  query,
  skeleton,
  isEmpty,
  empty,
  missing,
  children,
}: QueryViewProps<T>): ReactNode {
  const t = useCommonText();
  const { data, error } = query;
  if (missing && hasProblem(error, 'not_found')) return missing;
  if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
  if (query.isPaused) return <OfflineNotice />;
  if (error && !query.isFetching)
    return <ErrorNotice error={error} onRetry={() => void query.refetch()} />;
  return (
    <View
      role="progressbar"
      aria-label={t('loading')}
      testID="query-loading"
      style={styles.loading}
    >
      {skeleton ?? <SkeletonRows />}
    </View>
  );
}

interface OfflineBannerProps {
  /** A query's `dataUpdatedAt`, to say how old the screen's content is. */
  updatedAt?: number;
  style?: StyleProp<ViewStyle>;
}

/** Draws nothing while online. */
export function OfflineBanner({ updatedAt, style }: OfflineBannerProps): ReactElement | null {
  const t = useCommonText();
  const format = useFormat();
  if (useOnline()) return null;
  const message = updatedAt
    ? t('offlineSince', { when: format.dateTime(updatedAt) })
    : t('offline');
  return <Banner icon={WifiOff} message={message} style={style} testID="banner-offline" />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' } });
