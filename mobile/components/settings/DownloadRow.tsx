import { DATA_ARCHIVE_PATH } from '@food/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/shared';
import { ApiError, apiUrl, authHeaders } from '@/lib/api';
import { t } from '@/lib/i18n';
import { saveDownload } from '@/lib/saveFile';
import { colors } from '@/lib/theme';
import { useMe } from '@/stores/session';
import { showToast } from '@/stores/toast';

async function download(handle: string): Promise<void> {
  try {
    const name = `food-discovery-${handle}-${lightFormat(new Date(), 'yyyy-MM-dd')}.zip`;
    await saveDownload(name, 'application/zip', apiUrl(DATA_ARCHIVE_PATH), authHeaders());
  } catch (error) {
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
