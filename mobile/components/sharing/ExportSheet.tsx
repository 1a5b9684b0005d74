import { LIST_FORMATS, listExportPath, shortened, type ListFormat } from '@food/core';
import { useState, type ReactElement } from 'react';
import { ActionSheet, IconButton } from '@/components/shared';
import { ApiError, apiUrl, authHeaders } from '@/lib/api';
import { t } from '@/lib/i18n';
import { saveDownload } from '@/lib/saveFile';
import { showToast } from '@/stores/toast';

interface Props {
  list: { id: string; name: string };
  visible: boolean;
  onClose: () => void;
}

const FORMATS = [
  { format: 'csv', icon: 'grid' },
  { format: 'kml', icon: 'map' },
  { format: 'geojson', icon: 'map-pin' },
] as const;
const FILE_NAME_LENGTH = 40;

async function download({ id, name }: Props['list'], format: ListFormat): Promise<void> {
  const stem =
    shortened(name, FILE_NAME_LENGTH)
      .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
      .trim() || 'places';
  try {
    await saveDownload(
      `${stem}.${format}`,
      LIST_FORMATS[format],
      apiUrl(listExportPath(id, format)),
      authHeaders(),
    );
  } catch (error) {
    showToast(error instanceof ApiError ? error.message : t('lists.sharing.export.failed'));
  }
}

export function ExportSheet({ list, ...overlay }: Props): ReactElement {
  const actions = FORMATS.map(({ format, icon }) => ({
    icon,
    label: t(`lists.sharing.export.${format}`),
    hint: t(`lists.sharing.export.${format}Hint`),
    onPress: () => void download(list, format),
  }));
  return <ActionSheet {...overlay} title={t('lists.sharing.export.title')} actions={actions} />;
}

/** For the header of a screen that has no menu. */
export function ExportButton({ list }: Pick<Props, 'list'>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="upload"
        label={t('lists.sharing.export.title')}
        onPress={() => setOpen(true)}
      />
      <ExportSheet list={list} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
