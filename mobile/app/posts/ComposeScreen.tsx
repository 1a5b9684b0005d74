import { api, MAX_PHOTOS, TEXT_LIMITS } from '@food/core';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { DishPicker } from '@/components/match/DishPicker';
import { DISH_ICON } from '@/components/match/DishRow';
import { DiscardDraft } from '@/components/offline/DiscardDraft';
import { ChoiceField } from '@/components/shared/ChoiceField';
import { PhotoPicker } from '@/components/posts/PhotoPicker';
import { named, usePostDraft } from '@/components/posts/usePostDraft';
import { VenuePicker } from '@/components/posts/VenuePicker';
import {
  Button,
  Card,
  Field,
  FormProblem,
  LinkButton,
  Notice,
  Screen,
  Text,
} from '@/components/shared';
import { t } from '@/lib/i18n';
import { openTab, useNav } from '@/lib/navigation';
import { usePending } from '@/lib/outbox';

export default function ComposeScreen(): ReactElement {
  const nav = useNav();
  const draft = usePostDraft();
  const queued = usePending('post');
  const scroller = useRef<ScrollView>(null);
  const [open, setOpen] = useState<'venue' | 'dish' | null>(null);
  const close = (): void => setOpen(null);
  const { caption, venue, dish } = draft.value;
  const { photos, publishing, refusal } = draft;
  const errors = refusal?.fields ?? {};
  const photoError = errors.photoPaths ?? errors.file;
  const dishError = errors.dishId ?? errors.dishName;
  const besideAField = photoError ?? errors.venueId ?? dishError ?? errors.caption;
  const sending = queued.find((item) => item.photos[0]?.uri === photos[0]?.uri);

  const publish = async (): Promise<void> => {
    Keyboard.dismiss();
    scroller.current?.scrollTo({ y: 0 });
    const body = {
      venueId: venue?.id ?? '',
      dishId: dish?.id,
      dishName: dish?.id ? undefined : dish?.name,
      caption,
      photoPaths: draft.photoNames,
    };
    const { status } = await draft.publish(api.createPost, { body }, { title: venue?.name ?? '' });
    if (status !== 'refused' && nav.isFocused()) openTab('Home', { segment: 'following' });
  };

  return (
    <Screen
      title={t('posts.compose.title')}
      scrollRef={scroller}
      action={
        <DiscardDraft
          draft={draft}
          title={t('posts.compose.discardTitle')}
          message={t('posts.compose.discardMessage')}
        />
      }
      footer={
        <>
          <FormProblem form={{ problem: besideAField ? undefined : refusal?.message }} />
          <Button
            label={t(publishing ? 'posts.compose.publishing' : 'posts.compose.publish')}
            busy={publishing}
            onPress={() => void publish()}
          />
        </>
      }
    >
      {draft.offered ? (
        <Notice tone="peach" icon="edit-3">
          <Text tone="ember-deep">
            {t('posts.compose.draftElsewhere', { draft: (dish ?? venue)?.name })}
          </Text>
          <LinkButton
            tone="ember-deep"
            label={t('posts.compose.switchPlace', { name: draft.offered.name })}
            onPress={draft.offered.accept}
            className="-my-2 self-start"
          />
        </Notice>
      ) : (
        draft.restored && <Notice icon="edit-3">{t('posts.compose.restored')}</Notice>
      )}
      <Card>
        <PhotoPicker
          label={t('posts.compose.photos')}
          limit={MAX_PHOTOS}
          photos={photos}
          onChange={(changed) => void draft.setPhotos(changed)}
          error={photoError}
          refused={draft.refusedPhoto}
          progress={
            publishing
              ? photos.map((_, index) => (sending ? (sending.photos[index]?.progress ?? 0) : 0))
              : undefined
          }
        />
      </Card>
      <Card className="gap-3">
        <ChoiceField
          label={t('posts.compose.place')}
          icon="map-pin"
          chosen={venue?.name}
          placeholder={t('posts.compose.choosePlace')}
          onPress={() => setOpen('venue')}
          error={errors.venueId}
          disabled={publishing}
        />
        {venue && (
          <ChoiceField
            label={t('posts.compose.dish')}
            icon={DISH_ICON}
            chosen={dish?.name}
            placeholder={t('posts.compose.chooseDish')}
            onPress={() => setOpen('dish')}
            clear={{
              label: t('posts.compose.clearDish'),
              onPress: () => draft.update({ dish: null }),
            }}
            error={dishError}
            disabled={publishing}
          />
        )}
        <Field
          multiline
          label={t('posts.compose.caption')}
          placeholder={t('posts.compose.captionHint')}
          value={caption}
          onChangeText={(text) => draft.update({ caption: text })}
          limit={TEXT_LIMITS.caption}
          error={errors.caption}
          readOnly={publishing}
        />
      </Card>
      <VenuePicker
        visible={open === 'venue'}
        onClose={close}
        onPick={(picked) =>
          draft.update({ venue: named(picked), dish: picked.id === venue?.id ? dish : null })
        }
      />
      {venue && (
        <DishPicker
          venueId={venue.id}
          visible={open === 'dish'}
          onClose={close}
          onPick={(picked) => draft.update({ dish: named(picked) })}
          onNew={(name) => draft.update({ dish: { name } })}
        />
      )}
    </Screen>
  );
}
