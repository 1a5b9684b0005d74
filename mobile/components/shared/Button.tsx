import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors, type ColorName } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const LOOKS = {
  primary: { ground: 'bg-brand', tone: 'white' },
  secondary: { ground: 'bg-field', tone: 'ink' },
  mint: { ground: 'bg-mint', tone: 'brand-deep' },
  danger: { ground: 'bg-danger', tone: 'white' },
  disabled: { ground: 'bg-line', tone: 'ink-muted' },
} as const;

interface ControlProps extends TouchProps {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ControlProps {
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** The icon above a small label, for a crowded action bar. */
  stacked?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  busy,
  stacked,
  disabled,
  className,
  ...rest
}: ButtonProps): ReactElement {
  const { ground, tone } = LOOKS[disabled && !busy ? 'disabled' : variant];
  const large = size === 'large';
  return (
    <Touch
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={clsx(
        'items-center justify-center rounded-control',
        stacked ? 'gap-0.5 px-2 py-1' : 'flex-row gap-2 px-4 py-2',
        large ? 'min-h-[52px]' : 'min-h-11',
        ground,
        className,
      )}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text
        variant={stacked ? 'tag' : large ? 'strong' : 'label'}
        tone={tone}
        className="shrink text-center"
        maxFontSizeMultiplier={stacked ? 1.2 : 2}
      >
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconName;
  tone?: ColorName;
  /** Without the grey disc. */
  plain?: boolean;
  /** A count in the corner; the label should state it too. */
  badge?: number;
}

export function IconButton({
  icon,
  tone = 'ink',
  plain,
  badge = 0,
  disabled,
  className,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touch
      disabled={disabled}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        !plain && 'bg-field',
        className,
      )}
      {...rest}
    >
      <Icon name={icon} tone={disabled ? 'outline' : tone} />
      {badge > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full border-2 border-card bg-danger px-1">
          <Text variant="tag" tone="white" maxFontSizeMultiplier={1}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touch>
  );
}

interface LinkButtonProps extends ControlProps {
  icon?: IconName;
  tone?: ColorName;
}

export function LinkButton({
  label,
  icon,
  tone = 'brand',
  disabled,
  className,
  ...rest
}: LinkButtonProps): ReactElement {
  const shown = disabled ? 'ink-muted' : tone;
  return (
    <Touch
      disabled={disabled}
      className={clsx('min-h-11 min-w-11 flex-row items-center justify-center gap-1.5', className)}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} tone={shown} />}
      <Text variant="label" tone={shown} className="shrink">
        {label}
      </Text>
    </Touch>
  );
}
