import {
  getPathFromState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { apiOrigin, linkScheme } from '../config';
import { isTab, TABS, type Destination } from './go';
import { screens } from './screens';

type LinkConfig = NonNullable<LinkingOptions<ParamListBase>['config']>;

function linkConfig(): LinkConfig {
  const links = Object.entries(screens).map(([name, { link }]) => [name, link] as const);
  const tabs = Object.fromEntries(links.filter(([name]) => isTab(name)));
  const others = Object.fromEntries(links.filter(([name]) => !isTab(name)));
  // The tabs lie under a linked screen, so that Back has somewhere to go.
  return {
    initialRouteName: TABS,
    screens: { [TABS]: { screens: tabs }, ...others },
  } as LinkConfig;
}

export function linkingOptions(): LinkingOptions<ParamListBase> {
  return { prefixes: [`${linkScheme}://`, apiOrigin], config: linkConfig() };
}

/** A screen's path, such as `/products/abc`, for sharing or returning to. */
export function pathTo(...[name, params]: Destination): string {
  const routes = [{ name, params }];
  return getPathFromState(
    { routes: isTab(name) ? [{ name: TABS, state: { routes } }] : routes },
    linkConfig(),
  );
}
