import { api, LIST_NAME } from '@food/core';
import type { ComponentProps, ReactElement } from 'react';
import { afterOverlays, TextSheet } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import type { NamedList } from '@/lib/lists';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
}

function nameField(): ComponentProps<typeof TextSheet>['field'] {
  const words = { label: t('lists.named.name'), hint: t('lists.named.nameHint') };
  return { ...words, limit: LIST_NAME, multiline: false };
}

export function NewListSheet({
  onCreated,
  ...sheet
}: SheetProps & { onCreated: (list: NamedList) => void }): ReactElement {
  const create = useWrite(api.createList, { errors: 'form' });
  const save = async (name: string): Promise<boolean> => {
    const result = await create.run({ body: { name } });
    if (result.ok) afterOverlays(() => onCreated(result.answer));
    return result.ok;
  };
  return (
    <TextSheet
      {...sheet}
      title={t('lists.named.create')}
      field={nameField()}
      saved=""
      saveLabel={t('lists.named.createLabel')}
      write={create}
      onSave={save}
    />
  );
}

export function RenameSheet({ list, ...sheet }: SheetProps & { list: NamedList }): ReactElement {
  const rename = useWrite(api.renameList, { errors: 'form' });
  return (
    <TextSheet
      {...sheet}
      title={t('lists.named.rename')}
      field={nameField()}
      saved={list.name}
      saveLabel={t('common.save')}
      write={rename}
      onSave={async (name) => (await rename.run({ params: { id: list.id }, body: { name } })).ok}
    />
  );
}
