import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Linking, StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BusyDots, ErrorNotice, OfflineNotice, SnackbarHost } from './components/design-system';
import { CrashGuard } from './components/layout/CrashGuard';
import { RegionContext } from './context/region';
import { useStartup } from './hooks/use-startup';
import { useLanguage } from './i18n/use-language';
import { RootNavigator } from './navigation/RootNavigator';
import { RegionPickerScreen } from './screens/onboarding/RegionPickerScreen';
import { useOnline } from './services/online';
import { queryCache } from './services/query-cache';
import { sessionState, updateSession } from './services/session-state';
import { useStore } from './services/store';
import { colours } from './theme';

function useLinkWhile(waiting: boolean): string | undefined {
  const [link, setLink] = useState<string>();
  useEffect(() => {
    if (!waiting) return;
    const subscription = Linking.addEventListener('url', ({ url }) => setLink(url));
    return () => subscription.remove();
  }, [waiting]);
  return link;
}

function Storefront(): ReactElement {
  const { restored, error, retry } = useStartup();
  const { shop, regionCode } = useStore(sessionState);
  const online = useOnline();
  const [startWithJoin, setStartWithJoin] = useState(false);
  const place = useMemo(() => {
    const region = shop?.regions.find(({ code }) => code === regionCode);
    return shop && region && { shop, region };
  }, [shop, regionCode]);
  const waitingLink = useLinkWhile(!place);
  useLanguage(place?.region.language);

  if (!restored) return <BusyDots />;
  if (!shop && !online) return <OfflineNotice />;
  if (!shop) return error ? <ErrorNotice error={error} onRetry={retry} /> : <BusyDots />;
  if (!place) {
    return (
      <RegionPickerScreen
        shop={shop}
        onDone={choice => {
          setStartWithJoin(choice.join);
          void updateSession({ regionCode: choice.regionCode, token: null, member: null });
        }}
      />
    );
  }
  return (
    <RegionContext value={place}>
      <RootNavigator startWithJoin={startWithJoin} waitingLink={waitingLink} />
    </RegionContext>
  );
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
      <StatusBar barStyle="dark-content" />
      <QueryClientProvider client={queryCache}>
        <CrashGuard>
          <Storefront />
        </CrashGuard>
        <SnackbarHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { backgroundColor: colours.page } });
