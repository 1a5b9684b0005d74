import { api } from '@food/core';
import { useState, type ReactElement } from 'react';
import { VenueRow } from '@/components/match/VenueRow';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { Button, EmptyState, MoreMenu, PagedList, Screen, Text } from '@/components/shared';
import { GuideHead, Rank } from '@/components/sharing/GuideParts';
import { usePages, useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { openTab, useNav, useParams } from '@/lib/navigation';
import { usePosition } from '@/lib/position';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** Someone's shared list, for a reader who is signed in. */
export default function GuideScreen(): ReactElement {
  const { token, report } = useParams('Guide');
  const nav = useNav();
  const me = useMe();
  const pages = usePages(api.readGuide, { params: { token }, query: { ...usePosition() } });
  const copy = useWrite(api.copyGuide);
  const [reporting, setReporting] = useState(report !== undefined);
  const guide = pages.firstPage;
  const theirs = guide && guide.author.id !== me.id ? guide : undefined;

  if (pages.error && !pages.error.temporary) {
    return (
      <Screen title={t('lists.sharing.guide.title')}>
        <EmptyState
          icon="link"
          title={t('lists.sharing.guide.gone')}
          hint={t('lists.sharing.guide.goneHint')}
          action={{ label: t('lists.sharing.guide.home'), onPress: () => openTab('Home') }}
        />
      </Screen>
    );
  }
  const copyIt = async (): Promise<void> => {
    const result = await copy.run({ params: { token } });
    if (!result.ok) return;
    showToast(
      t(
        result.answer.added > 0 ? 'lists.sharing.guide.copied' : 'lists.sharing.guide.copiedBefore',
      ),
    );
    nav.push('List', { id: result.answer.id });
  };
  const menu = theirs && (
    <MoreMenu
      actions={[
        {
          icon: 'user',
          label: t('moderation.case.openProfile', { handle: theirs.author.handle }),
          onPress: () => nav.push('Diner', { handle: theirs.author.handle }),
        },
        { icon: 'flag', label: t('lists.sharing.guide.report'), onPress: () => setReporting(true) },
      ]}
    />
  );
  const footer = theirs && theirs.count > 0 && (
    <Button
      icon="copy"
      label={t('lists.sharing.guide.copy')}
      busy={copy.pending}
      onPress={() => void copyIt()}
    />
  );
  return (
    <Screen scroll={false} title={t('lists.sharing.guide.title')} action={menu} footer={footer}>
      <PagedList
        pages={pages}
        header={guide && <GuideHead guide={guide} caption={t('lists.sharing.guide.caption')} />}
        keyOf={({ venue }) => venue.id}
        renderItem={({ rank, venue, note }) => (
          <VenueRow venue={venue} from={theirs?.author.handle} leading={<Rank rank={rank} />}>
            {note !== '' && <Text className="pt-2">{t('profile.list.quote', { note })}</Text>}
          </VenueRow>
        )}
        empty={<EmptyState icon="list" title={t('lists.sharing.guide.empty')} />}
      />
      {theirs && (
        <ReportSheet
          targetType="list"
          targetId={theirs.guideId}
          visible={reporting}
          onClose={() => setReporting(false)}
        />
      )}
    </Screen>
  );
}
