import { api, type Answer } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListRow, Loaded, Pill, Sheet } from '@/components/shared';
import { useRead } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

export type ListCity = Answer<typeof api.recommendedCities>['cities'][number];

interface Props {
  handle: string;
  city: ListCity | null;
  onChange: (city: ListCity | null) => void;
}

/** Offers only the cities that this diner recommends a place in. */
export function CityFilter({ handle, city, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const read = useRead(api.recommendedCities, { params: { handle } }, { enabled: open });
  const name = city?.name ?? t('profile.list.allCities');

  const row = (choice: ListCity | null): ReactElement => (
    <ListRow
      key={choice?.id}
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
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('profile.list.city')}>
        <Loaded read={read}>{({ cities }) => <View>{[null, ...cities].map(row)}</View>}</Loaded>
      </Sheet>
    </>
  );
}
