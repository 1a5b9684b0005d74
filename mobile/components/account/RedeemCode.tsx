import { api } from '@food/core';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button, FormProblem, useForm } from '@/components/shared';
import { NEXT, PasswordField } from '@/components/welcome/AccountFields';
import { useSignIn } from '@/components/welcome/useSignIn';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import { CodeField } from './CodeField';
import { asUncertain, useUnanswered } from './useUnanswered';

/** Sets a new password with the mailed code, and signs in with it. */
export function RedeemCode({ email }: { email: string }): ReactElement {
  const reset = useWrite(api.resetPassword, { errors: 'form' });
  const signIn = useSignIn(api.signIn);
  const form = useForm({ code: '', newPassword: '' }, asUncertain(reset.error) ?? signIn.error);
  const mayBeRepeat = useUnanswered();
  // The code works once, so after a sign-in that failed only the sign-in is tried again.
  const [changedTo, setChangedTo] = useState<string>();
  const password = useRef<TextInput>(null);
  const pending = reset.pending || signIn.pending;

  const submit = async (): Promise<void> => {
    if (pending) return;
    const { newPassword } = form.values;
    if (newPassword !== changedTo) {
      const result = await reset.run({ body: { email, ...form.values } });
      if (mayBeRepeat(newPassword, result)) await signIn.run({ email, password: newPassword });
      if (!result.ok) return;
      setChangedTo(newPassword);
      showToast(t('account.password.changed'));
    }
    reset.reset();
    await signIn.run({ email, password: newPassword });
  };

  return (
    <>
      <CodeField
        onSubmitEditing={() => password.current?.focus()}
        {...NEXT}
        {...form.field('code')}
      />
      <PasswordField
        fresh
        ref={password}
        label={t('account.newPassword')}
        onSubmitEditing={() => void submit()}
        {...form.field('newPassword')}
      />
      <FormProblem form={form} />
      <Button label={t('account.reset.submit')} busy={pending} onPress={() => void submit()} />
      {signIn.question}
    </>
  );
}
