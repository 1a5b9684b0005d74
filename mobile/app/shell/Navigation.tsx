import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { declareLinks, isTab } from '@/lib/navigation/links';
import { colors } from '@/lib/theme';
import { useSession, type Session } from '@/stores/session';
import { screens } from '../routes';
import { forgetLink, holdLinks, linkSource } from './heldLink';
import { preloadScreens, screenComponents } from './screenComponents';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const PRELOAD_AFTER_MS = 1500;

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

const links = declareLinks(screens.filter(([, { open }]) => !open));

const STAGES = {
  signedOut: { first: 'Welcome', screens: screenComponents.filter(({ open }) => open) },
  needsTaste: {
    first: 'TasteSetup',
    screens: screenComponents.filter(({ name }) => name === 'TasteSetup'),
  },
  inside: {
    first: 'Tabs',
    screens: [
      { name: 'Tabs', component: Tabs },
      ...screenComponents.filter(({ name, open }) => !open && !isTab(name)),
    ],
  },
};

function stageOf({ me }: Session): keyof typeof STAGES {
  if (!me) return 'signedOut';
  return me.taste ? 'inside' : 'needsTaste';
}

function pageTitle(options?: { title?: string }): string {
  return joinFacts(options?.title, t('common.appName'));
}

/** Each stage has a navigator of its own, so Back never crosses a sign-in or a sign-out. */
export function Navigation(): ReactElement {
  const stage = useSession(stageOf);
  const inside = stage === 'inside';

  useEffect(() => {
    if (!inside) return holdLinks();
    // A phone has every screen in its bundle already.
    const timer =
      Platform.OS === 'web' ? setTimeout(() => void preloadScreens(), PRELOAD_AFTER_MS) : undefined;
    return () => {
      clearTimeout(timer);
      forgetLink();
    };
  }, [inside]);

  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      theme={theme}
      linking={inside ? { ...linkSource(), config: links } : undefined}
      documentTitle={{ formatter: pageTitle }}
    >
      <Stack.Navigator
        initialRouteName={STAGES[stage].first}
        screenOptions={{ headerShown: false }}
      >
        {STAGES[stage].screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
