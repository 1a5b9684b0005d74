import type { MenuDish, VenueDetail } from '@food/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState, SearchField } from '@/components/shared';
import type { Read } from '@/lib/api';
import { t } from '@/lib/i18n';
import { GroupedList, type Group } from './GroupedList';
import { searchOf } from './groups';

/** A shorter menu is seen at a glance. */
const SEARCHED_FROM = 7;

interface Props {
  venue: VenueDetail;
  read: Read<VenueDetail>;
  arrange: (venue: VenueDetail) => Group<MenuDish>[];
  renderDish: (dish: MenuDish) => ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactElement | null;
}

export function SearchableMenu(props: Props): ReactElement {
  const { venue, read, arrange, renderDish, empty, header, footer } = props;
  const [typed, setTyped] = useState('');
  const search = useMemo(() => searchOf(arrange(venue)), [arrange, venue]);
  const searching = typed !== '';
  return (
    <>
      {(searching || venue.dishes.length + venue.offMenuDishes.length >= SEARCHED_FROM) && (
        <SearchField
          label={t('venue.menu.search')}
          value={typed}
          onChangeText={setTyped}
          className="px-4 pb-1 pt-3"
        />
      )}
      <GroupedList
        // New words start again from the top.
        key={typed}
        groups={search(typed)}
        read={read}
        keyOf={({ id }) => id}
        renderItem={renderDish}
        header={!searching && header}
        footer={searching ? null : footer}
        empty={
          searching ? (
            <EmptyState
              icon="search"
              title={t('venue.menu.notFound')}
              hint={t('venue.menu.notFoundHint')}
            />
          ) : (
            empty
          )
        }
      />
    </>
  );
}
