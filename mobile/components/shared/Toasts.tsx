import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { shadows } from '@/lib/theme';
import { dismissToast, useToast, type Toast } from '@/stores/toast';
import { LinkButton } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const READING_MS = 4000;
const DECIDING_MS = 8000;
/** Clears the tab bar and a pinned action bar alike. */
const ABOVE_BARS = 100;
/** Any more wait their turn. */
const MOST_SHOWN = 3;

/** A modal covers the app's own host, so each has one, and the newest draws the toasts. */
const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));
const useFoot = create(() => ({ users: 0 }));

function occupyFoot(): () => void {
  useFoot.setState(({ users }) => ({ users: users + 1 }));
  return () => useFoot.setState(({ users }) => ({ users: users - 1 }));
}

/** For a screen whose news appears at its foot: toasts that take no tap cover the header instead. */
export function useToastsOverhead(): void {
  useFocusEffect(occupyFoot);
}

function watchKeyboard(onChange: () => void): () => void {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

function Message({ toast: { message, action } }: { toast: Toast }): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(message), action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [message, action]);
  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className="min-h-[50px] w-full max-w-[528px] flex-row items-center gap-4 rounded-control bg-brand-night px-4"
      style={shadows.floating}
    >
      <Text tone="white" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <LinkButton
          label={action.label}
          tone="mint"
          onPress={() => {
            dismissToast(message);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function Toasts({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }): ReactElement {
  const id = useId();
  const insets = useSafeAreaInsets();
  const inFront = useHosts(({ ids }) => ids.at(-1) === id);
  const { toast, earlier } = useToast();
  const shown = inFront ? [...earlier, ...(toast ? [toast] : [])].slice(-MOST_SHOWN) : [];
  const typing = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const footInUse = useFoot(({ users }) => users > 0) && !shown.some(({ action }) => action);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  useAnnouncement(edge === 'bottom' ? toast?.message : undefined);

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center gap-2 px-4"
      style={
        edge === 'top' || typing || footInUse
          ? { top: insets.top + 4 }
          : { bottom: insets.bottom + ABOVE_BARS }
      }
    >
      {shown.map((one) => (
        <Message key={one.id} toast={one} />
      ))}
    </View>
  );
}
