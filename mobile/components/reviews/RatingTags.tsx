import type { Taste } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { TasteRows } from './TasteSteps';
import { wholeTags } from './whole-tags';

interface Props {
  saved: Taste | null;
  /** `null` removes them. */
  onSave: (tags: Taste | null) => Promise<void>;
}

/** A rating's tags. Like its stars they need no button: the sixth saves them. */
export function RatingTags({ saved, onSave }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const [unsaved, setUnsaved] = useState<Partial<Taste> | null>(null);
  if (!open) {
    return (
      <Button
        variant="mint"
        icon="sliders"
        label={t(saved ? 'reviews.rate.changeTags' : 'meal.tags.add')}
        onPress={() => setOpen(true)}
      />
    );
  }
  const change = async (tags: Partial<Taste>): Promise<void> => {
    setUnsaved(tags);
    const whole = wholeTags(tags);
    if (!whole && !(saved && Object.keys(tags).length === 0)) return;
    await onSave(whole ?? null);
    // From here they are the server's or the queue's, and a refusal takes them back.
    setUnsaved((latest) => (latest === tags ? null : latest));
  };
  const tags = unsaved ?? saved ?? {};
  return (
    <View className="gap-2">
      <Text variant="caption">{t('reviews.rate.tagsHint')}</Text>
      <TasteRows tags={tags} onChange={(changed) => void change(changed)} />
    </View>
  );
}
