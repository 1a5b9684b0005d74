import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';

const InFront = createContext(true);

/** One of several views that fill the same place. Those behind stay laid out, so lists keep their place. */
export function Pane({
  inFront,
  children,
}: {
  inFront: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      aria-hidden={!inFront}
      pointerEvents={inFront ? 'auto' : 'none'}
      className={clsx('absolute inset-0', inFront ? 'opacity-100' : 'opacity-0 web:invisible')}
    >
      <InFront value={inFront}>{children}</InFront>
    </View>
  );
}

export interface Scrollable {
  scrollToOffset: (to: { offset: number; animated: boolean }) => void;
}

/** A tap on the tab that is already open takes the list in front back to its top. */
export function useTopOnTabPress(list: RefObject<Scrollable | null>): void {
  const navigation = useContext(NavigationContext);
  const inFront = useContext(InFront);
  useEffect(() => {
    if (!inFront) return undefined;
    // Only a tab's own navigation has this event.
    return navigation?.addListener('tabPress' as 'focus', () => {
      if (navigation.isFocused()) list.current?.scrollToOffset({ offset: 0, animated: true });
    });
  }, [navigation, inFront, list]);
}
