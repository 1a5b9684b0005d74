import { clsx } from 'clsx';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const ChoiceRole = createContext<'checkbox' | 'radio'>('checkbox');

interface PillProps extends TouchProps {
  label: string;
  onPress: () => void;
  /** Left out, the pill is a plain button. */
  selected?: boolean;
  icon?: IconName;
}

export function Pill({ label, selected, icon, className, ...rest }: PillProps): ReactElement {
  const choiceRole = useContext(ChoiceRole);
  const role = rest.role ?? (selected === undefined ? 'button' : choiceRole);
  const tone = selected ? 'white' : 'ink-body';
  return (
    <Touch
      aria-checked={role === 'button' ? undefined : selected}
      className={clsx('min-h-11 max-w-full justify-center py-[3px]', className)}
      {...rest}
      role={role}
    >
      <View
        className={clsx(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-brand bg-brand' : 'border-line bg-card',
          rest.disabled ? 'opacity-50' : 'opacity-100',
        )}
      >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text
          variant={selected ? 'label' : 'body'}
          tone={tone}
          numberOfLines={2}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touch>
  );
}

interface RowProps {
  label?: string;
  /** Shows every pill at once, for a choice that must not be missed. */
  wrap?: boolean;
  /** Exactly one pill is chosen. */
  single?: boolean;
  className?: string;
  children: ReactNode;
}

/** Unless it wraps, the row reaches through the gutter to the screen's edges. */
export function PillRow({ label, wrap, single, className, children }: RowProps): ReactElement {
  const pills = (
    <View
      role={single ? 'radiogroup' : 'group'}
      aria-label={label}
      className={clsx('flex-row gap-x-2', wrap ? ['flex-wrap gap-y-0.5', className] : 'px-4')}
    >
      <ChoiceRole value={single ? 'radio' : 'checkbox'}>{children}</ChoiceRole>
    </View>
  );
  if (wrap) return pills;
  return (
    <View className={clsx('-mx-4', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {pills}
      </ScrollView>
    </View>
  );
}
