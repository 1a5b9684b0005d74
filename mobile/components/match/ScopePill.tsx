import { NEARBY_METERS } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ListRow, Pill } from '@/components/shared';
import { t } from '@/lib/i18n';
import { lookInCity, lookNearby, useScope } from '@/lib/scope';
import { CityPicker } from './CityPicker';

/** Says where lists look, and lets the diner change that. */
export function ScopePill(): ReactElement {
  const { kind, cityName } = useScope();
  const [open, setOpen] = useState(false);
  const place = cityName ?? t(kind === 'near' ? 'match.scope.near' : 'match.scope.choose');
  return (
    <>
      <Pill
        role="button"
        selected={kind !== 'none'}
        icon={kind === 'near' ? 'navigation' : 'map-pin'}
        label={place}
        aria-label={t('match.scope.change', { place })}
        onPress={() => setOpen(true)}
      />
      <CityPicker
        title={t('match.scope.title')}
        visible={open}
        onClose={() => setOpen(false)}
        onPick={(city) => void lookInCity(city)}
      >
        <ListRow
          icon="navigation"
          title={t('match.scope.near')}
          hint={t('match.scope.nearHint', { km: NEARBY_METERS / 1000 })}
          onPress={() => {
            setOpen(false);
            void lookNearby();
          }}
        />
      </CityPicker>
    </>
  );
}
