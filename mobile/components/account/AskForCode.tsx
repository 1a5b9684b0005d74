import { api } from '@food/core';
import type { ReactElement } from 'react';
import { Button, FormProblem, LinkButton, useForm } from '@/components/shared';
import { EmailField } from '@/components/welcome/AccountFields';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';

interface Props {
  email: string;
  /** `fresh` is false for one who goes on with an earlier code. */
  onSent: (email: string, fresh: boolean) => void;
}

export function AskForCode({ email, onSent }: Props): ReactElement {
  const ask = useWrite(api.requestPasswordReset, { errors: 'form' });
  const form = useForm({ email }, ask.error);

  const submit = async (): Promise<void> => {
    if (ask.pending) return;
    const result = await ask.run({ body: form.values });
    if (result.ok) onSent(form.values.email.trim(), true);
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
      {ask.error?.status === 429 && (
        <LinkButton
          label={t('account.reset.haveCode')}
          onPress={() => onSent(form.values.email.trim(), false)}
          className="-my-2"
        />
      )}
    </>
  );
}
