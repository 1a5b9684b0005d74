import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Card, Icon, ListRow, Screen, Text } from '@/components/shared';
import { t } from '@/lib/i18n';

const SOURCES = [
  ['osm', 'https://www.openstreetmap.org/copyright'],
  ['geonames', 'https://www.geonames.org'],
  ['naturalEarth', 'https://www.naturalearthdata.com'],
  ['maplibre', 'https://maplibre.org'],
  ['emoji', 'https://github.com/microsoft/fluentui-emoji'],
  ['fonts', 'https://openfontlicense.org'],
  ['icons', 'https://feathericons.com'],
] as const;

export default function CreditsScreen(): ReactElement {
  return (
    <Screen title={t('settings.credits.title')}>
      <Card>
        {SOURCES.map(([source, address]) => (
          <ListRow
            key={source}
            title={t(`settings.credits.${source}.name`)}
            hint={t(`settings.credits.${source}.text`)}
            trailing={<Icon name="external-link" size={18} tone="ink-muted" />}
            onPress={() => void Linking.openURL(address)}
          />
        ))}
      </Card>
      <Text variant="caption" className="text-center">
        {t('settings.credits.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
