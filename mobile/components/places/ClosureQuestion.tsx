import { api, type VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { ConfirmDialog, FieldNote } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

interface Props {
  venue: VenueDetail;
  visible: boolean;
  onClose: () => void;
}

/** An owner or a moderator marks a venue closed down, or open again; anyone else suggests it. */
export function ClosureQuestion({ venue, visible, onClose }: Props): ReactElement {
  const { id, name, closedDown, ownedByMe } = venue;
  const decides = useMe().role === 'moderator' || ownedByMe;
  const edit = useWrite(api.editVenue, { errors: 'form' });
  const suggest = useWrite(api.suggestChange, { errors: 'form' });
  const tell = decides ? edit : suggest;
  const confirm = async (): Promise<void> => {
    if (!(await tell.run({ params: { id }, body: { closedDown: !closedDown } })).ok) return;
    onClose();
    showToast(t(decides ? 'owners.edit.saved' : 'venue.suggest.sent'));
  };
  return (
    <ConfirmDialog
      visible={visible}
      onClose={onClose}
      title={t(closedDown ? 'venue.suggest.reopenedTitle' : 'venue.suggest.closedTitle', { name })}
      message={t(decides ? 'venue.suggest.atOnce' : 'venue.suggest.checked')}
      confirmLabel={t(decides ? 'venue.suggest.confirm' : 'venue.suggest.send')}
      busy={tell.pending}
      onConfirm={() => void confirm()}
    >
      <FieldNote error={tell.error?.message} />
    </ConfirmDialog>
  );
}
