import { api, MAX_PHOTOS, type VenueDetail } from '@food/core';
import type { ReactElement } from 'react';
import { DishesRow } from '@/components/owners/DishesRow';
import { Editing, useVenue } from '@/components/owners/Editing';
import { storedPhoto } from '@/components/owners/storedPhoto';
import { FactFields } from '@/components/places/FactFields';
import { usePinQuestion } from '@/components/places/usePinQuestion';
import { useVenueChanges } from '@/components/places/useVenueChanges';
import { VenueFields } from '@/components/places/VenueFields';
import { PhotoPicker } from '@/components/posts/PhotoPicker';
import { Button, Card, FormProblem, LeaveGuard, leaveSaved, Screen } from '@/components/shared';
import { useEditForm } from '@/components/shared/Form';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { useUploads } from '@/lib/useUploads';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { VenueDietCard } from '@/components/diet/VenueDietCard';

function VenueForm({ venue }: { venue: VenueDetail }): ReactElement {
  const nav = useNav();
  const save = useWrite(api.editVenue, { errors: 'form' });
  const uploads = useUploads('photo');
  const moderates = useMe().role === 'moderator';
  const keeps = venue.ownedByMe || moderates;
  const edit = useVenueChanges(venue, save.error);
  const album = useEditForm({ photos: venue.photoPaths.map(storedPhoto) });

  const { submit, question } = usePinQuestion(edit.details, async (details) => {
    save.reset();
    const changes = edit.changes(details);
    if (!changes) return;
    const photoPaths = album.dirty ? await uploads.send(album.values.photos) : undefined;
    if (photoPaths === null) return;
    const body = { ...changes, photoPaths };
    const result = await save.run({ params: { id: venue.id }, body });
    if (result.ok) {
      showToast(t('owners.edit.saved'));
      leaveSaved(nav);
    } else if (result.error.fields.photoPaths) {
      uploads.forget();
    }
  });

  return (
    <Screen
      title={t('owners.edit.title')}
      footer={
        <>
          {/* The form is long, so the field at fault may be out of sight. */}
          <FormProblem form={{ problem: edit.problem ?? uploads.error ?? save.error?.message }} />
          <Button
            label={t('common.save')}
            busy={Boolean(uploads.progress) || save.pending}
            onPress={submit}
          />
        </>
      }
    >
      {moderates && !venue.ownedByMe && (
        <Card padded={false} className="px-4 py-1">
          <DishesRow venue={venue} />
        </Card>
      )}
      <Card>
        <PhotoPicker
          label={t('owners.edit.photos')}
          limit={MAX_PHOTOS}
          photos={album.values.photos}
          onChange={(photos) => album.set('photos', photos)}
          progress={uploads.progress}
        />
      </Card>
      <VenueFields form={edit.details} flags={!venue.ownedByMe} />
      {venue.ownedByMe && <VenueDietCard venue={venue} />}
      <FactFields form={edit.facts} contacts={keeps} priceIn={keeps ? venue.country : undefined} />
      {question}

      <LeaveGuard when={edit.dirty || album.dirty} />
    </Screen>
  );
}

export default function EditVenueScreen(): ReactElement {
  const read = useVenue(useParams('EditVenue').id);
  return (
    <Editing title={t('owners.edit.title')} read={read} allowed={read.data?.mayEdit}>
      {(venue) => <VenueForm venue={venue} />}
    </Editing>
  );
}
