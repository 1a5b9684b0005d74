import type { Tier } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/lib/i18n';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Each ground with the ink that keeps its contrast. */
const TINTS = {
  mint: { ground: 'bg-mint', ink: 'brand-deep' },
  peach: { ground: 'bg-peach', ink: 'ember-deep' },
  blush: { ground: 'bg-blush', ink: 'berry' },
  grey: { ground: 'bg-field', ink: 'ink-muted' },
  danger: { ground: 'bg-danger-soft', ink: 'danger' },
  brand: { ground: 'bg-brand', ink: 'white' },
} as const;
export type Tint = keyof typeof TINTS;

interface Tinted {
  tone?: Tint;
  icon?: IconName;
  className?: string;
}

export function Tag({
  label,
  tone = 'mint',
  icon,
  className,
}: Tinted & { label: string }): ReactElement {
  const { ground, ink } = TINTS[tone];
  return (
    // The outer row keeps the tag from stretching, in a column and in a row alike.
    <View className={clsx('max-w-full flex-row items-center', className)}>
      <View className={clsx('shrink flex-row items-center gap-1 rounded-tag px-2.5 py-1', ground)}>
        {icon && <Icon name={icon} size={12} tone={ink} />}
        <Text variant="tag" tone={ink} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

const TIER_TINTS: Record<Tier, Tint> = {
  bronze: 'grey',
  silver: 'mint',
  gold: 'peach',
  platinum: 'brand',
};

export function TierTag({ tier, className }: { tier: Tier; className?: string }): ReactElement {
  return <Tag label={t(`common.tier.${tier}`)} tone={TIER_TINTS[tier]} className={className} />;
}

/** A tinted panel that holds a hint, a warning or a refusal. */
export function Notice({
  tone = 'mint',
  icon,
  className,
  children,
}: Tinted & { children: ReactNode }): ReactElement {
  const { ground, ink } = TINTS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx('flex-row items-center gap-2.5 rounded-control p-3', ground, className)}
    >
      {icon && <Icon name={icon} size={18} tone={ink} />}
      <View className="flex-1 gap-1">
        {typeof children === 'string' ? <Text tone={ink}>{children}</Text> : children}
      </View>
    </View>
  );
}
