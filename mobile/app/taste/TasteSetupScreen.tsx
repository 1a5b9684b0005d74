import { api, DIMENSIONS, EXAMPLE_ROUNDS } from '@food/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import {
  Button,
  Card,
  LeaveGuard,
  leaveSaved,
  LinkButton,
  ListRow,
  Notice,
  Screen,
  Text,
} from '@/components/shared';
import { BestMatchPreview } from '@/components/taste/BestMatchPreview';
import { ProposalPrompt } from '@/components/taste/ProposalPrompt';
import { StarsAndMatches } from '@/components/taste/StarsAndMatches';
import { TasteByExample } from '@/components/taste/TasteByExample';
import { CuisineChips, DietaryChips } from '@/components/taste/TasteChips';
import { TasteSlider } from '@/components/taste/TasteSlider';
import { useWrite } from '@/lib/api';
import { askToSignOut } from '@/lib/session/account';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useTasteDraft } from '@/components/taste/useTasteDraft';
import { useTasteExamples } from '@/components/taste/useTasteExamples';

export default function TasteSetupScreen(): ReactElement {
  const nav = useNav();
  const stored = useMe().taste;
  const [saved] = useState(stored !== null);
  const { taste, change, changed } = useTasteDraft(stored);
  const [examples, setExamples] = useTasteExamples();
  const scroller = useRef<ScrollView>(null);
  const save = useWrite(api.saveTaste, { errors: 'form' });

  // On iOS a swipe from anywhere goes back, which a slider's drag would set off.
  useEffect(() => nav.setOptions({ fullScreenGestureEnabled: false }), [nav]);

  const submit = async (): Promise<void> => {
    const { ok } = await save.run({ body: { ...taste, knownDietary: stored?.dietary ?? [] } });
    if (!ok || !saved) return;
    showToast(t('match.setup.saved'));
    leaveSaved(nav);
  };
  const answered = examples.answers.length;
  const guard = saved && <LeaveGuard when={changed || (examples.open && answered > 0)} />;
  if (examples.open) {
    return (
      <>
        <TasteByExample
          needs={taste.dietary}
          answers={examples.answers}
          onNeeds={(dietary) => change({ dietary })}
          onAnswers={(answers) => setExamples({ answers })}
          onUse={(step) => {
            change(step.taste);
            setExamples({ open: false, answers: [], cuisines: step.cuisines });
          }}
          onLeave={() => setExamples({ open: false })}
        />
        {guard}
      </>
    );
  }

  const lacksCuisine = taste.cuisines.length === 0;
  const footer = (
    <>
      <BestMatchPreview taste={taste} />
      {save.error && <Notice tone="danger">{save.error.message}</Notice>}
      {lacksCuisine && (
        <View className="-my-2 flex-row items-center justify-between gap-3">
          <Text className="shrink">{t('taste.setup.needCuisine')}</Text>
          <LinkButton
            label={t('taste.setup.showCuisines')}
            onPress={() => scroller.current?.scrollToEnd()}
          />
        </View>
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
    <Screen title={t('match.setup.title')} footer={footer} scrollRef={scroller}>
      {!saved && !examples.cuisines && <Text>{t('match.setup.welcome')}</Text>}
      {saved && !changed && <ProposalPrompt />}
      {examples.cuisines && <Notice icon="check">{t('taste.example.applied')}</Notice>}
      <Card padded={false} className="px-4 py-1">
        <ListRow
          icon="shuffle"
          title={t(answered > 0 ? 'taste.example.resume' : 'taste.example.invite')}
          hint={t('taste.example.inviteHint', { rounds: EXAMPLE_ROUNDS })}
          onPress={() => setExamples({ open: true })}
        />
      </Card>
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
      {saved && <StarsAndMatches />}
      {/* Before the cuisines, which Save waits for, so that nobody saves without seeing them. */}
      <DietaryChips value={taste.dietary} onChange={(dietary) => change({ dietary })} />
      <CuisineChips
        proposed={examples.cuisines ?? []}
        value={taste.cuisines}
        onChange={(cuisines) => change({ cuisines })}
      />
      <Notice tone="grey" icon="lock">
        {t('match.setup.privacy')}
      </Notice>
      {guard || (
        <LinkButton label={t('common.menu.signOut')} tone="ink-muted" onPress={askToSignOut} />
      )}
    </Screen>
  );
}
