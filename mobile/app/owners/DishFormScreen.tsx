import { api, decimalsOf, MENU_TEXT_LIMITS, readAmount, type DishDetail } from '@food/core';
import { useRef, useState, type ReactElement } from 'react';
import { OnTheMenu } from '@/components/menus/OnTheMenu';
import { DishRemoval } from '@/components/owners/DishRemoval';
import { Editing, useVenue } from '@/components/owners/Editing';
import { storedPhoto } from '@/components/owners/storedPhoto';
import { PhotoPicker } from '@/components/posts/PhotoPicker';
import {
  Button,
  Card,
  Field,
  FormProblem,
  LeaveGuard,
  leaveSaved,
  Screen,
} from '@/components/shared';
import { useEditForm } from '@/components/shared/Form';
import { useRead, useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav, useParams } from '@/lib/navigation';
import { useUploads } from '@/lib/useUploads';
import { showToast } from '@/stores/toast';
import { DishDietCard } from '@/components/diet/DishDietCard';

interface Props {
  venueId: string;
  currency: string | null;
  dish?: DishDetail;
}

function DishForm({ venueId, currency, dish }: Props): ReactElement {
  const nav = useNav();
  const add = useWrite(api.addDish, { errors: 'form' });
  const edit = useWrite(api.editDish, { errors: 'form' });
  const uploads = useUploads('photo');
  const [refusal, setRefusal] = useState<{ message: string; fields: Record<string, string> }>();
  const decimals = decimalsOf(currency);
  const stored = {
    name: dish?.name ?? '',
    price: dish?.price?.toFixed(Number.isInteger(dish.price) ? 0 : Math.max(decimals, 2)) ?? '',
    section: dish?.section ?? '',
    description: dish?.description ?? '',
  };
  const form = useEditForm(stored, add.error ?? edit.error ?? refusal);
  const album = useEditForm({ photos: dish?.ownPhotoPath ? [storedPhoto(dish.ownPhotoPath)] : [] });
  const { name, section, description } = form.values;

  // A second try after a failure goes on with the dish that the first one added.
  const ownId = useRef(dish?.id);
  const idToEdit = async (): Promise<string | undefined> => {
    if (ownId.current) return ownId.current;
    const added = await add.run({ params: { id: venueId }, body: { name } });
    if (!added.ok) return undefined;
    const message = t('venue.dishes.already');
    if (added.answer.added) ownId.current = added.answer.id;
    else setRefusal({ message, fields: { name: message } });
    return ownId.current;
  };
  const submit = async (): Promise<void> => {
    add.reset();
    edit.reset();
    setRefusal(undefined);
    const price = readAmount(form.values.price, decimals);
    if (price === null && form.values.price.trim() !== '') {
      const message = t('owners.dishes.badPrice');
      setRefusal({ message, fields: { price: message } });
      return;
    }
    const paths = await uploads.send(album.values.photos);
    const id = paths && (await idToEdit());
    if (!id) return;
    const photoPath = album.dirty ? (paths[0] ?? null) : undefined;
    const body = { name, price, section, description, photoPath };
    const result = await edit.run({ params: { id }, body });
    if (result.ok) {
      showToast(t('owners.dishes.saved', { name: result.answer.name }));
      leaveSaved(nav);
    } else if (result.error.fields.photoPath) {
      uploads.forget();
    }
  };

  return (
    <Screen
      title={t(dish ? 'owners.dishes.edit' : 'owners.dishes.add')}
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label={t('common.save')}
            busy={Boolean(uploads.progress) || add.pending || edit.pending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Card className="gap-3">
        <Field label={t('owners.dishes.name')} {...form.field('name')} />
        <Field
          label={currency ? t('owners.dishes.priceIn', { currency }) : t('owners.dishes.price')}
          inputMode="decimal"
          {...form.field('price')}
        />
        <Field label={t('owners.dishes.section')} {...form.field('section')} />
        <Field
          multiline
          label={t('owners.dishes.description')}
          limit={MENU_TEXT_LIMITS.description}
          {...form.field('description')}
        />
        <PhotoPicker
          label={t('owners.dishes.photo')}
          limit={1}
          photos={album.values.photos}
          onChange={(photos) => {
            uploads.clearError();
            album.set('photos', photos);
          }}
          progress={uploads.progress}
          error={uploads.error}
        />
      </Card>
      {dish && <OnTheMenu dish={dish} />}
      {dish && <DishDietCard dish={dish} />}
      {dish && <DishRemoval dish={dish} />}
      <LeaveGuard when={form.dirty || album.dirty} />
    </Screen>
  );
}

export default function DishFormScreen(): ReactElement {
  const { venueId, dishId } = useParams('DishForm');
  const read = useRead(api.getDish, { params: { id: dishId ?? '' } }, { enabled: !!dishId });
  const venue = useVenue(dishId ? undefined : venueId);
  if (!dishId) {
    return (
      <Editing title={t('owners.dishes.add')} read={venue}>
        {({ currency }) => <DishForm venueId={venueId} currency={currency} />}
      </Editing>
    );
  }
  return (
    <Editing title={t('owners.dishes.edit')} read={read}>
      {(dish) => <DishForm venueId={venueId} currency={dish.currency} dish={dish} />}
    </Editing>
  );
}
