import type { ReportedItem } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, MoreMenu, Notice, Stars, Tag, Text } from '@/components/shared';
import { formatAgo, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { Decision } from './Decision';
import { Evidence } from './Evidence';
import { SanctionDialog } from './SanctionDialog';

function CaseMenu({ item }: { item: ReportedItem }): ReactElement {
  const { targetType, targetId: id, hidden, author } = item;
  const nav = useNav();
  const [suspending, setSuspending] = useState(false);
  const listed = targetType === 'venue' && !hidden;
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

function Reasons({ item: { reasons, reportCount } }: { item: ReportedItem }): ReactElement {
  const lines = [...new Set(reasons)].map((reason) => {
    const count = reasons.filter((other) => other === reason).length;
    return count > 1 ? t('moderation.case.repeated', { reason, count }) : reason;
  });
  return (
    <Notice tone="peach">
      <Text variant="label" tone="ember-deep">
        {reportCount > 0
          ? t('moderation.case.reports', { count: reportCount })
          : t('moderation.case.reportersGone')}
      </Text>
      {lines.map((line) => (
        <Text key={line} selectable tone="ember-deep">
          {line}
        </Text>
      ))}
    </Notice>
  );
}

/** A reported item as it stands now, with the reasons given. */
export function ReportCase({ item }: { item: ReportedItem }): ReactElement {
  const { targetType, hidden, author, venueName, dishName, stars, text } = item;
  const dismissal = hidden ? (targetType === 'venue' ? 'restoreVenue' : 'restore') : 'keep';
  return (
    <Card className="gap-3">
      <View className="-my-2 -mr-3 min-h-11 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <Tag tone="grey" label={t(`moderation.case.type.${targetType}`)} />
          {hidden && <Tag tone="danger" icon="eye-off" label={t('moderation.case.hidden')} />}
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
      <Evidence paths={item.photoPaths} name={t('moderation.evidence.photo')} />
      <Reasons item={item} />
      <Decision
        kind="report"
        id={item.id}
        own={item.own}
        effects={{
          approve: t(`moderation.case.removal.${targetType}`),
          reject: t(`moderation.case.${dismissal}`),
        }}
      />
    </Card>
  );
}
