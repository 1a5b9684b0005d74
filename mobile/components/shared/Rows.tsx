import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '@/lib/useCramped';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface ListRowProps {
  title: string;
  hint?: string;
  icon?: IconName;
  /** In place of the icon tile. */
  leading?: ReactNode;
  /** In place of the chevron; `null` for nothing. */
  trailing?: ReactNode;
  /** A tag or a button: beside the text, or beneath it where there is no room. */
  aside?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
  className?: string;
}

export function ListRow({
  title,
  hint,
  icon,
  leading,
  trailing,
  aside,
  danger,
  onPress,
  className,
}: ListRowProps): ReactElement {
  const cramped = useCramped();
  const Row = onPress ? Touch : View;
  const chevron = onPress && <Icon name="chevron-right" size={18} tone="ink-muted" />;
  return (
    <Row
      {...(onPress && { onPress })}
      className={clsx('min-h-14 flex-row items-center gap-3 py-2', className)}
    >
      {leading ?? (icon && <IconTile icon={icon} size={40} danger={danger} />)}
      <View className="flex-1">
        <Text variant="label" tone={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
        {cramped && aside && <View className="mt-1 flex-row">{aside}</View>}
      </View>
      {!cramped && aside}
      {trailing === undefined ? chevron : trailing}
    </Row>
  );
}

interface ToggleRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** The whole row is the switch: one large target, and one stop for a screen reader or keyboard. */
export function ToggleRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
  className,
}: ToggleRowProps): ReactElement {
  const drawn = (
    <View
      className={clsx(
        'h-7 w-12 justify-center rounded-full px-0.5',
        value ? 'items-end bg-brand' : 'items-start bg-outline',
        disabled ? 'opacity-50' : 'opacity-100',
      )}
    >
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  );
  return (
    <Touch
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={className}
    >
      <ListRow title={label} hint={hint} icon={icon} trailing={drawn} />
    </Touch>
  );
}
