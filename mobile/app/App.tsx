import './global.css';
import '@/lib/i18n';
import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { Epilogue_700Bold } from '@expo-google-fonts/epilogue/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '@/components/shared/Toasts';
import { fonts } from '@/lib/theme';
import { ApiProvider } from './shell/ApiProvider';
import { GestureRoot } from './shell/GestureRoot';
import { Navigation } from './shell/Navigation';

const FONT_FILES = {
  [fonts.heading]: Epilogue_700Bold,
  [fonts.body]: BeVietnamPro_400Regular,
  [fonts.strong]: BeVietnamPro_600SemiBold,
  ...Feather.font,
};

void preventAutoHideAsync();

function HideSplash(): null {
  useEffect(() => void hideAsync(), []);
  return null;
}

export function App(): ReactElement {
  // A font that fails to load leaves the system's own, which is better than no app.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = fontsLoaded || fontError !== null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <View
          role="main"
          className="w-full max-w-column flex-1 self-center overflow-hidden bg-page"
        >
          <ApiProvider>
            {ready && <Navigation />}
            {ready && <HideSplash />}
          </ApiProvider>
          <Toasts />
        </View>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
