import { clsx } from 'clsx';
import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** What a screen reader says, where the text inside does not say it. */
  label?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. */
export function Touch({
  label,
  role = 'button',
  onPress,
  disabled,
  className,
  ...rest
}: TouchProps): ReactElement {
  // React Native Web answers Space on buttons only; people expect it of tabs and choices too.
  const keys = Platform.OS === 'web' &&
    role !== 'button' &&
    role !== 'link' && {
      onKeyDown: (event: KeyboardEvent): void => {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress?.()}
      className={clsx('active:opacity-70', className)}
      {...keys}
      {...rest}
    />
  );
}
