import { MAX_REVIEW_PHOTOS } from '@food/core';
import type { ReactElement } from 'react';
import { storedPhoto } from '@/components/owners/storedPhoto';
import { PhotoPicker } from '@/components/posts/PhotoPicker';
import { Card, Notice } from '@/components/shared';
import { t } from '@/lib/i18n';
import type { FormFile } from '@/lib/useUploads';
import type { ReviewDraft } from './useReviewDraft';

/** The photos that the review has on the server and the draft's new ones, in one order. */
export function ReviewPhotoField({ draft }: { draft: ReviewDraft }): ReactElement {
  const { shownPhotos, photoNames, refusal } = draft;
  if (!shownPhotos) {
    return (
      <Notice tone="grey" icon="image">
        {t('reviews.photos.waiting')}
      </Notice>
    );
  }
  const change = (photos: FormFile[]): void => {
    const added = photos.filter(({ path }) => !path);
    void draft.setPhotos(added, (names) => ({
      photoPaths: photos.flatMap((photo) => photo.path ?? names[added.indexOf(photo)] ?? []),
    }));
  };
  return (
    <Card>
      <PhotoPicker<FormFile>
        label={t('reviews.photos.label')}
        limit={MAX_REVIEW_PHOTOS}
        photos={shownPhotos.map(
          (name) => draft.photos[photoNames.indexOf(name)] ?? storedPhoto(name),
        )}
        onChange={change}
        error={refusal?.fields.photoPaths ?? refusal?.fields.file}
        refused={shownPhotos.indexOf(refusal?.photo ?? '')}
      />
    </Card>
  );
}
