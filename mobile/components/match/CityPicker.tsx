import { api, TEXT_LIMITS, type City } from '@food/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, ListRow, Loaded, SearchField, Sheet } from '@/components/shared';
import { useRead } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { usePosition } from '@/lib/position';
import { useSettled } from '@/lib/useSettled';

export function CityRow({ city, onPress }: { city: City; onPress: () => void }): ReactElement {
  const country = [city.region, city.countryName].filter(Boolean).join(', ');
  const places = city.venueCount > 0 && t('match.city.places', { count: city.venueCount });
  const otherName = city.otherName && t('places.city.otherName', { name: city.otherName });
  const district = city.district && t('places.city.district', { name: city.district });
  return (
    <ListRow
      icon="map"
      title={city.name}
      hint={joinFacts(otherName, district, country, places)}
      onPress={onPress}
    />
  );
}

interface Props {
  visible: boolean;
  onClose: () => void;
  onPick: (city: City) => void;
  title?: string;
  /** Rows above the cities, until a name is typed. */
  children?: ReactNode;
}

function Choices({ onPick, children }: Pick<Props, 'onPick' | 'children'>): ReactElement {
  const [text, setText] = useState('');
  const q = useSettled(text.trim());
  const query = { q: q || undefined, ...usePosition() };
  const cities = useRead(api.listCities, { query }, { keepPrevious: true });
  const nothing = q ? (
    <EmptyState icon="map" title={t('match.city.none')} hint={t('match.city.noneHint')} />
  ) : (
    <EmptyState icon="map" title={t('match.city.type')} />
  );
  return (
    <>
      <SearchField
        label={t('match.city.search')}
        value={text}
        onChangeText={setText}
        maxLength={TEXT_LIMITS.query.max}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {text === '' && children}
        <Loaded read={cities}>
          {({ items }) =>
            items.length === 0
              ? nothing
              : items.map((city) => (
                  <CityRow key={city.id} city={city} onPress={() => onPick(city)} />
                ))
          }
        </Loaded>
      </ScrollView>
    </>
  );
}

/** Offers the cities that have places, and finds any other by name. */
export function CityPicker({ visible, onClose, onPick, title, children }: Props): ReactElement {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title ?? t('match.scope.choose')}
      scroll={false}
    >
      <Choices
        onPick={(city) => {
          onClose();
          onPick(city);
        }}
      >
        {children}
      </Choices>
    </Sheet>
  );
}
