import { api } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { afterOverlays, Button, ConfirmDialog, Notice } from '@/components/shared';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

const QUEUES = {
  report: { decide: api.decideReport, list: api.reportedItems },
  claim: { decide: api.decideClaim, list: api.pendingClaims },
  suggestion: { decide: api.decideSuggestion, list: api.openSuggestions },
};
const DECISIONS = ['reject', 'approve'] as const;
type Choice = (typeof DECISIONS)[number];

interface Props {
  kind: keyof typeof QUEUES;
  id: string;
  /** It concerns the moderator. */
  own: boolean;
  /** What each decision will do, said before it is made. */
  effects: Record<Choice, string>;
}

async function decide({ kind, id }: Props, decision: Choice): Promise<void> {
  const routes = QUEUES[kind];
  const { ok } = await write(
    routes.decide,
    { params: { id }, body: { decision } },
    {
      optimistic: (_, cache) =>
        cache.updateItems(routes.list, (items) => items.filter((item) => item.id !== id)),
    },
  );
  if (ok) showToast(t(`moderation.decision.${kind}.${decision}.done`));
}

/** A decision is final, so each is confirmed. */
export function Decision(props: Props): ReactElement {
  const { kind, own, effects } = props;
  const [asking, setAsking] = useState<Choice | null>(null);
  if (own) {
    return (
      <Notice tone="grey" icon="info">
        {t('moderation.decision.own')}
      </Notice>
    );
  }
  return (
    <View className="flex-row gap-2">
      {DECISIONS.map((decision) => (
        <View key={decision} className="flex-1">
          <Button
            size="small"
            variant={decision === 'approve' ? 'primary' : 'secondary'}
            label={t(`moderation.decision.${kind}.${decision}.action`)}
            onPress={() => setAsking(decision)}
            className="grow"
          />
          <ConfirmDialog
            danger={kind === 'report' && decision === 'approve'}
            visible={asking === decision}
            onClose={() => setAsking(null)}
            title={t(`moderation.decision.${kind}.${decision}.question`)}
            message={effects[decision]}
            confirmLabel={t(`moderation.decision.${decision}`)}
            onConfirm={() => {
              setAsking(null);
              afterOverlays(() => void decide(props, decision));
            }}
          />
        </View>
      ))}
    </View>
  );
}
