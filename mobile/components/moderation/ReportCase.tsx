import { DECISION_DAYS, type ReportedItem } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, MoreMenu, Stars, Tag, Text } from '@/components/shared';
import { formatAgo, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { CaseReasons } from './CaseReasons';
import { Decision } from './Decision';
import { Evidence } from './Evidence';
import { SanctionDialog } from './SanctionDialog';

function CaseMenu({ item }: { item: ReportedItem }): ReactElement {
  const { targetType, targetId: id, hidden, author } = item;
  const nav = useNav();
  const [suspending, setSuspending] = useState(false);
  const listed = targetType === 'venue' && !hidden && !item.deleted;
  const present = author && !author.suspended;
  return (
    <>
      <MoreMenu
        plain
        actions={[
          listed && {
            icon: 'map-pin',
            label: t('moderation.case.openVenue'),
            onPress: () => nav.navigate('Venue', { id }),
          },
          listed && {
            icon: 'edit-2',
            label: t('moderation.case.correct'),
            onPress: () => nav.navigate('EditVenue', { id }),
          },
          present && {
            icon: 'user',
            label: t('moderation.case.openProfile', { handle: author.handle }),
            onPress: () => nav.push('Diner', { handle: author.handle }),
          },
          present &&
            !author.moderator && {
              icon: 'user-x',
              label: t('moderation.case.suspend', { handle: author.handle }),
              danger: true,
              onPress: () => setSuspending(true),
            },
        ]}
      />
      {author && (
        <SanctionDialog
          sanction="suspend"
          person={author}
          visible={suspending}
          onClose={() => setSuspending(false)}
        />
      )}
    </>
  );
}

/** How else it has read, and the other half of a review and its reply. */
function OtherWords({ item }: { item: ReportedItem }): ReactElement[] {
  const { targetType, earlierTexts, currentText, context } = item;
  const quotes = [
    ...earlierTexts.map((text) => ['earlier', text] as const),
    ['current', currentText] as const,
    [targetType === 'reply' ? 'review' : 'reply', context] as const,
  ];
  return quotes
    .filter(([, text]) => text !== null)
    .map(([label, text]) => (
      <View key={`${label} ${text}`} className="gap-0.5 rounded-control bg-field p-3">
        <Text variant="label">{t(`moderation.case.${label}`)}</Text>
        <Text selectable>{text === '' ? t('moderation.case.noWords') : text}</Text>
      </View>
    ));
}

/** An item as it was reported, with the reasons given. */
export function ReportCase({ item }: { item: ReportedItem }): ReactElement {
  const { targetType, hidden, author, venueName, dishName, stars, text } = item;
  const dismissal = hidden ? (targetType === 'venue' ? 'restoreVenue' : 'restore') : 'keep';
  const days = DECISION_DAYS;
  // A removal still bars the author of a deleted review from writing another.
  const moot = item.deleted && targetType !== 'review';
  return (
    <Card className="gap-3">
      <View className="-my-2 -mr-3 min-h-11 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <Tag tone="grey" label={t(`moderation.case.type.${targetType}`)} />
          {hidden && <Tag tone="danger" icon="eye-off" label={t('moderation.case.hidden')} />}
          {item.deleted && <Tag tone="grey" icon="trash-2" label={t('moderation.case.deleted')} />}
          <Text variant="caption">{formatAgo(item.createdAt)}</Text>
        </View>
        <CaseMenu item={item} />
      </View>
      <View className="gap-1">
        {venueName !== null && <Text variant="name">{joinFacts(dishName, venueName)}</Text>}
        {author && (
          <Text variant="caption">
            {joinFacts(
              author.displayName,
              `@${author.handle}`,
              author.suspended && t('moderation.case.suspended'),
            )}
          </Text>
        )}
        {stars !== null && <Stars value={stars} size={14} />}
        {text !== '' && <Text selectable>{text}</Text>}
      </View>
      <OtherWords item={item} />
      <Evidence paths={item.photoPaths} name={t('moderation.evidence.photo')} />
      <CaseReasons item={item} />
      <Decision
        kind="report"
        id={item.id}
        own={item.own}
        effects={{
          approve: moot
            ? t('moderation.case.closed')
            : t(`moderation.case.removal.${targetType}`, { days }),
          reject: item.deleted
            ? t('moderation.case.closed')
            : t(`moderation.case.${dismissal}`, { days }),
        }}
      />
    </Card>
  );
}
