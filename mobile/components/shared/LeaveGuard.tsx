import { CommonActions, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { t } from '@/lib/i18n';
import { useNav, type Nav } from '@/lib/navigation';
import { ConfirmDialog } from './Dialog';
import { afterOverlays } from './overlayQueue';

const SAVED = { saved: true };

/** Goes back past a `LeaveGuard`, which has not yet heard that the form was saved. */
export function leaveSaved(nav: Nav): void {
  nav.dispatch({ ...CommonActions.goBack(), payload: SAVED });
}

interface DiscardProps {
  visible: boolean;
  onClose: () => void;
  /** Called once the dialog has left. */
  onDiscard: () => void;
}

export function DiscardDialog({ visible, onClose, onDiscard }: DiscardProps): ReactElement {
  return (
    <ConfirmDialog
      danger
      visible={visible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        afterOverlays(onDiscard);
      }}
    />
  );
}

/** Asks before the screen is left with unsaved typing. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const nav = useNav();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data: { action } }) => {
    if (action.payload === SAVED) nav.dispatch(action);
    else setHeld(action);
  });
  return (
    <DiscardDialog
      visible={held !== null}
      onClose={() => setHeld(null)}
      onDiscard={() => held && nav.dispatch(held)}
    />
  );
}
