import { useState, type ReactElement } from 'react';
import { DishPicker } from '@/components/match/DishPicker';
import { Card, FieldNote, Pill, PillRow, Text } from '@/components/shared';
import { t } from '@/lib/i18n';

interface Props {
  venue: { id: string; name: string };
  /** `null` while the review is of the venue itself. */
  dishName: string | null;
  error?: string;
  onChange: (dish: { dishId?: string; dishName?: string }) => void;
}

/** What the review is of: the place, or a dish that is listed or new. */
export function ReviewSubject({ venue, dishName, error, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <Card className="gap-1 py-3">
      <Text variant="name">{venue.name}</Text>
      <PillRow wrap single label={t('reviews.write.subject')}>
        <Pill
          label={t('reviews.write.wholePlace')}
          selected={dishName === null}
          onPress={() => onChange({})}
        />
        <Pill
          icon="chevron-down"
          label={dishName ?? t('reviews.write.chooseDish')}
          accessibilityHint={t('reviews.write.chooseDishHint')}
          selected={dishName !== null}
          onPress={() => setPicking(true)}
        />
      </PillRow>
      <FieldNote error={error} />
      <DishPicker
        venueId={venue.id}
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id }) => onChange({ dishId: id })}
        onNew={(name) => onChange({ dishName: name })}
      />
    </Card>
  );
}
