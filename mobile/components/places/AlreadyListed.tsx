import { api, type VenueCard } from '@food/core';
import type { ReactElement } from 'react';
import { afterOverlays, Button, Dialog, Text } from '@/components/shared';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';

interface Props {
  /** The venue that the new one seems to repeat; without it the dialog is closed. */
  venueId: string | undefined;
  /** Its name and address, in the server's words. */
  message: string | undefined;
  onClose: () => void;
  onDifferent: () => void;
  /** Where a picker waits for a place. */
  onChoose?: (venue: VenueCard) => void;
}

export function AlreadyListed({
  venueId,
  message,
  onClose,
  onDifferent,
  onChoose,
}: Props): ReactElement {
  const nav = useNav();
  const enabled = Boolean(venueId && onChoose);
  const { data: listed } = useRead(api.getVenue, { params: { id: venueId ?? '' } }, { enabled });
  const open = (): void => {
    onClose();
    // Pushed, so that the form is still there if it turns out to be another branch.
    if (venueId) afterOverlays(() => nav.push('Venue', { id: venueId }));
  };
  return (
    <Dialog visible={venueId !== undefined} onClose={onClose} title={t('places.listed.title')}>
      <Text variant="label">{message}</Text>
      <Text>{t('places.listed.hint')}</Text>
      {listed && onChoose && (
        <Button
          label={t('places.listed.choose', { name: listed.name })}
          onPress={() => {
            onClose();
            afterOverlays(() => onChoose(listed));
          }}
        />
      )}
      <Button
        variant={onChoose ? 'secondary' : 'primary'}
        label={t('places.listed.open')}
        onPress={open}
      />
      <Button variant="secondary" label={t('places.listed.different')} onPress={onDifferent} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
