import { hasPerk, person, type Profile } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState, EmptyState, Segments } from '@/components/shared';
import { usePreview, type Read } from '@/lib/api';
import { formatCount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { DinerCard } from './DinerCard';
import { ListTiles } from './ListTiles';
import { OwnRecommendations } from './OwnRecommendations';
import { PostGrid } from './PostGrid';
import { TabbedLists } from './TabbedLists';
import { TheirRecommendations } from './TheirRecommendations';

type DinerTab = 'posts' | 'recommendations';

interface Props {
  handle: string;
  read: Read<Profile>;
  initialTab?: DinerTab;
}

function tabLabel(tab: DinerTab, count: number | undefined): string {
  const name = t(`profile.tabs.${tab}`);
  return count === undefined ? name : `${name} ${formatCount(count)}`;
}

/** The lists ask for their first pages alongside the profile, not after it. */
export function DinerPage({ handle, read, initialTab }: Props): ReactElement {
  const me = useMe();
  const own = handle === me.handle;
  const seen = usePreview(person, { handle });
  const known = own ? me : seen;
  const { data: profile, error, refresh } = read;

  if (error?.status === 404) {
    return <EmptyState icon="user-x" title={error.message} hint={t('profile.goneHint')} />;
  }
  if (error && !known) return <ErrorState message={error.message} onRetry={refresh} />;

  return (
    <TabbedLists
      initial={initialTab === 'recommendations' ? 1 : 0}
      header={
        <View className="gap-3">
          <DinerCard person={known} read={read} own={own} />
          {own && <ListTiles />}
        </View>
      }
      renderTabs={(chosen, choose) => (
        <Segments
          value={chosen === 0 ? 'posts' : 'recommendations'}
          onChange={(tab) => choose(tab === 'posts' ? 0 : 1)}
          options={[
            { value: 'posts', label: tabLabel('posts', profile?.postCount) },
            {
              value: 'recommendations',
              label: tabLabel('recommendations', profile?.recommendationCount),
              highlighted: profile && hasPerk(profile.tier, 'highlightedRecommendations'),
            },
          ]}
        />
      )}
      renderList={(index, frame, choose) => {
        const shared = { handle, frame, onRefresh: refresh };
        if (index === 1) {
          return own ? <OwnRecommendations {...shared} /> : <TheirRecommendations {...shared} />;
        }
        const toPicks = profile?.recommendationCount ? (): void => choose(1) : undefined;
        return <PostGrid {...shared} own={own} onSeeRecommendations={toPicks} />;
      }}
    />
  );
}
