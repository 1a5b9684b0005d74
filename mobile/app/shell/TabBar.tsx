import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touch, type IconName } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { TabName } from '@/lib/navigation';
import { shadows } from '@/lib/theme';
import { CreateButton } from './CreateButton';

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Search: 'search',
  Trending: 'trending-up',
  Profile: 'user',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tabs = state.routes.map((route, index) => {
    const name = route.name as TabName;
    const selected = index === state.index;
    const tone = selected ? 'brand' : 'ink-muted';
    const open = (): void => {
      // Lists listen for this, to scroll to their top.
      const press = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!selected && !press.defaultPrevented) navigation.navigate(name, route.params);
    };
    return (
      <Touch
        key={route.key}
        role="tab"
        aria-selected={selected}
        onPress={open}
        className="flex-1 items-center justify-center gap-0.5 rounded-card"
      >
        <Icon name={ICONS[name]} size={22} tone={tone} />
        <Text
          variant={selected ? 'tag' : 'caption'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {t(`common.tabs.${name}`)}
        </Text>
      </Touch>
    );
  });
  const half = Math.ceil(tabs.length / 2);
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 pt-4"
      style={{ bottom: Math.max(insets.bottom, 12) }}
    >
      <View role="tablist" className="h-16 flex-row rounded-card bg-card" style={shadows.floating}>
        <View className="flex-1 flex-row">{tabs.slice(0, half)}</View>
        <View className="w-16" />
        <View className="flex-1 flex-row">{tabs.slice(half)}</View>
      </View>
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 items-center">
        <CreateButton />
      </View>
    </View>
  );
}
