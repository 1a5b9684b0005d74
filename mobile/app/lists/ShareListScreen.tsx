import { api, RECOMMENDATIONS } from '@food/core';
import { useState, type ReactElement } from 'react';
import { EmptyState, Notice, PagedList, Pill, PillRow, Screen } from '@/components/shared';
import { ExportButton } from '@/components/sharing/ExportSheet';
import { GuideHead, PageEntry } from '@/components/sharing/GuideParts';
import { LinkFooter } from '@/components/sharing/LinkFooter';
import { usePages } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useParams } from '@/lib/navigation';

/** Shows the public page before any link to it exists. */
export default function ShareListScreen(): ReactElement {
  const params = useParams('ShareList');
  const [cityId, setCityId] = useState(params.cityId);
  const pages = usePages(api.previewGuide, { params: { id: params.id }, query: { cityId } });
  const guide = pages.firstPage;
  const link = guide?.links.find((one) => one.cityId === (cityId ?? null));

  // A city whose places have all left the list may still have a link to withdraw.
  const cities = new Map<string | undefined, string>([
    [undefined, t('lists.sharing.link.allCities')],
  ]);
  for (const { id, name } of guide?.cities ?? []) cities.set(id, name);
  for (const one of guide?.links ?? [])
    if (one.cityId && one.city) cities.set(one.cityId, one.city);
  const isLinked = (id: string | undefined): boolean =>
    Boolean(guide?.links.some((one) => one.cityId === (id ?? null)));

  const header = guide && (
    <>
      {guide.hidden ? (
        <Notice tone="danger" icon="eye-off">
          {t('lists.sharing.link.hidden')}
        </Notice>
      ) : (
        <Notice icon={link ? 'globe' : 'eye'}>
          {[
            t(link ? 'lists.sharing.link.public' : 'lists.sharing.link.private'),
            guide.unmatchedCount > 0 &&
              t('lists.sharing.link.unmatched', { count: guide.unmatchedCount }),
          ]
            .filter(Boolean)
            .join(' ')}
        </Notice>
      )}
      {cities.size > 1 && (
        <PillRow single label={t('lists.sharing.link.city')}>
          {[...cities].map(([id, name]) => (
            <Pill
              key={id ?? ''}
              label={name}
              icon={isLinked(id) ? 'link' : undefined}
              selected={id === cityId}
              onPress={() => setCityId(id)}
            />
          ))}
        </PillRow>
      )}
      <GuideHead guide={guide} caption={t('lists.sharing.link.pageCaption')} />
    </>
  );
  const footer = guide && (
    <LinkFooter
      listId={params.id}
      cityId={cityId}
      title={guide.title}
      link={link}
      ready={!guide.hidden && guide.count > 0}
    />
  );
  const recommendations = { id: RECOMMENDATIONS, name: t('lists.sharing.export.recommendations') };
  return (
    <Screen
      scroll={false}
      title={t('lists.sharing.link.title')}
      action={params.id === RECOMMENDATIONS && <ExportButton list={recommendations} />}
      footer={footer}
    >
      <PagedList
        pages={pages}
        header={header}
        keyOf={({ venue }) => venue.id}
        renderItem={(entry) => <PageEntry entry={entry} />}
        empty={
          <EmptyState
            icon="list"
            title={t('lists.sharing.link.empty')}
            hint={t('lists.sharing.link.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
