import { api, fold, nameKey, type DishRef } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Button,
  Field,
  FormProblem,
  Loaded,
  Notice,
  Sheet,
  Text,
  useForm,
} from '@/components/shared';
import { useRead, useWrite, type ApiError } from '@/lib/api';
import { checkBody } from '@/lib/api/writes';
import { t } from '@/lib/i18n';
import { usePosition } from '@/lib/position';
import { DISH_ICON } from './DishRow';
import { MatchRow } from './MatchRow';
import { NameSuggestions } from './NameSuggestions';

interface Props {
  venueId: string;
  visible: boolean;
  onClose: () => void;
  onPick: (dish: DishRef) => void;
  /** Takes the name of a dish that is not listed. Without it, the dish is added at once. */
  onNew?: (name: string) => void;
  title?: string;
}

function Choices({ venueId, onPick, onNew }: Omit<Props, 'visible' | 'onClose'>): ReactElement {
  const venue = useRead(api.getVenue, { params: { id: venueId }, query: { ...usePosition() } });
  const add = useWrite(api.addDish, { errors: 'form' });
  const [invalid, setInvalid] = useState<ApiError | null>(null);
  const form = useForm({ name: '' }, invalid ?? add.error);
  const name = form.values.name.trim();
  const words = fold(name).split(' ');
  const menu = venue.data?.dishes ?? [];
  const listed = menu.find((dish) => nameKey(dish.name) === nameKey(name));
  const offered = menu.filter(
    (dish) => dish === listed || words.every((word) => fold(dish.name).includes(word)),
  );

  const addNew = async (chosen = name): Promise<void> => {
    const body = { name: chosen };
    const problem = checkBody(api.addDish, body);
    setInvalid(problem);
    if (problem || add.pending) return;
    if (onNew) {
      onNew(chosen);
      return;
    }
    const added = await add.run({ params: { id: venueId }, body });
    if (added.ok) onPick(added.answer);
  };
  // What was typed may be the start of a listed name, so Done adds nothing while one could be meant.
  const done = (): void => {
    if (name === '') return;
    const meant = listed ?? (offered.length === 1 ? offered[0] : undefined);
    if (meant) onPick(meant);
    else if (venue.data && offered.length === 0) void addNew();
  };
  return (
    <>
      <Field
        label={t('match.dishPicker.field')}
        placeholder={t('match.dishPicker.placeholder')}
        enterKeyHint="done"
        onSubmitEditing={done}
        {...form.field('name')}
      />
      <FormProblem form={form} />
      <ScrollView keyboardShouldPersistTaps="handled">
        {onNew && venue.error?.temporary ? (
          <Notice tone="grey" icon="wifi-off">
            {t('reviews.dishPicker.unlisted')}
          </Notice>
        ) : (
          <Loaded read={venue}>
            {() => (
              <View className="gap-2">
                {menu.length === 0 && name === '' && (
                  <Text tone="ink-muted">{t('match.dishPicker.none')}</Text>
                )}
                {offered.map((dish) => (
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
        )}
        <NameSuggestions typed={name} venueId={venueId} onChoose={(each) => void addNew(each)} />
      </ScrollView>
      {name !== '' && !listed && (
        <Button
          variant="mint"
          icon="plus"
          label={t('match.dishPicker.add', { name })}
          busy={add.pending}
          onPress={() => void addNew()}
        />
      )}
    </>
  );
}

/** Chooses one of a venue's dishes, or adds one. Typing shows what is listed, which prevents twins. */
export function DishPicker({
  venueId,
  visible,
  onClose,
  onPick,
  onNew,
  title,
}: Props): ReactElement {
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
        onNew={
          onNew &&
          ((name): void => {
            onClose();
            onNew(name);
          })
        }
      />
    </Sheet>
  );
}
