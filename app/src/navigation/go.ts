import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './screens';

export const TAB_NAMES = ['Feed', 'Shop', 'Wishlist', 'Bag', 'Profile', 'Staff'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** The stack's route that holds the tabs. */
export const TABS = 'Tabs';

export type Destination = {
  [N in ScreenName]: undefined extends ScreenParams[N]
    ? [name: N, params?: ScreenParams[N]]
    : [name: N, params: ScreenParams[N]];
}[ScreenName];

export const rootNavigation = createNavigationContainerRef<ParamListBase>();

export function isTab(name: string): name is TabName {
  return TAB_NAMES.some(tab => tab === name);
}

export function stackRoutes(): NavigationState['routes'] {
  return rootNavigation.getRootState()?.routes ?? [];
}

/** Opens a screen from anywhere. Back returns to where the user was. */
export function go(...[name, params]: Destination): void {
  if (isTab(name))
    return rootNavigation.dispatch(CommonActions.navigate(TABS, { screen: name, params }));
  const top = stackRoutes().at(-1);
  const isDoubleTap = top?.name === name && JSON.stringify(top.params) === JSON.stringify(params);
  if (!isDoubleTap)
    rootNavigation.dispatch({
      ...StackActions.push(name, params),
      target: rootNavigation.getRootState()?.key,
    });
}

/** Opens a screen in place of the current one. A tab closes everything above the tabs. */
export function goInstead(...destination: Destination): void {
  const [name, params] = destination;
  if (stackRoutes().at(-1)?.name === TABS) return go(...destination);
  rootNavigation.dispatch(
    isTab(name)
      ? StackActions.popTo(TABS, { screen: name, params })
      : StackActions.replace(name, params),
  );
}

export function goBack(): void {
  if (rootNavigation.canGoBack()) rootNavigation.goBack();
  else goInstead('Feed');
}

export function useParams<N extends ScreenName>(): NonNullable<ScreenParams[N]> {
  return (useRoute().params ?? NO_PARAMS) as NonNullable<ScreenParams[N]>;
}

const NO_PARAMS = {};

/** Changes this screen's params, and so its link, without adding a step to the history. */
export function useSetParams<N extends ScreenName>(): (params: Partial<ScreenParams[N]>) => void {
  return useNavigation<NavigationProp<ParamListBase>>().setParams;
}
