import { api, TEXT_LIMITS, textLength, type Geocoded, type Position } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, FieldNote, ListRow, SearchField, SkeletonRows, Text } from '@/components/shared';
import { fetchRead, useOnline, useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { usePosition } from '@/lib/position';
import { useSettled } from '@/lib/useSettled';
import { exactPosition } from './exactPosition';

const RESULTS = 5;

/** What is known of the chosen spot. A town has no pin, and offline a position has no place. */
export interface Spot {
  pin: Position | null;
  place: Geocoded | null;
}

interface Props {
  onPick: (spot: Spot) => void;
  /** Leaves out towns, for when only a pin is of use. */
  pinsOnly?: boolean;
  initialText?: string;
}

export function LocationSearch({ onPick, pinsOnly, initialText = '' }: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const [locating, setLocating] = useState(false);
  const [positionProblem, setPositionProblem] = useState<'denied' | 'vague' | null>(null);
  const online = useOnline();
  const q = useSettled(text).trim();
  const searching = q !== '' && text !== '';
  const found = useRead(
    api.geocode,
    { query: { q, limit: RESULTS, ...usePosition() } },
    { enabled: searching, keepPrevious: true },
  );
  const places = found.data?.items.filter(({ precision }) => !pinsOnly || precision !== 'town');

  const pick = (spot: Spot): void => {
    Keyboard.dismiss();
    setText('');
    setPositionProblem(null);
    onPick(spot);
  };
  const pickHere = async (): Promise<void> => {
    setLocating(true);
    const pin = await exactPosition();
    if (typeof pin === 'string') setPositionProblem(pin);
    else
      pick({ pin, place: await fetchRead(api.reverseGeocode, { query: pin }).catch(() => null) });
    setLocating(false);
  };

  const results = (): ReactElement => {
    if (found.error || !online) {
      const tooLong = textLength(q) > TEXT_LIMITS.query.max;
      const plain = tooLong || pinsOnly ? found.error?.message : undefined;
      return <FieldNote error={plain ?? t('places.location.failed')} />;
    }
    if (!places) return <SkeletonRows count={2} />;
    if (places.length === 0) {
      return <FieldNote hint={t(`places.location.${pinsOnly ? 'nothingToPin' : 'nothing'}`)} />;
    }
    return (
      <View>
        {places.map((place) => {
          const { label, precision, lat, lon } = place;
          const isTown = precision === 'town';
          return (
            <ListRow
              key={`${label} ${lat} ${lon}`}
              icon={isTown ? 'globe' : 'map-pin'}
              title={label}
              hint={t(`places.location.precision.${precision}`)}
              trailing={null}
              onPress={() => pick({ pin: isTown ? null : { lat, lon }, place })}
            />
          );
        })}
        <Text variant="caption">{t('places.location.credit')}</Text>
      </View>
    );
  };

  return (
    <View className="gap-2">
      <SearchField
        hideLabel={false}
        label={t('places.location.label')}
        placeholder={t('places.location.placeholder')}
        value={text}
        onChangeText={setText}
      />
      {searching && results()}
      <Button
        variant="mint"
        size="small"
        icon="crosshair"
        label={t('places.location.here')}
        busy={locating}
        onPress={() => void pickHere()}
      />
      <FieldNote error={positionProblem && t(`places.location.${positionProblem}`)} />
    </View>
  );
}
