import {
  api,
  DIMENSIONS,
  GUEST_STEP,
  mapDimensions,
  type DiningTable,
  type TablePerson,
  type TasteProfile,
} from '@food/core';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Field,
  FieldNote,
  FormProblem,
  LinkButton,
  Sheet,
  Text,
} from '@/components/shared';
import { useEditForm } from '@/components/shared/Form';
import { CuisineChips, DietaryChips } from '@/components/taste/TasteChips';
import { TasteSlider } from '@/components/taste/TasteSlider';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';

const UNDESCRIBED: TasteProfile = { ...mapDimensions(() => GUEST_STEP), cuisines: [], dietary: [] };

function unusedName({ people }: DiningTable): string {
  let name: string = t('tables.guest');
  for (let number = 2; people.some((person) => person.name === name); number += 1) {
    name = t('tables.guestForm.numbered', { number });
  }
  return name;
}

interface Props {
  table: DiningTable;
  /** Left out, the sheet adds one. */
  guest?: TablePerson;
  visible: boolean;
  onClose: () => void;
  /** Once it has left the screen after saving. */
  onSaved: () => void;
}

export function GuestSheet({ table, guest, onSaved, ...sheet }: Props): ReactElement {
  const add = useWrite(api.addGuest, { errors: 'form' });
  const change = useWrite(api.changeGuest, { errors: 'form' });
  const [showsAll, setShowsAll] = useState(false);
  const [saved, setSaved] = useState(false);
  const form = useEditForm(
    { name: guest?.name ?? unusedName(table), ...(guest?.taste ?? UNDESCRIBED) },
    add.error ?? change.error,
  );
  const { values } = form;
  const save = async (): Promise<void> => {
    const { id } = table;
    const { ok } = await (guest
      ? change.run({ params: { id, guestId: guest.id }, body: values })
      : add.run({ params: { id }, body: values }));
    setSaved(ok);
    if (ok) sheet.onClose();
  };
  return (
    <Sheet
      {...sheet}
      onClosed={() => saved && onSaved()}
      title={guest ? t('tables.people.edit', { name: guest.name }) : t('tables.invite.addGuest')}
      footer={
        <>
          <FormProblem form={form} />
          <FieldNote error={form.errorOf('cuisines')} />
          <Button
            label={t(guest ? 'tables.form.save' : 'tables.guestForm.add')}
            busy={add.pending || change.pending || saved}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Field label={t('tables.guestForm.name')} selectTextOnFocus {...form.field('name')} />
      <DietaryChips
        title={t('tables.guestForm.needs')}
        value={values.dietary}
        onChange={(needs) => form.set('dietary', needs)}
      />
      {DIMENSIONS.filter((dimension) => showsAll || dimension === 'spicy').map((dimension) => (
        <TasteSlider
          key={dimension}
          dimension={dimension}
          value={values[dimension]}
          onChange={(step) => form.set(dimension, step)}
        />
      ))}
      {!showsAll && (
        <LinkButton
          icon="sliders"
          label={t('tables.guestForm.more')}
          onPress={() => setShowsAll(true)}
          className="-my-2 self-start"
        />
      )}
      <CuisineChips
        title={t('tables.guestForm.cuisines')}
        value={values.cuisines}
        onChange={(cuisines) => form.set('cuisines', cuisines)}
      />
      <Text variant="caption">{t('tables.guestForm.rough')}</Text>
    </Sheet>
  );
}
