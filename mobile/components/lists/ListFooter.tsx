import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { VenuePicker } from '@/components/posts/VenuePicker';
import { Button } from '@/components/shared';
import { t } from '@/lib/i18n';
import { putOnList, type NamedList, type Place } from '@/lib/lists';
import { useNav } from '@/lib/navigation';
import { showToast } from '@/stores/toast';

/** The ways to put places on a list. */
export function ListFooter({ list }: { list: NamedList }): ReactElement {
  const nav = useNav();
  const [adding, setAdding] = useState(false);
  const add = (venue: Place): void => {
    showToast(t('lists.entry.added', { name: venue.name, list: list.name }));
    void putOnList(list, venue);
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon="plus"
        label={t('lists.named.add')}
        className="grow"
        onPress={() => setAdding(true)}
      />
      <Button
        variant="secondary"
        icon="download"
        label={t('lists.sharing.import.short')}
        aria-label={t('lists.sharing.import.title')}
        className="grow"
        onPress={() => nav.push('ImportPlaces', { id: list.id })}
      />
      <VenuePicker
        title={t('lists.named.add')}
        visible={adding}
        onClose={() => setAdding(false)}
        onPick={add}
      />
    </View>
  );
}
