import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentProblem } from '@/components/offline/UnsentProblem';
import { Button, Notice, Sheet, Tag, useAnnouncement } from '@/components/shared';
import { useOnline } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { RatingTags } from './RatingTags';
import { StarPicker, starsLabel } from './StarPicker';
import { useSummary, type Target } from './target';
import { useRating, type RatingResult } from './useRating';

function progressOf(result: RatingResult | null): string | null {
  if (result?.status === 'removed') return t('reviews.rate.removed');
  if (result?.status !== 'saved') return null;
  const count = result.earned?.points ?? 0;
  return joinFacts(t('reviews.rate.saved'), count > 0 && t('points.gained', { count }));
}

interface Props {
  target: Target;
  visible: boolean;
  onClose: () => void;
}

export function RateSheet({ target, visible, onClose }: Props): ReactElement {
  const nav = useNav();
  const online = useOnline();
  const summary = useSummary(target).data;
  const { stars, tags, unsent, failed, reviewed, result, set, forgetResult } = useRating(
    target,
    summary,
  );
  const refusal = result?.status === 'refused' ? result.message : undefined;
  const progress = unsent
    ? t(online ? 'reviews.rate.saving' : 'reviews.rate.waiting')
    : progressOf(result);
  const status = joinFacts(stars !== null && starsLabel(stars), progress);
  useAnnouncement(refusal ?? (unsent ? null : progress));

  const write = (): void => {
    onClose();
    nav.navigate('WriteReview', {
      venueId: target.venueId ?? summary?.venue.id,
      dishId: target.dishId,
    });
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={forgetResult}
      title={t('reviews.rate.title', { name: target.name })}
    >
      <View className="items-center gap-2 pb-1">
        <StarPicker value={stars} onChange={(chosen) => void set(chosen)} />
        <Tag
          tone={stars === null ? 'grey' : 'mint'}
          label={status || t(summary ? 'reviews.rate.prompt' : 'reviews.rate.unknown')}
        />
      </View>
      {failed && <UnsentProblem item={failed} />}
      {refusal !== undefined && (
        <Notice tone="danger" icon="alert-circle">
          {refusal}
        </Notice>
      )}
      {target.dishId !== undefined && stars !== null && (
        <RatingTags saved={tags} onSave={(given) => set(stars, given)} />
      )}
      <Button label={t(reviewed ? 'reviews.editMine' : 'reviews.rate.add')} onPress={write} />
      {stars !== null && !reviewed && (
        <Button
          variant="secondary"
          label={t('reviews.rate.remove')}
          onPress={() => void set(null)}
        />
      )}
    </Sheet>
  );
}
