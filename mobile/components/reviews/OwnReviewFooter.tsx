import { api, type Review } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentProblem } from '@/components/offline/UnsentProblem';
import { ConfirmDialog, Text } from '@/components/shared';
import type { SheetAction } from '@/components/shared/ActionSheet';
import { SplitFooter } from '@/components/shared/SplitFooter';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { discardDraft, publish } from '@/lib/outbox';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { draftKeyOf, useUnsentDeletion } from './target';

interface Props {
  review: Review;
  venueName: string;
}

export function OwnReviewFooter({ review, venueName }: Props): ReactElement {
  const nav = useNav();
  const [asking, setAsking] = useState(false);
  const accountId = useMe().id;
  const deletion = useUnsentDeletion(review);
  const target = { venueId: review.venueId, dishId: review.dish?.id };

  const remove = async (): Promise<void> => {
    setAsking(false);
    const title = review.dish?.name ?? venueName;
    const outcome = await publish(api.deleteReview, { params: { id: review.id } }, { title });
    if (outcome.status === 'refused') showToast(outcome.error.message);
    else discardDraft(accountId, draftKeyOf(target));
    if (outcome.status === 'sent') showToast(t('reviews.remove.done'));
  };
  const edit: SheetAction = {
    icon: 'edit-3',
    label: t('common.edit'),
    onPress: () => nav.navigate('WriteReview', { ...target, reviewId: review.id }),
  };

  if (deletion && deletion.state !== 'waiting') {
    return (
      <View className="border-t border-line p-3.5">
        <UnsentProblem item={deletion} />
      </View>
    );
  }
  return (
    <>
      {deletion ? (
        <Text variant="caption" className="border-t border-line p-3.5 text-center">
          {t('reviews.remove.waiting')}
        </Text>
      ) : (
        <SplitFooter
          actions={[
            ...(review.removed ? [] : [edit]),
            {
              icon: 'trash-2',
              label: t('common.delete'),
              danger: true,
              onPress: () => setAsking(true),
            },
          ]}
        />
      )}
      <ConfirmDialog
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('reviews.remove.title')}
        message={t('reviews.remove.message')}
        confirmLabel={t('reviews.remove.confirm')}
        onConfirm={() => void remove()}
      />
    </>
  );
}
