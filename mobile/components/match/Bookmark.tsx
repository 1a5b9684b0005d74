import { WANT_TO_TRY, type VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { Button, IconButton, type IconName } from '@/components/shared';
import { t } from '@/lib/i18n';
import { setWanted } from '@/lib/lists';
import { useOnList } from '@/lib/outbox/listChanges';

interface Props {
  venue: Pick<VenueCard, 'id' | 'name' | 'wanted'>;
  /** The diner whose recommendation or list this is. */
  from?: string;
  className?: string;
}

interface Control {
  role: 'checkbox';
  'aria-checked': boolean;
  icon: IconName;
  onPress: () => void;
}

function useControl({ venue, from }: Props): Control {
  const wanted = useOnList(WANT_TO_TRY, venue.id, venue.wanted);
  return {
    role: 'checkbox',
    'aria-checked': wanted,
    icon: wanted ? 'bookmark-filled' : 'bookmark',
    onPress: () => setWanted(venue, !wanted, from),
  };
}

/** Puts a card's venue on Want to try, or takes it off. */
export function Bookmark(props: Props & { onPicture?: boolean }): ReactElement {
  const control = useControl(props);
  return (
    <IconButton
      {...control}
      plain={!props.onPicture}
      tone={control['aria-checked'] ? 'brand' : 'ink-muted'}
      label={t('lists.bookmark.label', { name: props.venue.name })}
      className={props.className}
    />
  );
}

/** The same with its words, for a venue's own screen. */
export function WantToTryButton(props: Props & { stacked?: boolean }): ReactElement {
  const control = useControl(props);
  return (
    <Button
      {...control}
      stacked={props.stacked}
      variant={control['aria-checked'] ? 'mint' : 'secondary'}
      label={t('lists.wantToTry')}
      className={props.className}
    />
  );
}
