import { api, TABLE_NAME_LIMIT, type DiningTable, type Position } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { nextMeal, TimeChoice } from '@/components/filters/OpenChoice';
import { CityPicker } from '@/components/match/CityPicker';
import {
  afterOverlays,
  Button,
  Field,
  FieldNote,
  FormProblem,
  Notice,
  Pill,
  PillRow,
  Sheet,
  Text,
} from '@/components/shared';
import { useEditForm } from '@/components/shared/Form';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { askForPosition } from '@/lib/position';
import { useScope } from '@/lib/scope';
import { showToast } from '@/stores/toast';

/** Null keeps the spot that a table has. */
type Place = { city: { id: string; name: string } } | { position: Position } | null;

/** To about a hundred metres, since distances give the spot away to the whole table. */
function roughly({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

function useUsualPlace(): Place {
  const { query, cityName } = useScope();
  const { cityId, lat, lon } = query;
  if (cityId && cityName) return { city: { id: cityId, name: cityName } };
  return lat === undefined || lon === undefined ? null : { position: { lat, lon } };
}

interface WhereProps {
  value: Place;
  onChange: (place: Place) => void;
  /** The table has a spot, which may stay. */
  hasSpot: boolean;
  error?: string;
}

function Where({ value, onChange, hasSpot, error }: WhereProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const city = value && 'city' in value ? value.city : null;
  const near = value !== null && !city;
  const locate = async (): Promise<void> => {
    const position = await askForPosition();
    if (position) onChange({ position });
    else showToast(t('tables.form.noPosition'));
  };
  return (
    <View className="gap-1">
      <Text variant="label">{t('tables.form.where')}</Text>
      <PillRow single wrap label={t('tables.form.where')}>
        {hasSpot && (
          <Pill
            label={t('tables.form.asBefore')}
            selected={!value}
            onPress={() => onChange(null)}
          />
        )}
        <Pill
          icon="navigation"
          label={t('tables.form.near')}
          selected={near}
          onPress={() => void locate()}
        />
        <Pill
          icon="map-pin"
          label={city?.name ?? t('tables.form.otherCity')}
          selected={city !== null}
          onPress={() => setPicking(true)}
        />
      </PillRow>
      <FieldNote error={error} hint={near ? t('tables.form.nearNote') : undefined} />
      <CityPicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id, name }) => onChange({ city: { id, name } })}
      />
    </View>
  );
}

interface Props {
  /** Left out, the form starts a table. */
  table?: DiningTable;
  visible: boolean;
  onClose: () => void;
  onStarted?: (table: DiningTable) => void;
}

/** Its values outlast the sheet, so that closing it loses nothing. */
export function TableForm({ table, visible, onClose, onStarted }: Props): ReactElement {
  const start = useWrite(api.startTable, { errors: 'form' });
  const change = useWrite(api.changeTable, { errors: 'form' });
  const usual = useUsualPlace();
  const [dinner] = useState(() => nextMeal().toISOString());
  // The place is filed under `cityId`, the field that the server's refusal names.
  const form = useEditForm<{ name: string; at: string | null; cityId: Place }>(
    table
      ? { name: table.name, at: table.at, cityId: table.city && { city: table.city } }
      : { name: t('tables.form.defaultName'), at: dinner, cityId: usual },
    start.error ?? change.error,
  );
  const { name, at, cityId: place } = form.values;

  const save = async (): Promise<void> => {
    const where = place && ('city' in place ? { cityId: place.city.id } : roughly(place.position));
    const body = { name, at, ...where };
    if (table) {
      if ((await change.run({ params: { id: table.id }, body })).ok) onClose();
      return;
    }
    const result = await start.run({ body });
    if (!result.ok) return;
    onClose();
    afterOverlays(() => onStarted?.(result.answer));
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(table ? 'tables.form.change' : 'tables.start')}
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label={t(table ? 'tables.form.save' : 'tables.form.submit')}
            busy={start.pending || change.pending}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Field label={t('tables.form.name')} limit={TABLE_NAME_LIMIT} {...form.field('name')} />
      <Where
        value={place}
        onChange={(chosen) => form.set('cityId', chosen)}
        hasSpot={table?.city === null}
        error={form.errorOf('cityId')}
      />
      <View className="gap-1">
        <Text variant="label">{t('tables.form.when')}</Text>
        <PillRow single wrap label={t('tables.form.when')}>
          <Pill
            label={t('tables.form.atTime')}
            selected={at !== null}
            onPress={() => form.set('at', at ?? dinner)}
          />
          <Pill
            label={t('tables.form.anyTime')}
            selected={at === null}
            onPress={() => form.set('at', null)}
          />
        </PillRow>
        {at && (
          <TimeChoice at={new Date(at)} onChange={(time) => form.set('at', time.toISOString())} />
        )}
        <FieldNote error={form.errorOf('at')} />
      </View>
      {!table && <Notice icon="eye">{t('tables.form.privacy')}</Notice>}
    </Sheet>
  );
}
