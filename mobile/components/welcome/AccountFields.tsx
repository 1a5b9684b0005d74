import { TEXT_LIMITS } from '@food/core';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useHandleCheck } from '@/components/profile/useHandleCheck';
import { Field, type FieldProps, type Form } from '@/components/shared';
import { t } from '@/lib/i18n';

export const BLANK_ACCOUNT = { displayName: '', handle: '', email: '', password: '' };

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
/** For a field whose Enter key moves on to the next. */
export const NEXT = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

type Unlabelled = Omit<FieldProps, 'label'>;

export function EmailField(props: Unlabelled): ReactElement {
  return (
    <Field
      label={t('welcome.email')}
      placeholder={t('welcome.emailExample')}
      inputMode="email"
      autoComplete="email"
      // The keychain saves a password under the field that it takes for the user name.
      textContentType="username"
      {...VERBATIM}
      {...props}
    />
  );
}

interface PasswordProps extends FieldProps {
  /** A password that is being chosen. */
  fresh?: boolean;
}

export function PasswordField({ fresh, ...props }: PasswordProps): ReactElement {
  return (
    <Field
      secret
      hint={fresh ? t('welcome.passwordHint', { min: TEXT_LIMITS.password.min }) : undefined}
      autoComplete={fresh ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      {...props}
    />
  );
}

interface NameProps {
  form: Pick<Form<{ displayName: string; handle: string }>, 'field' | 'values'>;
  nameHint?: string;
  onDone: () => void;
}

export function NameFields({ form, nameHint, onDone }: NameProps): ReactElement {
  const check = useHandleCheck(form.values.handle);
  const handle = useRef<TextInput>(null);
  const handleField = form.field('handle');
  return (
    <>
      <Field
        label={t('welcome.displayName')}
        hint={nameHint}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => handle.current?.focus()}
        {...NEXT}
        {...form.field('displayName')}
      />
      <Field
        ref={handle}
        label={t('welcome.handle')}
        hint={check.hint}
        icon="at-sign"
        autoComplete="off"
        onSubmitEditing={onDone}
        {...VERBATIM}
        {...NEXT}
        {...handleField}
        error={handleField.error ?? check.error}
      />
    </>
  );
}

interface Props {
  form: Form<typeof BLANK_ACCOUNT>;
  /** Also asks for a name and a handle. */
  creating: boolean;
  onSubmit: () => void;
}

export function AccountFields({ form, creating, onSubmit }: Props): ReactElement {
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  return (
    <>
      {creating && <NameFields form={form} onDone={() => email.current?.focus()} />}
      <EmailField
        ref={email}
        onSubmitEditing={() => password.current?.focus()}
        {...NEXT}
        {...form.field('email')}
      />
      <PasswordField
        ref={password}
        fresh={creating}
        label={t('welcome.password')}
        onSubmitEditing={onSubmit}
        {...form.field('password')}
      />
    </>
  );
}
