import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { Nav, ScreenName, ScreenParams, StackParams, TabName } from './types';

export type {
  LoadScreen,
  Nav,
  RouteEntry,
  Routes,
  ScreenName,
  ScreenParams,
  TabName,
} from './types';
export { linkTo } from './links';

export const navigationRef = createNavigationContainerRef<StackParams>();

export function useNav(): Nav {
  return useNavigation<Nav>();
}

type ParamsOf<Name extends ScreenName> = NonNullable<ScreenParams[Name]>;

/** The params of the screen that this is drawn in. The name only selects their type. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars
export function useParams<Name extends ScreenName>(_name: Name): ParamsOf<Name> {
  return (useRoute().params ?? {}) as ParamsOf<Name>;
}

/** Returns to the tabs, from anywhere. */
export function openTab<Name extends TabName>(screen: Name, params?: ScreenParams[Name]): void {
  navigationRef.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true }));
}

/** Navigates from outside a screen. One of the same name about something else stays beneath. */
export function openScreen<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): void {
  const subjectOf = (given: object = {}): unknown[] =>
    ['id', 'handle', 'venueId', 'dishId'].map((key): unknown => Reflect.get(given, key));
  const current = navigationRef.getCurrentRoute();
  const another =
    current?.name === name && subjectOf(current.params).join() !== subjectOf(params).join();
  navigationRef.dispatch(
    another ? StackActions.push(name, params) : CommonActions.navigate(name, params),
  );
}
