import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationState,
  type Route,
} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Dock } from '../components/layout/Dock';
import { useSession } from '../context/session';
import { useCommonText } from '../translations/common';
import { go, rootNavigation, stackRoutes, TAB_NAMES, TABS, type TabName } from './go';
import { showsDock } from './ScreenHost';
import { screens, type ScreenName } from './screens';

const GLYPHS = {
  Feed: House,
  Shop: LayoutGrid,
  Wishlist: Heart,
  Bag: ShoppingBag,
  Profile: User,
  Staff: ClipboardList,
};

/** The tab that the top of these routes was reached from. */
function tabUnder(routes: Route<string>[]): string | undefined {
  const tabs = routes.filter(route => route.name === TABS).at(-1);
  return tabs && (getFocusedRouteNameFromRoute(tabs) ?? 'Feed');
}

function openTab(tab: TabName): void {
  const routes = stackRoutes();
  const atTabs = routes.at(-1)?.name === TABS;
  const isCurrent = tabUnder(routes) === tab;
  // After a look at the bag, Shop leads back to the list that was left, where it was left.
  const beneath = routes.slice(0, -1);
  const resumes =
    atTabs && !isCurrent && tabUnder(beneath) === tab && showsDock(beneath.at(-1)?.name ?? '');
  if (resumes) rootNavigation.dispatch(StackActions.pop());
  else if (isCurrent && !atTabs) rootNavigation.dispatch(StackActions.popTo(TABS, { screen: tab }));
  else go(tab);
}

export function RootDock({ state }: { state: NavigationState }): ReactElement | null {
  const t = useCommonText();
  const { isStaff } = useSession();
  const top = state.routes.at(-1)?.name ?? TABS;
  if (top !== TABS && !showsDock(top)) return null;
  const active = screens[top as ScreenName]?.tab ?? tabUnder(state.routes);
  const items = TAB_NAMES.filter(name => name !== 'Staff' || isStaff).map(name => ({
    label: t(`dock.${name}`),
    icon: GLYPHS[name],
    active: name === active,
    onPress: () => openTab(name),
    useCount: screens[name].useCount,
    testID: `dock-tab-${name === 'Feed' ? 'home' : name.toLowerCase()}`,
  }));
  return <Dock items={items} />;
}
