import { api } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FormProblem, LinkButton, Text, useForm } from '@/components/shared';
import { AccountFields, BLANK_ACCOUNT } from '@/components/welcome/AccountFields';
import { WelcomeFrame } from '@/components/welcome/WelcomeFrame';
import { startSession, useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { deviceTimeZone } from '@/lib/timeZone';

export default function WelcomeScreen(): ReactElement {
  const [creating, setCreating] = useState(false);
  const signIn = useWrite(api.signIn, { errors: 'form' });
  const signUp = useWrite(api.signUp, { errors: 'form' });
  const attempt = creating ? signUp : signIn;
  // One form serves both ways in, so that switching keeps what was typed.
  const form = useForm(BLANK_ACCOUNT, attempt.error);
  const mode = creating ? 'signUp' : 'signIn';

  const submit = async (): Promise<void> => {
    if (attempt.pending) return;
    const { email, password } = form.values;
    const result = creating
      ? await signUp.run({ body: { ...form.values, timeZone: deviceTimeZone() } })
      : await signIn.run({ body: { email, password } });
    if (result.ok) await startSession(result.answer);
  };

  return (
    <WelcomeFrame
      title={t(`welcome.${mode}.title`)}
      lead={t(`welcome.${mode}.lead`)}
      compact={creating}
    >
      <AccountFields form={form} creating={creating} onSubmit={() => void submit()} />
      <FormProblem form={form} />
      {creating && <Text variant="caption">{t('welcome.terms')}</Text>}
      <Button
        label={t(`welcome.${mode}.submit`)}
        busy={attempt.pending}
        onPress={() => void submit()}
        className="mt-1"
      />
      <View className="-mt-1 flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Text tone="ink-muted">{t(`welcome.${mode}.switchLead`)}</Text>
        <LinkButton
          label={t(`welcome.${mode}.switch`)}
          disabled={attempt.pending}
          onPress={() => {
            attempt.reset();
            setCreating(!creating);
          }}
        />
      </View>
    </WelcomeFrame>
  );
}
