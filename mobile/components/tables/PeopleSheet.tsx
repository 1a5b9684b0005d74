import { api, type DiningTable, type TablePerson } from '@food/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  afterOverlays,
  Avatar,
  ConfirmDialog,
  Divider,
  IconButton,
  ListRow,
  Sheet,
  Text,
} from '@/components/shared';
import { write } from '@/lib/api';
import { formatDate, joinFacts } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useNav } from '@/lib/navigation';
import { useMe } from '@/stores/session';
import { Face } from './PeopleCard';
import { needNames } from './words';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  act: () => Promise<{ ok: boolean }>;
  /** The table is gone for the viewer afterwards. */
  leaves?: true;
}

function removal({ id }: DiningTable, person: TablePerson): Question {
  return {
    title: t('tables.remove.title', { name: person.name }),
    message: t('tables.remove.message'),
    confirmLabel: t('tables.remove.confirm'),
    act: () =>
      person.handle === null
        ? write(api.removeGuest, { params: { id, guestId: person.id } })
        : write(api.removeSeat, { params: { id, handle: person.id } }),
  };
}

function leaving({ id, host }: DiningTable, myId: string): Question {
  return {
    title: t('tables.leave.title'),
    message: t(host.id === myId ? 'tables.leave.hostMessage' : 'tables.leave.message'),
    confirmLabel: t('tables.leave.confirm'),
    act: () => write(api.removeSeat, { params: { id, handle: myId } }, { refresh: 'later' }),
    leaves: true,
  };
}

function ending({ id }: DiningTable): Question {
  return {
    title: t('tables.end.title'),
    message: t('tables.end.message'),
    confirmLabel: t('tables.end.confirm'),
    act: () => write(api.endTable, { params: { id } }, { refresh: 'later' }),
    leaves: true,
  };
}

interface Props {
  table: DiningTable;
  visible: boolean;
  onClose: () => void;
  onEditGuest: (guest: TablePerson) => void;
  onEditTable: () => void;
}

export function PeopleSheet({ table, onEditGuest, onEditTable, ...sheet }: Props): ReactElement {
  const nav = useNav();
  const me = useMe();
  const hosts = table.host.id === me.id;
  const [question, setQuestion] = useState<Question | null>(null);
  const [asking, setAsking] = useState(false);
  const ask = (next: Question) => (): void => {
    sheet.onClose();
    setQuestion(next);
    setAsking(true);
  };
  const confirm = async ({ act, leaves }: Question): Promise<void> => {
    setAsking(false);
    if ((await act()).ok && leaves) afterOverlays(() => nav.goBack());
  };
  const removeButton = (name: string, onPress: () => void): ReactElement => (
    <IconButton plain icon="x" label={t('tables.people.remove', { name })} onPress={onPress} />
  );
  const controls = (person: TablePerson): ReactElement => (
    <View className="flex-row">
      {person.handle === null && (
        <IconButton
          plain
          icon="edit-2"
          label={t('tables.people.edit', { name: person.name })}
          onPress={() => onEditGuest(person)}
        />
      )}
      {removeButton(person.name, ask(removal(table, person)))}
    </View>
  );
  const othersStay = table.people.some(({ id, handle }) => handle !== null && id !== me.id);

  return (
    <>
      <Sheet {...sheet} title={t('tables.people.title')}>
        <View>
          {table.people.map((person) => (
            <ListRow
              key={person.id}
              title={person.name}
              hint={joinFacts(
                person.handle ? `@${person.handle}` : t('tables.guest'),
                person.id === table.host.id && t('tables.host'),
                needNames(person.taste?.dietary ?? []),
              )}
              leading={<Face person={person} />}
              trailing={hosts && person.id !== me.id ? controls(person) : null}
            />
          ))}
          {table.waiting.map(
            ({ person, state }) =>
              state === 'invited' && (
                <ListRow
                  key={person.id}
                  title={person.displayName}
                  hint={t('tables.people.invited')}
                  leading={<Avatar person={person} />}
                  trailing={removeButton(
                    person.displayName,
                    () =>
                      void write(api.removeSeat, { params: { id: table.id, handle: person.id } }),
                  )}
                />
              ),
          )}
          <Divider className="my-2" />
          {hosts && (
            <ListRow icon="calendar" title={t('tables.form.change')} onPress={onEditTable} />
          )}
          {othersStay && (
            <ListRow
              danger
              icon="log-out"
              title={t('tables.leave.action')}
              trailing={null}
              onPress={ask(leaving(table, me.id))}
            />
          )}
          {hosts && (
            <ListRow
              danger
              icon="trash-2"
              title={t('tables.end.action')}
              trailing={null}
              onPress={ask(ending(table))}
            />
          )}
        </View>
        <Text variant="caption">{t('tables.people.ends', { date: formatDate(table.endsAt) })}</Text>
      </Sheet>
      {question && (
        <ConfirmDialog
          danger
          visible={asking}
          onClose={() => setAsking(false)}
          title={question.title}
          message={question.message}
          confirmLabel={question.confirmLabel}
          onConfirm={() => void confirm(question)}
        />
      )}
    </>
  );
}
