import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/shared';
import { t } from '@/lib/i18n';

export function CodeField(props: Omit<FieldProps, 'label'>): ReactElement {
  return (
    <Field
      label={t('account.reset.code')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
