import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAverage } from '@/lib/format';
import { t } from '@/lib/i18n';
import { Path, Svg } from '@/lib/svg';
import { colors } from '@/lib/theme';

const OUTLINE = 'M12 2.2l3 6.3 6.9.9-5 4.8 1.2 6.9-6.1-3.3-6.1 3.3 1.2-6.9-5-4.8 6.9-.9z';

function Glyph({ size, solid }: { size: number; solid: boolean }): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={OUTLINE}
          fill={solid ? colors.star : 'none'}
          stroke={solid ? colors.star : colors.outline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** One star, filled from the left by a fraction from 0 to 1. */
export function StarShape({ size, fill = 1 }: { size: number; fill?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} solid={fill >= 1} />
      {fill > 0 && fill < 1 && (
        <View className="absolute left-0 top-0 overflow-hidden" style={{ width: size * fill }}>
          <Glyph size={size} solid />
        </View>
      )}
    </View>
  );
}

interface StarsProps {
  value: number;
  size?: number;
  className?: string;
}

export function Stars({ value, size = 14, className }: StarsProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { value: Number(formatAverage(value)) })}
      className={clsx('flex-row gap-0.5', className)}
    >
      {[0, 1, 2, 3, 4].map((before) => (
        <StarShape key={before} size={size} fill={value - before} />
      ))}
    </View>
  );
}
