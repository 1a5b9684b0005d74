import { api, type SavedVenue, type VenueCard } from '@food/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { pickerWaitingFor } from '@/components/places/addedVenue';
import { AlreadyListed } from '@/components/places/AlreadyListed';
import { usePinQuestion } from '@/components/places/usePinQuestion';
import { bodyOfForm, EMPTY_VENUE, type VenueForm } from '@/components/places/venue-form';
import { VenueFields } from '@/components/places/VenueFields';
import { PhotoPicker } from '@/components/posts/PhotoPicker';
import {
  Button,
  Card,
  FormProblem,
  LeaveGuard,
  leaveSaved,
  Screen,
  useForm,
} from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import type { LocalPhoto } from '@/lib/photos/choose';
import { useUploads } from '@/lib/useUploads';
import { showToast } from '@/stores/toast';

/** About where the address, city and country begin, so that their errors come into view. */
const ADDRESS_FIELDS_Y = 280;

export default function AddVenueScreen(): ReactElement {
  const nav = useNav();
  const { name = '', picker } = useParams('AddVenue');
  const scroller = useRef<ScrollView>(null);
  const create = useWrite(api.createVenue, { errors: 'form' });
  const twinId = create.error?.venueId;
  const form = useForm({ ...EMPTY_VENUE, name }, twinId ? null : create.error);
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const uploads = useUploads('photo');
  const [added, setAdded] = useState<SavedVenue | null>(null);

  // A render later, when the guard has let go.
  useEffect(() => {
    if (!added) return;
    nav.replace('Venue', { id: added.id });
    if (added.pinRough) nav.push('VenueMap', { id: added.id, move: '1' });
  }, [added, nav]);

  const pick = pickerWaitingFor(picker);
  const handBack =
    pick &&
    ((venue: VenueCard): void => {
      leaveSaved(nav);
      pick(venue);
    });

  const send = async (values: VenueForm, differentPlace = false): Promise<void> => {
    create.reset();
    const photoPaths = await uploads.send(photos);
    if (!photoPaths) return scroller.current?.scrollToEnd();
    const result = await create.run({
      body: { ...bodyOfForm(values), photoPaths, differentPlace },
    });
    if (result.ok) {
      showToast(t('places.add.added', { name: result.answer.name }));
      if (handBack) handBack(result.answer);
      else setAdded(result.answer);
    } else if (result.error.fields.photoPaths) {
      uploads.forget();
    } else if (result.error.status === 422) {
      scroller.current?.scrollTo({ y: result.error.fields.name ? 0 : ADDRESS_FIELDS_Y });
    }
  };
  const { submit, question } = usePinQuestion(form, send);

  return (
    <Screen
      title={t('places.add.title')}
      scrollRef={scroller}
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label={t('places.add.submit')}
            busy={Boolean(uploads.progress) || create.pending}
            onPress={submit}
          />
        </>
      }
    >
      <VenueFields form={form} />
      <Card>
        <PhotoPicker
          label={t('places.add.photo')}
          limit={1}
          photos={photos}
          onChange={setPhotos}
          error={uploads.error}
        />
      </Card>
      <AlreadyListed
        venueId={twinId}
        message={create.error?.message}
        onClose={create.reset}
        onChoose={handBack}
        onDifferent={() => void send(form.values, true)}
      />
      {question}
      <LeaveGuard when={(form.dirty || photos.length > 0) && !added} />
    </Screen>
  );
}
