import { api, pathOf, type Review } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { publish, usePending } from '@/lib/outbox';
import { showToast } from '@/stores/toast';
import { SplitFooter } from '@/components/shared/SplitFooter';

interface Props {
  review: Review;
  venueName: string;
}

export function OwnReviewFooter({ review, venueName }: Props): ReactElement {
  const nav = useNav();
  const [asking, setAsking] = useState(false);
  const params = { id: review.id };
  const deleting = usePending('review').some(
    ({ path }) => path === pathOf(api.deleteReview, params),
  );

  const remove = async (): Promise<void> => {
    setAsking(false);
    const title = review.dish?.name ?? venueName;
    const outcome = await publish(
      api.deleteReview,
      { params },
      { kind: 'review', title, earns: false },
    );
    if (outcome.status === 'sent') showToast(t('reviews.remove.done'));
    if (outcome.status === 'refused') showToast(outcome.error.message);
  };
  const edit = (): void =>
    nav.navigate('WriteReview', { venueId: review.venueId, dishId: review.dish?.id });

  return (
    <>
      {deleting ? (
        <Text variant="caption" className="border-t border-line p-3.5 text-center">
          {t('reviews.remove.waiting')}
        </Text>
      ) : (
        <SplitFooter
          actions={[
            { icon: 'edit-3', label: t('common.edit'), onPress: edit },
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
