import { useIsFocused, useRoute } from '@react-navigation/native';
import {
  createElement,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BusyDots, ErrorNotice, SnackbarHost } from '../components/design-system';
import { Screen } from '../components/layout';
import { CrashGuard } from '../components/layout/CrashGuard';
import { useDockHeight } from '../components/layout/Dock';
import { ApiFailure } from '../services/api-failure';
import { isOnline } from '../services/online';
import { useCommonText } from '../translations/common';
import { isTab } from './go';
import { screens, type ScreenName } from './screens';

const loaded = new Map<ScreenName, ComponentType>();

export async function loadScreen(name: ScreenName): Promise<ComponentType> {
  const component = await screens[name].load();
  loaded.set(name, component);
  return component;
}

export function showsDock(name: string): boolean {
  return isTab(name) || screens[name as ScreenName]?.place === 'docked';
}

// React.lazy would suspend even for code that is already here, and holds its fallback for 300 ms.
function LoadedScreen({ name }: { name: ScreenName }): ReactElement {
  const t = useCommonText();
  const [component, setComponent] = useState(() => loaded.get(name));
  const [failure, setFailure] = useState<ApiFailure>();
  useEffect(() => {
    if (component || failure) return;
    loadScreen(name).then(
      found => setComponent(() => found),
      () => setFailure(new ApiFailure(isOnline() ? 'unreachable' : 'offline')),
    );
  }, [name, component, failure]);
  if (component) return createElement(component);
  if (!failure) return <BusyDots />;
  return (
    <Screen title={t('failed')} hideTitle>
      <ErrorNotice error={failure} onRetry={() => setFailure(undefined)} />
    </Screen>
  );
}

function ModalSnackbar(): ReactElement | null {
  return useIsFocused() ? <SnackbarHost /> : null;
}

/** Loads the route's screen, guards it, and keeps it clear of the dock. */
export function ScreenHost(): ReactElement {
  const name = useRoute().name as ScreenName;
  const docked = showsDock(name);
  const dockHeight = useDockHeight();
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (docked ? { ...insets, bottom: 0 } : insets), [docked, insets]);
  return (
    <View style={[styles.host, docked && { paddingBottom: dockHeight }]}>
      <SafeAreaInsetsContext value={remaining}>
        <CrashGuard>
          <LoadedScreen name={name} />
        </CrashGuard>
      </SafeAreaInsetsContext>
      {screens[name].place === 'modal' && <ModalSnackbar />}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
