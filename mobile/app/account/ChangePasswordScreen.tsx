import { api } from '@food/core';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  FormProblem,
  Notice,
  Screen,
  useForm,
} from '@/components/shared';
import { asUncertain, useUnanswered } from '@/components/account/useUnanswered';
import { NEXT, PasswordField } from '@/components/welcome/AccountFields';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

export default function ChangePasswordScreen(): ReactElement {
  const nav = useNav();
  const { hasPassword } = useMe();
  const change = useWrite(api.changePassword, { errors: 'form' });
  const form = useForm({ currentPassword: '', newPassword: '' }, asUncertain(change.error));
  const mayBeRepeat = useUnanswered();
  const next = useRef<TextInput>(null);
  const title = t('account.password.title');

  const submit = async (): Promise<void> => {
    if (change.pending) return;
    const { newPassword } = form.values;
    let result = await change.run({ body: form.values });
    if (mayBeRepeat(newPassword, result)) {
      result = await change.run({ body: { currentPassword: newPassword, newPassword } });
    }
    if (!result.ok) return;
    showToast(t('account.password.changed'));
    nav.goBack();
  };

  if (!hasPassword) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock"
          title={t('account.password.none')}
          hint={t('account.password.noneHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={title} busy={change.pending} onPress={() => void submit()} />
        </>
      }
    >
      <Card className="gap-4">
        <PasswordField
          label={t('account.password.current')}
          hint={t('account.password.forgot')}
          onSubmitEditing={() => next.current?.focus()}
          {...NEXT}
          {...form.field('currentPassword')}
        />
        <PasswordField
          fresh
          ref={next}
          label={t('account.newPassword')}
          onSubmitEditing={() => void submit()}
          {...form.field('newPassword')}
        />
      </Card>
      <Notice icon="info">{t('account.password.note')}</Notice>
    </Screen>
  );
}
