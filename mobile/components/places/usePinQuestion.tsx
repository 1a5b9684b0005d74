import { fold } from '@food/core';
import { useState, type ReactElement } from 'react';
import { afterOverlays, Button, Dialog, Text, type Form } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { VenueForm } from './venue-form';

/** What was typed over since the pin was set. Filling in an empty field moves nothing. */
function retyped(values: VenueForm): 'city' | 'address' | null {
  const { lat, pinnedAt } = values;
  const differs = (key: keyof typeof pinnedAt): boolean =>
    pinnedAt[key] !== '' && values[key] !== '' && fold(pinnedAt[key]) !== fold(values[key]);
  if (lat === null) return null;
  if (differs('city') || differs('country')) return 'city';
  return differs('address') ? 'address' : null;
}

/** Saves a venue's form, asking first if another address was typed while the pin stayed. */
export function usePinQuestion(
  form: Form<VenueForm>,
  save: (values: VenueForm) => Promise<unknown>,
): { submit: () => void; question: ReactElement } {
  const [asking, setAsking] = useState(false);
  const { values } = form;
  const stale = retyped(values);
  const answer = (keep: boolean): void => {
    const { address, city, country } = values;
    const pin = keep ? values : { lat: null, lon: null };
    setAsking(false);
    if (keep) form.set('pinnedAt', { address, city, country });
    form.set('lat', pin.lat);
    form.set('lon', pin.lon);
    afterOverlays(() => void save({ ...values, ...pin }));
  };
  const place = [values.pinnedAt.address, values.pinnedAt.city].filter(Boolean).join(', ');
  return {
    submit: () => (stale ? setAsking(true) : void save(values)),
    question: (
      <Dialog visible={asking} onClose={() => setAsking(false)} title={t('venue.pin.staleTitle')}>
        <Text>
          {t(stale === 'city' ? 'venue.pin.staleCity' : 'venue.pin.staleAddress', { place })}
        </Text>
        <Button label={t('venue.pin.remove')} onPress={() => answer(false)} />
        {stale === 'address' && (
          <Button variant="secondary" label={t('venue.pin.keep')} onPress={() => answer(true)} />
        )}
        <Button variant="secondary" label={t('venue.pin.back')} onPress={() => setAsking(false)} />
      </Dialog>
    ),
  };
}
