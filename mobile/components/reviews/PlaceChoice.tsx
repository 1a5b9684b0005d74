import { useState, type ReactElement, type ReactNode } from 'react';
import { VenuePicker } from '@/components/posts/VenuePicker';
import { EmptyState, Screen } from '@/components/shared';
import { t } from '@/lib/i18n';

interface Props {
  title: string;
  hint: string;
  nearestFirst?: boolean;
  onChoose: (venueId: string) => void;
  /** Other ways to go on. Without any, the picker opens by itself. */
  children?: ReactNode;
}

export function PlaceChoice({
  title,
  hint,
  nearestFirst,
  onChoose,
  children,
}: Props): ReactElement {
  const [picking, setPicking] = useState(!children);
  return (
    <Screen title={title}>
      {children}
      <EmptyState
        icon="map-pin"
        title={t('reviews.write.placeTitle')}
        hint={hint}
        action={{ label: t('reviews.write.choosePlace'), onPress: () => setPicking(true) }}
      />
      <VenuePicker
        nearestFirst={nearestFirst}
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ id }) => onChoose(id)}
      />
    </Screen>
  );
}
