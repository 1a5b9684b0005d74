import { TEXT_LIMITS } from '@food/core';
import { useState, type ReactElement } from 'react';
import { AvatarField } from '@/components/profile/AvatarField';
import { useHandleCheck } from '@/components/profile/useHandleCheck';
import { useProfileSave, type ProfileValues } from '@/components/profile/useProfileSave';
import {
  Button,
  Card,
  Field,
  FormProblem,
  LeaveGuard,
  leaveSaved,
  Notice,
  ProgressBar,
  Screen,
  useForm,
} from '@/components/shared';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

export default function ProfileFormScreen(): ReactElement {
  const nav = useNav();
  const { handle, displayName, bio, avatarPath } = useMe();
  const [before] = useState<ProfileValues>({
    handle,
    displayName,
    bio,
    avatarPath: avatarPath === null ? null : { path: avatarPath },
  });
  const save = useProfileSave();
  const form = useForm(before, save.error);
  const check = useHandleCheck(form.values.handle);

  const submit = async (): Promise<void> => {
    if (!(await save.run(before, form.values))) return;
    showToast(t('profile.form.saved'));
    if (nav.isFocused()) leaveSaved(nav);
  };
  const footer = (
    <>
      <FormProblem form={form} />
      {save.progress !== null && (
        <ProgressBar value={save.progress} label={t('profile.form.uploading')} />
      )}
      <Button label={t('common.save')} busy={save.pending} onPress={() => void submit()} />
    </>
  );
  return (
    <Screen title={t('profile.edit')} footer={footer}>
      <Card className="gap-4">
        <AvatarField
          value={form.values.avatarPath}
          onChange={(avatar) => form.set('avatarPath', avatar)}
          error={form.errorOf('avatarPath')}
        />
        <Field
          label={t('profile.form.name')}
          autoComplete="name"
          autoCapitalize="words"
          {...form.field('displayName')}
        />
        <Field
          label={t('profile.form.handle')}
          icon="at-sign"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('handle')}
          error={form.errorOf('handle') ?? check.error}
          hint={check.hint}
        />
        {form.values.handle.trim().toLowerCase() !== before.handle.toLowerCase() && (
          <Notice tone="grey" icon="link">
            {t('profile.form.oldLinks')}
          </Notice>
        )}
        <Field
          multiline
          label={t('profile.form.bio')}
          placeholder={t('profile.form.bioPlaceholder')}
          limit={TEXT_LIMITS.bio}
          {...form.field('bio')}
        />
      </Card>
      <LeaveGuard when={form.dirty} />
    </Screen>
  );
}
