import { api, type VenueCard } from '@food/core';
import { useState, type ReactElement } from 'react';
import { VenuePicker } from '@/components/posts/VenuePicker';
import { afterOverlays, ConfirmDialog, FieldNote } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { showToast } from '@/stores/toast';

interface Props {
  twin: Pick<VenueCard, 'id' | 'name'>;
  visible: boolean;
  onClose: () => void;
}

/** A moderator picks the venue that stays, and confirms. */
export function MergeVenue({ twin, visible, onClose }: Props): ReactElement {
  const nav = useNav();
  const [into, setInto] = useState<VenueCard | null>(null);
  const merge = useWrite(api.mergeVenue, { errors: 'form', refresh: 'later' });
  const close = (): void => {
    setInto(null);
    merge.reset();
  };
  const confirm = async ({ id, name }: VenueCard): Promise<void> => {
    if (!(await merge.run({ params: { id: twin.id }, body: { intoId: id } })).ok) return;
    close();
    showToast(t('venue.merge.done', { into: name }));
    afterOverlays(() => nav.replace('Venue', { id }));
  };
  return (
    <>
      <VenuePicker
        visible={visible}
        onClose={onClose}
        title={t('venue.merge.pick')}
        onPick={(venue) => afterOverlays(() => setInto(venue))}
      />
      <ConfirmDialog
        danger
        visible={into !== null}
        onClose={close}
        title={t('venue.merge.title', { name: twin.name, into: into?.name ?? '' })}
        message={t('venue.merge.message')}
        confirmLabel={t('venue.merge.confirm')}
        busy={merge.pending}
        onConfirm={() => into && void confirm(into)}
      >
        <FieldNote error={merge.error?.message} />
      </ConfirmDialog>
    </>
  );
}
