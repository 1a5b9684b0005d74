import Feather from '@expo/vector-icons/Feather';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '@/lib/svg';
import { colors, type ColorName } from '@/lib/theme';

/** What Feather lacks, drawn in its manner. */
const DRAWN = {
  dish: { outline: 'M2 20h20M3.5 16.5a8.5 8.5 0 0 1 17 0zM12 8V5M10 5h4', filled: false },
  'bookmark-filled': {
    outline: 'M19 21l-7-5-7 5V5a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2z',
    filled: true,
  },
  'heart-filled': {
    outline: 'M12 21.2l-8.8-8.8A5.5 5.5 0 0 1 11 4.6l1 1 1-1a5.5 5.5 0 0 1 7.8 7.8z',
    filled: true,
  },
};

export type IconName = keyof typeof Feather.glyphMap | keyof typeof DRAWN;

const isDrawn = (name: IconName): name is keyof typeof DRAWN => name in DRAWN;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Icons are decoration: the control or text beside one carries its meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  if (isDrawn(name)) {
    const { outline, filled } = DRAWN[name];
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={outline}
            fill={filled ? colors[tone] : 'none'}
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
