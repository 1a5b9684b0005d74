import type { ReviewContent } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Text, useAnnouncement } from '@/components/shared';
import { t } from '@/lib/i18n';
import { TasteTags } from './ReviewEntry';
import { FoldedText } from '@/components/shared/FoldedText';

interface Props {
  earlier: ReviewContent;
  onReplace: () => void;
  onKeep: () => void;
  keepLabel?: string;
}

/** Shows the review that a draft would replace, and asks which of the two stays. */
export function ReplaceQuestion({ earlier, onReplace, onKeep, keepLabel }: Props): ReactElement {
  useAnnouncement(t('reviews.replace.title'));
  return (
    <Card className="gap-2">
      <Text variant="section">{t('reviews.replace.title')}</Text>
      <Text tone="ink-muted">{t('reviews.replace.hint')}</Text>
      <View className="gap-2 rounded-control border border-line p-3">
        <FoldedText text={earlier.text} />
        {earlier.tasteTags && <TasteTags tags={earlier.tasteTags} />}
      </View>
      <Button variant="mint" label={t('reviews.replace.confirm')} onPress={onReplace} />
      <Button variant="secondary" label={keepLabel ?? t('reviews.replace.keep')} onPress={onKeep} />
    </Card>
  );
}
