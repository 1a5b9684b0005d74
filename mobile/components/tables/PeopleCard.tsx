import { api, type DiningTable, type Person, type TablePerson } from '@food/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { capitalised } from '@/components/match/words';
import { Avatar, Button, Card, IconButton, ListRow, Tag, Text, Touch } from '@/components/shared';
import { useWrite } from '@/lib/api';
import { t } from '@/lib/i18n';
import { whenWords } from './words';

export function Face({ person, size }: { person: TablePerson; size?: number }): ReactElement {
  return (
    <Avatar person={{ displayName: person.name, avatarPath: person.avatarPath }} size={size} />
  );
}

function Request({ tableId, person }: { tableId: string; person: Person }): ReactElement {
  const admit = useWrite(api.giveSeat);
  const decline = useWrite(api.removeSeat);
  const seat = { params: { id: tableId, handle: person.id } };
  const name = person.displayName;
  return (
    <ListRow
      title={t('tables.people.asks', { name })}
      hint={`@${person.handle}`}
      leading={<Avatar person={person} />}
      aside={
        <View className="flex-row items-center gap-1">
          <Button
            size="small"
            label={t('tables.people.admit')}
            aria-label={t('tables.people.admitName', { name })}
            busy={admit.pending}
            onPress={() => void admit.run(seat)}
          />
          <IconButton
            plain
            icon="x"
            label={t('tables.people.decline', { name })}
            disabled={decline.pending}
            onPress={() => void decline.run(seat)}
          />
        </View>
      }
    />
  );
}

interface Props {
  table: DiningTable;
  onPeople: () => void;
  onAdd: () => void;
}

/** Who is at the table, what they need, when and where, and who asks to join. */
export function PeopleCard({ table, onPeople, onAdd }: Props): ReactElement {
  const { people, needs, at, city } = table;
  const names = people.map(({ name }) => name).join(', ');
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Touch
          label={t('tables.people.open', { names })}
          onPress={onPeople}
          className="min-h-11 min-w-11 shrink flex-row flex-wrap content-center gap-2"
        >
          {people.map((person) => (
            <Face key={person.id} person={person} />
          ))}
        </Touch>
        <IconButton icon="plus" label={t('tables.people.add')} onPress={onAdd} />
        <IconButton
          plain
          icon="more-horizontal"
          label={t('tables.people.manage')}
          onPress={onPeople}
          className="-mr-2 ml-auto"
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {needs.map((need) => (
          <Tag key={need} label={t(`common.dietary.${need}`)} />
        ))}
        {at && <Tag tone="grey" label={capitalised(whenWords(at))} />}
        <Tag tone="grey" label={city?.name ?? t('tables.nearHost')} />
      </View>
      {people.length === 1 && <Text tone="ink-muted">{t('tables.people.alone')}</Text>}
      {table.waiting.map(
        ({ person, state }) =>
          state === 'asked' && <Request key={person.id} tableId={table.id} person={person} />,
      )}
    </Card>
  );
}
