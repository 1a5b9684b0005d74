import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { IconButton } from './Button';
import { Text } from './Text';

/** The shell's own controls, for the header of every tab. */
export const TabHeaderControls = createContext<{ menu?: ReactNode; bell?: ReactNode }>({});

export interface HeaderProps {
  /** A tab shows the wordmark in its place; it still names the browser's page. */
  title?: string;
  tab?: boolean;
  /** One control at the right; on a tab, in place of the bell. */
  action?: ReactNode;
}

export function Header({ title, tab, action }: HeaderProps): ReactElement {
  const nav = useNav();
  const insets = useSafeAreaInsets();
  const { menu, bell } = useContext(TabHeaderControls);
  const back = nav.canGoBack() && (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => nav.goBack()} />
  );
  return (
    <View className="z-10 border-b border-line bg-card" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
        <View className="min-w-11">{tab ? menu : back}</View>
        <Text
          variant="section"
          level={1}
          tone={tab ? 'brand' : 'ink'}
          numberOfLines={1}
          maxFontSizeMultiplier={tab ? 1.15 : 1.4}
          className="flex-1 text-center"
        >
          {tab || !title ? t('common.appName') : title}
        </Text>
        <View className="min-w-11 items-end">{action ?? (tab && bell)}</View>
      </View>
    </View>
  );
}
