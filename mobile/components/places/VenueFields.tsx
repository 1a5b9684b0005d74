import { DIETARY_FLAGS, VENUE_KINDS } from '@food/core';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Field,
  FieldNote,
  Pill,
  PillRow,
  Segments,
  Text,
  type Form,
} from '@/components/shared';
import { t } from '@/lib/i18n';
import { CuisineSheet } from './CuisineSheet';
import { LocationFields } from './LocationFields';
import { toggled } from './toggled';
import type { VenueForm } from './venue-form';

/** A venue's details, for adding one and for editing it. */
export function VenueFields({ form }: { form: Form<VenueForm> }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const { kind, cuisines, dietary } = form.values;
  const stopChoosing = (): void => setChoosing(false);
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
      <Card className="gap-1.5">
        <Text variant="label">{t('places.form.cuisines')}</Text>
        <PillRow wrap label={t('places.form.cuisines')}>
          {cuisines.map((cuisine) => (
            <Pill
              key={cuisine}
              selected
              label={t(`common.cuisine.${cuisine}`)}
              onPress={() => form.set('cuisines', toggled(cuisines, cuisine))}
            />
          ))}
          <Pill
            icon="plus"
            label={t('places.form.chooseCuisines')}
            onPress={() => setChoosing(true)}
          />
        </PillRow>
        <Text variant="label" className="mt-2">
          {t('places.form.dietary')}
        </Text>
        <PillRow wrap label={t('places.form.dietary')}>
          {DIETARY_FLAGS.map((flag) => (
            <Pill
              key={flag}
              label={t(`common.dietary.${flag}`)}
              selected={dietary.includes(flag)}
              onPress={() => form.set('dietary', toggled(dietary, flag))}
            />
          ))}
        </PillRow>
        <FieldNote hint={t('places.form.dietaryHint')} />
      </Card>
      <CuisineSheet
        visible={choosing}
        onClose={stopChoosing}
        chosen={cuisines}
        onChange={(next) => form.set('cuisines', next)}
        footer={<Button label={t('common.done')} onPress={stopChoosing} />}
      />
    </>
  );
}
