import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { shadows } from '@/lib/theme';
import { hideToast, useToast } from '@/stores/toast';
import { LinkButton } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const READING_MS = 4000;
const DECIDING_MS = 8000;
/** Clears the tab bar and a pinned action bar alike. */
const ABOVE_BARS = 100;

/** A modal covers the app's own host, so each has one, and the newest draws the toast. */
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

export function Toasts({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }): ReactElement {
  const id = useId();
  const insets = useSafeAreaInsets();
  const inFront = useHosts(({ ids }) => ids.at(-1) === id);
  const current = useToast((state) => state.toast);
  const toast = inFront ? current : null;

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(hideToast, current.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [current]);
  useAnnouncement(edge === 'bottom' ? current?.message : undefined);

  const action = toast?.action;
  return (
    <View
      role="status"
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-0 items-center px-4"
      style={edge === 'top' ? { top: insets.top + 12 } : { bottom: insets.bottom + ABOVE_BARS }}
    >
      {toast && (
        <View
          className="min-h-[50px] w-full max-w-[528px] flex-row items-center gap-4 rounded-control bg-brand-night px-4"
          style={shadows.floating}
        >
          <Text tone="white" className="flex-1 py-3">
            {toast.message}
          </Text>
          {action && (
            <LinkButton
              label={action.label}
              tone="mint"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}
