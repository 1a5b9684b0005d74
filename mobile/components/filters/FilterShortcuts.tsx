import { useState, type ReactElement, type ReactNode } from 'react';
import { LinkButton, Pill, PillRow } from '@/components/shared';
import { filterCount, type Filters } from '@/lib/filters';
import { t } from '@/lib/i18n';
import { FilterSheet, type FilterProps, type FilterSection } from './FilterSheet';
import { cuisineName, openWords, priceWords } from './words';

/** A filter that is on, which a tap takes off. */
export function ChosenPill({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const spoken = t('filters.remove', { filter: label });
  return (
    <Pill selected role="button" icon="x" label={label} aria-label={spoken} onPress={onPress} />
  );
}

interface Props extends FilterProps {
  /** The filters that have a pill of their own, besides "Open now". */
  shortcuts: ('newToMe' | 'diet' | 'price')[];
  /** Takes off every filter, the list's own too. */
  onClear: () => void;
  /** The list's own pills, before and after the shared ones. */
  before?: ReactNode;
  after?: ReactNode;
  /** Pills for its orders, before the way to all filters. */
  orders?: ReactNode;
  className?: string;
}

/** The row above a list of places: the commonest filters, and the way to all of them. */
export function FilterShortcuts(props: Props): ReactElement {
  const { shortcuts, onClear, before, after, orders, className, ...choices } = props;
  const { value, onChange, ownFilters = [] } = choices;
  // The section outlasts `visible`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ visible: boolean; only?: FilterSection }>({
    visible: false,
  });
  const change = (changes: Filters): void => onChange({ ...value, ...changes });
  const count = filterCount(value) + ownFilters.filter(({ on }) => on).length;
  const opener = (label: string, on: boolean, only?: FilterSection): ReactElement => (
    <Pill
      role="button"
      label={label}
      selected={on}
      onPress={() => setSheet({ visible: true, only })}
    />
  );
  const { openAt, cuisine, priceBand, dietary = [] } = value;
  const needs = dietary.map((need) => t(`common.dietary.${need}`)).join(', ');
  return (
    <>
      <PillRow label={t('filters.title')} className={className}>
        {before}
        {cuisine && (
          <ChosenPill label={cuisineName(cuisine)} onPress={() => change({ cuisine: undefined })} />
        )}
        <Pill
          label={openWords(openAt ?? 'now')}
          selected={openAt !== undefined}
          onPress={() => change({ openAt: openAt ? undefined : 'now' })}
        />
        {shortcuts.includes('newToMe') && (
          <Pill
            label={t('filters.newToMe')}
            selected={value.newToMe ?? false}
            onPress={() => change({ newToMe: value.newToMe ? undefined : true })}
          />
        )}
        {shortcuts.includes('diet') &&
          opener(needs || t('filters.sections.diet'), needs !== '', 'diet')}
        {shortcuts.includes('price') &&
          opener(
            priceBand ? priceWords(priceBand) : t('filters.sections.price'),
            Boolean(priceBand),
            'price',
          )}
        {orders}
        {opener(count > 0 ? t('filters.counted', { count }) : t('filters.title'), count > 0)}
        {after}
      </PillRow>
      <FilterSheet
        {...choices}
        {...sheet}
        onClose={() => setSheet({ ...sheet, visible: false })}
        onClear={count > 0 ? onClear : undefined}
      />
    </>
  );
}

/** Names a list's order beside its title, and lets the diner choose another. */
export function OrderButton(props: FilterProps): ReactElement {
  const [visible, setVisible] = useState(false);
  const { sort } = props.value;
  const order = (sort ? undefined : props.ownOrder) ?? t(`filters.order.${sort ?? 'match'}`);
  const close = (): void => setVisible(false);
  return (
    <>
      <LinkButton
        label={order}
        aria-label={t('filters.changeOrder', { order })}
        onPress={() => setVisible(true)}
        className="-my-2"
      />
      <FilterSheet
        {...props}
        only="sort"
        visible={visible}
        onClose={close}
        onChange={(value) => {
          close();
          props.onChange(value);
        }}
      />
    </>
  );
}
