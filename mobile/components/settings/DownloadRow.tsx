import { api } from '@food/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/shared';
import { ApiError, fetchRead } from '@/lib/api';
import { reportCrash } from '@/lib/crash';
import { t } from '@/lib/i18n';
import { saveFile } from '@/lib/saveFile';
import { colors } from '@/lib/theme';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

async function download(handle: string): Promise<void> {
  try {
    const data = await fetchRead(api.exportMyData, {});
    const name = `food-discovery-${handle}-${lightFormat(new Date(), 'yyyy-MM-dd')}.json`;
    await saveFile(name, 'application/json', JSON.stringify(data, null, 2));
  } catch (error) {
    if (!(error instanceof ApiError)) reportCrash(error);
    showToast(error instanceof ApiError ? error.message : t('account.download.failed'));
  }
}

export function DownloadRow(): ReactElement {
  const { handle } = useMe();
  const [busy, setBusy] = useState(false);
  const start = async (): Promise<void> => {
    if (busy) return;
    setBusy(true);
    await download(handle);
    setBusy(false);
  };
  return (
    <ListRow
      icon="download"
      title={t('account.download.title')}
      hint={t(busy ? 'account.download.preparing' : 'account.download.hint')}
      trailing={busy ? <ActivityIndicator color={colors.brand} aria-hidden /> : null}
      onPress={() => void start()}
    />
  );
}
