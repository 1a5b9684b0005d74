import { api } from '@food/core';
import type { ReactElement } from 'react';
import { BackToSignIn } from '@/components/account/BackToSignIn';
import { Button, FormProblem, useForm } from '@/components/shared';
import { NameFields } from '@/components/welcome/AccountFields';
import { TermsNote } from '@/components/welcome/TermsNote';
import { useSignIn } from '@/components/welcome/useSignIn';
import { WelcomeFrame } from '@/components/welcome/WelcomeFrame';
import { t } from '@/lib/i18n';
import { useParams } from '@/lib/navigation';
import { deviceTimeZone } from '@/lib/timeZone';

export default function ChooseHandleScreen(): ReactElement {
  const { code, verifier, suggestedName = '' } = useParams('ChooseHandle');
  const finish = useSignIn(api.finishSocialSignIn);
  const form = useForm({ displayName: suggestedName, handle: '' }, finish.error);

  const submit = (): void => {
    if (finish.pending) return;
    const { handle, displayName } = form.values;
    const name = displayName.trim() ? { displayName } : {};
    void finish.run({ code, verifier, handle, ...name, timeZone: deviceTimeZone() });
  };

  return (
    <WelcomeFrame title={t('account.handle.title')} lead={t('account.handle.lead')}>
      <NameFields form={form} nameHint={t('account.handle.nameHint')} onDone={submit} />
      <FormProblem form={form} />
      <TermsNote />
      <Button label={t('welcome.signUp.submit')} busy={finish.pending} onPress={submit} />
      <BackToSignIn />
      {finish.question}
    </WelcomeFrame>
  );
}
