import { api, type Cuisine, type Sent, type VenueDetail } from '@food/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PRICE_BANDS, priceWords } from '@/components/match/price';
import { Button, FieldNote, LinkButton, Sheet } from '@/components/shared';
import { CuisineChips } from '@/components/taste/TasteChips';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import { Choice } from './Choice';
import { LocationSearch, type Spot } from './LocationSearch';
import { isRough } from './venue-form';
import { readTypedWeek, typedWeekOf } from './week-form';
import { WeekFields } from './WeekFields';

export interface GapProps {
  venue: VenueDetail;
  visible: boolean;
  onClose: () => void;
}

type Filling = NonNullable<Sent<typeof api.fillVenueGaps>['body']>;

/** Any diner fills a gap of an unclaimed venue; its owner or a moderator states the fact. */
export function useFill(
  venue: VenueDetail,
  errors: 'form' | 'toast',
): {
  save: (body: Filling) => Promise<boolean>;
  pending: boolean;
  error?: string;
  reset: () => void;
} {
  const fill = useWrite(venue.claimed ? api.editVenue : api.fillVenueGaps, { errors });
  const save = async (body: Filling): Promise<boolean> => {
    const { ok } = await fill.run({ params: { id: venue.id }, body });
    if (ok) showToast(t('places.gaps.thanks'));
    return ok;
  };
  return { save, pending: fill.pending, error: fill.error?.message, reset: fill.reset };
}

interface FillProps extends GapProps {
  title: string;
  label?: string;
  /** Null until there is something to save. */
  body: Filling | null;
  /** Shown in place of saving. */
  problem?: string;
  children: ReactNode;
}

function FillSheet({
  venue,
  visible,
  onClose,
  title,
  label,
  body,
  problem,
  children,
}: FillProps): ReactElement {
  const fill = useFill(venue, 'form');
  const [tried, setTried] = useState(false);
  const close = (): void => {
    onClose();
    fill.reset();
  };
  const save = async (): Promise<void> => {
    setTried(true);
    if (body && (await fill.save(body))) close();
  };
  const footer = (
    <>
      <FieldNote error={(tried && problem) || fill.error} />
      <Button
        label={label ?? t('common.save')}
        disabled={!body && !problem}
        busy={fill.pending}
        onPress={() => void save()}
      />
    </>
  );
  return (
    <Sheet visible={visible} onClose={close} title={title} footer={footer}>
      {children}
    </Sheet>
  );
}

export function CuisineSheet(props: GapProps): ReactElement {
  const [cuisines, setCuisines] = useState<Cuisine[]>([]);
  return (
    <FillSheet
      {...props}
      title={t('places.gaps.cuisine')}
      body={cuisines.length > 0 ? { cuisines } : null}
    >
      <CuisineChips title={t('places.form.cuisines')} value={cuisines} onChange={setCuisines} />
    </FillSheet>
  );
}

export function PinSheet(props: GapProps): ReactElement {
  const { address, city } = props.venue;
  const [spot, setSpot] = useState<Spot | null>(null);
  const place = spot?.place?.address || t('places.gaps.yourPosition');
  return (
    <FillSheet
      {...props}
      title={t('places.gaps.pin')}
      label={spot ? t('places.gaps.pinAt', { place }) : undefined}
      body={spot?.pin ? { ...spot.pin, pinRough: isRough(spot) } : null}
    >
      <LocationSearch pinsOnly initialText={address && `${address}, ${city}`} onPick={setSpot} />
    </FillSheet>
  );
}

export function HoursSheet(props: GapProps): ReactElement {
  const [week, setWeek] = useState(typedWeekOf(null));
  const { hours, problem } = readTypedWeek(week);
  return (
    <FillSheet
      {...props}
      title={t('venue.gaps.hours')}
      body={hours ? { hours } : null}
      problem={problem}
    >
      <WeekFields week={week} onChange={setWeek} />
    </FillSheet>
  );
}

export function PriceSheet({ venue, visible, onClose }: GapProps): ReactElement {
  const give = useWrite(api.givePrice, { errors: 'form' });
  const withdraw = useWrite(api.withdrawPrice, { errors: 'form' });
  const save = async (priceBand: number | null): Promise<void> => {
    const params = { id: venue.id };
    const { ok } = await (priceBand
      ? give.run({ params, body: { priceBand } })
      : withdraw.run({ params }));
    if (!ok) return;
    onClose();
    showToast(t('places.gaps.thanks'));
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={t('venue.gaps.price')}>
      <Choice<number | null>
        label={t('venue.facts.price')}
        value={venue.myPriceBand}
        options={PRICE_BANDS.map((band) => [band, priceWords(band, venue.country)])}
        onChange={(band) => void save(band)}
      />
      <FieldNote error={(give.error ?? withdraw.error)?.message} hint={t('venue.gaps.priceHint')} />
      {venue.myPriceBand ? (
        <LinkButton label={t('venue.gaps.priceWithdraw')} onPress={() => void save(null)} />
      ) : null}
    </Sheet>
  );
}
