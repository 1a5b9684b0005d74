import { api, BEEN, WANT_TO_TRY } from '@food/core';
import { useState, type ReactElement } from 'react';
import { Entries } from '@/components/lists/Entries';
import { EntryOrder } from '@/components/lists/EntryOrder';
import { ListFooter } from '@/components/lists/ListFooter';
import { ListMenu } from '@/components/lists/ListMenu';
import { Button, EmptyState, Screen } from '@/components/shared';
import { ExportButton } from '@/components/sharing/ExportSheet';
import { useRead } from '@/lib/api';
import { t } from '@/lib/i18n';
import { listTitle } from '@/lib/lists';
import { useParams } from '@/lib/navigation';

export default function ListScreen(): ReactElement {
  const { id } = useParams('List');
  const read = useRead(api.getList, { params: { id } });
  const [ordering, setOrdering] = useState(false);
  const { data, error } = read;
  const list = { id, name: listTitle({ id, name: data?.name ?? t('lists.untitled') }) };

  if (error && !error.temporary) {
    return (
      <Screen title={list.name}>
        <EmptyState icon="list" title={t('lists.gone')} hint={t('lists.goneHint')} />
      </Screen>
    );
  }
  if (ordering) {
    const done = <Button label={t('common.done')} onPress={() => setOrdering(false)} />;
    return (
      <Screen scroll={false} title={list.name} footer={done}>
        <EntryOrder listId={id} />
      </Screen>
    );
  }
  const editable = id !== BEEN && (id === WANT_TO_TRY || data !== undefined);
  return (
    <Screen
      scroll={false}
      title={list.name}
      action={
        data &&
        (editable ? (
          <ListMenu list={data} onReorder={() => setOrdering(true)} />
        ) : (
          data.count > 0 && <ExportButton list={list} />
        ))
      }
      footer={editable && <ListFooter list={list} />}
    >
      <Entries key={id} list={list} read={read} />
    </Screen>
  );
}
