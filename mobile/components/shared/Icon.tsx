import Feather from '@expo/vector-icons/Feather';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/lib/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Icons are decoration: the control or text beside one carries its meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={colors[tone]} aria-hidden />;
}

interface TileProps {
  icon: IconName;
  size?: number;
  danger?: boolean;
}

export function IconTile({ icon, size = 44, danger }: TileProps): ReactElement {
  return (
    <View
      className={clsx('items-center justify-center', danger ? 'bg-danger-soft' : 'bg-mint')}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} tone={danger ? 'danger' : 'brand-deep'} />
    </View>
  );
}
