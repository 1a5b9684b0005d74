import { TEXT_LIMITS } from '@food/core';
import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/shared';
import { t } from '@/lib/i18n';

export function NoteField(props: Omit<FieldProps, 'label'>): ReactElement {
  return (
    <Field
      multiline
      label={t('profile.recommend.note')}
      placeholder={t('profile.recommend.placeholder')}
      limit={TEXT_LIMITS.note}
      {...props}
    />
  );
}
