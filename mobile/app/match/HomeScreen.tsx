import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { ForYou } from '@/components/home/ForYou';
import { Screen } from '@/components/shared';
import { t } from '@/lib/i18n';
import { refreshPosition } from '@/lib/position';

/** While the app was away, the diner may have moved or changed the permission. */
function followPosition(): () => void {
  const listener = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshPosition();
  });
  return () => listener.remove();
}

export default function HomeScreen(): ReactElement {
  useEffect(followPosition, []);
  return (
    <Screen tab title={t('common.tabs.Home')} scroll={false}>
      <ForYou />
    </Screen>
  );
}
