import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each screen's params by its name. `app/routes.ts` fills it in, so that `lib` imports no screen. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}

export type LoadScreen = () => Promise<{ default: ComponentType }>;

interface Link {
  /** The link that opens it. Params that the path does not name go in the query. */
  path: string;
  /** The server's pages for strangers, which a phone with the app opens here. */
  alias?: string[];
  /** Shown to people who are signed out, and only to them. */
  open?: boolean;
}

export type RouteEntry = Link &
  (
    | {
        /** The screen's module, fetched when first needed. */
        load: LoadScreen;
        screen?: undefined;
      }
    | {
        /** For a screen of the first paint. */
        screen: ComponentType;
        load?: undefined;
      }
  );

/** With `gestures`, the screen is the one of its name in `app/gestureScreens.ts`. */
export type Routes<Params> = Record<keyof Params, RouteEntry | (Link & { gestures: true })>;

export const TABS = ['Home', 'Search', 'Trending', 'Profile'] as const;
export type TabName = (typeof TABS)[number];
export type ScreenName = keyof ScreenParams;

export type TabParams = Pick<ScreenParams, TabName>;
export type StackParams = Omit<ScreenParams, TabName> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type Nav = NativeStackNavigationProp<StackParams>;
