import { api } from '@food/core';
import type { ReactElement } from 'react';
import { Button, FormProblem, useForm } from '@/components/shared';
import { EmailField } from '@/components/welcome/AccountFields';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function AskForCode({ email, onSent }: Props): ReactElement {
  const ask = useWrite(api.requestPasswordReset, { errors: 'form' });
  const form = useForm({ email }, ask.error);

  const submit = async (): Promise<void> => {
    if (ask.pending) return;
    const result = await ask.run({ body: form.values });
    if (result.ok) onSent(form.values.email.trim());
  };

  return (
    <>
      <EmailField
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
        {...form.field('email')}
      />
      <FormProblem form={form} />
      <Button label={t('account.reset.send')} busy={ask.pending} onPress={() => void submit()} />
    </>
  );
}
