import { useEffect, useState, type ReactElement } from 'react';
import { AppState, View } from 'react-native';
import { ForYou } from '@/components/home/ForYou';
import { FollowingFeed } from '@/components/posts/FollowingFeed';
import { Screen, Segments } from '@/components/shared';
import { Pane } from '@/components/shared/Pane';
import { ProposalPrompt } from '@/components/taste/ProposalPrompt';
import { t } from '@/lib/i18n';
import { openTab, useParams } from '@/lib/navigation';
import { refreshPosition } from '@/lib/position';

/** While the app was away, the diner may have moved or changed the permission. */
function followPosition(): () => void {
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshPosition();
  });
  return () => listener.remove();
}

export default function HomeScreen(): ReactElement {
  const segment = useParams('Home').segment === 'following' ? 'following' : 'forYou';
  const [first] = useState(segment);
  const [switched, setSwitched] = useState(false);
  if (segment !== first && !switched) setSwitched(true);
  useEffect(followPosition, []);
  return (
    <Screen tab title={t('common.tabs.Home')} scroll={false}>
      <Segments
        value={segment}
        onChange={(chosen) => openTab('Home', { segment: chosen })}
        options={[
          { value: 'following', label: t('match.home.following') },
          { value: 'forYou', label: t('match.home.forYou') },
        ]}
        className="mx-4 mb-1 mt-3"
      />
      <View className="flex-1">
        {(switched || first === 'following') && (
          <Pane inFront={segment === 'following'}>
            <FollowingFeed />
          </Pane>
        )}
        {(switched || first === 'forYou') && (
          <Pane inFront={segment === 'forYou'}>
            <ProposalPrompt className="mx-4 mt-2" />
            <ForYou />
          </Pane>
        )}
      </View>
    </Screen>
  );
}
