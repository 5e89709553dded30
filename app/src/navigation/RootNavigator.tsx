import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { showSnackbar } from '../components/design-system';
import { prefetchWhenIdle } from '../services/device/page';
import { onAccountChange } from '../services/session-state';
import { colours } from '../theme';
import { useCommonText } from '../translations/common';
import { backgroundTasks } from './background';
import { go, isTab, rootNavigation, TAB_NAMES, TABS } from './go';
import { forgetAbandonedJoin } from './join';
import { linkingOptions } from './links';
import { RootDock } from './RootDock';
import { loadScreen, ScreenHost } from './ScreenHost';
import { screens, type ScreenName } from './screens';

const Pages = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const NAMES = Object.keys(screens) as ScreenName[];
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.page, primary: colours.ink },
};

// The dock is drawn above the stack instead, so that it stays in place over lists and collections.
const noTabBar = (): null => null;

function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={noTabBar}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
    >
      {TAB_NAMES.map(name => (
        <Tabs.Screen key={name} name={name} component={ScreenHost} />
      ))}
    </Tabs.Navigator>
  );
}

function withDock({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.fill}>
      <View role="main" style={styles.fill}>
        {children}
      </View>
      <RootDock state={state} />
    </View>
  );
}

function WhileRunning({ startWithJoin }: { startWithJoin: boolean }): ReactNode {
  const t = useCommonText();
  useEffect(() => {
    if (startWithJoin) go('Join');
    prefetchWhenIdle(
      NAMES.filter(name => !screens[name].onDemand).map(name => () => loadScreen(name)),
    );
  }, [startWithJoin]);
  useEffect(
    () =>
      onAccountChange(change => {
        if (change !== 'expired') return;
        showSnackbar(t('sessionEnded'));
        go('Join');
      }),
    [t],
  );
  return backgroundTasks.map((Task, index) => <Task key={index} />);
}

interface RootNavigatorProps {
  startWithJoin: boolean;
  /** A link that arrived while onboarding was on show. */
  waitingLink?: string;
}

export function RootNavigator({ startWithJoin, waitingLink }: RootNavigatorProps): ReactElement {
  const [ready, setReady] = useState(false);
  const linking = useMemo(
    // The navigator's own reader gives up after 150 ms, which loses the link on a slow start.
    () => ({ ...linkingOptions(), getInitialURL: () => waitingLink ?? Linking.getInitialURL() }),
    [waitingLink],
  );
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
      onStateChange={forgetAbandonedJoin}
    >
      <Pages.Navigator layout={withDock} screenOptions={{ headerShown: false }}>
        <Pages.Screen name={TABS} component={TabScreens} options={{ animation: 'none' }} />
        {NAMES.filter(name => !isTab(name)).map(name => (
          <Pages.Screen
            key={name}
            name={name}
            component={ScreenHost}
            // Named a card, a screen opened from a modal would lie behind it on iOS.
            options={screens[name].place === 'modal' ? { presentation: 'fullScreenModal' } : {}}
          />
        ))}
      </Pages.Navigator>
      {ready && <WhileRunning startWithJoin={startWithJoin} />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
