import { TEXT_LIMITS } from '@food/core';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useHandleCheck } from '@/components/profile/useHandleCheck';
import { Field, type Form } from '@/components/shared';
import { t } from '@/lib/i18n';

export const BLANK_ACCOUNT = { displayName: '', handle: '', email: '', password: '' };

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const NEXT = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

interface Props {
  form: Form<typeof BLANK_ACCOUNT>;
  /** Also asks for a name and a handle. */
  creating: boolean;
  onSubmit: () => void;
}

export function AccountFields({ form, creating, onSubmit }: Props): ReactElement {
  const handleCheck = useHandleCheck(creating ? form.values.handle : '');
  const handle = useRef<TextInput>(null);
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  return (
    <>
      {creating && (
        <>
          <Field
            label={t('welcome.displayName')}
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={() => handle.current?.focus()}
            {...NEXT}
            {...form.field('displayName')}
          />
          <Field
            ref={handle}
            label={t('welcome.handle')}
            hint={handleCheck.hint}
            icon="at-sign"
            autoComplete="off"
            onSubmitEditing={() => email.current?.focus()}
            {...VERBATIM}
            {...NEXT}
            {...form.field('handle')}
            error={form.errorOf('handle') ?? handleCheck.error}
          />
        </>
      )}
      <Field
        ref={email}
        label={t('welcome.email')}
        placeholder={t('welcome.emailExample')}
        inputMode="email"
        autoComplete="email"
        // The keychain saves a password under the field that it takes for the user name.
        textContentType="username"
        onSubmitEditing={() => password.current?.focus()}
        {...VERBATIM}
        {...NEXT}
        {...form.field('email')}
      />
      <Field
        ref={password}
        secret
        label={t('welcome.password')}
        hint={creating ? t('welcome.passwordHint', { min: TEXT_LIMITS.password.min }) : undefined}
        autoComplete={creating ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        {...form.field('password')}
      />
    </>
  );
}
