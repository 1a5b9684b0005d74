import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { OutsideRow } from '@/components/settings/OutsideRow';
import { Card, Screen, Text } from '@/components/shared';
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
          <OutsideRow
            key={source}
            title={t(`settings.credits.${source}.name`)}
            hint={t(`settings.credits.${source}.text`)}
            address={address}
          />
        ))}
      </Card>
      <Text variant="caption" className="text-center">
        {t('settings.credits.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
