import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import { serverAddress } from '@/lib/api/address';
import {
  TABS,
  type RouteEntry,
  type ScreenName,
  type ScreenParams,
  type StackParams,
} from './types';

type LinkConfig = NonNullable<LinkingOptions<StackParams>['config']>;

// The shell hands the routes over, since importing them here would import every screen in a circle.
let config: LinkConfig = { screens: {} };

export const isTab = (name: string): boolean => TABS.some((tab) => tab === name);

export function declareLinks(routes: readonly (readonly [string, RouteEntry])[]): LinkConfig {
  const pathsOf = (tabs: boolean): PathConfigMap<object> =>
    Object.fromEntries(
      routes
        .filter(([name]) => isTab(name) === tabs)
        .map(([name, { path, alias }]) => [name, alias ? { path, alias } : path]),
    );
  // With the tabs beneath it, Back from a linked screen leads Home.
  config = {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(true) }, ...pathsOf(false) },
  };
  return config;
}

export function opensAScreen(path: string): boolean {
  return getStateFromPath(path, config) !== undefined;
}

/** A link to share. The server answers it with the web build, so it works without the app too. */
export function linkTo<Name extends ScreenName>(name: Name, params?: ScreenParams[Name]): string {
  const routes = [{ name, params }];
  const state = { routes: isTab(name) ? [{ name: 'Tabs', state: { routes } }] : routes };
  return serverAddress() + getPathFromState(state, config);
}
