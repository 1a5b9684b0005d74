import type { SheetAction } from '@/components/shared';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

interface Row {
  name: string;
  index: number;
  /** How many rows are shown. */
  count: number;
}

/** Everything that a drag does, for those who cannot make one. */
export function moveActions(
  { name, index, count }: Row,
  move: (to: number) => void,
): (SheetAction | false)[] {
  const moveTo = (to: number) => (): void => {
    move(to);
    showToast(t('profile.list.moved', { name, rank: to + 1 }));
  };
  return [
    index > 1 && { icon: 'chevrons-up', label: t('profile.list.moveTop'), onPress: moveTo(0) },
    index > 0 && { icon: 'arrow-up', label: t('profile.list.moveUp'), onPress: moveTo(index - 1) },
    index + 1 < count && {
      icon: 'arrow-down',
      label: t('profile.list.moveDown'),
      onPress: moveTo(index + 1),
    },
  ];
}
