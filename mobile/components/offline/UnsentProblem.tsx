import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { PendingItem } from '@/lib/outbox';
import { DiscardQuestion } from './DiscardQuestion';

/** Why an item was not sent, and what can be done about it. */
export function UnsentProblem({ item }: { item: PendingItem }): ReactElement {
  const [asking, setAsking] = useState(false);
  const { kind, title, problem = '', retry, edit } = item;
  const mend = retry ?? edit;
  return (
    <View className="gap-2">
      <Notice tone="danger" icon="alert-circle">
        {t(`offline.refused.${kind}`, { title, message: problem })}
      </Notice>
      <View className="flex-row flex-wrap gap-2">
        {mend && (
          <Button
            size="small"
            label={t(retry ? 'common.retry' : 'common.edit')}
            onPress={mend}
            className="grow"
          />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t('common.discard.confirm')}
          onPress={() => setAsking(true)}
          className="grow"
        />
      </View>
      <DiscardQuestion item={asking ? item : undefined} onClose={() => setAsking(false)} />
    </View>
  );
}
