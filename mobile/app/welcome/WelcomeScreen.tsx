import { api } from '@food/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { asUncertain, useUnanswered } from '@/components/account/useUnanswered';
import { Button, FormProblem, LinkButton, Notice, Text, useForm } from '@/components/shared';
import { AccountFields, BLANK_ACCOUNT } from '@/components/welcome/AccountFields';
import { Arrival } from '@/components/welcome/Arrival';
import { ProviderButtons } from '@/components/welcome/ProviderButtons';
import { TermsNote } from '@/components/welcome/TermsNote';
import { useSignIn } from '@/components/welcome/useSignIn';
import { WelcomeFrame } from '@/components/welcome/WelcomeFrame';
import { useRead, useWrite } from '@/lib/api';
import { startSession, useSignInLost } from '@/lib/session/account';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { deviceTimeZone } from '@/lib/timeZone';
import { useArrival } from '@/stores/arrival';

/** Below this, the large brand leaves no room for the providers' buttons. */
const TALL_SCREEN = 800;

export default function WelcomeScreen(): ReactElement {
  const nav = useNav();
  const { height } = useWindowDimensions();
  const service = useRead(api.getService, {});
  const providers = service.data?.providers ?? [];
  const { link } = useArrival();
  const [creating, setCreating] = useState(/[?&]join=/.test(link));
  const signIn = useSignIn(api.signIn);
  const signUp = useWrite(api.signUp, { errors: 'form' });
  const attempt = creating ? signUp : signIn;
  const pending = signUp.pending || signIn.pending;
  // One form serves both ways in, so that switching keeps what was typed.
  const form = useForm(BLANK_ACCOUNT, creating ? asUncertain(signUp.error) : signIn.error);
  const mayBeRepeat = useUnanswered();
  const wasSignedOut = useSignInLost();
  const mode = creating ? 'signUp' : 'signIn';

  const submit = async (): Promise<void> => {
    if (pending) return;
    const { email, password } = form.values;
    if (creating) {
      const result = await signUp.run({ body: { ...form.values, timeZone: deviceTimeZone() } });
      if (result.ok) await startSession(result.answer);
      else if (mayBeRepeat(email, result) && result.error.status === 409) {
        await signIn.run({ email, password });
      }
    } else {
      await signIn.run({ email, password });
    }
  };

  return (
    <WelcomeFrame
      title={t(`welcome.${mode}.title`)}
      lead={t(`welcome.${mode}.lead`)}
      compact={creating || (providers.length > 0 && height < TALL_SCREEN)}
    >
      <Arrival link={link} />
      {wasSignedOut && !creating && <Notice icon="info">{t('account.signInLost')}</Notice>}
      <AccountFields form={form} creating={creating} onSubmit={() => void submit()} />
      {!creating && (
        <LinkButton
          label={t('account.reset.forgot')}
          onPress={() => nav.navigate('ResetPassword', { email: form.values.email })}
          className="-my-3 self-end"
        />
      )}
      <FormProblem form={form} />
      {creating && <TermsNote />}
      <Button
        label={t(`welcome.${mode}.submit`)}
        busy={pending}
        onPress={() => void submit()}
        className="mt-1"
      />
      <ProviderButtons providers={providers} />
      {service.error && (
        <LinkButton
          icon="refresh-cw"
          label={t('welcome.notLoaded')}
          onPress={() => void service.refresh()}
        />
      )}
      <View className="-mt-1 flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Text tone="ink-muted">{t(`welcome.${mode}.switchLead`)}</Text>
        <LinkButton
          label={t(`welcome.${mode}.switch`)}
          disabled={pending}
          onPress={() => {
            attempt.reset();
            setCreating(!creating);
          }}
        />
      </View>
      {signIn.question}
    </WelcomeFrame>
  );
}
