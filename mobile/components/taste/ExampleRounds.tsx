import {
  api,
  DIMENSIONS,
  EXAMPLE_ROUNDS,
  TASTE_MAX,
  writeAnswers,
  type Answer,
  type DietaryFlag,
  type ExampleAnswer,
  type ExamplePick,
} from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ValueBar } from '@/components/match/ValueBar';
import {
  Button,
  Card,
  LinkButton,
  Loaded,
  ProgressBar,
  SectionTitle,
  Skeleton,
  Text,
} from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { ExamplePair } from './ExamplePair';

export type ExampleStep = Answer<typeof api.tasteByExample>;

/** With fewer answers, the values are mostly the middle of each scale. */
const FEWEST_ANSWERS = EXAMPLE_ROUNDS / 2;

const skeleton = (
  <>
    <Skeleton className="h-9 w-64 rounded-tag" />
    <View className="flex-row gap-3">
      <Skeleton className="h-64 flex-1 rounded-card" />
      <Skeleton className="h-64 flex-1 rounded-card" />
    </View>
    <Skeleton className="h-56 rounded-card" />
  </>
);

function TasteSoFar({ step: { taste, answered } }: { step: ExampleStep }): ReactElement {
  return (
    <Card className="gap-2">
      <SectionTitle title={t('taste.example.soFar')}>
        <Text variant="caption">
          {t('taste.example.progress', { answered, rounds: EXAMPLE_ROUNDS })}
        </Text>
      </SectionTitle>
      {DIMENSIONS.map((each) => {
        const [dimension, value] = [t(`common.dimension.${each}`), answered > 0 ? taste[each] : 0];
        const spoken = t('taste.example.bar', { dimension, value, max: TASTE_MAX });
        return (
          <ValueBar
            key={each}
            name={dimension}
            spoken={answered > 0 ? spoken : dimension}
            value={value}
          />
        );
      })}
    </Card>
  );
}

interface Props {
  needs: readonly DietaryFlag[];
  answers: ExampleAnswer[];
  onAnswers: (answers: ExampleAnswer[]) => void;
  onUse: (step: ExampleStep) => void;
}

export function ExampleRounds({ needs, answers, onAnswers, onUse }: Props): ReactElement {
  const query = { answers: writeAnswers(answers), dietary: needs.join(',') || undefined };
  const read = useRead(api.tasteByExample, { query }, { keepPrevious: true });
  const back = answers.length > 0 && (
    <LinkButton
      icon="corner-up-left"
      tone="ink-muted"
      label={t('taste.example.back')}
      onPress={() => onAnswers(answers.slice(0, -1))}
    />
  );

  const rounds = (step: ExampleStep): ReactElement => {
    const { pair, answered } = step;
    const waiting = step.asked !== answers.length;
    const enough = answered >= FEWEST_ANSWERS;
    const answer = (pick: ExamplePick): void => {
      if (pair) onAnswers([...answers, [pair.first.name, pair.second.name, pick]]);
    };
    const ending = enough ? 'done' : 'tooFew';
    return (
      <>
        <ProgressBar
          value={pair ? answered / EXAMPLE_ROUNDS : 1}
          label={t('taste.example.progressLabel')}
        />
        <Text variant="title">
          {t(pair ? 'taste.example.question' : `taste.example.${ending}Title`)}
        </Text>
        {pair ? (
          <ExamplePair pair={pair} waiting={waiting} onPick={answer} />
        ) : (
          <Text>{t(`taste.example.${ending}Hint`)}</Text>
        )}
        <View className="-my-2 flex-row-reverse flex-wrap justify-between gap-x-3">
          {pair ? (
            <LinkButton
              label={t('taste.example.skip')}
              disabled={waiting}
              onPress={() => answer('skip')}
            />
          ) : (
            <LinkButton label={t('taste.example.again')} onPress={() => onAnswers([])} />
          )}
          {back}
        </View>
        {(pair ?? enough) && <TasteSoFar step={step} />}
        {!pair && enough && (
          <Button label={t('taste.example.use')} disabled={waiting} onPress={() => onUse(step)} />
        )}
      </>
    );
  };
  return (
    <Loaded read={read} skeleton={skeleton}>
      {rounds}
    </Loaded>
  );
}
