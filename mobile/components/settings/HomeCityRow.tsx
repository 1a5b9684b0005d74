import { useState, type ReactElement } from 'react';
import { CityPicker } from '@/components/match/CityPicker';
import { ListRow, Text } from '@/components/shared';
import { t } from '@/lib/i18n';
import { chooseHomeCity } from '@/lib/scope';
import { useMe } from '@/stores/session';

export function HomeCityRow(): ReactElement {
  const { homeCity } = useMe();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="map-pin"
        title={t('settings.homeCity')}
        hint={homeCity?.name ?? t('settings.noHomeCity')}
        onPress={() => setChoosing(true)}
      />
      <Text variant="caption">{t('settings.homeCityNote')}</Text>
      <CityPicker
        title={t('settings.homeCity')}
        visible={choosing}
        onClose={() => setChoosing(false)}
        onPick={({ id }) => void chooseHomeCity(id)}
      />
    </>
  );
}
