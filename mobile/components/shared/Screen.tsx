import { clsx } from 'clsx';
import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './OfflineBanner';
import { useNav } from '@/lib/navigation';
import { colors, GUTTER } from '@/lib/theme';
import { Header, type HeaderProps } from './Header';
import { pullToRefresh } from './refreshControl';

/** The floating tab bar with its raised button and the margin beneath it. */
const TAB_BAR_ROOM = 88;

const BottomClearance = createContext(GUTTER);

/** The padding that keeps the end of a list clear of the tab bar and the home indicator. */
export function useBottomClearance(): number {
  return useContext(BottomClearance);
}

export const KEYBOARD_SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
  // A browser's keyboard scrolls only what can take the focus.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

interface Props extends HeaderProps {
  /** Pinned to the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  /** Off around a list, which scrolls and pads itself. */
  scroll?: boolean;
  padded?: boolean;
  onRefresh?: () => unknown;
  refreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  refreshing = false,
  scrollRef,
  children,
  ...header
}: Props): ReactElement {
  const nav = useNav();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { title, tab } = header;
  useEffect(() => nav.setOptions({ title }), [nav, title]);

  const clearance = GUTTER + (footer ? 0 : insets.bottom + (tab ? TAB_BAR_ROOM : 0));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's room for that may go under it.
      keyboardVerticalOffset={frame.y - (footer ? insets.bottom : 0)}
      style={{ flex: 1, backgroundColor: colors.page }}
    >
      <Header {...header} />
      <OfflineBanner />
      <BottomClearance value={clearance}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={onRefresh && pullToRefresh(refreshing, onRefresh)}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: clearance }}
            {...KEYBOARD_SCROLLING}
          >
            <View className={clsx('grow', padded && 'gap-3 px-4 pt-3')}>{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </BottomClearance>
      {footer && (
        <View
          className="gap-2 border-t border-line bg-card px-4 pt-3"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
