import { api, fold, nameKey, type DishRef } from '@food/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Field, FormProblem, Loaded, Sheet, Text, useForm } from '@/components/shared';
import { useRead, useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { usePosition } from '@/lib/position';
import { DISH_ICON } from './DishRow';
import { MatchRow } from './MatchRow';

interface Props {
  venueId: string;
  visible: boolean;
  onClose: () => void;
  onPick: (dish: DishRef) => void;
  title?: string;
}

function Choices({ venueId, onPick }: Pick<Props, 'venueId' | 'onPick'>): ReactElement {
  const venue = useRead(api.getVenue, { params: { id: venueId }, query: { ...usePosition() } });
  const add = useWrite(api.addDish, { errors: 'form' });
  const form = useForm({ name: '' }, add.error);
  const name = form.values.name.trim();
  const key = nameKey(name);
  const words = fold(name).split(' ');
  const isListed = venue.data?.dishes.some((dish) => nameKey(dish.name) === key);
  const submit = async (): Promise<void> => {
    if (add.pending) return;
    const added = await add.run({ params: { id: venueId }, body: { name } });
    if (added.ok) onPick(added.answer);
  };
  return (
    <>
      <Field
        label={t('match.dishPicker.field')}
        placeholder={t('match.dishPicker.placeholder')}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
        {...form.field('name')}
      />
      <FormProblem form={form} />
      {name !== '' && !isListed && (
        <Button
          variant="mint"
          icon="plus"
          label={t('match.dishPicker.add', { name })}
          busy={add.pending}
          onPress={() => void submit()}
        />
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        <Loaded read={venue}>
          {({ dishes }) => (
            <View className="gap-2">
              {dishes.length === 0 && <Text tone="ink-muted">{t('match.dishPicker.none')}</Text>}
              {dishes
                .filter((dish) => words.every((word) => fold(dish.name).includes(word)))
                .map((dish) => (
                  <MatchRow
                    key={dish.id}
                    item={dish}
                    photoPath={dish.photoPath}
                    icon={DISH_ICON}
                    onPress={() => onPick(dish)}
                  />
                ))}
            </View>
          )}
        </Loaded>
      </ScrollView>
    </>
  );
}

/** Chooses one of a venue's dishes, or adds one. Typing shows what is listed, which prevents twins. */
export function DishPicker({ venueId, visible, onClose, onPick, title }: Props): ReactElement {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title ?? t('match.dishPicker.title')}
      scroll={false}
    >
      <Choices
        venueId={venueId}
        onPick={(dish) => {
          onClose();
          onPick(dish);
        }}
      />
    </Sheet>
  );
}
