import { CUISINES, DIETARY_FLAGS, PLACE_ORDERS, VENUE_KINDS } from '@food/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Pill, PillRow, Sheet, Text } from '@/components/shared';
import { toggleNeed, type Filters } from '@/lib/filters';
import { t } from '@/lib/i18n';
import { OpenChoice } from './OpenChoice';
import { cuisineName, PRICE_BANDS, priceWords, withinWords } from './words';

const SECTIONS = ['sort', 'open', 'distance', 'price', 'diet', 'show', 'cuisine'] as const;
export type FilterSection = (typeof SECTIONS)[number];

const DISTANCES = [500, 1000, 2000, 5000, 10_000];

/** A filter that only one list has, such as "Tasted only". */
export interface OwnFilter {
  label: string;
  on: boolean;
  toggle: () => void;
}

export interface FilterProps {
  value: Filters;
  onChange: (value: Filters) => void;
  /** The name of the list's order without a `sort`. Left out, that order is the best match. */
  ownOrder?: string;
  ownFilters?: OwnFilter[];
  /** False where there is neither a position nor a city to measure from. */
  located?: boolean;
}

function Choices({
  section,
  value,
  onChange,
  ownOrder,
  ownFilters = [],
}: FilterProps & { section: FilterSection }): ReactElement {
  const label = t(`filters.sections.${section}`);
  // A second tap takes a choice off.
  const pill = <Key extends keyof Filters>(
    key: Key,
    choice: Filters[Key],
    name: string,
  ): ReactNode => (
    <Pill
      key={name}
      label={name}
      selected={value[key] === choice}
      onPress={() => onChange({ ...value, [key]: value[key] === choice ? undefined : choice })}
    />
  );
  const row = (pills: ReactNode, note?: string): ReactElement => (
    <>
      <PillRow wrap single={section === 'sort'} label={label}>
        {pills}
      </PillRow>
      {note && <Text variant="caption">{note}</Text>}
    </>
  );
  switch (section) {
    case 'sort':
      return row([
        pill('sort', undefined, ownOrder ?? t('filters.order.match')),
        ...PLACE_ORDERS.filter((order) => ownOrder || order !== 'match').map((order) =>
          pill('sort', order, t(`filters.order.${order}`)),
        ),
      ]);
    case 'open':
      return (
        <OpenChoice openAt={value.openAt} onChange={(openAt) => onChange({ ...value, openAt })} />
      );
    case 'distance':
      return row(DISTANCES.map((meters) => pill('withinMeters', meters, withinWords(meters))));
    case 'price':
      return row(
        PRICE_BANDS.map((band) => pill('priceBand', band, priceWords(band))),
        t('filters.priceNote'),
      );
    case 'diet':
      return row(
        DIETARY_FLAGS.map((need) => (
          <Pill
            key={need}
            label={t(`common.dietary.${need}`)}
            selected={value.dietary?.includes(need) ?? false}
            onPress={() => onChange(toggleNeed(value, need))}
          />
        )),
        t('filters.dietNote'),
      );
    case 'show':
      return row([
        pill('newToMe', true, t('filters.newToMe')),
        ...VENUE_KINDS.map((kind) => pill('kind', kind, t(`filters.kind.${kind}`))),
        ...ownFilters.map(({ label: name, on, toggle }) => (
          <Pill key={name} label={name} selected={on} onPress={toggle} />
        )),
      ]);
    case 'cuisine':
      return row(
        [...CUISINES]
          .sort((one, other) => cuisineName(one).localeCompare(cuisineName(other)))
          .map((cuisine) => pill('cuisine', cuisine, cuisineName(cuisine))),
      );
  }
}

interface Props extends FilterProps {
  visible: boolean;
  onClose: () => void;
  /** Shows this section alone. */
  only?: FilterSection;
  /** Given while a filter is on. */
  onClear?: () => void;
}

/** The filters and orders of every list of places. A choice takes effect at once. */
export function FilterSheet({ visible, onClose, only, onClear, ...choices }: Props): ReactElement {
  const sections = SECTIONS.filter(
    (section) => section !== 'distance' || choices.located !== false,
  );
  const footer = (
    <View className="flex-row gap-2">
      {onClear && !only && (
        <Button
          variant="secondary"
          label={t('filters.clear')}
          onPress={onClear}
          className="flex-1"
        />
      )}
      <Button label={t('common.done')} onPress={onClose} className="flex-1" />
    </View>
  );
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={only ? t(`filters.sections.${only}`) : t('filters.title')}
      footer={footer}
    >
      {(only ? [only] : sections).map((section) => (
        <View key={section} className="gap-1">
          {!only && <Text variant="label">{t(`filters.sections.${section}`)}</Text>}
          <Choices section={section} {...choices} />
        </View>
      ))}
    </Sheet>
  );
}
