import { api, WANT_TO_TRY, type PlaceList } from '@food/core';
import { useState, type ReactElement } from 'react';
import { MoreMenu } from '@/components/shared';
import { ExportSheet } from '@/components/sharing/ExportSheet';
import { write } from '@/lib/api';
import { t } from '@/lib/i18n';
import { listTitle, type NamedList } from '@/lib/lists';
import { useNav } from '@/lib/navigation';
import { dismissToast, showToast } from '@/stores/toast';
import { RenameSheet } from './NameSheets';

/** Undo brings the list back with its places, their order and its link. */
async function deleteList({ id, name }: NamedList): Promise<void> {
  const input = { params: { id } };
  const deleting = write(api.deleteList, input, {
    optimistic: (_, cache) =>
      cache.updateItems(api.ownLists, (lists) => lists.filter((list) => list.id !== id)),
  });
  const message = t('lists.named.deleted', { name });
  showToast(message, {
    label: t('common.undo'),
    lasting: true,
    onPress: () => void deleting.then(() => write(api.restoreList, input)),
  });
  if (!(await deleting).ok) dismissToast(message);
}

interface Props {
  list: PlaceList;
  onReorder: () => void;
}

export function ListMenu({ list, onReorder }: Props): ReactElement {
  const nav = useNav();
  const [renaming, setRenaming] = useState(false);
  const [exporting, setExporting] = useState(false);
  const named = list.id !== WANT_TO_TRY;
  return (
    <>
      <MoreMenu
        title={listTitle(list)}
        actions={[
          (list.count > 0 || list.shared) && {
            icon: 'link',
            label: t('lists.sharing.link.title'),
            onPress: () => nav.push('ShareList', { id: list.id }),
          },
          {
            icon: 'download',
            label: t('lists.sharing.import.title'),
            onPress: () => nav.push('ImportPlaces', { id: list.id }),
          },
          list.count > 0 && {
            icon: 'upload',
            label: t('lists.sharing.export.title'),
            onPress: () => setExporting(true),
          },
          list.count > 1 && { icon: 'menu', label: t('lists.named.reorder'), onPress: onReorder },
          named && {
            icon: 'edit-2',
            label: t('lists.named.rename'),
            onPress: () => setRenaming(true),
          },
          named && {
            icon: 'trash-2',
            label: t('lists.named.delete'),
            danger: true,
            onPress: () => {
              nav.goBack();
              void deleteList(list);
            },
          },
        ]}
      />
      <ExportSheet
        list={{ id: list.id, name: listTitle(list) }}
        visible={exporting}
        onClose={() => setExporting(false)}
      />
      <RenameSheet list={list} visible={renaming} onClose={() => setRenaming(false)} />
    </>
  );
}
