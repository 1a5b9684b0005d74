import { MIN_TAGS, tableCardPath, type VenueDetail } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Card, LinkButton, ListRow, Tag, Text } from '@/components/shared';
import { serverAddress } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { openOutside } from '@/lib/openOutside';

const SHOWN_AT_FIRST = 4;
const MORE_AT_A_TIME = 30;

export function TableCardRow({ venueId }: { venueId: string }): ReactElement {
  return (
    <ListRow
      icon="printer"
      title={t('owners.menu.card')}
      hint={t('owners.menu.cardHint')}
      onPress={() => openOutside(serverAddress() + tableCardPath(venueId))}
    />
  );
}

/** The dishes that have no match yet, the nearest to one first. */
export function NeedTags({ venue }: { venue: VenueDetail }): ReactElement | null {
  const nav = useNav();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const waiting = venue.dishes
    .filter(({ tagCount }) => tagCount < MIN_TAGS)
    .sort((a, b) => b.tagCount - a.tagCount || a.name.localeCompare(b.name));
  if (waiting.length === 0) return null;
  return (
    <Card className="pb-2">
      <Text variant="section">{t('owners.menu.needTags', { count: waiting.length })}</Text>
      <Text variant="caption">{t('owners.menu.needTagsHint', { need: MIN_TAGS })}</Text>
      {waiting.slice(0, shown).map(({ id, name, tagCount }) => (
        <ListRow
          key={id}
          title={name}
          aside={
            <Tag
              tone={tagCount === MIN_TAGS - 1 ? 'mint' : 'grey'}
              label={t('owners.menu.tags', { have: tagCount, need: MIN_TAGS })}
            />
          }
          onPress={() => nav.push('Dish', { id })}
        />
      ))}
      {shown < waiting.length && (
        <LinkButton
          label={t('owners.menu.moreDishes')}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </Card>
  );
}
