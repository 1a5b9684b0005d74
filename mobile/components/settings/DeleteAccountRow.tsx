import { api, DELETION_WAIT_DAYS, DELETION_WORD } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog, Field, FormProblem, ListRow } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { forgetAccount } from '@/lib/session/account';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toast';

export function DeleteAccountRow(): ReactElement {
  const deletion = useWrite(api.requestDeletion, { errors: 'form' });
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState('');
  const word = typed.normalize('NFKC').trim();
  const confirmed = word === DELETION_WORD;
  const needsCapitals = !confirmed && word.toUpperCase() === DELETION_WORD;

  const ask = (): void => {
    setTyped('');
    deletion.reset();
    setAsking(true);
  };

  const submit = async (): Promise<void> => {
    const result = await deletion.run({ body: { confirm: DELETION_WORD } });
    if (result.ok) {
      // Signing out clears the toasts, so it goes first.
      const forgetting = forgetAccount();
      showToast(t('account.delete.done', { days: DELETION_WAIT_DAYS }));
      await forgetting;
    } else if (result.error.status === 401) {
      // Either a first try took effect and its answer was lost, or the sign-in had ended before.
      showToast(t('account.delete.signedOut'));
    }
  };

  return (
    <>
      <ListRow
        danger
        icon="trash-2"
        title={t('account.delete.row')}
        trailing={null}
        onPress={ask}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('account.delete.title')}
        message={t('account.delete.message', { days: DELETION_WAIT_DAYS })}
        confirmLabel={t('account.delete.confirm')}
        disabled={!confirmed}
        busy={deletion.pending}
        onClose={() => setAsking(deletion.pending)}
        onConfirm={() => void submit()}
      >
        <Field
          label={t('account.delete.field', { word: DELETION_WORD })}
          value={typed}
          onChangeText={setTyped}
          error={needsCapitals ? t('account.delete.capitals') : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <FormProblem form={{ problem: deletion.error?.message }} />
      </ConfirmDialog>
    </>
  );
}
