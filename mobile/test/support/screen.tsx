import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Fragment } from 'react';
import { Toasts } from '@/components/shared/Toasts';
import { navigationRef } from '@/lib/navigation';

const Stack = createNativeStackNavigator();
const Blank = () => null;

/**
 * Draws one screen, pushed over a blank one named `Before`. `visited()` is where it last asked to
 * go, as `{ name, params }`; the screen itself stays unless it went back.
 */
export function renderScreen(element, { name = 'Tested', params, wrapper } = {}) {
  const Wrapper = wrapper ?? Fragment;
  let asked;
  const view = render(
    <Wrapper>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Before' }, { name, params }] }}
        onUnhandledAction={({ payload }) => {
          asked = { name: payload?.name, params: payload?.params };
        }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Before" component={Blank} />
          <Stack.Screen name={name}>{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <Toasts />
    </Wrapper>,
  );
  const wentBack = () => navigationRef.getCurrentRoute()?.name === 'Before';
  return { ...view, visited: () => (wentBack() ? { name: 'Before' } : asked) };
}
