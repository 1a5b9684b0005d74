import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { shadows } from '@/lib/theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface CardProps extends ViewProps {
  /** A card that can be pressed must hold no other control. */
  onPress?: () => void;
  label?: string;
  /** Without padding, the card clips a photo to its corners. */
  padded?: boolean;
}

export function Card({
  onPress,
  label,
  padded = true,
  className,
  style,
  ...rest
}: CardProps): ReactElement {
  const surface = {
    className: clsx('rounded-card bg-card', padded ? 'p-4' : 'overflow-hidden', className),
    style: StyleSheet.flatten([shadows.card, style]),
    ...rest,
  };
  return onPress ? <Touch onPress={onPress} label={label} {...surface} /> : <View {...surface} />;
}

interface SectionTitleProps {
  title: string;
  children?: ReactNode;
  className?: string;
}

export function SectionTitle({ title, children, className }: SectionTitleProps): ReactElement {
  return (
    <View className={clsx('flex-row flex-wrap items-center justify-between gap-x-3', className)}>
      <Text variant="section" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={clsx('h-px bg-line', className)} />;
}
