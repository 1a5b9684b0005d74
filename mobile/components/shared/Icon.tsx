import Feather from '@expo/vector-icons/Feather';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '@/lib/theme';

export type IconName = keyof typeof Feather.glyphMap | 'dish';

/** A covered plate in Feather's manner, since Feather has nothing to eat. */
const DISH = 'M2 20h20M3.5 16.5a8.5 8.5 0 0 1 17 0zM12 8V5M10 5h4';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Icons are decoration: the control or text beside one carries its meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  if (name === 'dish') {
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={DISH}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }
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
