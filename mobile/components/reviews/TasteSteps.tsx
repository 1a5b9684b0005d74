import { DIMENSIONS, type Dimension, type Taste } from '@food/core';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, FieldNote, LinkButton, SectionTitle, Text, Touch } from '@/components/shared';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';

const STEPS = [0, 1, 2, 3, 4, 5] as const;

interface RowProps {
  dimension: Dimension;
  value: number | undefined;
  missing: boolean;
  onChange: (step: number) => void;
}

function StepRow({ dimension, value, missing, onChange }: RowProps): ReactElement {
  const name = t(`common.dimension.${dimension}`);
  const examples = STEPS.map((step) => t(`match.setup.examples.${dimension}.${step}`));
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" tone={missing ? 'danger' : 'ink'}>
          {name}
        </Text>
        <Text variant="caption" tone={missing ? 'danger' : 'brand'}>
          {value === undefined ? missing && t('reviews.tags.missing') : examples[value]}
        </Text>
      </View>
      <View role="radiogroup" aria-label={name} className="flex-row gap-1">
        {STEPS.map((step) => (
          <Touch
            key={step}
            role="radio"
            aria-checked={step === value}
            label={t('reviews.tags.step', { dimension: name, step, example: examples[step] })}
            onPress={() => onChange(step)}
            className={clsx(
              'min-h-11 flex-1 items-center justify-center rounded-tag',
              step === value ? 'bg-brand' : 'bg-field',
            )}
          >
            <Text
              variant={step === value ? 'label' : 'body'}
              tone={step === value ? 'white' : undefined}
            >
              {step}
            </Text>
          </Touch>
        ))}
      </View>
    </View>
  );
}

interface TagsProps {
  tags: Partial<Taste>;
  onChange: (tags: Partial<Taste>) => void;
}

/** A dish's six taste tags. They start unset, so that a default never counts as data. */
export function TasteRows({
  tags,
  onChange,
  marksMissing = false,
  children,
}: TagsProps & { marksMissing?: boolean; children?: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {DIMENSIONS.map((dimension) => (
        <StepRow
          key={dimension}
          dimension={dimension}
          value={tags[dimension]}
          missing={marksMissing && tags[dimension] === undefined}
          onChange={(step) => onChange({ ...tags, [dimension]: step })}
        />
      ))}
      {children}
      {Object.keys(tags).length > 0 && (
        <LinkButton
          icon="x"
          label={t('reviews.tags.clear')}
          onPress={() => onChange({})}
          className="self-start"
        />
      )}
    </View>
  );
}

export function TasteSteps({
  tags,
  onChange,
  error,
}: TagsProps & { error?: string }): ReactElement {
  const count = Object.keys(tags).length;
  return (
    <Card className="gap-3">
      <SectionTitle title={t('reviews.tags.title')}>
        <Text variant="caption">
          {joinFacts(
            t('reviews.tags.optional'),
            count > 0 && t('reviews.tags.progress', { count }),
          )}
        </Text>
      </SectionTitle>
      <TasteRows tags={tags} onChange={onChange} marksMissing={Boolean(error)}>
        <FieldNote error={error} hint={t('reviews.tags.hint')} />
      </TasteRows>
    </Card>
  );
}
