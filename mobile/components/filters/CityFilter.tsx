import type { ListCity } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListRow, Loaded, Pill, Sheet } from '@/components/shared';
import type { Read } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

export interface CityChoice {
  city: ListCity | null;
  onChange: (city: ListCity | null) => void;
  /** The cities that the list has a place in. */
  read: Read<{ cities: ListCity[] }>;
  /** For a read that waits until it is needed. */
  onOpen?: () => void;
}

export function CityFilter({ city, onChange, read, onOpen }: CityChoice): ReactElement {
  const [open, setOpen] = useState(false);
  const name = city?.name ?? t('profile.list.allCities');

  const row = (choice: ListCity | null): ReactElement => (
    <ListRow
      key={choice?.id ?? 'all'}
      icon={choice ? 'map-pin' : 'globe'}
      title={choice?.name ?? t('profile.list.allCities')}
      hint={joinFacts(choice?.country, choice && t('profile.list.places', { count: choice.count }))}
      trailing={choice?.id === city?.id && <Icon name="check" tone="brand" />}
      onPress={() => {
        onChange(choice);
        setOpen(false);
      }}
    />
  );
  return (
    <>
      <Pill
        role="button"
        label={name}
        aria-label={t('profile.list.cityLabel', { city: name })}
        selected={city !== null}
        onPress={() => {
          onOpen?.();
          setOpen(true);
        }}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('profile.list.city')}>
        <Loaded read={read}>{({ cities }) => <View>{[null, ...cities].map(row)}</View>}</Loaded>
      </Sheet>
    </>
  );
}
