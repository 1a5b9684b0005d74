import { api, type Cuisine, type Sent, type VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Button, Card, FieldNote, ListRow, SectionTitle, Sheet } from '@/components/shared';
import { CuisineChips } from '@/components/taste/TasteChips';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import { LocationSearch, type Spot } from './LocationSearch';

interface Props {
  venue: Pick<VenueDetail, 'id' | 'lat' | 'address' | 'city' | 'cuisines' | 'claimed'>;
}

/** Invites any diner to supply what an unclaimed venue lacks. */
export function VenueGaps({ venue }: Props): ReactElement {
  const [open, setOpen] = useState<'cuisine' | 'pin' | null>(null);
  const [cuisines, setCuisines] = useState<Cuisine[]>([]);
  const [spot, setSpot] = useState<Spot | null>(null);
  const fill = useWrite(api.fillVenueGaps, { errors: 'form' });
  const gaps = [
    ...(venue.cuisines.length === 0 ? (['cuisine'] as const) : []),
    ...(venue.lat === null ? (['pin'] as const) : []),
  ];

  const close = (): void => {
    setOpen(null);
    fill.reset();
  };
  const save = async (body: Sent<typeof api.fillVenueGaps>['body']): Promise<void> => {
    if (!(await fill.run({ params: { id: venue.id }, body })).ok) return;
    close();
    showToast(t('places.gaps.thanks'));
  };
  const footer = (label: string, body: Parameters<typeof save>[0] | null): ReactElement => (
    <>
      <FieldNote error={fill.error?.message} />
      <Button
        label={label}
        disabled={!body}
        busy={fill.pending}
        onPress={() => void save(body ?? undefined)}
      />
    </>
  );
  const place = spot?.place?.address || t('places.gaps.yourPosition');

  return (
    <>
      {!venue.claimed && gaps.length > 0 && (
        <Card className="pb-2">
          <SectionTitle title={t('places.gaps.title')} />
          {gaps.map((gap) => (
            <ListRow
              key={gap}
              icon={gap === 'pin' ? 'map-pin' : 'tag'}
              title={t(`places.gaps.${gap}`)}
              hint={t(`places.gaps.${gap}Hint`)}
              onPress={() => setOpen(gap)}
            />
          ))}
        </Card>
      )}
      <Sheet
        visible={open === 'cuisine'}
        onClose={close}
        title={t('places.gaps.cuisine')}
        footer={footer(t('common.save'), cuisines.length > 0 ? { cuisines } : null)}
      >
        <CuisineChips title={t('places.form.cuisines')} value={cuisines} onChange={setCuisines} />
      </Sheet>
      <Sheet
        visible={open === 'pin'}
        onClose={close}
        title={t('places.gaps.pin')}
        footer={spot && footer(t('places.gaps.pinAt', { place }), spot.pin)}
      >
        <LocationSearch
          pinsOnly
          initialText={venue.address && `${venue.address}, ${venue.city}`}
          onPick={setSpot}
        />
      </Sheet>
    </>
  );
}
