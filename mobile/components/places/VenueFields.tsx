import { VENUE_KINDS } from '@food/core';
import type { ReactElement } from 'react';
import { Card, Field, FieldNote, Segments, type Form } from '@/components/shared';
import { CuisineChips, DietaryChips } from '@/components/taste/TasteChips';
import { t } from '@/lib/i18n';
import { LocationFields } from './LocationFields';
import type { VenueForm } from './venue-form';

interface Props {
  form: Form<VenueForm>;
  /** Also asks for the dietary flags. */
  flags?: boolean;
}

/** A venue's details, for adding one and for editing it. */
export function VenueFields({ form, flags = true }: Props): ReactElement {
  const { kind, cuisines, dietary } = form.values;
  return (
    <>
      <Card className="gap-3">
        <Field label={t('places.form.name')} autoCapitalize="words" {...form.field('name')} />
        <Segments
          value={kind}
          onChange={(next) => form.set('kind', next)}
          options={VENUE_KINDS.map((value) => ({ value, label: t(`common.kind.${value}`) }))}
        />
      </Card>
      <LocationFields form={form} />
      <Card className="gap-3">
        <CuisineChips
          title={t('places.form.cuisines')}
          value={cuisines}
          onChange={(next) => form.set('cuisines', next)}
        />
        {flags && (
          <>
            <DietaryChips
              title={t('places.form.dietary')}
              value={dietary}
              onChange={(next) => form.set('dietary', next)}
            />
            <FieldNote hint={t('places.form.dietaryHint')} />
          </>
        )}
      </Card>
    </>
  );
}
