import { WHEELCHAIR_ACCESS } from '@food/core';
import { useState, type ReactElement } from 'react';
import { PRICE_BANDS, priceWords } from '@/components/match/price';
import { Card, Field, ListRow, SectionTitle, type Form } from '@/components/shared';
import { t } from '@/lib/i18n';
import { Choice } from './Choice';
import type { FactsForm } from './useVenueChanges';
import { WeekFields } from './WeekFields';

interface Props {
  form: Form<FactsForm>;
  /** Asks for a phone number and a website. */
  contacts: boolean;
  /** Asks for the price band, in this country's money. */
  priceIn?: string;
}

/** Hours, contacts, price and access. */
export function FactFields({ form, contacts, priceIn }: Props): ReactElement {
  const { week, priceBand, wheelchair, outdoorSeating } = form.values;
  const [showsWeek, setShowsWeek] = useState(false);
  const unknown = [null, t('venue.facts.answer.unknown')] as const;
  return (
    <>
      <Card className="gap-1">
        <SectionTitle title={t('venue.hours.title')} />
        {showsWeek ? (
          <WeekFields week={week} onChange={(next) => form.set('week', next)} />
        ) : (
          <ListRow
            icon="clock"
            title={t(week.flat().length > 0 ? 'venue.week.change' : 'venue.week.set')}
            onPress={() => setShowsWeek(true)}
          />
        )}
      </Card>
      <Card className="gap-3">
        {contacts && (
          <>
            <Field label={t('venue.facts.phone')} inputMode="tel" {...form.field('phone')} />
            <Field
              label={t('venue.facts.website')}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              {...form.field('website')}
            />
          </>
        )}
        {priceIn !== undefined && (
          <Choice<number | null>
            label={t('venue.facts.price')}
            value={priceBand}
            options={[
              ...PRICE_BANDS.map((band) => [band, priceWords(band, priceIn)] as const),
              [null, t('venue.facts.leaveToDiners')],
            ]}
            onChange={(next) => form.set('priceBand', next)}
          />
        )}
        <Choice
          label={t('venue.facts.wheelchairTitle')}
          value={wheelchair}
          options={[
            ...WHEELCHAIR_ACCESS.map((each) => [each, t(`venue.facts.answer.${each}`)] as const),
            unknown,
          ]}
          onChange={(next) => form.set('wheelchair', next)}
        />
        <Choice
          label={t('venue.facts.outdoorTitle')}
          value={outdoorSeating}
          options={[
            [true, t('venue.facts.answer.yes')],
            [false, t('venue.facts.answer.no')],
            unknown,
          ]}
          onChange={(next) => form.set('outdoorSeating', next)}
        />
      </Card>
    </>
  );
}
