import type { DietaryFlag } from '@food/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button, Screen, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { ExampleRounds } from './ExampleRounds';
import { DietaryChips } from './TasteChips';

interface Props extends ComponentProps<typeof ExampleRounds> {
  needs: DietaryFlag[];
  onNeeds: (needs: DietaryFlag[]) => void;
  onLeave: () => void;
}

/** Asks for the diner's needs, and then which of two dishes they would order. It saves nothing. */
export function TasteByExample({ onNeeds, onLeave, ...rounds }: Props): ReactElement {
  const [started, setStarted] = useState(rounds.answers.length > 0);
  const footer = (
    <>
      {!started && <Button label={t('taste.example.start')} onPress={() => setStarted(true)} />}
      <Button variant="secondary" label={t('taste.example.myself')} onPress={onLeave} />
    </>
  );
  return (
    <Screen title={t('match.setup.title')} footer={footer}>
      {started ? (
        <ExampleRounds {...rounds} />
      ) : (
        <>
          <Text variant="title">{t('taste.example.needsTitle')}</Text>
          <Text>{t('taste.example.needsHint')}</Text>
          <DietaryChips value={rounds.needs} onChange={onNeeds} />
        </>
      )}
    </Screen>
  );
}
