import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Field, FieldNote, LinkButton, Tag, type Form } from '@/components/shared';
import { t } from '@/lib/i18n';
import { LocationSearch, type Spot } from './LocationSearch';
import { isRough, type VenueForm } from './venue-form';

/** A search that fills the address and sets the pin, above the fields for typing it instead. */
export function LocationFields({ form }: { form: Form<VenueForm> }): ReactElement {
  const setPin = (pin: Spot['pin']): void => {
    form.set('lat', pin?.lat ?? null);
    form.set('lon', pin?.lon ?? null);
  };
  const fill = (spot: Spot): void => {
    const { pin, place } = spot;
    const { address, city, country } = form.values;
    setPin(pin);
    form.set('pinRough', isRough(spot));
    form.set('pinnedAt', {
      address: place?.address || address,
      city: place?.city ?? city,
      country: place?.countryName ?? country,
    });
    if (!place) return;
    if (place.address) form.set('address', place.address);
    form.set('city', place.city);
    form.set('cityId', place.cityId);
    form.set('country', place.countryName);
  };
  const retype = (key: 'city' | 'country') => (text: string) => {
    form.set(key, text);
    form.set('cityId', undefined);
  };
  return (
    <Card className="gap-3">
      <LocationSearch onPick={fill} />
      <Field label={t('places.form.address')} {...form.field('address')} />
      <View className="flex-row flex-wrap gap-3">
        {(['city', 'country'] as const).map((key) => (
          <Field
            key={key}
            label={t(`places.form.${key}`)}
            autoCapitalize="words"
            className="min-w-36 flex-1"
            {...form.field(key)}
            onChangeText={retype(key)}
          />
        ))}
      </View>
      {form.values.lat === null ? (
        <FieldNote hint={t('places.location.unpinned')} />
      ) : (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          {form.values.pinRough ? (
            <Tag tone="peach" icon="map-pin" label={t('venue.pin.rough')} />
          ) : (
            <Tag icon="map-pin" label={t('places.location.pinned')} />
          )}
          <LinkButton label={t('places.location.unpin')} onPress={() => setPin(null)} />
          {form.values.pinRough && <FieldNote hint={t('venue.pin.roughHint')} />}
        </View>
      )}
    </Card>
  );
}
