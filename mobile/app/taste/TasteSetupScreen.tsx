import { api, DIMENSIONS } from '@food/core';
import { useEffect, useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  LeaveGuard,
  leaveSaved,
  LinkButton,
  Notice,
  Screen,
  Text,
} from '@/components/shared';
import { BestMatchPreview } from '@/components/taste/BestMatchPreview';
import { CuisineChips, DietaryChips } from '@/components/taste/TasteChips';
import { TasteSlider } from '@/components/taste/TasteSlider';
import { useWrite } from '@/lib/api';
import { askToSignOut } from '@/lib/session/account';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useTasteDraft } from '@/components/taste/useTasteDraft';

export default function TasteSetupScreen(): ReactElement {
  const nav = useNav();
  const stored = useMe().taste;
  const [saved] = useState(stored !== null);
  const { taste, change, changed } = useTasteDraft(stored);
  const save = useWrite(api.saveTaste, { errors: 'form' });

  // On iOS a swipe from anywhere goes back, which a slider's drag would set off.
  useEffect(() => nav.setOptions({ fullScreenGestureEnabled: false }), [nav]);

  const submit = async (): Promise<void> => {
    const { ok } = await save.run({ body: { ...taste, knownDietary: stored?.dietary ?? [] } });
    if (!ok || !saved) return;
    showToast(t('match.setup.saved'));
    leaveSaved(nav);
  };
  const lacksCuisine = taste.cuisines.length === 0;
  const footer = (
    <>
      <BestMatchPreview taste={taste} />
      {save.error && <Notice tone="danger">{save.error.message}</Notice>}
      {lacksCuisine && (
        <Text variant="caption" className="text-center">
          {t('match.setup.needCuisine')}
        </Text>
      )}
      <Button
        label={t('common.save')}
        disabled={lacksCuisine}
        busy={save.pending}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <Screen title={t('match.setup.title')} footer={footer}>
      {!saved && <Text>{t('match.setup.welcome')}</Text>}
      <Card padded={false} className="gap-0.5 px-4 pb-2 pt-3.5">
        {DIMENSIONS.map((dimension) => (
          <TasteSlider
            key={dimension}
            dimension={dimension}
            value={taste[dimension]}
            onChange={(value) => change({ [dimension]: value })}
          />
        ))}
      </Card>
      {/* Before the cuisines, which Save waits for, so that nobody saves without seeing them. */}
      <DietaryChips value={taste.dietary} onChange={(dietary) => change({ dietary })} />
      <CuisineChips value={taste.cuisines} onChange={(cuisines) => change({ cuisines })} />
      <Notice tone="grey" icon="lock">
        {t('match.setup.privacy')}
      </Notice>
      {saved ? (
        <LeaveGuard when={changed} />
      ) : (
        <LinkButton label={t('common.menu.signOut')} tone="ink-muted" onPress={askToSignOut} />
      )}
    </Screen>
  );
}
