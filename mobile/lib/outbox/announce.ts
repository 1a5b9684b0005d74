import type { ApiError } from '@/lib/api/error';
import { t } from '@/lib/i18n';
import { openScreen } from '@/lib/navigation';
import { useUnsent } from './store';
import { showToast } from '@/stores/toast';
import { ACTIONS, type QueuedKind } from './actions';
import type { About, Label, QueuedItem } from './schema';
import { retryItem } from './sender';

const FORMS: Partial<Record<QueuedKind, (about: About | undefined) => void>> = {
  post: () => openScreen('Compose'),
  meal: (about) => openScreen('Meal', { venueId: about?.venueId }),
  review: (about) => openScreen('WriteReview', about),
};

/** Opens the form in which an item was written, if it has one. */
export function formOpener({ action, about }: Label): (() => void) | undefined {
  const open = FORMS[ACTIONS[action].kind];
  return open && ((): void => open(about));
}

export function announceProblem(item: QueuedItem, { message, temporary }: ApiError): void {
  const { accountId } = useUnsent.getState();
  if (!accountId) return;
  const onPress = temporary ? (): void => retryItem(accountId, item.id) : formOpener(item);
  showToast(
    t(`offline.refused.${ACTIONS[item.action].kind}`, { title: item.title, message }),
    onPress && { label: t(temporary ? 'common.retry' : 'common.edit'), onPress },
  );
}
