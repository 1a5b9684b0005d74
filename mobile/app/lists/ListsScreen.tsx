import { api, WANT_TO_TRY } from '@food/core';
import { useState, type ReactElement } from 'react';
import { NewListSheet } from '@/components/lists/NameSheets';
import { Button, Card, ListRow, PagedList, Screen, Text } from '@/components/shared';
import { usePages } from '@/lib/api';
import { joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { listTitle } from '@/lib/lists';
import { useNav } from '@/lib/navigation';

export default function ListsScreen(): ReactElement {
  const nav = useNav();
  const pages = usePages(api.ownLists, {});
  const [naming, setNaming] = useState(false);
  const open = ({ id }: { id: string }): void => nav.push('List', { id });
  const footer = (
    <Button icon="plus" label={t('lists.named.create')} onPress={() => setNaming(true)} />
  );
  return (
    <Screen scroll={false} title={t('lists.title')} footer={footer}>
      <PagedList
        pages={pages}
        keyOf={(list) => list.id}
        renderItem={(list) => (
          <>
            <Card padded={false} className="px-4 py-1">
              <ListRow
                icon={list.id === WANT_TO_TRY ? 'bookmark' : 'list'}
                title={listTitle(list)}
                hint={joinFacts(
                  t('profile.list.places', { count: list.count }),
                  list.shared && t('lists.sharedTag'),
                )}
                onPress={() => open(list)}
              />
            </Card>
            {pages.items.length === 1 && (
              <Text tone="ink-muted" className="px-6 pt-8 text-center">
                {t('lists.named.none')}
              </Text>
            )}
          </>
        )}
        empty={null}
      />
      <NewListSheet visible={naming} onClose={() => setNaming(false)} onCreated={open} />
    </Screen>
  );
}
