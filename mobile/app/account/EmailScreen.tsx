import { api, email as emailField, RESET_CODE_MINUTES } from '@food/core';
import { useState, type ReactElement } from 'react';
import { CodeField } from '@/components/account/CodeField';
import { Button, Card, FormProblem, LinkButton, Screen, Text, useForm } from '@/components/shared';
import { EmailField, PasswordField } from '@/components/welcome/AccountFields';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

export default function EmailScreen(): ReactElement {
  const nav = useNav();
  const me = useMe();
  const ask = useWrite(api.requestEmailCode, { errors: 'form' });
  const confirm = useWrite(api.confirmEmail, { errors: 'form' });
  const [sent, setSent] = useState(false);
  const step = sent ? confirm : ask;
  const form = useForm({ email: me.email ?? '', password: '', code: '' }, step.error);
  const { email, password, code } = form.values;
  const isNew = emailField.safeParse(email).data !== me.email;
  const isSettled = !sent && !isNew && me.emailConfirmed;

  const submit = async (): Promise<void> => {
    if (step.pending || isSettled) return;
    if (!sent) {
      confirm.reset();
      setSent((await ask.run({ body: { email, ...(isNew && { password }) } })).ok);
    } else if ((await confirm.run({ body: { code } })).ok) {
      showToast(t('account.email.done'));
      nav.goBack();
    }
  };
  const onSubmit = (): void => void submit();

  return (
    <Screen
      title={t('account.email.title')}
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label={t(sent ? 'account.email.confirm' : 'account.reset.send')}
            busy={step.pending}
            disabled={isSettled}
            onPress={onSubmit}
          />
        </>
      }
    >
      {sent ? (
        <Card className="gap-4">
          <Text>
            {t('account.email.codeLead', { email: email.trim(), minutes: RESET_CODE_MINUTES })}
          </Text>
          <CodeField enterKeyHint="go" onSubmitEditing={onSubmit} {...form.field('code')} />
          <LinkButton
            label={t('account.reset.again')}
            onPress={() => setSent(false)}
            className="-my-2"
          />
        </Card>
      ) : (
        <Card className="gap-4">
          <Text>{t(isSettled ? 'account.email.isConfirmed' : 'account.email.askLead')}</Text>
          <EmailField enterKeyHint="send" onSubmitEditing={onSubmit} {...form.field('email')} />
          {isNew && (
            <PasswordField
              label={t('account.password.current')}
              onSubmitEditing={onSubmit}
              {...form.field('password')}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
