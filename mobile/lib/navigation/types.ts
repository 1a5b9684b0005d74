import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenParams } from '@/app/routes';

export type LoadScreen = () => Promise<{ default: ComponentType }>;

export type RouteEntry = {
  /** The link that opens it. Params that the path does not name go in the query. */
  path: string;
  /** Shown to people who are signed out, and only to them. */
  open?: boolean;
} & (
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

export type Routes<Params> = Record<keyof Params, RouteEntry>;

export const TABS = ['Home', 'Search', 'Trending', 'Profile'] as const;
export type TabName = (typeof TABS)[number];
export type ScreenName = keyof ScreenParams;

export type TabParams = Pick<ScreenParams, TabName>;
export type StackParams = Omit<ScreenParams, TabName> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type Nav = NativeStackNavigationProp<StackParams>;
